import { useEffect } from 'react';

import { useCart } from '@/stores/cart';
import { useCheckoutDraft } from '@/stores/checkoutDraft';
import { useUser } from '@/stores/session';

import type { Offered } from './choices';
import { keepShown } from './reviewActions';
import { type Review, reviewOf } from './review';

export function useReview(offered: Offered): Review {
  const review = reviewOf({ cart: useCart(), draft: useCheckoutDraft(), offered, user: useUser() });
  useEffect(() => keepShown(review));
  return review;
}
