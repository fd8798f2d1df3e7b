import type { AddressCopy, Order, OrderChange } from '@showroom/domain/api/orders';
import type { WholeOrder } from './read';

function withoutStreet<Place extends { address: AddressCopy | null }>(place: Place): Place {
  const { address } = place;
  return { ...place, address: address && { ...address, street: '', details: null, phone: null } };
}

const withoutStreets = ({ place, ...change }: OrderChange): OrderChange => ({
  ...change,
  place: place && { from: withoutStreet(place.from), to: withoutStreet(place.to) },
});

/**
 * A guest's order for an account that holds only its phone, which may have been mistyped. It keeps
 * what that account sent itself.
 */
export function withoutGuestDetails(view: Order, order: WholeOrder): Order {
  const own = new Set([
    ...order.proofs.filter(({ sentBy }) => sentBy === order.userId).map(({ id }) => id),
    ...order.returns.filter(({ requestedBy }) => requestedBy === order.userId).map(({ id }) => id),
  ]);
  return {
    ...withoutStreet(view),
    detailsHidden: true,
    contactName: '',
    refundTo: null,
    proofs: view.proofs.map((proof) =>
      own.has(proof.id) ? proof : { ...proof, senderName: null, receiptKey: null },
    ),
    returns: view.returns.map((request) =>
      own.has(request.id) ? request : { ...request, photoKeys: [] },
    ),
    refunds: view.refunds.map((refund) => ({ ...refund, refundTo: null })),
    timeline: view.timeline.map((entry) => ({
      ...entry,
      change: entry.change && withoutStreets(entry.change),
    })),
    actions: view.actions.filter((action) => action !== 'change'),
  };
}
