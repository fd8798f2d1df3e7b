import type { Page, PageQuery } from '@showroom/domain/api/fields';
import type { QueuedProof, QueuedRefund } from '@showroom/domain/api/staff';
import { dueCentsOf } from '@showroom/domain/orderActions';
import { isNull, sql } from 'drizzle-orm';
import { staffName, users } from '../accounts/tables';
import { isAnyOf, type Sql } from '../database';
import { orderHeading, partOf, proofView, queuePage, refundView, type Queue } from '../orders';
import { approvedProofs } from './refunding';
import { findReuse, needsAmount } from './reuse';
import { proofs, refunds } from './tables';

export const PROOF_QUEUE: Queue = { table: proofs, waiting: sql`${proofs.result} = 'pending'` };
export const REFUND_QUEUE: Queue = { table: refunds, waiting: isNull(refunds.sentAt) };

export async function queuedProofs(db: Sql, query: PageQuery): Promise<Page<QueuedProof>> {
  const page = await queuePage(db, PROOF_QUEUE, query);
  const waiting = page.items.map(({ id, order }) => ({ order, proof: partOf(order.proofs, id) }));
  const otherUsesOf = await findReuse(
    db,
    waiting.map(({ proof }) => proof),
  );
  const items = waiting.map(({ order, proof }) => {
    const otherUses = otherUsesOf(proof);
    return {
      ...proofView(proof),
      ...orderHeading(order),
      dueCents: dueCentsOf(order),
      totalCents: order.totalCents,
      paidCents: order.paidCents,
      alsoUsedOn: otherUses.map(({ orderNumber }) => orderNumber),
      otherUses,
      needsAmount: needsAmount(order, otherUses),
    };
  });
  return { ...page, items };
}

async function staffNames(db: Sql, ids: string[]) {
  if (ids.length === 0) return [];
  return db.select({ id: users.id, name: staffName }).from(users).where(isAnyOf(users.id, ids));
}

export async function queuedRefunds(db: Sql, query: PageQuery): Promise<Page<QueuedRefund>> {
  const page = await queuePage(db, REFUND_QUEUE, query);
  // A refund can be withdrawn between the two reads, by an approval being taken back.
  const waiting = page.items.flatMap(({ id, order }) =>
    order.refunds.filter((refund) => refund.id === id).map((refund) => ({ order, refund })),
  );
  const claimantIds = waiting.flatMap(({ refund }) => refund.claimedBy ?? []);
  const claimants = await staffNames(db, claimantIds);
  const items = waiting.map(({ order, refund }) => ({
    ...refundView(refund),
    ...orderHeading(order),
    proofs: approvedProofs(order).map(proofView),
    claimedBy: refund.claimedBy,
    claimedByName: claimants.find(({ id }) => id === refund.claimedBy)?.name ?? null,
  }));
  return { ...page, items };
}
