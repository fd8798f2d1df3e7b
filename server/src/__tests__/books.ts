import { expect } from 'vitest';

/** Each query lists the records that break one of the shop's standing rules. */
const BREACHES = {
  'paid is the sum of approved proofs': `select id from orders o where paid_cents <>
    (select coalesce(sum(received_cents), 0) from proofs where order_id = o.id and result = 'approved')`,
  'refunds never exceed what was paid': `select id from orders o where paid_cents <
    (select coalesce(sum(amount_cents), 0) from refunds where order_id = o.id)`,
  "a cancelled order's refunds equal what was paid": `select id from orders o where status = 'cancelled'
    and paid_cents <> (select coalesce(sum(amount_cents), 0) from refunds where order_id = o.id)`,
  'a balance is the sum of its entries': `select id from users u where points_balance <>
    (select coalesce(sum(delta), 0) from points_entries where user_id = u.id)`,
  'the last event has the status of the order': `select id from orders o where status is distinct from
    (select status from order_events where order_id = o.id order by seq desc limit 1)`,
  'each event has one notification': `select id from orders o where
    array(select step from order_events where order_id = o.id order by seq) <>
    array(select facts ->> 'step' from notifications where order_id = o.id and facts ? 'step' order by seq)`,
  'the lines add up to the subtotal': `select id from orders o where subtotal_cents is distinct from
    (select sum(unit_price_cents::bigint * qty) from order_lines where order_id = o.id)`,
};

export const BREACHES_SQL = Object.entries(BREACHES)
  .map(([rule, query]) => `select $rule$${rule}$rule$ as rule, id from (${query}) as breach`)
  .join(' union all ');

export async function expectBooksToBalance(shop) {
  expect((await shop.db.sql.execute(BREACHES_SQL)).rows).toEqual([]);
}
