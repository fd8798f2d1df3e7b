import type { Page, PageQuery } from '@showroom/domain/api/fields';
import type { QueuedProof, QueuedRefund } from '@showroom/domain/api/staff';
import { sql, type SQL } from 'drizzle-orm';
import type { Sql } from '../database';
import {
  accountsShownOn,
  orderHeading,
  orderView,
  partOf,
  proofView,
  queuePage,
  refundView,
  type Queue,
} from '../orders';
import type { Viewer } from '../viewer';
import { paymentsBehind } from './refunding';
import { findReuse } from './reuse';
import { defaultCentsOf } from './review';
import { isWaitingRefund, proofs, refunds } from './tables';

export const PROOF_QUEUE: Queue = {
  table: proofs,
  place: proofs.place,
  waiting: sql`${proofs.result} = 'pending'`,
};
export const REFUND_QUEUE: Queue = { table: refunds, waiting: isWaitingRefund(refunds) };

export async function queuedProofs(
  db: Sql,
  viewer: Viewer,
  query: PageQuery,
  filter: SQL = sql`true`,
): Promise<Page<QueuedProof>> {
  const queue = { ...PROOF_QUEUE, waiting: sql`${PROOF_QUEUE.waiting} and ${filter}` };
  const page = await queuePage(db, queue, query);
  const waiting = page.items.map(({ id, order }) => ({ order, proof: partOf(order.proofs, id) }));
  const otherUsesOf = await findReuse(
    db,
    waiting.map(({ proof }) => proof),
  );
  const items = waiting.map(({ order, proof }) => {
    const otherUses = otherUsesOf(proof);
    const defaultCents = defaultCentsOf(order, proof, otherUses);
    return {
      ...proofView(proof, viewer),
      ...orderHeading(order),
      dueCents: order.dueCents,
      totalCents: order.totalCents,
      paidCents: order.paidCents,
      alsoUsedOn: otherUses.map(({ orderNumber }) => orderNumber),
      otherUses: otherUses.map(({ orderNumber, creditedCents }) => ({
        orderNumber,
        creditedCents,
      })),
      defaultCents,
      needsAmount: defaultCents === null,
      accountsShown: accountsShownOn(order),
      order: orderView(order, viewer),
    };
  });
  return { ...page, items };
}

export async function queuedRefunds(
  db: Sql,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<QueuedRefund>> {
  const page = await queuePage(db, REFUND_QUEUE, query);
  const items: QueuedRefund[] = [];
  for (const { id, order } of page.items) {
    const refund = order.refunds.find((one) => one.id === id);
    // It can be withdrawn between the two reads.
    if (!refund) continue;
    const { claimedAt, claimedBy, claimedByName } = refund;
    // A claim freezes "the account that paid" too.
    const payments = (await paymentsBehind(db, order)).filter(
      ({ reviewedAt }) => !claimedAt || !reviewedAt || reviewedAt <= claimedAt,
    );
    items.push({
      ...refundView(refund, viewer),
      ...orderHeading(order),
      ...{ claimedBy, claimedByName },
      proofs: payments.map((proof) => proofView(proof, viewer)),
    });
  }
  return { ...page, items };
}
