/** The staff's search: any part of a number, phone, reference or name, or an amount. */
import type { PageQuery } from '@showroom/domain/api/fields';
import { isTooShort, type DeskSearch } from '@showroom/domain/desk';
import { and, desc, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isAnyOf, paging, type Sql } from '../database';
import { orders } from '../orders/tables';
import { proofs } from '../payments/tables';
import { orderSearch } from './tables';

/** Reading this many rows costs a few milliseconds. */
const FEW = 2000;

const NOTHING = sql`false`;

const among = (rows: { seq: string | number }[]) =>
  isAnyOf(
    orders.seq,
    rows.map(({ seq }) => String(seq)),
  );

function matching({ parts, cents }: DeskSearch, text: SQLWrapper, amounts: SQLWrapper): SQL {
  const byParts = and(...parts.map((part) => sql`strpos(${text}, ${part}) > 0`));
  const byAmount = cents === undefined ? undefined : sql`${amounts} @> array[${cents}::bigint]`;
  return or(byParts, byAmount) ?? NOTHING;
}

/** The rows that have every three letters of the parts, or the amount. */
function indexed({ parts, cents }: DeskSearch): SQL | undefined {
  const trigrams = sql`search_trigrams(${orderSearch.text}) @> search_trigrams(${parts.join(' ')})`;
  return or(
    parts.length > 0 ? trigrams : undefined,
    cents === undefined ? undefined : sql`${orderSearch.amounts} @> array[${cents}::bigint]`,
  );
}

/**
 * Narrows `filter` to one page of matches, newest first. A common name fills the page from the
 * newest orders, where the index would hand over every one of its thousands; a rare one is in few.
 */
export async function matchingOrders(
  db: Sql,
  search: DeskSearch,
  filter: SQL | undefined,
  query: PageQuery,
): Promise<SQL> {
  if (isTooShort(search)) return NOTHING;
  const pages = paging(orders.seq, query);
  const wanted = and(filter, pages.after);

  const newest = db
    .select({ seq: orders.seq })
    .from(orders)
    .where(wanted)
    .orderBy(pages.order)
    .limit(FEW)
    .as('newest');
  const lately = await db
    .select({ seq: newest.seq })
    .from(newest)
    .innerJoin(orderSearch, eq(orderSearch.seq, newest.seq))
    .where(matching(search, orderSearch.text, orderSearch.amounts))
    .orderBy(desc(newest.seq))
    .limit(pages.limit);
  if (lately.length === pages.limit || (await db.$count(newest)) < FEW) return among(lately);

  // Materialised, or the planner would walk every order in the hope of filling a page early.
  const { rows } = (await db.execute(sql`
    with found as materialized (
      select seq from ${orderSearch}
      where ${and(indexed(search), matching(search, orderSearch.text, orderSearch.amounts))})
    select seq from (select seq from found order by seq desc offset 0) as ranked
    where exists (select from ${orders} where ${and(sql`${orders.seq} = ranked.seq`, wanted)} offset 0)
    order by seq desc limit ${pages.limit}`)) as { rows: { seq: string | number }[] };
  return among(rows);
}

/** A waiting proof matches by its own reference, never by that of an earlier part of the payment. */
export function matchingProofs(search: DeskSearch): SQL {
  if (isTooShort(search)) return NOTHING;
  const { proofPlace, proofText, proofAmounts } = orderSearch;
  return sql`${proofs.place} in (select ${proofPlace} from ${orderSearch}
    where ${proofPlace} is not null and ${matching(search, proofText, proofAmounts)})`;
}
