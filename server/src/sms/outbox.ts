import { SECOND } from '@showroom/domain/time';
import { and, asc, eq, inArray, lte } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import type { Sql } from '../database';
import { notifications } from '../notifications/tables';
import { orders } from '../orders/tables';
import type { Shop } from '../shop';
import { SMS_TIMEOUT } from './kannel';
import { stepText } from './texts';

// No other server takes a claimed message until a send must have ended.
const CLAIM = SMS_TIMEOUT + 2 * SECOND;
const RETRY_AFTER = 3 * SECOND;

async function claimNext(db: Sql) {
  const next = db
    .select({ seq: notifications.seq })
    .from(notifications)
    .where(lte(notifications.smsDueAt, nowDate()))
    .orderBy(asc(notifications.smsDueAt))
    .limit(1)
    .for('update', { skipLocked: true });
  const [claimed] = await db
    .update(notifications)
    .set({ smsDueAt: new Date(now() + CLAIM) })
    .from(orders)
    .where(and(eq(orders.id, notifications.orderId), inArray(notifications.seq, next)))
    .returning({
      seq: notifications.seq,
      facts: notifications.facts,
      number: orders.number,
      phone: orders.contactPhone,
    });
  return claimed;
}

export async function sendOrderMessages({ db, mode }: Shop, stop?: AbortSignal): Promise<void> {
  if (mode.kind !== 'real') return;
  while (!stop?.aborted) {
    const message = await claimNext(db.sql);
    if (!message?.facts.step) return;
    const text = stepText(message.number, message.facts.step, message.facts.amountCents);
    const outcome = await mode.sms.send(message.phone, text);
    await db.sql
      .update(notifications)
      .set({ smsDueAt: outcome === 'retry' ? new Date(now() + RETRY_AFTER) : null })
      .where(eq(notifications.seq, message.seq));
    if (outcome === 'retry') return;
  }
}
