import { HOLDING_STATUSES } from '@showroom/domain/orderSteps';
import type { Units } from '@showroom/domain/stock';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, type Sql } from '../database';
import { orderLines, orders } from '../orders/tables';
import { unitsHeldForExchanges } from '../returns/tables';
import { variants } from './tables';

const HOLDS = sql`
  select ${orderLines.variantId} as variant_id, ${orderLines.qty} as qty
  from ${orderLines} join ${orders} on ${eq(orders.id, orderLines.orderId)}
  where ${inArray(orders.status, [...HOLDING_STATUSES])}
  union all ${unitsHeldForExchanges}`;

const held = sql<number>`coalesce(held.units, 0)::int`;

/** To select from `variants` with a left join of `HELD` on `IS_HELD`. */
export const unitColumns = {
  stock: variants.stock,
  held,
  // A missing unit that was delivered all the same has been found.
  missing: sql<number>`least(${variants.stockMissing}, ${held})`,
};
export const HELD: SQL = sql`(
  select variant_id, sum(qty) as units from (${HOLDS}) as holds group by variant_id) as held`;
export const IS_HELD: SQL = sql`held.variant_id = ${variants.id}`;

/** Stock and held units are read in one statement, so an order cannot slip between them. */
export async function unitsOf(db: Sql, ids: readonly string[]): Promise<Map<string, Units>> {
  const rows = await db
    .select({ id: variants.id, ...unitColumns })
    .from(variants)
    .leftJoin(HELD, IS_HELD)
    .where(isAnyOf(variants.id, ids));
  return new Map(rows.map(({ id, ...units }) => [id, units]));
}
