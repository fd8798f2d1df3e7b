import { useTranslation } from 'react-i18next';

import { CartLineCard } from '@/components/cart/CartLineCard';
import { useCartNews } from '@/components/cart/cartNews';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { NewsNotice } from '@/components/cart/NewsNotice';
import { EarlierOrder } from '@/components/checkout/EarlierOrder';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useTimeToRead } from '@/hooks/useTimeToRead';
import { useWhileInFront } from '@/hooks/useWhileInFront';
import type { ScreenProps } from '@/navigation/routes';
import { useCartSync } from '@/services/cartSync';
import { acknowledgeCart, useCart, useCartCount } from '@/stores/cart';
import { changesIn, isShort, subtotalOf } from '@/stores/cartLines';
import { useCheckout } from '@/stores/checkout';
import { money } from '@/utils/format';

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { t } = useTranslation(['cart', 'checkout', 'common']);
  const cart = useCart();
  const { lines } = cart;
  const count = useCartCount();
  const sync = useCartSync();
  useWhileInFront(sync.refetch);
  const attempt = useCheckout((state) => state.attempt);
  const changes = changesIn(cart);
  const news = useCartNews(changes);
  const reading = useTimeToRead(news.join());
  const subtotal = money(subtotalOf(lines));
  const blocked = !attempt && lines.some(isShort);

  function openCheckout() {
    // News that the buyer had no time to read is said again at checkout.
    if (!reading) acknowledgeCart(lines);
    navigation.navigate('Checkout', undefined, { pop: true });
  }

  const footer = lines.length > 0 && (
    <>
      {blocked && (
        <AppText variant="caption" color="error" align="center">
          {t('blocked')}
        </AppText>
      )}
      <NewsNotice sentences={news} />
      <Button
        label={t('checkout', { amount: subtotal })}
        disabled={blocked}
        onPress={openCheckout}
        testID="open-checkout"
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer} onRefresh={sync.refetch} testID="cart-screen">
      {attempt && (
        <Notice
          tone="warning"
          title={t('checkout:unanswered.title')}
          action={{ label: t('checkout:unanswered.open'), onPress: openCheckout }}
        />
      )}
      <EarlierOrder />
      {lines.length === 0 ? (
        // An account's cart may hold lines that this device has yet to fetch.
        <QueryView query={sync}>{() => <EmptyCart />}</QueryView>
      ) : (
        <Stack gap="ms">
          {lines.map((line) => (
            <CartLineCard key={line.variantId} line={line} changes={changes} />
          ))}
          <Card gap="xs">
            <ValueRow
              total
              label={`${t('subtotal')} (${t('common:items', { count })})`}
              value={subtotal}
              testID="subtotal"
            />
            <Hint>{t('deliveryNote')}</Hint>
          </Card>
        </Stack>
      )}
    </Screen>
  );
}
