import { MINUTE, SECOND } from '@showroom/domain/time';
import { and, asc, eq, isNotNull, lt, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { now, nowDate } from '../clock';
import { only, type Sql } from '../database';
import { notifications } from '../notifications/tables';
import { orders } from '../orders/tables';
import type { Storage } from '../storage';
import { SMS_TIMEOUT, type SmsOutcome, type WithMode } from './kannel';
import { movedText, stepText } from './texts';

// No other server takes a claimed message until a send must have ended.
const CLAIM = SMS_TIMEOUT + 2 * SECOND;
const SHORTEST_PAUSE = 3 * SECOND;
const LONGEST_PAUSE = 10 * MINUTE;

const earlier = alias(notifications, 'earlier');

async function claimNext(db: Sql) {
  // "Cancelled" must never be followed by a "confirmed" that was held up.
  const unsentBefore = db
    .select({ seq: earlier.seq })
    .from(earlier)
    .where(
      and(
        eq(earlier.orderId, notifications.orderId),
        lt(earlier.seq, notifications.seq),
        isNotNull(earlier.smsDueAt),
      ),
    );
  const next = db
    .select({ seq: notifications.seq })
    .from(notifications)
    .where(and(lte(notifications.smsDueAt, nowDate()), notExists(unsentBefore)))
    .orderBy(asc(notifications.smsDueAt))
    .limit(1)
    .for('update', { skipLocked: true });
  const [claimed] = await db
    .update(notifications)
    .set({ smsDueAt: new Date(now() + CLAIM) })
    // Not `in`, which the planner may run again for each row, claiming more than one.
    .where(eq(notifications.seq, sql`${next}`))
    .returning();
  return claimed;
}

/** An order's phone is read at the last moment, since it may have been corrected. */
async function recipientOf(db: Sql, { smsTo, orderId }: typeof notifications.$inferSelect) {
  if (!orderId) return smsTo;
  const ofOrder = db.select({ phone: orders.contactPhone }).from(orders);
  return only(await ofOrder.where(eq(orders.id, orderId))).phone;
}

/** No message is given up. One that keeps being refused is tried less often as it ages. */
function nextTry(outcome: SmsOutcome, writtenAt: Date): Date | null {
  if (outcome === 'accepted') return null;
  const slowed = outcome === 'refused' ? (now() - writtenAt.getTime()) / 10 : 0;
  return new Date(now() + Math.min(Math.max(slowed, SHORTEST_PAUSE), LONGEST_PAUSE));
}

export async function sendOrderMessages(
  { db, mode }: Storage & WithMode,
  stop?: AbortSignal,
): Promise<void> {
  if (mode.kind !== 'real') return;
  while (!stop?.aborted) {
    const message = await claimNext(db.sql);
    const phone = message && (await recipientOf(db.sql, message));
    if (!phone) return;
    const { orderNumber = '', step, amountCents, day } = message.facts;
    const text = step ? stepText(orderNumber, step, amountCents, day) : movedText(orderNumber);
    const outcome = await mode.sms.send(phone, text);
    await db.sql
      .update(notifications)
      .set({ smsDueAt: nextTry(outcome, message.at) })
      .where(eq(notifications.seq, message.seq));
    if (outcome === 'retry') return;
  }
}
