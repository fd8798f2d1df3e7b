import type { AddressCopy, Order, OrderChange } from '@showroom/domain/api/orders';
import type { OrderReturn } from '@showroom/domain/api/returns';
import { PRESET_REASONS } from '@showroom/domain/presetReasons';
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

const PRESETS = Object.values(PRESET_REASONS)
  .flatMap((groups) => Object.values(groups))
  .flatMap((group) => Object.values<string>(group));

/** Any other typed text may name the buyer, or where they live. */
function readableTexts({ timeline, proofs, refunds }: Order, ownReturns: OrderReturn[]) {
  // The guest's token cancels only an order that waits for payment; any other, the account did.
  const ownCancellations = timeline.filter(
    ({ step }, at) =>
      step === 'cancelled_by_buyer' && timeline[at - 1]?.status !== 'pending_payment',
  );
  return new Set([
    ...PRESETS,
    ...[...proofs, ...refunds].map(({ reference }) => reference),
    ...ownCancellations.map(({ note }) => note),
    ...ownReturns.map(({ reason }) => reason),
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
  const readable = readableTexts(
    view,
    view.returns.filter(({ id }) => own.has(id)),
  );
  const ifReadable = (text: string | null) => (readable.has(text) ? text : null);
  const withoutNote = <Noted extends { note: string | null }>(noted: Noted): Noted => ({
    ...noted,
    note: ifReadable(noted.note),
  });
  return {
    ...withoutStreet(view),
    detailsHidden: true,
    contactName: '',
    refundTo: null,
    delivery: view.delivery && withoutNote(view.delivery),
    proofs: view.proofs.map((proof) => ({
      ...(own.has(proof.id) ? proof : { ...proof, senderName: null, receiptKey: null }),
      rejectReason: ifReadable(proof.rejectReason),
    })),
    returns: view.returns.map((request) => ({
      ...(own.has(request.id) ? request : withoutWordsOrPhotos(request)),
      staffNote: ifReadable(request.staffNote),
    })),
    refunds: view.refunds.map((refund) => ({ ...refund, refundTo: null })),
    events: view.events.map(withoutNote),
    timeline: view.timeline.map((entry) => ({
      ...withoutNote(entry),
      change: entry.change && withoutStreets(entry.change),
    })),
    actions: view.actions.filter((action) => action !== 'change'),
  };
}
