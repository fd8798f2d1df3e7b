import { DAY } from '@showroom/domain/time';
import { and, isNull, lte } from 'drizzle-orm';
import { now } from '../clock';
import { sweepRows } from '../database';
import type { Storage } from '../storage';
import { notifications } from './tables';

const NOTIFICATION_LIFE = 90 * DAY;

/** An order's timeline keeps what they said. One whose SMS has yet to leave stays until it has. */
export async function forgetOldNotifications({ db }: Storage): Promise<void> {
  const old = lte(notifications.at, new Date(now() - NOTIFICATION_LIFE));
  await sweepRows(db.sql, notifications, and(old, isNull(notifications.smsDueAt)));
}
