import type { Cashbook } from '@showroom/domain/api/staff';
import { sum } from '@showroom/domain/money';
import { PAYMENT_METHODS, type PaymentMethod } from '@showroom/domain/orderSteps';
import { damascusInstant, DAY } from '@showroom/domain/time';
import { and, asc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';
import type { Sql } from '../database';
import { orders } from '../orders/tables';
import { moneyEntries } from '../payments/tables';

type Entry = Cashbook['entries'][number];

/** The entries that name a service are the money that moved; allowances and credit name none. */
async function entriesBetween(db: Sql, from: Date, until: Date): Promise<Entry[]> {
  const { id, kind, amountCents, reference, senderName, reason, orderId, staffName, at } =
    moneyEntries;
  const rows = await db
    .select({
      ...{ id, amountCents, reference, senderName, reason, orderId, staffName, at },
      orderNumber: orders.number,
      method: sql<PaymentMethod>`${moneyEntries.method}`,
      direction: sql<
        Entry['direction']
      >`case when ${kind} like 'payment%' then 'in' else 'out' end`,
      kind: sql<
        Entry['kind']
      >`case when ${kind} like '%correction' then 'correction' else ${kind} end`,
    })
    .from(moneyEntries)
    .innerJoin(orders, eq(orders.id, orderId))
    .where(and(isNotNull(moneyEntries.method), gte(at, from), lt(at, until)))
    .orderBy(asc(at), asc(moneyEntries.seq));
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

/** The money that staff counted, sent or corrected from one Damascus day to another. */
export async function cashbookOf(db: Sql, from: string, to: string): Promise<Cashbook> {
  const [start, end] = [damascusInstant(from), damascusInstant(to) + DAY];
  const entries = await entriesBetween(db, new Date(start), new Date(end));
  const totalOf = (method: PaymentMethod, direction: Entry['direction']) =>
    sum(entries, (entry) =>
      entry.method === method && entry.direction === direction ? entry.amountCents : 0,
    );
  const totals = PAYMENT_METHODS.map((method) => ({
    method,
    inCents: totalOf(method, 'in'),
    outCents: totalOf(method, 'out'),
  }));
  const total = {
    inCents: sum(totals, ({ inCents }) => inCents),
    outCents: sum(totals, ({ outCents }) => outCents),
  };
  return { day: from, from, to, total, totals, entries };
}
