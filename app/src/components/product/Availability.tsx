import { nearestInStock } from '@showroom/domain/variantChoice';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components/catalogue/Picture';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Tappable } from '@/components/ui/Tappable';
import { useOptionsText } from '@/i18n/language';
import { colors, radius, space, tints } from '@/theme';
import { money } from '@/utils/format';
import { useChoice } from './Choice';
import { usePurchase } from './usePurchase';
import { photosOf } from './variantFacts';

interface QuantityProps {
  qty: number;
  /** The stock, less what the cart holds. */
  most: number;
  inCart: number;
  onChange: (qty: number) => void;
}

const Quantity = memo(function Quantity({ qty, most, inCart, onChange }: QuantityProps) {
  const { t } = useTranslation(['product', 'common']);
  const items = t('common:items', { count: inCart });
  return (
    <Row style={styles.slot}>
      <Stack gap="none" grow>
        <AppText strong>{t('quantity')}</AppText>
        {inCart > 0 && (
          <AppText variant="caption" color="quiet">
            {most === 0 ? t('allInCart') : t('inCart', { items })}
          </AppText>
        )}
      </Stack>
      <Stack>
        <Stepper label={t('quantity')} value={qty} max={most} onChange={onChange} testID="qty" />
      </Stack>
    </Row>
  );
});

function NearestInStock() {
  const { t } = useTranslation('product');
  const { product, variant, show } = useChoice();
  const optionsText = useOptionsText();
  const nearest = nearestInStock(product.variants, variant);
  if (!nearest) {
    return (
      <Row style={styles.slot}>
        <AppText color="quiet">{t('noneInStock')}</AppText>
      </Row>
    );
  }
  return (
    <Tappable onPress={() => show(nearest.id)} style={[styles.slot, styles.offer]} testID="nearest">
      <Picture imageKey={photosOf(nearest)[0]} width={64} style={styles.thumbnail} />
      <Stack gap="none" grow>
        <AppText strong color="good">
          {t('nearest')}
        </AppText>
        <AppText variant="caption">{optionsText(nearest)}</AppText>
      </Stack>
      <AppText strong>{money(nearest.priceCents)}</AppText>
    </Tappable>
  );
}

/** The quantity to add or, at the same height, what to buy in place of a sold-out variant. */
export function Availability() {
  const { variant, setWantedQty } = useChoice();
  const { qty, most, inCart } = usePurchase();
  // The stepper's limit does not show until it is reached, so a tap need not wait for it.
  const limit = useDeferredValue(most);
  if (variant.stock === 0) return <NearestInStock />;
  return <Quantity qty={qty} most={limit} inCart={inCart} onChange={setWantedQty} />;
}

const styles = StyleSheet.create({
  slot: {
    minHeight: 68,
    paddingHorizontal: space.ms,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  offer: { flexDirection: 'row', alignItems: 'center', gap: space.ms, backgroundColor: tints.good },
  thumbnail: { borderRadius: radius.button },
});
