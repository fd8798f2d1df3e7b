import { useIsFocused } from '@react-navigation/native';
import type { Card, Product, VariantSummary } from '@showroom/domain/api/catalogue';
import { DAY, MINUTE, SECOND } from '@showroom/domain/time';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import clamp from 'lodash/clamp';
import { useCart } from '@/stores/cart';
import { api } from './api';
import { queryClient } from './queryClient';
import { serverNow } from './serverClock';

const RETRY_MS = 10 * SECOND;

export const productQuery = (productId: string) =>
  queryOptions({
    queryKey: ['catalogue', 'product', productId],
    queryFn: ({ signal }) =>
      api.get<Product>(`/products/${encodeURIComponent(productId)}`, { signal }),
  });

/** Those of the products that have loaded. */
export const useProducts = (productIds: string[]) =>
  useQueries({
    queries: [...new Set(productIds)].map(productQuery),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });

/**
 * Asks again when a sale starts or ends, and goes on asking until the answer is the new one. The
 * page in front also asks each minute, since staff may start a sale after it opened.
 */
export function useProduct(productId: string) {
  const longestWait = useIsFocused() ? MINUTE : DAY;
  return useQuery({
    ...productQuery(productId),
    refetchInterval({ state: { data, error } }) {
      const untilChange = data?.pricesChangeAt
        ? Date.parse(data.pricesChangeAt) - serverNow()
        : DAY;
      return clamp(untilChange, error ? RETRY_MS : SECOND / 2, longestWait);
    },
  });
}

export type Glimpse = Card | VariantSummary;

function findIn(data: unknown, variantId: string): Glimpse | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if ('variantId' in data) {
    return data.variantId === variantId && 'blurhash' in data ? (data as Glimpse) : undefined;
  }
  for (const part of Object.values(data)) {
    const found = findIn(part, variantId);
    if (found) return found;
  }
  return undefined;
}

/** The freshest card, offer, favourite or cart line of a variant that the device holds. */
export function glimpseOf(variantId: string): Glimpse | undefined {
  const answers = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .map(({ data }) => data);
  return findIn([answers, useCart.getState().lines], variantId);
}
