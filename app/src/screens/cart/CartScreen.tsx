import { sum } from '@showroom/domain/money';
import { useTranslation } from 'react-i18next';

import { CartLineCard } from '@/components/cart/CartLineCard';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { isShort } from '@/components/cart/Shortage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import type { ScreenProps } from '@/navigation/routes';
import { useCartSync } from '@/services/cartSync';
import { useCartCount, useCartLines } from '@/stores/cart';
import { useOrderAttempt } from '@/stores/orderAttempt';
import { money } from '@/utils/format';

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { t } = useTranslation(['cart', 'checkout', 'common']);
  const lines = useCartLines();
  const count = useCartCount();
  const sync = useCartSync();
  const { attempt } = useOrderAttempt();
  const subtotal = money(sum(lines, (line) => line.priceCents * line.qty));
  const blocked = !attempt && lines.some(isShort);
  const openCheckout = () => navigation.navigate('Checkout', undefined, { pop: true });

  const footer = lines.length > 0 && (
    <>
      {blocked && (
        <AppText variant="caption" color="error" align="center">
          {t('blocked')}
        </AppText>
      )}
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
      {lines.length === 0 ? (
        // An account's cart may hold lines that this device has yet to fetch.
        <QueryView query={sync}>{() => <EmptyCart />}</QueryView>
      ) : (
        <Stack gap="ms">
          {lines.map((line) => (
            <CartLineCard key={line.variantId} line={line} />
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
