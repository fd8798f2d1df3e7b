import { LIMITS } from '@showroom/domain/limits';
import { eq, or } from 'drizzle-orm';
import { isAnyOf, type Sql } from '../database';
import { orders } from '../orders/tables';
import { proofs } from './tables';

type ProofRow = typeof proofs.$inferSelect;

/** Looks up, for these proofs, which other orders were sent the same reference or picture. */
export async function findReuse(db: Sql, shown: ProofRow[]) {
  const references = shown.flatMap(({ reference }) => reference ?? []);
  const pictures = shown.flatMap(({ receiptHash }) => receiptHash ?? []);
  const { orderId, reference, receiptHash, receivedCents } = proofs;
  const alike = await db
    .select({
      other: { orderId, reference, receiptHash, receivedCents },
      orderNumber: orders.number,
    })
    .from(proofs)
    .innerJoin(orders, eq(orders.id, proofs.orderId))
    .where(or(isAnyOf(proofs.reference, references), isAnyOf(proofs.receiptHash, pictures)))
    .orderBy(proofs.seq);

  return (proof: ProofRow) => {
    const uses = alike.filter(
      ({ other }) =>
        other.orderId !== proof.orderId &&
        ((proof.reference && other.reference === proof.reference) ||
          (proof.receiptHash && other.receiptHash === proof.receiptHash)),
    );
    const credited = new Map<string, number>();
    for (const { orderNumber, other } of uses) {
      credited.set(orderNumber, (credited.get(orderNumber) ?? 0) + (other.receivedCents ?? 0));
    }
    // Those that were credited are the ones a cashier must not miss.
    return Array.from(credited, ([orderNumber, creditedCents]) => ({ orderNumber, creditedCents }))
      .sort((a, b) => Math.sign(b.creditedCents) - Math.sign(a.creditedCents))
      .slice(0, LIMITS.otherUses);
  };
}

/** No amount is assumed where one transfer may cover two orders, or nothing is due. */
export function needsAmount(order: { status: string }, otherUses: unknown[]): boolean {
  return order.status === 'cancelled' || otherUses.length > 0;
}
