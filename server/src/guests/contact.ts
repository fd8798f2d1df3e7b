import { guestMayCancel } from '@showroom/domain/orderActions';
import { and, eq, ne } from 'drizzle-orm';
import { userByPhone } from '../accounts';
import { nowDate } from '../clock';
import { notify } from '../notifications';
import {
  attachGuestOrders,
  checkNotBlocked,
  detachGuestOrder,
  holdOrder,
  readOrder,
  requireOwner,
  requireStep,
  takeStep,
  updateOrder,
  type HeldOrder,
} from '../orders';
import { orders } from '../orders/tables';
import { Refusal } from '../refusal';
import type { Viewer } from '../viewer';

interface Correction {
  contactName?: string;
  contactPhone?: string;
  reason?: string | null;
}

/** A guest's token corrects the phone once, in any status. All else is a change like any other. */
function checkBuyer(order: HeldOrder, viewer: Viewer, changes: { name: boolean; phone: boolean }) {
  if (order.placedAsGuest && changes.phone && order.phoneCorrected) {
    throw new Refusal('forbidden', 'The phone was corrected once; only the shop can change it now');
  }
  if (order.placedAsGuest && !changes.name) return;
  requireStep(order, 'cancelled_by_buyer');
  if (!guestMayCancel(order)) requireOwner(viewer, order);
}

/** An order and its exchanges share one token, and so one buyer. */
async function relativesOf({ tx, id, accessTokenHash, staff }: HeldOrder): Promise<HeldOrder[]> {
  if (!accessTokenHash) return [];
  const rows = await tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.accessTokenHash, accessTokenHash), ne(orders.id, id)))
    .orderBy(orders.seq);
  const held = [];
  for (const row of rows) held.push(await holdOrder(tx, row.id, staff));
  return held;
}

/** The notice names no order by id: the old phone's account can no longer open it. */
async function tellOldPhone({ tx, contactPhone, number }: HeldOrder): Promise<void> {
  notify(tx, {
    kind: 'order_moved',
    userId: (await userByPhone(tx, contactPhone))?.id ?? null,
    orderId: null,
    facts: { orderNumber: number },
    at: nowDate(),
    alsoBySms: true,
    smsTo: contactPhone,
  });
}

async function moveToPhone(order: HeldOrder, contactPhone: string, note?: string | null) {
  const { tx } = order;
  const relatives = await relativesOf(order);
  await tellOldPhone(order);
  for (const one of [order, ...relatives]) {
    await detachGuestOrder(one);
    await updateOrder(one, { contactPhone, phoneCorrected: one.phoneCorrected || !one.staff });
  }
  for (const relative of relatives)
    takeStep(relative, 'contact_corrected', { note, inAppOnly: true });
  const account = await userByPhone(tx, contactPhone);
  if (!account) return;
  await attachGuestOrders(tx, account.id, contactPhone);
  const { userId, pointsEarned } = await readOrder(tx, order.id);
  Object.assign(order, { userId, pointsEarned });
}

/**
 * For staff, or a buyer who is trusted with the order's details. A guest's order follows its phone;
 * an account's never moves.
 */
export async function correctContact(order: HeldOrder, viewer: Viewer, correction: Correction) {
  const { contactName = order.contactName, contactPhone = order.contactPhone, reason } = correction;
  const changes = {
    name: contactName !== order.contactName,
    phone: contactPhone !== order.contactPhone,
  };
  if (!changes.name && !changes.phone) return;
  if (!order.staff) checkBuyer(order, viewer, changes);
  if (changes.phone && !order.staff) await checkNotBlocked(order.tx, [contactPhone]);
  if (changes.phone && order.placedAsGuest) await moveToPhone(order, contactPhone, reason);
  await updateOrder(order, { contactName, contactPhone });
  takeStep(order, 'contact_corrected', { note: reason, inAppOnly: !order.staff });
}
