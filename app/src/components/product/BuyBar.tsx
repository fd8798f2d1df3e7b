import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { useOptionsText } from '@/i18n/language';
import type { Navigation } from '@/navigation/routes';
import { money } from '@/utils/format';
import { useChoice } from './Choice';
import { usePurchase } from './Purchase';
import { TellMeButton } from './TellMeButton';
import { useOptionWords } from './useOptionWords';

function Summary() {
  const { t } = useTranslation(['product', 'common']);
  const { variant, sideEffects } = useChoice();
  const { qty, inCart } = usePurchase();
  const { nameOf } = useOptionWords();
  const options = useOptionsText()(variant);
  const soldOut = variant.stock === 0;

  const changes = sideEffects.map(({ trait }) =>
    t(`changedTo.${trait}`, { value: nameOf(trait, variant[trait]) }),
  );
  const notes = [
    { color: 'warning', text: changes.join(t('comma')) },
    { color: 'error', text: soldOut && `${t('common:soldOut')} · ${options}` },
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
    <Row role="status" aria-live="polite" style={styles.summary}>
      <Stack grow>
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
      <AppText variant="price" testID="bar-price">
        {price}
      </AppText>
    </Row>
  );
}

/** Never trails, so the cart gets the variant on screen however soon the buyer presses. */
function AddButton({ secondary }: { secondary: boolean }) {
  const { t } = useTranslation('product');
  const { qty, add } = usePurchase();
  return (
    <Button
      small={secondary}
      variant={secondary ? 'secondary' : 'primary'}
      label={t('addToCart')}
      disabled={qty === 0}
      onPress={add}
      style={styles.button}
      testID="add-to-cart"
    />
  );
}

function Actions() {
  const { t } = useTranslation('product');
  const navigation = useNavigation<Navigation>();
  const { variant, inCart } = usePurchase('trailing');
  const soldOut = variant.stock === 0;
  return (
    <Row>
      <AddButton secondary={soldOut || inCart > 0} />
      {soldOut && <TellMeButton key={variant.id} variantId={variant.id} style={styles.button} />}
      {!soldOut && inCart > 0 && (
        <>
          <Button
            small
            label={t('checkout')}
            onPress={() => navigation.navigate('Checkout')}
            style={styles.button}
            testID="go-to-checkout"
          />
          <IconButton
            icon={ShoppingBag}
            label={t('viewCart')}
            ground="raised"
            onPress={() => navigation.navigate('Cart')}
            testID="view-cart"
          />
        </>
      )}
    </Row>
  );
}

/** Always in view: what is chosen, what a tap changed, the price, and the way to buy. */
export const BuyBar = () => (
  <>
    <Summary />
    <Actions />
  </>
);

const styles = StyleSheet.create({
  // Two lines of the note are as tall as the price, so the bar keeps its height.
  summary: { minHeight: 36, marginTop: -6, marginBottom: -4 },
  note: { lineHeight: 18 },
  button: { flexGrow: 1, flexShrink: 1, minHeight: 52 },
});
