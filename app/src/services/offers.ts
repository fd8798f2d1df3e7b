import type { Offers } from '@showroom/domain/api/catalogue';
import { useInfiniteQuery } from '@tanstack/react-query';
import { pagesAt, uniqueItems } from './paging';

export const useOffers = () =>
  useInfiniteQuery({
    ...pagesAt<Offers>('/offers'),
    queryKey: ['catalogue', 'offers'],
    select: (pages) => uniqueItems(pages, 'variantId'),
  });
