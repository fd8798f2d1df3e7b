import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { fetchVariants, keepPricesFresh } from '@/services/prices';

import { everyRecheck } from './useWhileInFront';

const watched = new Set<{ routeKey: string; variantId: string }>();

/** Has this variant's price checked with the shop for as long as its screen is in front. */
export function usePriceWatch(variantId: string): void {
  const routeKey = useRoute().key;
  useEffect(() => {
    const watch = { routeKey, variantId };
    watched.add(watch);
    return () => void watched.delete(watch);
  }, [routeKey, variantId]);
}

function checkPrices(inFront: string) {
  const shown = [...watched].filter(({ routeKey }) => routeKey === inFront);
  // A check that fails is made good by the next.
  fetchVariants([...new Set(shown.map(({ variantId }) => variantId))]).catch(() => undefined);
}

/** Mounted once. */
export function useFreshPrices(): void {
  useEffect(() => keepPricesFresh(), []);
  useEffect(() => everyRecheck(checkPrices), []);
}
