import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { CallShopButton } from '@/components/account/CallShopButton';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { CheckoutForm } from '@/components/checkout/CheckoutForm';
import type { Offered } from '@/components/checkout/choices';
import { UnansweredOrder } from '@/components/checkout/UnansweredOrder';
import { useOffered } from '@/components/checkout/useOffered';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useCartSync } from '@/services/cartSync';
import { usePlaceOrder } from '@/services/checkout';
import { useCartCount } from '@/stores/cart';
import { useOrderAttempt } from '@/stores/orderAttempt';

function missingIn({ paymentMethods, showrooms, governorates }: Offered) {
  if (paymentMethods.length === 0) return 'paymentAccount';
  return showrooms.length + governorates.length === 0 ? 'fulfilment' : null;
}

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation('checkout');
  const sync = useCartSync();
  const isEmpty = useCartCount() === 0;
  const offered = useOffered();
  const { attempt } = useOrderAttempt();
  const placing = usePlaceOrder(({ id: orderId }) => {
    // Someone who has walked away finds the order under "Pay now" on Home.
    if (!navigation.isFocused()) return;
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Payment', params: { orderId } }],
    });
  });

  const isFirstSend = placing.isPending && placing.variables !== attempt;
  if (attempt && !isFirstSend) return <UnansweredOrder attempt={attempt} placing={placing} />;

  const missing = offered.data && missingIn(offered.data);
  if (offered.data && !missing && !isEmpty) {
    return <CheckoutForm offered={offered.data} placing={placing} />;
  }

  return (
    <Screen title={t('title')} testID="checkout-screen">
      {isEmpty ? (
        <QueryView query={sync}>{() => <EmptyCart />}</QueryView>
      ) : (
        <QueryView query={offered}>
          {() => (
            <EmptyState
              icon={Store}
              title={t('closed.title')}
              text={t(`closed.${missing ?? 'fulfilment'}`)}
            >
              <CallShopButton />
            </EmptyState>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
