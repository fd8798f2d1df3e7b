// The app's side of the first view: it starts from the same answers and picture, then uncovers itself.
import { SECOND } from '@showroom/domain/time';
import type { QueryKey } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { homeQuery } from '@/services/home';
import { billKey } from '@/services/paying';
import { learnPrices } from '@/services/prices';
import { productQuery } from '@/services/product';
import { queryClient } from '@/services/queryClient';
import { setServerTime } from '@/services/serverClock';
import { shopKey } from '@/services/shop';

import { dataOf, FIRST_VIEW_ID } from './firstData';

/** Longer than the app takes to download on a slow line. */
const FRESH_MS = 15 * SECOND;

const view = document.getElementById(FIRST_VIEW_ID);
const picture = view?.querySelector('img');

export function loadFirstData(): void {
  if (!view) return;
  const { now, shop, home, product, paying } = dataOf(view);
  const [visit] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  const age = performance.now() - (visit?.responseStart ?? 0);
  const updatedAt = Math.round(Date.now() - age);
  setServerTime(now + age);

  function keep(key: QueryKey, answer: unknown) {
    learnPrices(answer);
    queryClient.setQueryDefaults(key, {
      staleTime: ({ state }) => (state.dataUpdatedAt === updatedAt ? FRESH_MS : 0),
    });
    queryClient.setQueryData(key, answer, { updatedAt });
  }
  if (shop) keep(shopKey, shop);
  if (home) keep(homeQuery.queryKey, home);
  if (product) keep(productQuery(product.id).queryKey, product);
  if (paying) keep(billKey(paying.payToken), paying.bill);
}

/** The first screen that is drawn removes the view above it, in the same frame. */
export function useTakeOver(): void {
  useLayoutEffect(() => view?.remove(), []);
}

/** The small picture that came with the page, to show until the sharp one arrives. */
export const firstPicture = (imageKey: string) =>
  picture?.dataset.key === imageKey ? picture.src : undefined;
