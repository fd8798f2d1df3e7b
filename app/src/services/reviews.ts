import type { Review, reviewInput, Reviews } from '@showroom/domain/api/account';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type * as z from 'zod';
import { useUser } from '@/stores/session';
import { api, failedWith } from './api';
import { pagesAt } from './paging';
import { refreshQueries } from './queryClient';

const PAGE_SIZE = 5;

const pathOf = (productId: string) => `/products/${productId}/reviews`;

export function useReviews(productId: string) {
  // `canReview` is the account's own, so a guest never reads that answer.
  const reader = useUser() ? 'account' : 'guest';
  return useInfiniteQuery({
    ...pagesAt<Reviews>(pathOf(productId), { limit: PAGE_SIZE }),
    queryKey: ['catalogue', 'reviews', productId, reader],
  });
}

export const useWriteReview = (productId: string) =>
  useMutation({
    mutationFn: (review: z.output<typeof reviewInput>) =>
      api.post<Review>(pathOf(productId), review),
    onSuccess: () => void refreshQueries('catalogue', 'account'),
    // After a lost reply the review is there already, and the list should show it.
    onError: (error) => failedWith(error, 'already_reviewed') && refreshQueries('catalogue'),
  });

export const useHideReview = () =>
  useMutation({
    mutationFn: (reviewId: string) => api.post(`/staff/reviews/${reviewId}/hide`, {}),
    onSuccess: () => refreshQueries('catalogue'),
  });
