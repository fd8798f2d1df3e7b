import type { ReferenceUse } from '@showroom/domain/api/books';
import { LIMITS } from '@showroom/domain/limits';
import { and, eq, or, sql } from 'drizzle-orm';
import { isAnyOf, type Sql } from '../database';
import type { WholeOrder } from '../orders';
import { orders } from '../orders/tables';
import { invalid } from '../refusal';
import { proofs } from './tables';

/** What tells one transfer from another. */
interface Transfer {
  id?: string;
  orderId?: string;
  reference?: string | null;
  receiptHash?: string | null;
}

const isSame = (one: Transfer, other: Transfer, by: 'reference' | 'receiptHash') =>
  !!one[by] && one[by] === other[by];

/** Looks up, for these transfers, which other orders were sent the same reference or picture. */
export async function findReuse(db: Sql, shown: Transfer[]) {
  const references = shown.flatMap(({ reference }) => reference ?? []);
  const pictures = shown.flatMap(({ receiptHash }) => receiptHash ?? []);
  const { orderId, reference, receiptHash, receivedCents } = proofs;
  const alike = await db
    .select({ orderId, reference, receiptHash, receivedCents, orderNumber: orders.number })
    .from(proofs)
    .innerJoin(orders, eq(orders.id, proofs.orderId))
    .where(
      and(
        or(isAnyOf(proofs.reference, references), isAnyOf(proofs.receiptHash, pictures)),
        // One that was corrected to 0 is free again.
        sql`${receivedCents} is distinct from 0`,
      ),
    )
    .orderBy(proofs.seq);

  return (transfer: Transfer): ReferenceUse[] => {
    const uses = new Map<string, ReferenceUse>();
    for (const other of alike) {
      const same = isSame(transfer, other, 'reference') || isSame(transfer, other, 'receiptHash');
      if (!same || other.orderId === transfer.orderId) continue;
      const { orderId, orderNumber, receivedCents } = other;
      const creditedCents = (uses.get(orderId)?.creditedCents ?? 0) + (receivedCents ?? 0);
      uses.set(orderId, { orderId, orderNumber, creditedCents });
    }
    // Those that were credited are the ones a cashier must not miss.
    return [...uses.values()]
      .sort((a, b) => Math.sign(b.creditedCents) - Math.sign(a.creditedCents))
      .slice(0, LIMITS.otherUses);
  };
}

export function approvedProofs(order: WholeOrder) {
  return order.proofs.filter(({ result }) => result === 'approved');
}

export function requireUncounted(order: WholeOrder, transfer: Transfer): void {
  const message = 'This transfer has already been counted on this order';
  for (const counted of approvedProofs(order).filter(({ id }) => id !== transfer.id)) {
    if (isSame(transfer, counted, 'reference')) throw invalid('reference', 'alreadyUsed', message);
    if (isSame(transfer, counted, 'receiptHash'))
      throw invalid('receiptKey', 'alreadyUsed', message);
  }
}
