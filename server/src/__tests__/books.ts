import { expect } from 'vitest';

const total = (amount, table, where = 'true') =>
  `(select coalesce(sum(${amount}), 0) from ${table} where order_id = o.id and ${where})`;
const entered = (...kinds) =>
  total('amount_cents', 'money_entries', `kind in ('${kinds.join("', '")}')`);
const refunded = (where) => total('amount_cents', 'refunds', `withdrawn_at is null and (${where})`);
const ofLines = (amount) => total(amount, 'order_lines');

const RETURNED = ofLines('unit_price_cents::bigint * returned_qty');
const OWED = `case when status = 'cancelled' then 0 else greatest(0,
  total_cents - ${RETURNED} + div(points_used * ${RETURNED}, subtotal_cents) - ${ofLines('allowance_cents')}
  - delivery_fee_cents * ${total('1', 'returns', 'fee_refunded')}) end`;
const HELD = `paid_cents - credit_out_cents - ${refunded('claimed_at is not null or sent_at is not null')}`;

/** Each query lists the records that break one of the shop's standing rules. */
const BREACHES = {
  "an order's figures are the sums of its entries": `select id from orders o where
    paid_cents <> ${entered('payment', 'payment_correction', 'credit_in')} or
    credit_in_cents <> ${entered('credit_in')} or credit_out_cents <> ${entered('credit_out')} or
    ${refunded('sent_at is not null')} <> ${entered('refund', 'refund_correction')} or
    ${ofLines('allowance_cents')} > ${entered('allowance')} or held_cents <> ${HELD}`,
  'a proof has received what its entries say': `select id from proofs p where
    coalesce(received_cents, 0) <> (select coalesce(sum(amount_cents), 0) from money_entries where proof_id = p.id)
    or (result = 'approved') <> (coalesce(received_cents, 0) > 0)`,
  'unclaimed refunds are the excess': `select id from orders o where
    ${refunded('sent_at is null and claimed_at is null')} <> greatest(0, held_cents - ${OWED})`,
  'what is missing is due until the order ends': `select id from orders o where due_cents <>
    case when status in ('cancelled', 'returned') then 0 else greatest(0, ${OWED} - held_cents) end`,
  'an order waits for payment only while money is due': `select id from orders where
    status in ('pending_payment', 'payment_review') and due_cents = 0 or status = 'confirmed' and due_cents > 0`,
  'credit that leaves an order reaches its exchange orders': `select id from orders o where credit_out_cents <>
    (select coalesce(sum(credit_in_cents), 0) from orders where exchange_of_order_id = o.id)`,
  "no more credit moves than the exchanged goods' money": `select r.id from returns r
    join orders o on o.id = r.exchange_order_id where o.credit_in_cents > r.exchanged_cents`,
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
