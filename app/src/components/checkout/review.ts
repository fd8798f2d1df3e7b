/**
 * All that checkout shows, worked out from the cart, the draft and what the shop offers. The order
 * that Confirm sends is made from this same object, so the two cannot differ.
 */
import type { DeliveryAddress, User } from '@showroom/domain/api/account';
import type { Checkout } from '@showroom/domain/api/checkout';
import { LIMITS } from '@showroom/domain/limits';
import { type Totals, totalsOf } from '@showroom/domain/totals';

import { changesIn, isShort, subtotalOf } from '@/stores/cartLines';
import type { CartState } from '@/stores/cartReducer';
import type { CheckoutDraft, SeenTerms } from '@/stores/checkoutDraft';
import type { OrderWish } from '@/stores/checkoutMachine';

import { type Choices, choicesOf, type Offered } from './choices';

interface Sources {
  cart: Pick<CartState, 'lines' | 'seen'>;
  draft: CheckoutDraft;
  offered: Offered;
  user: Pick<User, 'id' | 'pointsBalance'> | null;
}

const FIGURES = ['deliveryFeeCents', 'pointsUsed', 'totalCents'] as const;

interface FigureChange {
  figure: (typeof FIGURES)[number];
  before: number;
  now: number;
}

const figureChanges = (before: Totals, now: Totals): FigureChange[] =>
  FIGURES.map((figure) => ({ figure, before: before[figure], now: now[figure] })).filter(
    (change) => change.before !== change.now,
  );

function placeOf({ showroom, saved }: Choices): string {
  if (showroom) return JSON.stringify([showroom.nameAr, showroom.addressAr]);
  return saved ? JSON.stringify(deliveryAddressOf(saved)) : '';
}

function deliveryAddressOf({ governorateId, city, street, details, phone }: DeliveryAddress) {
  return { governorateId, city, street, details: details || null, phone: phone || null };
}

function intentOf(choices: Choices, draft: CheckoutDraft, lines: CartState['lines']): string {
  const { fulfilment, showroom, saved, typesAddress, governorate } = choices;
  const where = typesAddress ? governorate?.id : (showroom ?? saved)?.id;
  const goods = lines.map(({ variantId, qty }) => [variantId, qty]);
  return JSON.stringify([fulfilment, where, draft.pointsWanted, goods]);
}

export function reviewOf({ cart, draft, offered, user }: Sources) {
  const { lines } = cart;
  const choices = choicesOf(draft, offered);
  const totals = totalsOf(subtotalOf(lines), choices.governorate?.deliveryFeeCents ?? 0, {
    wanted: draft.pointsWanted ?? 0,
    balance: user?.pointsBalance ?? 0,
  });
  const place = placeOf(choices);
  const terms: SeenTerms = { intent: intentOf(choices, draft, cart.seen), totals, place };
  const seen = draft.seen?.intent === terms.intent ? draft.seen : terms;
  const feeUnknown = choices.fulfilment === 'delivery' && !choices.governorate;
  const short = lines.some(isShort);
  const tooManyLines = lines.length > LIMITS.orderLines;

  return {
    ...{ lines, choices, totals, short, tooManyLines, feeUnknown, offered, user },
    blocked: short || tooManyLines || choices.withdrawn.length > 0,
    /** To keep in the draft: new terms after the buyer's own change, else the ones kept. */
    seen,
    /** To keep once the buyer has confirmed all of this. */
    accepted: { ...terms, intent: intentOf(choices, draft, lines) },
    news: {
      cart: changesIn(cart),
      figures: feeUnknown ? [] : figureChanges(seen.totals, totals),
      placeEdited: seen.place !== place,
      sessionEnded: !user && !!draft.sessionEnded,
    },
  };
}

export type Review = ReturnType<typeof reviewOf>;

export type Typed = Pick<Checkout, 'contactName' | 'contactPhone' | 'address'>;

/** Undefined while a choice is missing. */
export function wishOf(review: Review, typed: Typed): OrderWish | undefined {
  const { lines, totals, choices, offered, user } = review;
  const { fulfilment, showroom, saved, typesAddress, paymentMethod } = choices;
  if (review.blocked || review.feeUnknown || !paymentMethod) return undefined;
  // A saved address goes by its words, not its id: another phone may have edited it.
  const chosen = typesAddress ? typed.address : saved;
  const address = chosen ? deliveryAddressOf(chosen) : undefined;
  const isSaved = offered.addresses.some(
    (other) => JSON.stringify(deliveryAddressOf(other)) === JSON.stringify(address),
  );
  return {
    request: {
      ...{ contactName: typed.contactName, contactPhone: typed.contactPhone, paymentMethod },
      ...{ fulfilment, showroomId: showroom?.id, address },
      lines: lines.map(({ variantId, qty, priceCents }) => ({
        variantId,
        qty,
        unitPriceCents: priceCents,
      })),
      pointsUsed: totals.pointsUsed,
      expectedTotalCents: totals.totalCents,
    },
    totals,
    saveAddress: !!user && typesAddress && choices.saveAddress && !isSaved,
  };
}
