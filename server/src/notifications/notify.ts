import type { Notification } from '@showroom/domain/api/notifications';
import { sql, type WithSubquery } from 'drizzle-orm';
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

const noticeValues = {
  ...placeholders('kind', 'userId', 'orderId', 'facts', 'at', 'smsTo'),
  // Bare, because drizzle's timestamp encoder throws on a null argument.
  smsDueAt: sql`${sql.placeholder('smsDueAt')}`,
};

/**
 * Makes a `notify` whose one statement also runs the writes that `causes` builds. They take their
 * arguments from the notice and from `cause`.
 */
export function notifierWith(name: string, causes: (db: Sql) => WithSubquery[]) {
  const add = prepared(name, (db) =>
    db
      .with(...causes(db))
      .insert(notifications)
      .values(noticeValues),
  );
  return (tx: Sql, notice: Notice, cause?: object): void => {
    const smsDueAt = notice.alsoBySms ? notice.at : null;
    sendAhead(tx, add(tx).execute({ smsTo: null, smsDueAt, ...cause, ...notice }));
    announce(
      tx,
      'inbox',
      [notice.userId, notice.orderId].filter((id) => id !== null),
    );
  };
}

/** Written in the transaction of its cause; open apps are woken when that commits. */
export const notify = notifierWith('add_notification', () => []);
