import type { Notification } from '@showroom/domain/api/notifications';
import { sql } from 'drizzle-orm';
import { announce, placeholders, prepared, sendAhead, type Sql } from '../database';
import { notifications, type NotificationFacts } from './tables';

export interface Notice {
  kind: Notification['kind'];
  userId: string | null;
  orderId: string | null;
  facts: NotificationFacts;
  at: Date;
  alsoBySms?: boolean;
  /** For a notice that has no order to take the phone from. */
  smsTo?: string;
}

const addNotification = prepared('add_notification', (db) =>
  db.insert(notifications).values({
    ...placeholders('kind', 'userId', 'orderId', 'facts', 'at', 'smsTo'),
    // Bare, because drizzle's timestamp encoder throws on a null argument.
    smsDueAt: sql`${sql.placeholder('smsDueAt')}`,
  }),
);

/** Written in the transaction of its cause; open apps are woken when that commits. */
export function notify(tx: Sql, notice: Notice): void {
  const smsDueAt = notice.alsoBySms ? notice.at : null;
  sendAhead(tx, addNotification(tx).execute({ smsTo: null, ...notice, smsDueAt }));
  announce(
    tx,
    'inbox',
    [notice.userId, notice.orderId].filter((id) => id !== null),
  );
}
