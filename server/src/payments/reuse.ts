import { sum } from '@showroom/domain/money';
import { eq, or } from 'drizzle-orm';
import { isAnyOf, type Sql } from '../database';
import { orders } from '../orders/tables';
import { proofs } from './tables';

type ProofRow = typeof proofs.$inferSelect;

/** Looks up, for these proofs, which other orders were sent the same reference or picture. */
export async function findReuse(db: Sql, shown: ProofRow[]) {
  const references = shown.flatMap(({ reference }) => reference ?? []);
  const pictures = shown.flatMap(({ receiptHash }) => receiptHash ?? []);
  const alike = await db
    .select({ other: proofs, orderNumber: orders.number })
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
    return [...new Set(uses.map(({ orderNumber }) => orderNumber))].map((orderNumber) => ({
      orderNumber,
      creditedCents: sum(
        uses.filter((use) => use.orderNumber === orderNumber),
        ({ other }) => other.receivedCents ?? 0,
      ),
    }));
  };
}

/** No amount is assumed where one transfer may cover two orders, or nothing is due. */
export function needsAmount(order: { status: string }, otherUses: unknown[]): boolean {
  return order.status === 'cancelled' || otherUses.length > 0;
}
