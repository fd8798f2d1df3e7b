import { useNavigation } from '@react-navigation/native';
import { nearestInStock } from '@showroom/domain/variantChoice';
import { photosOf } from '@showroom/domain/variantPhotos';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components/catalogue/Picture';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Tappable } from '@/components/ui/Tappable';
import { useOptionsText } from '@/i18n/language';
import { colors, radius, space, tints } from '@/theme';
import { money } from '@/utils/format';
import { useChoice } from './Choice';
import { usePurchase } from './Purchase';

type QuantityProps = Pick<ReturnType<typeof usePurchase>, 'qty' | 'most' | 'inCart' | 'setQty'>;

const Quantity = memo(function Quantity({ qty, most, inCart, setQty }: QuantityProps) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  return (
    <Row wrap style={styles.slot}>
      <AppText strong={most > 0} style={styles.label}>
        {t(most > 0 ? 'quantity' : 'allInCart')}
      </AppText>
      {inCart > 0 && (
        <Button
          variant="link"
          label={t('viewCart')}
          onPress={() => navigation.navigate('Cart')}
          testID="view-cart"
        />
      )}
      {most > 0 && (
        <Stack>
          <Stepper label={t('quantity')} value={qty} max={most} onChange={setQty} testID="qty" />
        </Stack>
      )}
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
  const { variant, qty, most, inCart, setQty } = usePurchase();
  if (variant.stock === 0) return <NearestInStock />;
  // A stepper only asks whether there is one more, so most taps leave it as it is.
  return <Quantity {...{ qty, inCart, setQty }} most={Math.min(most, qty + 1)} />;
}

const styles = StyleSheet.create({
  slot: {
    minHeight: 68,
    marginTop: space.sm,
    alignContent: 'center',
    paddingHorizontal: space.ms,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  offer: { flexDirection: 'row', alignItems: 'center', gap: space.ms, backgroundColor: tints.good },
  label: { flexGrow: 1, flexBasis: 64 },
  thumbnail: { borderRadius: radius.button },
});
