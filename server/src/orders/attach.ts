import { and, eq, isNull } from 'drizzle-orm';
import { announce, isAnyOf, type Sql } from '../database';
import { notifications } from '../notifications/tables';
import { rewardPurchase } from '../rewards';
import { orders } from './tables';

/** At sign-in: the phone's guest orders join the account, so a lost phone loses no order. */
export async function attachGuestOrders(tx: Sql, userId: string, phone: string): Promise<void> {
  const attached = await tx
    .update(orders)
    .set({ userId })
    .where(and(eq(orders.contactPhone, phone), isNull(orders.userId)))
    .returning();
  if (attached.length === 0) return;
  const ids = attached.map(({ id }) => id);
  await tx.update(notifications).set({ userId }).where(isAnyOf(notifications.orderId, ids));
  announce(tx, 'inbox', [userId]);
  for (const order of attached) {
    if (order.deliveredAt) await rewardPurchase(tx, userId, order);
  }
}
