/** A refund's way out: claimed by one cashier, then sent; released or unsent, it is due again. */
import { isDeepStrictEqual } from 'node:util';
import type { refundClaim, refundSending } from '@showroom/domain/api/staff';
import { mayReleaseRefund } from '@showroom/domain/orderActions';
import { and, desc, eq } from 'drizzle-orm';
import type * as z from 'zod';
import { nowDate } from '../clock';
import { only, type Sql } from '../database';
import {
  addEntry,
  readOrder,
  settleOrder,
  takeStep,
  updateRefund,
  wrongStatus,
  type StaffHeldOrder,
  type WholeOrder,
} from '../orders';
import { Refusal } from '../refusal';
import { approvedProofs } from './reuse';
import { moneyEntries, refunds } from './tables';

type RefundRow = WholeOrder['refunds'][number];

/** The payments that an order's money came from: an exchange's begin with the first order's. */
export async function paymentsBehind(db: Sql, order: WholeOrder): Promise<WholeOrder['proofs']> {
  const { exchangeOfOrderId: firstId } = order;
  const inherited = firstId ? await paymentsBehind(db, await readOrder(db, firstId)) : [];
  return [...inherited, ...approvedProofs(order)];
}

async function serviceOf(order: StaffHeldOrder, refund: RefundRow) {
  const destination = refund.refundTo ?? (await paymentsBehind(order.tx, order)).at(-1)?.account;
  return destination?.method ?? order.paymentMethod;
}

/** Also one that was withdrawn, which the order no longer lists. */
async function refundOf(order: StaffHeldOrder, id: string): Promise<RefundRow> {
  const listed = order.refunds.find((refund) => refund.id === id);
  return listed ?? only(await order.tx.select().from(refunds).where(eq(refunds.id, id)));
}

async function unsentRefund(order: StaffHeldOrder, id: string) {
  const refund = await refundOf(order, id);
  if (refund.sentAt) throw wrongStatus(order, 'This refund has been sent already');
  return refund;
}

const destinationNow = (order: WholeOrder, refund: RefundRow) =>
  refund.renamed ? order.refundTo : refund.refundTo;

/** It goes where the buyer last asked, and shrinks if less is owed by now. */
async function makeDueAgain(order: StaffHeldOrder, refund: RefundRow, note?: string) {
  await updateRefund(order, refund, {
    ...{ claimedBy: null, claimedByName: null, claimedAt: null },
    ...{ reference: null, sentVia: null, sentBy: null, sentAt: null },
    refundTo: destinationNow(order, refund),
    renamed: false,
  });
  await settleOrder(order, { cause: refund.cause, note });
}

/** The transfer happens outside the app, so only a claim keeps two cashiers from both making it. */
export async function claimRefund(
  order: StaffHeldOrder,
  id: string,
  seen: z.output<typeof refundClaim>,
): Promise<void> {
  const refund = await unsentRefund(order, id);
  if (refund.claimedAt) throw wrongStatus(order, 'Someone is sending this refund already');
  const refundCents = refund.withdrawnAt ? 0 : refund.amountCents;
  const { amountCents = refundCents, refundTo = refund.refundTo } = seen;
  if (amountCents !== refundCents || !isDeepStrictEqual(refundTo, refund.refundTo)) {
    throw new Refusal('price_changed', 'This refund has changed', { refundCents });
  }
  if (refund.withdrawnAt) throw wrongStatus(order, 'This refund is no longer owed');
  await updateRefund(order, refund, {
    ...{ claimedBy: order.staff.id, claimedByName: order.staff.name, claimedAt: nowDate() },
    sentVia: await serviceOf(order, refund),
  });
  await settleOrder(order, { cause: refund.cause });
}

export async function releaseRefund(order: StaffHeldOrder, id: string): Promise<void> {
  const refund = await unsentRefund(order, id);
  if (!refund.claimedAt) throw wrongStatus(order, 'Nobody is sending this refund');
  if (!mayReleaseRefund(refund, order.staff)) {
    throw new Refusal('forbidden', 'Only whoever claimed this refund, or an owner, may release it');
  }
  await makeDueAgain(order, refund);
}

async function lastSending({ tx, id }: StaffHeldOrder, refundId: string) {
  const [entry] = await tx
    .select()
    .from(moneyEntries)
    .where(
      and(
        eq(moneyEntries.orderId, id),
        eq(moneyEntries.refundId, refundId),
        eq(moneyEntries.kind, 'refund'),
      ),
    )
    .orderBy(desc(moneyEntries.seq));
  return entry;
}

/** Needs no claim, nor that it is still owed: refusing to record money that has gone would lose it. */
export async function markRefundSent(
  order: StaffHeldOrder,
  id: string,
  sending: z.output<typeof refundSending>,
): Promise<void> {
  const refund = await unsentRefund(order, id);
  const { reference, amountCents = refund.amountCents } = sending;
  const method = sending.method ?? refund.sentVia ?? (await serviceOf(order, refund));
  if (refund.withdrawnAt) order.refunds.push(refund);
  await updateRefund(order, refund, {
    ...{ amountCents, reference, withdrawnAt: null },
    ...{ sentVia: method, sentBy: order.staff.id, sentAt: nowDate() },
  });
  // In the cashbook a transfer has its refund's id, unless one that was unsent has it.
  const entryId = (await lastSending(order, id)) ? undefined : id;
  await addEntry(order, {
    id: entryId,
    kind: 'refund',
    amountCents,
    method,
    reference,
    refundId: id,
  });
  takeStep(order, 'refund_sent', { note: reference, amountCents });
  await settleOrder(order, { cause: refund.cause, refundTo: destinationNow(order, refund) });
}

export async function unsendRefund(order: StaffHeldOrder, id: string, reason: string) {
  const refund = await refundOf(order, id);
  const sent = refund.sentAt && (await lastSending(order, id));
  if (!sent) throw wrongStatus(order, 'This refund has not been sent');
  const { amountCents, method, reference } = sent;
  await addEntry(order, {
    ...{ kind: 'refund_correction', amountCents: -amountCents, method, reference },
    ...{ refundId: id, correctsId: sent.id, reason },
  });
  takeStep(order, 'refund_unsent', { note: reason, amountCents });
  await makeDueAgain(order, refund, reason);
}
