import type { Page, PageQuery } from '@showroom/domain/api/fields';
import type { QueuedProof, QueuedRefund } from '@showroom/domain/api/staff';
import { dueCentsOf } from '@showroom/domain/orderActions';
import { eq, inArray, isNull, sql } from 'drizzle-orm';
import { staffName, users } from '../accounts/tables';
import type { Sql } from '../database';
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

export async function queuedRefunds(db: Sql, query: PageQuery): Promise<Page<QueuedRefund>> {
  const page = await queuePage(db, REFUND_QUEUE, query);
  const claimants = await db
    .selectDistinct({ id: users.id, staffName })
    .from(refunds)
    .innerJoin(users, eq(users.id, refunds.claimedBy))
    .where(
      inArray(
        refunds.id,
        page.items.map(({ id }) => id),
      ),
    );
  const names = new Map<string | null, string | null>(
    claimants.map((one) => [one.id, one.staffName]),
  );
  // A refund can be withdrawn between the two reads, by an approval being taken back.
  const items = page.items.flatMap(({ id, order }) =>
    order.refunds
      .filter((refund) => refund.id === id)
      .map((refund) => ({
        ...refundView(refund),
        ...orderHeading(order),
        proofs: approvedProofs(order).map(proofView),
        claimedBy: refund.claimedBy,
        claimedByName: names.get(refund.claimedBy) ?? null,
      })),
  );
  return { ...page, items };
}
