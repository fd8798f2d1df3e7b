/** Turns a request into one transaction on a held order, and answers with that order. */
import { idParams } from '@showroom/domain/api/fields';
import { order as orderSchema, type Order } from '@showroom/domain/api/orders';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Sql } from '../database';
import { change, logStaffAction } from '../http';
import type { proofs, refunds } from '../payments/tables';
import { found } from '../refusal';
import type { returns } from '../returns/tables';
import type { Storage } from '../storage';
import { accountOf, isBuyerOf, isStaff, isTrustedBuyerOf, type Viewer } from '../viewer';
import { holdOrder } from './hold';
import { readOrder, type WholeOrder } from './read';
import type { HeldOrder, Staff } from './steps';
import { orderView } from './view';

/** The schema of a route that names a record in its path and answers with the order. */
export const onOrder = { params: idParams, response: { 200: orderSchema } };

type ById = FastifyRequest<{ Params: { id: string } }>;
type Action<Held = HeldOrder> = (order: Held) => Promise<void>;

/** An order that a member of staff is acting on. */
export type StaffHeldOrder = HeldOrder & { readonly staff: Staff };

export function staffOf(request: { viewer: Viewer }): Staff {
  const { id, name, phone, owner } = accountOf(request);
  return { id, name: name ?? phone, owner };
}

/** On a buyer's route: staff act for the shop, except on an order that they placed themselves. */
export function actsAsStaff(viewer: Viewer, order: WholeOrder): boolean {
  return isStaff(viewer) && !isTrustedBuyerOf(viewer, order);
}

/** Anyone but staff and the buyer is told that the order does not exist. */
export function visibleTo<Read extends WholeOrder>(viewer: Viewer, order: Read): Read {
  return found(isStaff(viewer) || isBuyerOf(viewer, order) ? order : null, 'Order');
}

/** The same for what only the buyer may do. */
export function boughtBy<Read extends WholeOrder>(viewer: Viewer, order: Read): Read {
  return found(isBuyerOf(viewer, order) ? order : null, 'Order');
}

const answerFor = async (tx: Sql, id: string, { viewer }: ById) =>
  orderView(await readOrder(tx, id), viewer);

/** The buyer's action on the order in the path. */
export function buyerAction(shop: Storage, request: ById, action: Action): Promise<Order> {
  return change(shop, request, async (tx) => {
    const order = boughtBy(request.viewer, await holdOrder(tx, request.params.id));
    await action(order);
    return answerFor(tx, order.id, request);
  });
}

/** An action that staff may also take for the buyer; `order.staff` tells which it is. */
export function orderAction(shop: Storage, request: ById, action: Action): Promise<Order> {
  return change(shop, request, async (tx) => {
    const order = visibleTo(request.viewer, await holdOrder(tx, request.params.id));
    const staff = actsAsStaff(request.viewer, order) ? staffOf(request) : null;
    await action({ ...order, staff });
    if (staff) await logStaffAction(tx, request);
    return answerFor(tx, order.id, request);
  });
}

async function actAsStaff(tx: Sql, id: string, request: ById, action: Action<StaffHeldOrder>) {
  await action({ ...(await holdOrder(tx, id)), staff: staffOf(request) });
  return answerFor(tx, id, request);
}

export function staffAction(shop: Storage, request: ById, action: Action<StaffHeldOrder>) {
  return change(shop, request, (tx) => actAsStaff(tx, request.params.id, request, action));
}

/** A staff action on the order that the proof, refund or return in the path belongs to. */
export function staffActionVia(
  part: typeof proofs | typeof refunds | typeof returns,
  shop: Storage,
  request: ById,
  action: Action<StaffHeldOrder>,
): Promise<Order> {
  return change(shop, request, async (tx) => {
    const [row] = await tx
      .select({ orderId: part.orderId })
      .from(part)
      .where(eq(part.id, request.params.id));
    return actAsStaff(tx, found(row, 'Record').orderId, request, action);
  });
}
