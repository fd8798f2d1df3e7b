import { hasPendingProof } from '@showroom/domain/books';
import { HOLDING_STATUSES } from '@showroom/domain/orderSteps';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { cartLines } from '../cart/tables';
import type { Sql } from '../database';
import { favourites } from '../favourites/tables';
import { notifications } from '../notifications/tables';
import { attachGuestOrders, readOrders, wrongStatus, type WholeOrder } from '../orders';
import { orders } from '../orders/tables';
import { lockAccount } from '../viewer';
import { requireAnotherOwner } from './members';
import { addresses, sessions, users, type UserRow } from './tables';

/** No token hashes to this, and it still ties a guest's order to its exchanges. */
const ENDED_TOKEN = sql`'ended ' || ${orders.accessTokenHash}`;

function isUnfinished(order: WholeOrder): boolean {
  return (
    [...HOLDING_STATUSES, 'return_requested'].includes(order.status) ||
    order.dueCents > 0 ||
    hasPendingProof(order) ||
    order.refunds.some(({ sentAt }) => !sentAt)
  );
}

/** Orders stay, as the shop's books; the account that they point to is left blank. */
export async function deleteAccount(tx: Sql, { id: userId, phone }: UserRow): Promise<void> {
  await requireAnotherOwner(tx, userId);
  // The update also locks the orders, so none can be reopened between the check and the commit.
  await tx.update(orders).set({ accessTokenHash: ENDED_TOKEN }).where(eq(orders.userId, userId));
  // Or the number's next holder would get them. They keep their tokens: the phone may be mistyped.
  if (phone) await attachGuestOrders(tx, userId, phone);
  // Second, as in every action on an order: the other way round, the two could deadlock.
  await lockAccount(tx, userId);
  const unfinished = (await readOrders(tx, eq(orders.userId, userId))).find(isUnfinished);
  if (unfinished) throw wrongStatus(unfinished, `Order ${unfinished.number} is not finished yet`);

  for (const table of [sessions, addresses, favourites, cartLines]) {
    await tx.delete(table).where(eq(table.userId, userId));
  }
  await tx
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), isNull(notifications.smsDueAt)));
  await tx
    .update(users)
    .set({ phone: null, name: null, email: null, role: 'customer', owner: false })
    .where(eq(users.id, userId));
}
