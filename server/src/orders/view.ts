/**
 * An order as each reader may see it: anyone who tracks it, its buyer, or staff. Every field is
 * named, because nothing filters an answer after this.
 */
import type { Order, OrderLine, TimelineEntry, TrackedOrder } from '@showroom/domain/api/orders';
import type { Proof, Refund, TransferAccount } from '@showroom/domain/api/payments';
import type { OrderReturn } from '@showroom/domain/api/returns';
import type { PaymentAccount } from '@showroom/domain/api/shop';
import { allowanceOn, settle } from '@showroom/domain/books';
import { sum } from '@showroom/domain/money';
import {
  actionsAt,
  isOverdue,
  lateProofDeadline,
  returnDeadline,
} from '@showroom/domain/orderActions';
import { revisionOf } from '@showroom/domain/orderChange';
import { allowsStep, STEP_RULES } from '@showroom/domain/orderSteps';
import { transferAccountOf } from '@showroom/domain/paying';
import { planReturn } from '@showroom/domain/returns';
import { isoOrNull, now } from '../clock';
import { isOpen } from '../returns/tables';
import { holdsOnlyPhone, isStaff, type Viewer } from '../viewer';
import { withoutGuestDetails } from './guestView';
import type { WholeOrder } from './read';

type Part<Name extends 'lines' | 'events' | 'proofs' | 'refunds' | 'returns'> =
  WholeOrder[Name][number];

/** The fields that name members of staff, or nothing if the viewer is not one. */
function forStaff<Fields>(viewer: Viewer | undefined, fields: Fields) {
  return viewer && isStaff(viewer) ? fields : undefined;
}

export function proofView(proof: Part<'proofs'>, viewer?: Viewer): Proof {
  const { id, result, reference, receiptKey, senderName, rejectReason } = proof;
  const { account, amountCents, receivedCents, reviewedBy, reviewedByName } = proof;
  return {
    ...{ id, result, reference, receiptKey, senderName, rejectReason },
    ...{ account, amountCents, receivedCents },
    submittedAt: proof.submittedAt.toISOString(),
    ...forStaff(viewer, { reviewedBy, reviewedByName }),
  };
}

export function refundView(refund: Part<'refunds'>, viewer?: Viewer): Refund {
  const { id, amountCents, cause, refundTo, reference, claimedByName } = refund;
  return {
    ...{ id, amountCents, cause, refundTo, reference },
    status: refund.sentAt ? 'sent' : 'due',
    createdAt: refund.createdAt.toISOString(),
    claimedAt: isoOrNull(refund.claimedAt),
    sentAt: isoOrNull(refund.sentAt),
    sentVia: refund.sentAt && refund.sentVia,
    ...forStaff(viewer, { claimedByName, claimedByMe: refund.claimedBy === viewer?.user?.id }),
  };
}

/** An open return is priced as the books stand now; a closed one, as they stood then. */
export function returnView(order: WholeOrder, request: Part<'returns'>): OrderReturn {
  const { id, status, lines, reason, photoKeys, staffNote, feeRefunded } = request;
  const { refundCents, dueCents, creditCents, pointsRestored, pointsReversed } = isOpen(request)
    ? planReturn(order, lines).quote
    : request;
  return {
    ...{ id, status, lines, reason, photoKeys, staffNote, feeRefunded },
    ...{ refundCents, dueCents, creditCents, pointsRestored, pointsReversed },
    exchangeOrderId: request.exchangeOrderId,
    exchangeOrderNumber: request.exchangeOrderNumber,
    requestedAt: request.requestedAt.toISOString(),
  };
}

function lineView(line: Part<'lines'>): OrderLine {
  const { id, variantId, productId, name, nameEn, sku, colour, sizeLabel, fabric } = line;
  const { imageKey, unitPriceCents, qty, returnedQty } = line;
  return {
    ...{ id, variantId, productId, name, nameEn, sku, colour, sizeLabel, fabric },
    ...{ imageKey, unitPriceCents, qty, returnedQty },
  };
}

function timelineEntry(event: Part<'events'>, viewer?: Viewer): TimelineEntry {
  const { step, status, note, amountCents, staffName } = event;
  return {
    ...{ step, status, note, amountCents },
    change: event.change ?? undefined,
    at: event.at.toISOString(),
    ...forStaff(viewer, { staffName }),
  };
}

/** The shop's current account while money is due; after that, the one on its last proof. */
export function paymentOf(order: WholeOrder): PaymentAccount {
  const { method, holder, accountNumber, instructions, qrImageKey, active } = order.account;
  const lastProved = order.proofs.at(-1)?.account;
  if (order.dueCents === 0 && lastProved) {
    return { ...lastProved, instructions: null, qrImageKey: null, active };
  }
  return { method, holder, accountNumber, instructions, qrImageKey, active };
}

/** Every account of the shop's that the buyer may have paid, oldest first. */
export function accountsShownOn(order: WholeOrder): TransferAccount[] {
  const shown = [
    ...order.formerAccounts,
    ...order.proofs.map(({ account }) => account),
    paymentOf(order),
  ].map(transferAccountOf);
  return [...new Map(shown.map((account) => [JSON.stringify(account), account])).values()];
}

export const creditAwaitedFrom = (order: WholeOrder) =>
  sum(order.returns, ({ exchangedCents }) => exchangedCents) - order.creditOutCents;

/** A plan counts only while the order is paid for and still to be delivered. */
function deliveryOf(order: WholeOrder): Order['delivery'] {
  const { deliveryDay: day, deliveryNote: note } = order;
  return day && allowsStep(order, 'delivery_planned') ? { day, note } : null;
}

const statusChanges = (order: WholeOrder) => order.events.filter(({ step }) => STEP_RULES[step].to);

/** What anyone with the number and the phone may see. */
export function trackedView(order: WholeOrder): TrackedOrder {
  return {
    number: order.number,
    status: order.status,
    fulfilment: order.fulfilment,
    createdAt: order.createdAt.toISOString(),
    lines: order.lines.map(lineView),
    subtotalCents: order.subtotalCents,
    deliveryFeeCents: order.deliveryFeeCents,
    pointsUsed: order.pointsUsed,
    pointsDiscountCents: order.pointsUsed,
    totalCents: order.totalCents,
    events: statusChanges(order).map(({ status, at }) => ({ status, at: at.toISOString() })),
  };
}

function wholeView(order: WholeOrder, viewer?: Viewer): Order {
  const { dueCents, shortfallCents } = settle(order);
  return {
    id: order.id,
    ...trackedView(order),
    lines: order.lines.map((line) => ({ ...lineView(line), allowanceCents: line.allowanceCents })),
    contactName: order.contactName,
    contactPhone: order.contactPhone,
    placedAsGuest: order.placedAsGuest,
    detailsHidden: false,
    phoneCorrectable:
      order.placedAsGuest &&
      !order.phoneCorrected &&
      (viewer?.tokenOrderIds.includes(order.id) ?? true),
    address: order.address,
    showroom: order.showroom,
    paymentDeadline: order.paymentDeadline.toISOString(),
    returnDeadline: isoOrNull(returnDeadline(order)),
    lateProofDeadline: isoOrNull(lateProofDeadline(order)),
    delivery: deliveryOf(order),
    deliveredAt: isoOrNull(order.deliveredAt),
    overdue: isOverdue(order, now()),
    paidCents: order.paidCents,
    dueCents,
    shortfallCents,
    allowanceCents: allowanceOn(order),
    creditInCents: order.creditInCents,
    creditOutCents: order.creditOutCents,
    creditAwaitedCents: forStaff(viewer, creditAwaitedFrom(order)),
    revision: revisionOf(order.events),
    refundTo: order.refundTo,
    exchangeOfOrderId: order.exchangeOfOrderId,
    exchangeOfOrderNumber: order.exchangeOfOrderNumber,
    paymentMethod: order.paymentMethod,
    payment: paymentOf(order),
    accountsShown: forStaff(viewer, accountsShownOn)?.(order),
    proofs: order.proofs.map((proof) => proofView(proof, viewer)),
    returns: order.returns.map((request) => returnView(order, request)),
    refunds: order.refunds.map((refund) => refundView(refund, viewer)),
    events: statusChanges(order).map(({ status, note, at }) => ({
      status,
      note,
      at: at.toISOString(),
    })),
    timeline: order.events.map((event) => timelineEntry(event, viewer)),
    actions: actionsAt(order, now()),
  };
}

/** Every answer that holds an order leaves through here. No viewer: the buyer who just placed it. */
export function orderView(order: WholeOrder, viewer?: Viewer): Order {
  const view = wholeView(order, viewer);
  const untrusted = viewer && !isStaff(viewer) && holdsOnlyPhone(viewer, order);
  return untrusted ? withoutGuestDetails(view, order) : view;
}
