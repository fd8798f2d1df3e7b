import type { Listing } from '@showroom/domain/api/catalogue';
import { SECOND } from '@showroom/domain/time';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useIsRestoring,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ListingParams } from '@/navigation/routes';
import { pagesAt, uniqueItems } from './paging';
import { queryClient } from './queryClient';

type Pages = InfiniteData<Listing, unknown>;

const flatten = (data: Pages) => ({
  cards: uniqueItems(data, 'id'),
  total: data.pages[0]?.total ?? 0,
  facets: data.pages[0]?.facets,
});

const listingQuery = (params: ListingParams) =>
  infiniteQueryOptions({
    ...pagesAt<Listing>('/products', params),
    queryKey: ['catalogue', 'listing', params],
    // Long enough for the filter sheet and Search to hand their answer to the listing.
    staleTime: 5 * SECOND,
  });

/** Replaces the pages of a listing with a new first one. They stay if it cannot be fetched. */
export const restartListing = (params: ListingParams) =>
  queryClient.prefetchInfiniteQuery({ ...listingQuery(params), pages: 1, staleTime: 0 });

/** A refetch asks again for every page that was loaded, one after another. */
const isShort = ({ state }: { state: { data?: Pages } }) => (state.data?.pages.length ?? 0) <= 1;

/**
 * Products for a filter or a search. Each query has its own key, so a slow old answer cannot
 * replace a newer one; the last result stays on screen until the next arrives.
 */
export function useListing(params: ListingParams) {
  const key = JSON.stringify(params);
  const restoring = useIsRestoring();
  // Before the query subscribes: a long list that nobody has open starts again from its top.
  useEffect(() => {
    const opened = JSON.parse(key) as ListingParams;
    const kept = queryClient.getQueryCache().find<Pages>(listingQuery(opened));
    if (kept && !isShort(kept) && !kept.isActive()) void restartListing(opened);
  }, [key, restoring]);

  return useInfiniteQuery({
    ...listingQuery(params),
    select: flatten,
    placeholderData: keepPreviousData,
    refetchOnMount: isShort,
    refetchOnWindowFocus: isShort,
    refetchOnReconnect: isShort,
  });
}
