import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';

/**
 * What staff can find each order by. Triggers on orders, proofs and refunds keep it, so no writer
 * can forget to. They, and the `search_` functions, are in the migrations
 * `staff_search` and `waiting_proof_search`.
 */
export const orderSearch = pgTable(
  'order_search',
  {
    /** The order's. */
    seq: bigint({ mode: 'number' }).primaryKey(),
    /** Its number, phone, names and references, each as one folded word. */
    text: text().notNull(),
    amounts: bigint({ mode: 'number' }).array().notNull(),
    /** Its proof under review: the place in the queue, and what finds that proof alone. */
    proofPlace: bigint({ mode: 'number' }),
    proofText: text(),
    proofAmounts: bigint({ mode: 'number' }).array(),
  },
  (table) => [
    // Every search reads the index's list of new entries whole, so that is kept short.
    index('order_search_terms')
      .using('gin', sql`search_trigrams(${table.text})`, table.amounts)
      .with({ gin_pending_list_limit: 128 }),
    index('order_search_waiting')
      .on(table.proofPlace)
      .where(sql`${table.proofPlace} is not null`),
  ],
);
