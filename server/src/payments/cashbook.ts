import type { Cashbook } from '@showroom/domain/api/staff';
import { sum } from '@showroom/domain/money';
import { PAYMENT_METHODS, type PaymentMethod } from '@showroom/domain/orderSteps';
import { damascusInstant, DAY } from '@showroom/domain/time';
import { and, eq, gte, lt, sql, type Column } from 'drizzle-orm';
import { staffName, users } from '../accounts/tables';
import type { Sql } from '../database';
import { orders } from '../orders/tables';
import { proofs, refunds } from './tables';

const context = { orderId: orders.id, orderNumber: orders.number, staffName };

/** The transfers that staff approved or sent on one Damascus day. */
export async function cashbookOf(db: Sql, day: string): Promise<Cashbook> {
  const start = damascusInstant(day);
  const thatDay = (at: Column) => and(gte(at, new Date(start)), lt(at, new Date(start + DAY)));
  const received = await db
    .select({
      ...context,
      id: proofs.id,
      direction: sql<'in' | 'out'>`'in'`,
      method: sql<PaymentMethod>`${proofs.account} ->> 'method'`,
      amountCents: sql`${proofs.receivedCents}`.mapWith(Number),
      reference: proofs.reference,
      at: sql`${proofs.reviewedAt}`.mapWith(proofs.submittedAt),
    })
    .from(proofs)
    .innerJoin(orders, eq(orders.id, proofs.orderId))
    .innerJoin(users, eq(users.id, proofs.reviewedBy))
    .where(and(eq(proofs.result, 'approved'), thatDay(proofs.reviewedAt)));
  const sent = await db
    .select({
      ...context,
      id: refunds.id,
      direction: sql<'in' | 'out'>`'out'`,
      method: sql<PaymentMethod>`${refunds.sentVia}`,
      amountCents: refunds.amountCents,
      reference: refunds.reference,
      at: sql`${refunds.sentAt}`.mapWith(refunds.createdAt),
    })
    .from(refunds)
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .innerJoin(users, eq(users.id, refunds.sentBy))
    .where(thatDay(refunds.sentAt));

  const totalOf = (entries: typeof sent, method: PaymentMethod) =>
    sum(entries, (entry) => (entry.method === method ? entry.amountCents : 0));
  return {
    day,
    totals: PAYMENT_METHODS.map((method) => ({
      method,
      inCents: totalOf(received, method),
      outCents: totalOf(sent, method),
    })),
    entries: [...received, ...sent]
      .sort((first, second) => first.at.getTime() - second.at.getTime())
      .map((entry) => ({ ...entry, at: entry.at.toISOString() })),
  };
}
