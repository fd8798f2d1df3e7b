import { AppText, type AppTextProps } from '@/components/ui/AppText';

export const Hint = (props: AppTextProps) => <AppText variant="caption" color="quiet" {...props} />;
