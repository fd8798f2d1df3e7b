import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { space } from '@/theme';
import { DiscountBadge } from './DiscountBadge';

interface Props {
  item: { priceCents: number; compareAtCents: number | null };
  inStock: boolean;
}

/** Lies on a card's picture: sold out, or else the discount. */
export function CornerBadge({ item, inStock }: Props) {
  const { t } = useTranslation();
  if (!inStock) return <Badge label={t('soldOut')} style={styles.corner} />;
  return (
    <DiscountBadge
      priceCents={item.priceCents}
      compareAtCents={item.compareAtCents}
      style={styles.corner}
    />
  );
}

const styles = StyleSheet.create({
  // Leaves the other corner to the heart.
  corner: { position: 'absolute', maxWidth: '66%', top: space.sm, start: space.sm },
});
