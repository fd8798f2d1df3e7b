import { nearestInStock } from '@showroom/domain/variantChoice';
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
import { usePurchase } from './Purchase';
import { photosOf } from './variantFacts';

function Quantity() {
  const { t } = useTranslation(['product', 'common']);
  const { qty, most, inCart, setQty } = usePurchase('trailing');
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
        <Stepper label={t('quantity')} value={qty} max={most} onChange={setQty} testID="qty" />
      </Stack>
    </Row>
  );
}

function NearestInStock() {
  const { t } = useTranslation('product');
  const { product, variant, show } = useChoice('trailing');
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
  return useChoice('trailing').variant.stock === 0 ? <NearestInStock /> : <Quantity />;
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
