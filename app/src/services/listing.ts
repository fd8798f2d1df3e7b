import type { Listing } from '@showroom/domain/api/catalogue';
import { SECOND } from '@showroom/domain/time';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { ListingParams } from '@/navigation/routes';
import { api } from './api';
import { byCursor, uniqueItems } from './paging';

const flatten = (data: InfiniteData<Listing, unknown>) => ({
  cards: uniqueItems(data, 'id'),
  total: data.pages[0]?.total ?? 0,
  facets: data.pages[0]?.facets,
});

/**
 * Products for a filter or a search. Each query has its own key, so a slow old answer cannot
 * replace a newer one; the last result stays on screen until the next arrives.
 */
export const useListing = (params: ListingParams, enabled = true) =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: ['catalogue', 'listing', params],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Listing>('/products', { params: { ...params, cursor }, signal }),
    select: flatten,
    placeholderData: keepPreviousData,
    // Long enough for the filter sheet and Search to hand their answer to the listing.
    staleTime: 5 * SECOND,
    enabled,
  });
