import { allowsStep, STEP_RULES, type OrderStep } from '@showroom/domain/orderSteps';
import { eq, sql } from 'drizzle-orm';
import { nowDate } from '../clock';
import { placeholders, prepared, sendAhead, type Sql } from '../database';
import { notify } from '../notifications';
import { Refusal } from '../refusal';
import { goesBySms } from '../sms';
import type { WholeOrder } from './read';
import { orderEvents, orders } from './tables';

/** An order whose row this transaction has locked or made. Only such an order can be changed. */
export interface HeldOrder extends WholeOrder {
  readonly tx: Sql;
}

const BUYER_STEPS = new Set<OrderStep>([
  'placed',
  'proof_sent',
  'late_proof_sent',
  'cancelled_by_buyer',
  'return_requested',
  'return_withdrawn',
]);

export function wrongStatus(order: Pick<WholeOrder, 'status'>, why?: string): Refusal {
  const message = why ?? `Not possible while the order is ${order.status}`;
  return new Refusal('wrong_status', message, { status: order.status });
}

export function requireStep(order: WholeOrder, step: OrderStep): void {
  if (!allowsStep(order, step)) throw wrongStatus(order);
}

type OrderChanges = Partial<Omit<typeof orders.$inferSelect, 'id' | 'seq' | 'status' | 'statusAt'>>;

export async function updateOrder(order: HeldOrder, changes: OrderChanges): Promise<void> {
  await order.tx.update(orders).set(changes).where(eq(orders.id, order.id));
  Object.assign(order, changes);
}

const addEvent = prepared('add_event', (db) =>
  db
    .insert(orderEvents)
    .values(placeholders('orderId', 'step', 'status', 'note', 'amountCents', 'at')),
);

const setStatus = prepared('set_status', (db) =>
  db
    .update(orders)
    .set({
      status: sql`${sql.placeholder('status')}`,
      statusAt: sql`${sql.placeholder('statusAt')}`,
    })
    .where(eq(orders.id, sql.placeholder('id'))),
);

interface StepFacts {
  note?: string | null;
  amountCents?: number;
  at?: Date;
}

/** Writes a step's event and its notification. */
export function recordStep(order: HeldOrder, step: OrderStep, facts: StepFacts) {
  const { note = null, amountCents, at = nowDate() } = facts;
  const event = { step, status: order.status, note, amountCents: amountCents ?? null, at };
  sendAhead(order.tx, addEvent(order.tx).execute({ ...event, orderId: order.id }));
  order.events.push(event);
  const status = STEP_RULES[step].to;
  notify(order.tx, {
    kind: status ? 'order' : 'order_update',
    userId: order.userId,
    orderId: order.id,
    facts: { orderNumber: order.number, status, step, amountCents, byBuyer: BUYER_STEPS.has(step) },
    at,
    alsoBySms: goesBySms(step),
  });
}

/** The one way an order's status changes. */
export function takeStep(order: HeldOrder, step: OrderStep, facts: StepFacts = {}) {
  requireStep(order, step);
  const { at = nowDate() } = facts;
  const { to } = STEP_RULES[step];
  if (to) {
    const moved = { status: to, statusAt: at };
    sendAhead(order.tx, setStatus(order.tx).execute({ ...moved, id: order.id }));
    Object.assign(order, moved);
  }
  recordStep(order, step, { ...facts, at });
}
