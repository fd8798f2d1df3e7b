import { useIsFocused } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { useEffect } from 'react';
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
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useWhileInFront } from '@/hooks/useWhileInFront';
import type { ScreenProps } from '@/navigation/routes';
import { useCartSync } from '@/services/cartSync';
import { refreshCheckout } from '@/services/checkout';
import { useCartCount } from '@/stores/cart';
import { moveCheckout, useCheckout, useCheckoutOpen } from '@/stores/checkout';

function missingIn({ paymentMethods, showrooms, governorates }: Offered) {
  if (paymentMethods.length === 0) return 'paymentAccount';
  return showrooms.length + governorates.length === 0 ? 'fulfilment' : null;
}

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation('checkout');
  const sync = useCartSync();
  const isEmpty = useCartCount() === 0;
  const offered = useOffered();
  const state = useCheckout();
  const inFront = useIsFocused();
  useCheckoutOpen();
  useWhileInFront(refreshCheckout);
  useEffect(() => () => void moveCheckout({ type: 'outcomeRead' }), []);

  const { outcome } = state;
  const orderId = outcome?.kind === 'placed' && !outcome.newCheckout && outcome.order.id;
  useEffect(() => {
    if (!orderId || !inFront) return;
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Payment', params: { orderId } }],
    });
  }, [orderId, inFront, navigation]);

  if (state.phase === 'unanswered') return <UnansweredOrder attempt={state.attempt} sync={sync} />;

  const missing = offered.data && missingIn(offered.data);
  if (offered.data && !missing && !isEmpty && !orderId) {
    return <CheckoutForm offered={offered.data} />;
  }

  function instead() {
    if (orderId || state.phase !== 'choosing') return <ListSkeleton />;
    if (isEmpty) return <QueryView query={sync}>{() => <EmptyCart />}</QueryView>;
    return (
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
    );
  }

  return (
    <Screen title={t('title')} testID="checkout-screen">
      {instead()}
    </Screen>
  );
}
