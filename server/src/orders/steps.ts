import { allowsStep, STEP_RULES, type OrderStep } from '@showroom/domain/orderSteps';
import { eq, sql } from 'drizzle-orm';
import { nowDate } from '../clock';
import { placeholders, prepared, sendAhead, type Sql } from '../database';
import { notifierWith, type Notice } from '../notifications';
import { Refusal } from '../refusal';
import { goesBySms } from '../sms';
import type { WholeOrder } from './read';
import { orderEvents, orderLines, orders } from './tables';

export interface Staff {
  id: string;
  /** As colleagues know them. */
  name: string | null;
  owner: boolean;
}

/** An order whose row this transaction has locked or made. Only such an order can be changed. */
export interface HeldOrder extends WholeOrder {
  readonly tx: Sql;
  /** Who is acting for the shop. Null: the buyer, or the clock. */
  readonly staff: Staff | null;
  /** Someone else is acting for the buyer, to whom it is news. */
  readonly byPayLink?: boolean;
}

const BUYER_STEPS = new Set<OrderStep>([
  'placed',
  'proof_sent',
  'late_proof_sent',
  'balance_proof_sent',
  'refund_account_named',
  'contact_corrected',
  'changed_by_buyer',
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

/** Stores what has come back of each line, and its allowance. */
export async function updateLines(order: HeldOrder, lines: WholeOrder['lines']): Promise<void> {
  for (const [index, { id, returnedQty, allowanceCents }] of lines.entries()) {
    const before = order.lines[index];
    if (before?.returnedQty === returnedQty && before.allowanceCents === allowanceCents) continue;
    await order.tx
      .update(orderLines)
      .set({ returnedQty, allowanceCents })
      .where(eq(orderLines.id, id));
  }
  order.lines = lines;
}

const notifyOfEvent = notifierWith('add_event', (db) => [
  db
    .$with('event')
    .as(
      db
        .insert(orderEvents)
        .values(
          placeholders(
            'orderId',
            'step',
            'status',
            'note',
            'amountCents',
            'change',
            'staffName',
            'at',
          ),
        ),
    ),
]);

const storeStatus = prepared('set_status', (db) =>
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
  change?: WholeOrder['events'][number]['change'];
  /** Of a delivery, for its notification. */
  day?: string;
  at?: Date;
  /** No SMS, even if the step has one. */
  inAppOnly?: boolean;
}

/** Writes a step's event and its notification. */
export function recordStep(order: HeldOrder, step: OrderStep, facts: StepFacts) {
  const { note = null, amountCents, change = null, at = nowDate() } = facts;
  const event = {
    ...{ step, status: order.status, note, change, at },
    amountCents: amountCents ?? null,
    staffName: order.staff?.name ?? null,
  };
  const byBuyer = BUYER_STEPS.has(step) && !order.staff && !order.byPayLink;
  order.events.push(event);
  const status = STEP_RULES[step].to;
  const notice: Notice = {
    kind: status ? 'order' : 'order_update',
    userId: order.userId,
    orderId: order.id,
    facts: { orderNumber: order.number, status, step, amountCents, byBuyer, day: facts.day },
    at,
    alsoBySms: goesBySms(step) && !facts.inAppOnly,
  };
  notifyOfEvent(order.tx, notice, event);
}

/** The one way an order's status changes. */
export function takeStep(order: HeldOrder, step: OrderStep, facts: StepFacts = {}) {
  requireStep(order, step);
  const { at = nowDate() } = facts;
  const { to } = STEP_RULES[step];
  if (to) {
    const moved = { status: to, statusAt: at };
    sendAhead(order.tx, storeStatus(order.tx).execute({ ...moved, id: order.id }));
    Object.assign(order, moved);
  }
  recordStep(order, step, { ...facts, at });
}
