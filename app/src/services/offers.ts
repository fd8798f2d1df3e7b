import type { Offers } from '@showroom/domain/api/catalogue';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from './api';
import { byCursor, uniqueItems } from './paging';

export const useOffers = () =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: ['catalogue', 'offers'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Offers>('/offers', { params: { cursor }, signal }),
    select: (pages) => uniqueItems(pages, 'variantId'),
  });
