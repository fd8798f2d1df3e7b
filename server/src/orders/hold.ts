import type { Order } from '@showroom/domain/api/orders';
import { isOverdue } from '@showroom/domain/orderActions';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { isBuyerOf } from '../accounts/viewer';
import { now } from '../clock';
import { prepared, sendAhead, type Database, type Sql } from '../database';
import { change } from '../http';
import type { proofs, refunds } from '../payments/tables';
import { found } from '../refusal';
import type { returns } from '../returns/tables';
import type { Storage } from '../storage';
import { cancelOrder } from './cancel';
import { readOrder, type WholeOrder } from './read';
import type { HeldOrder } from './steps';
import { orders } from './tables';
import { orderView } from './view';

const lockOrder = prepared('lock_order', (db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('id')))
    .for('no key update'),
);

/** Locks an order. One past its deadline is cancelled first, so the deadline is exact. */
export async function holdOrder(tx: Sql, id: string): Promise<HeldOrder> {
  sendAhead(tx, lockOrder(tx).execute({ id }));
  const order = { ...(await readOrder(tx, id)), tx };
  if (isOverdue(order, now())) {
    // A late rejection can put an order back to waiting after its deadline.
    const at = new Date(Math.max(order.paymentDeadline.getTime(), order.statusAt.getTime()));
    await cancelOrder(order, 'expired', { at });
  }
  return order;
}

/** For reads: the order as it stands now, even if the timed sweep has not reached it yet. */
export async function upToDate<Read extends WholeOrder>(db: Database, order: Read): Promise<Read> {
  if (!isOverdue(order, now())) return order;
  const { tx, ...expired } = await db.transaction((tx) => holdOrder(tx, order.id));
  return { ...order, ...expired };
}

type ById = FastifyRequest<{ Params: { id: string } }>;
type Action = (order: HeldOrder) => Promise<void>;

async function actOn(tx: Sql, id: string, action: Action): Promise<Order> {
  await action(await holdOrder(tx, id));
  return orderView(await readOrder(tx, id));
}

/** The buyer's action on the order in the path. Anyone else is told that it does not exist. */
export function buyerAction(shop: Storage, request: ById, action: Action): Promise<Order> {
  return change(shop, request, (tx) =>
    actOn(tx, request.params.id, (order) =>
      action(found(isBuyerOf(request.viewer, order) ? order : null, 'Order')),
    ),
  );
}

export function staffAction(shop: Storage, request: ById, action: Action): Promise<Order> {
  return change(shop, request, (tx) => actOn(tx, request.params.id, action));
}

/** A staff action on the order that the proof, refund or return in the path belongs to. */
export function staffActionVia(
  part: typeof proofs | typeof refunds | typeof returns,
  shop: Storage,
  request: ById,
  action: Action,
): Promise<Order> {
  return change(shop, request, async (tx) => {
    const [row] = await tx
      .select({ orderId: part.orderId })
      .from(part)
      .where(eq(part.id, request.params.id));
    return actOn(tx, found(row, 'Record').orderId, action);
  });
}

export function partOf<Part extends { id: string }>(parts: Part[], id: string): Part {
  return found(
    parts.find((part) => part.id === id),
    'Record',
  );
}
