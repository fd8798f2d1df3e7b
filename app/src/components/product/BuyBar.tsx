import { useNavigation } from '@react-navigation/native';
import { photosOf } from '@showroom/domain/variantPhotos';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { pictureUrl } from '@/components/catalogue/Picture';
import { PlainPhoto } from '@/components/catalogue/PlainPhoto';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { useLatest } from '@/hooks/useLatest';
import { useOptionsText } from '@/i18n/language';
import type { Navigation } from '@/navigation/routes';
import { colors, radius, space } from '@/theme';
import { money } from '@/utils/format';
import { useChoice } from './Choice';
import { useProductLayout } from './ProductLayout';
import { usePurchase } from './Purchase';
import { TellMeButton } from './TellMeButton';
import { useOptionWords } from './useOptionWords';
import { sideEffectsOf } from './VariantPickers';

/** The gallery's own file, which is on the device already. */
function Thumbnail() {
  const [key] = photosOf(useChoice().variant);
  const { photoWidth } = useProductLayout();
  return (
    !!key && (
      <View style={styles.thumbnail} testID="bar-photo">
        <PlainPhoto url={pictureUrl(key, photoWidth)} label="" />
      </View>
    )
  );
}

function Summary() {
  const { t } = useTranslation(['product', 'common']);
  const { variant, tap } = useChoice();
  const { qty, inCart } = usePurchase();
  const { nameOf } = useOptionWords();
  const options = useOptionsText()(variant);

  const changes = sideEffectsOf(tap).map((trait) =>
    t(`changedTo.${trait}`, { value: nameOf(trait, variant[trait]) }),
  );
  const notes = [
    { color: 'warning', text: changes.join(t('comma')) },
    {
      color: 'error',
      text: variant.stock === 0 && [t('common:soldOut'), options].filter(Boolean).join(' · '),
    },
    {
      color: 'good',
      text: inCart > 0 && t('inCart', { items: t('common:items', { count: inCart }) }),
    },
  ] as const;
  const { color, text } = notes.find((note) => note.text) ?? { color: 'quiet', text: options };
  const price = money(variant.priceCents * Math.max(1, qty));

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${text}, ${price}`);
  }, [text, price]);

  return (
    <Stack gap="none" role="status" aria-live="polite" style={styles.summary}>
      <AppText variant="lead" strong style={styles.price} testID="bar-price">
        {price}
      </AppText>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={2}
        style={styles.note}
        testID="choice-note"
      >
        {text}
      </AppText>
    </Stack>
  );
}

const SteadyButton = memo(Button);

/** Adding shrinks to an icon where something else is the likelier next step. */
function Actions() {
  const { t } = useTranslation('product');
  const navigation = useNavigation<Navigation>();
  const { variant, qty, inCart, add } = usePurchase();
  const latestAdd = useLatest(add);
  const onPress = useCallback(() => latestAdd()(), [latestAdd]);
  const style = useProductLayout().sideBySide ? styles.wideButton : styles.button;
  const adding = {
    label: t('addToCart'),
    disabled: qty === 0,
    onPress,
    testID: 'add-to-cart',
  };
  if (variant.stock > 0 && inCart === 0) return <SteadyButton small {...adding} style={style} />;
  return (
    <>
      <IconButton once icon={Plus} ground="raised" {...adding} style={styles.again} />
      {variant.stock === 0 ? (
        <TellMeButton key={variant.id} variantId={variant.id} style={style} />
      ) : (
        <Button
          small
          label={t('checkout')}
          onPress={() => navigation.navigate('Checkout')}
          style={style}
          testID="go-to-checkout"
        />
      )}
    </>
  );
}

/** Always in view, in one row: the choice, its price, what a tap changed, and the way to buy. */
export const BuyBar = () => (
  <Row style={styles.bar}>
    <Thumbnail />
    <Summary />
    <Actions />
  </Row>
);

const styles = StyleSheet.create({
  // As tall as the price and two lines of the note, so the bar keeps its height.
  bar: { minHeight: 56, marginVertical: -space.xs },
  thumbnail: {
    width: 56,
    height: 42,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  summary: { flex: 1, minWidth: 84 },
  price: { lineHeight: 24 },
  note: { lineHeight: 16 },
  again: { marginHorizontal: -space.xs },
  button: { flexShrink: 1, minHeight: 52, minWidth: 108, maxWidth: '38%', paddingVertical: 0 },
  wideButton: { minWidth: 280, minHeight: 52 },
});
