import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { hasUnansweredOrder } from '@/services/checkout';
import { recoverPick } from '@/services/photos/pick';

import { navigationRef } from './navigationRef';

async function resume() {
  const unanswered = hasUnansweredOrder() && { name: 'Checkout', params: undefined };
  const route = (await recoverPick()) ?? unanswered;
  // A link or a notice that opened the app comes first.
  if (route && navigationRef.getCurrentRoute()?.name === 'Home') {
    navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
  }
}

/** Mounted once: goes back to the order or the photo that a killed app left half done. */
export function useResume(): void {
  useEffect(() => {
    if (!navigationRef.isReady()) return navigationRef.addListener('ready', () => void resume());
    void resume();
    return undefined;
  }, []);
}
