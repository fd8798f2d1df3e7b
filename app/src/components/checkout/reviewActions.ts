import { confirmOrder } from '@/services/checkout';
import { acknowledgeCart } from '@/stores/cart';
import { changeDraft, useCheckoutDraft } from '@/stores/checkoutDraft';

import { defaultsFor } from './choices';
import { type Review, type Typed, wishOf } from './review';

/** The screen has shown this: its defaults are now choices, and its figures ones to answer for. */
export function keepShown({ offered, seen }: Review): void {
  const draft = useCheckoutDraft.getState();
  const defaults = defaultsFor(draft, offered);
  if (seen !== draft.seen || Object.keys(defaults).length > 0) changeDraft({ ...defaults, seen });
}

/** Orders what this review shows, and counts its news as read. */
export async function confirmReview(review: Review, typed: Typed): Promise<void> {
  const wish = wishOf(review, typed);
  if (!wish) return;
  acknowledgeCart(review.lines);
  changeDraft({ seen: review.accepted });
  await confirmOrder(wish, review.user?.id);
}
