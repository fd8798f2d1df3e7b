import type { AddressCopy, Order, OrderChange, OrderReturn } from '@showroom/domain/api/orders';
import type { OrderStep } from '@showroom/domain/orderSteps';
import type { WholeOrder } from './read';

function withoutStreet<Place extends { address: AddressCopy | null }>(place: Place): Place {
  const { address } = place;
  return { ...place, address: address && { ...address, street: '', details: null, phone: null } };
}

const withoutStreets = ({ place, ...change }: OrderChange): OrderChange => ({
  ...change,
  place: place && { from: withoutStreet(place.from), to: withoutStreet(place.to) },
});

const withoutWordsOrPhotos = (request: OrderReturn): OrderReturn => ({
  ...request,
  lines: request.lines.map(({ reason, ...line }) => line),
  reason: '',
  photoKeys: [],
});

/** Whoever writes a note at these steps is likely to name the buyer, or where they live. */
const ABOUT_THE_BUYER = new Set<OrderStep>([
  'changed_by_buyer',
  'changed_by_staff',
  'contact_corrected',
  'delivery_planned',
  'delivery_unplanned',
  'out_for_delivery',
  'delivered',
  'back_to_preparing',
  'back_to_out_for_delivery',
  'back_to_ready_for_pickup',
]);

/** By their text, since the steps that follow from one repeat its note. */
function privateNotesOf({ timeline }: Order, othersReturns: OrderReturn[]) {
  // The guest's token cancels only an order that waits for payment; any other, the account did.
  const isPrivate = ({ step }: { step: OrderStep }, at: number) =>
    ABOUT_THE_BUYER.has(step) ||
    (step === 'cancelled_by_buyer' && timeline[at - 1]?.status === 'pending_payment');
  return new Set([
    ...timeline.filter(isPrivate).map(({ note }) => note),
    ...othersReturns.map(({ reason }) => reason),
  ]);
}

/**
 * A guest's order for an account that holds only its phone, which may have been mistyped. It keeps
 * what that account sent itself.
 */
export function withoutGuestDetails(view: Order, order: WholeOrder): Order {
  const own = new Set([
    ...order.proofs.filter(({ sentBy }) => sentBy === order.userId).map(({ id }) => id),
    ...order.returns.filter(({ requestedBy }) => requestedBy === order.userId).map(({ id }) => id),
  ]);
  const othersReturns = view.returns.filter(({ id }) => !own.has(id));
  const privateNotes = privateNotesOf(view, othersReturns);
  const withoutNote = <Noted extends { note: string | null }>(noted: Noted): Noted =>
    privateNotes.has(noted.note) ? { ...noted, note: null } : noted;
  return {
    ...withoutStreet(view),
    detailsHidden: true,
    contactName: '',
    refundTo: null,
    delivery: view.delivery && { ...view.delivery, note: null },
    proofs: view.proofs.map((proof) =>
      own.has(proof.id) ? proof : { ...proof, senderName: null, receiptKey: null },
    ),
    returns: view.returns.map((request) =>
      own.has(request.id) ? request : withoutWordsOrPhotos(request),
    ),
    refunds: view.refunds.map((refund) => ({ ...refund, refundTo: null })),
    events: view.events.map(withoutNote),
    timeline: view.timeline.map((entry) => ({
      ...withoutNote(entry),
      change: entry.change && withoutStreets(entry.change),
    })),
    actions: view.actions.filter((action) => action !== 'change'),
  };
}
