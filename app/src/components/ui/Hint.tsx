import { AppText, type AppTextProps } from './AppText';

export const Hint = (props: AppTextProps) => <AppText variant="caption" color="quiet" {...props} />;
