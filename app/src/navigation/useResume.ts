import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n';
import { recoverPick } from '@/services/photos/pick';
import { moveCheckout, useCheckout } from '@/stores/checkout';
import type { CheckoutState } from '@/stores/checkoutMachine';
import { ltr } from '@/utils/ltr';

import { navigationRef } from './navigationRef';

const isOn = (name: string) => navigationRef.getCurrentRoute()?.name === name;

/** Tells a buyer who has walked away from checkout what became of their order. */
function tellOutcome({ outcome }: CheckoutState) {
  if (!outcome || isOn('Checkout')) return;
  if (outcome.kind !== 'placed') {
    const action = {
      label: i18n.t('checkout:title'),
      onPress: () => navigationRef.navigate('Checkout'),
    };
    const text = outcome.kind === 'forgotten' ? 'refused.forgotten' : 'away.notPlaced';
    return showToast(i18n.t(`checkout:${text}`), { tone: 'warning', action });
  }
  const { id: orderId, number } = outcome.order;
  showToast(i18n.t('checkout:away.placed', { number: ltr(number) }), {
    action: {
      label: i18n.t('checkout:earlier.open'),
      onPress: () => navigationRef.navigate('Order', { orderId }),
    },
  });
  // It now waits under "Pay now" on Home, and must not take over the next checkout.
  if (!outcome.newCheckout) void moveCheckout({ type: 'outcomeRead' });
}

async function resume() {
  const pick = await recoverPick();
  const { attempt, outcome } = useCheckout.getState();
  const route = pick ?? ((attempt ?? outcome) && { name: 'Checkout', params: undefined });
  // A link or a notice that opened the app comes first.
  if (route && isOn('Home'))
    navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
  else tellOutcome(useCheckout.getState());
  return useCheckout.subscribe(
    (state, before) => before.phase !== 'choosing' && tellOutcome(state),
  );
}

/** Mounted once: goes back to the order or the photo that a killed app left half done. */
export function useResume(): void {
  useEffect(() => {
    const ready = new Promise((resolve) => {
      if (navigationRef.isReady()) resolve(true);
      else navigationRef.addListener('ready', resolve);
    });
    const watching = ready.then(resume);
    return () => void watching.then((stop) => stop());
  }, []);
}
