import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ltr } from '@/utils/ltr';

interface Props {
  priceCents: number;
  compareAtCents: number | null;
  style?: StyleProp<ViewStyle>;
}

export function DiscountBadge({ priceCents, compareAtCents, style }: Props) {
  const { t } = useTranslation();
  // Rounded down, so the badge never promises more than the price gives.
  const percent = compareAtCents
    ? Math.floor((100 * (compareAtCents - priceCents)) / compareAtCents)
    : 0;
  if (percent < 1) return null;
  return (
    <Badge
      solid
      tone="action"
      label={t('percentOff', { percent: ltr(`${percent}%`) })}
      style={style}
    />
  );
}
