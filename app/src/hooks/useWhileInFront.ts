import { useRoute } from '@react-navigation/native';
import { SECOND } from '@showroom/domain/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { navigationRef } from '@/navigation/navigationRef';

const RECHECK_MS = 20 * SECOND;

/** Calls back with the screen that the buyer is looking at, as often as prices are checked. */
export function everyRecheck(recheck: (routeKey: string) => void): () => void {
  const timer = setInterval(() => {
    const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
    if (route && focusManager.isFocused() && onlineManager.isOnline()) recheck(route.key);
  }, RECHECK_MS);
  return () => clearInterval(timer);
}

/** Asks the shop again now and then, while the buyer is looking at this screen. */
export function useWhileInFront(recheck: () => unknown): void {
  const { key } = useRoute();
  const onTick = useEffectEvent((routeKey: string) => routeKey === key && recheck());
  useEffect(() => everyRecheck((routeKey) => onTick(routeKey)), []);
}
