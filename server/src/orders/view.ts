import type { Order, OrderReturn, Proof, Refund, TrackedOrder } from '@showroom/domain/api/orders';
import type { PaymentAccount } from '@showroom/domain/api/shop';
import {
  actionsAt,
  dueCentsOf,
  lateProofDeadline,
  returnDeadline,
} from '@showroom/domain/orderActions';
import { isUnpaid, STEP_RULES } from '@showroom/domain/orderSteps';
import { isoOrNull, now } from '../clock';
import type { WholeOrder } from './read';

export function proofView(proof: WholeOrder['proofs'][number]): Proof {
  const { id, result, reference, receiptKey, senderName, rejectReason, receivedCents } = proof;
  return {
    ...{ id, result, reference, receiptKey, senderName, rejectReason, receivedCents },
    account: proof.account,
    submittedAt: proof.submittedAt.toISOString(),
  };
}

export function refundView(refund: WholeOrder['refunds'][number]): Refund {
  const { id, amountCents, cause, refundTo, reference } = refund;
  return {
    ...{ id, amountCents, cause, refundTo, reference },
    status: refund.sentAt ? 'sent' : 'due',
    createdAt: refund.createdAt.toISOString(),
    claimedAt: isoOrNull(refund.claimedAt),
    sentAt: isoOrNull(refund.sentAt),
  };
}

export function returnView(request: WholeOrder['returns'][number]): OrderReturn {
  const { id, status, lines, reason, photoKeys, staffNote } = request;
  const { refundCents, pointsRestored, pointsReversed } = request;
  return {
    ...{ id, status, lines, reason, photoKeys, staffNote },
    ...{ refundCents, pointsRestored, pointsReversed },
    requestedAt: request.requestedAt.toISOString(),
  };
}

/** The shop's current account while money is due; after that, the one that was paid into. */
function paymentOf(order: WholeOrder): PaymentAccount {
  const paidInto = order.proofs.at(-1)?.account;
  if (isUnpaid(order.status) || !paidInto) return order.account;
  return { ...paidInto, instructions: null, qrImageKey: null, active: order.account.active };
}

const statusChanges = (order: WholeOrder) => order.events.filter(({ step }) => STEP_RULES[step].to);

/** What anyone with the number and the phone may see. */
export function trackedView(order: WholeOrder): TrackedOrder {
  return {
    number: order.number,
    status: order.status,
    fulfilment: order.fulfilment,
    createdAt: order.createdAt.toISOString(),
    lines: order.lines.map(({ orderId, position, ...line }) => line),
    subtotalCents: order.subtotalCents,
    deliveryFeeCents: order.deliveryFeeCents,
    pointsUsed: order.pointsUsed,
    pointsDiscountCents: order.pointsUsed,
    totalCents: order.totalCents,
    events: statusChanges(order).map(({ status, at }) => ({ status, at: at.toISOString() })),
  };
}

export function orderView(order: WholeOrder): Order {
  return {
    id: order.id,
    ...trackedView(order),
    contactName: order.contactName,
    contactPhone: order.contactPhone,
    placedAsGuest: order.placedAsGuest,
    address: order.address,
    showroom: order.showroom,
    paymentDeadline: order.paymentDeadline.toISOString(),
    returnDeadline: isoOrNull(returnDeadline(order)),
    lateProofDeadline: isoOrNull(lateProofDeadline(order)),
    paidCents: order.paidCents,
    dueCents: dueCentsOf(order),
    paymentMethod: order.paymentMethod,
    payment: paymentOf(order),
    proofs: order.proofs.map(proofView),
    returns: order.returns.map(returnView),
    refunds: order.refunds.map(refundView),
    events: statusChanges(order).map(({ status, note, at }) => ({
      status,
      note,
      at: at.toISOString(),
    })),
    timeline: order.events.map((event) => ({ ...event, at: event.at.toISOString() })),
    actions: actionsAt(order, now()),
  };
}
