import { and, eq, isNull } from 'drizzle-orm';
import { announce, isAnyOf, type Database, type Sql } from '../database';
import { notifications } from '../notifications/tables';
import { releasePurchasePoints, rewardPurchase } from '../rewards';
import type { Viewer } from '../viewer';
import { updateOrder, type HeldOrder } from './steps';
import { orders } from './tables';

const waitingFor = (phone: string) => and(eq(orders.contactPhone, phone), isNull(orders.userId));

/** The phone's guest orders join the account, so a lost phone loses no order. */
export async function attachGuestOrders(tx: Sql, userId: string, phone: string): Promise<void> {
  const attached = await tx.update(orders).set({ userId }).where(waitingFor(phone)).returning();
  if (attached.length === 0) return;
  const ids = attached.map(({ id }) => id);
  await tx.update(notifications).set({ userId }).where(isAnyOf(notifications.orderId, ids));
  announce(tx, 'inbox', [userId]);
  for (const order of attached) {
    if (order.deliveredAt) await rewardPurchase(tx, userId, order);
  }
}

/** For reads, which seldom find any and so open no transaction to look. */
export async function collectGuestOrders(db: Database, { user }: Viewer): Promise<void> {
  const phone = user?.phone;
  if (!phone || (await db.sql.$count(orders, waitingFor(phone))) === 0) return;
  await db.transaction((tx) => attachGuestOrders(tx, user.id, phone));
}

/** Takes a guest's order from its account, with its notices and its unspent purchase points. */
export async function detachGuestOrder(order: HeldOrder): Promise<void> {
  const { tx, id, userId } = order;
  if (!userId) return;
  const released = await releasePurchasePoints(tx, userId, id);
  // What was spent still counts as given, so the next account earns only the rest.
  await updateOrder(order, { userId: null, pointsEarned: order.pointsEarned - released });
  await tx.update(notifications).set({ userId: null }).where(eq(notifications.orderId, id));
}
