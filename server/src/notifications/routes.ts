import type { PageQuery } from '@showroom/domain/api/fields';
import * as schemas from '@showroom/domain/api/notifications';
import { SECOND } from '@showroom/domain/time';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { paging, type Sql } from '../database';
import { forBuyer, type Routes } from '../http';
import { fingerprint } from '../secrets';
import { belongsTo, type Viewer } from '../viewer';
import { notifications } from './tables';
import { WaitingRoom } from './waiting';

/** Read anew, since the viewer of a held request is as old as the request. */
async function rightsOf(db: Sql, { user }: Viewer): Promise<string> {
  if (!user) return '';
  const { role, owner } = users;
  return JSON.stringify(await db.select({ role, owner }).from(users).where(eq(users.id, user.id)));
}

async function inboxOf(db: Sql, viewer: Viewer, query: PageQuery) {
  const pages = paging(notifications.seq, query);
  const mine = belongsTo(viewer, notifications.userId, notifications.orderId);
  const rows = await db
    .select()
    .from(notifications)
    .where(and(mine, pages.after))
    .orderBy(pages.order)
    .limit(pages.limit);
  const page = pages.of(rows, ({ seq, kind, at, orderId, facts }) => ({
    id: String(seq),
    kind,
    at: at.toISOString(),
    orderId: orderId ?? undefined,
    ...facts,
  }));
  // Of the whole page, not its newest id: ids can commit out of order.
  const ids = page.items.map(({ id }) => id);
  return { ...page, version: fingerprint(await rightsOf(db, viewer), ...ids).slice(0, 16) };
}

export const notificationRoutes: Routes = (api, { db }) => {
  const room = new WaitingRoom();
  let stopping = false;
  db.changes.on('inbox', (changed) => room.wake(changed));
  api.addHook('preClose', async () => {
    stopping = true;
    room.wake('all');
  });

  api.get(
    '/notifications',
    {
      config: forBuyer,
      schema: { querystring: schemas.notificationsQuery, response: { 200: schemas.notifications } },
    },
    async ({ viewer, query }, reply) => {
      let settle: (news: boolean) => void = () => undefined;
      const news = new Promise<boolean>((resolve) => (settle = resolve));
      const inboxes = [...viewer.tokenOrderIds, ...(viewer.user ? [viewer.user.id] : [])];
      const leave = room.enter(inboxes, () => settle(true));
      const timer = setTimeout(() => settle(false), query.wait * SECOND);
      reply.raw.once('close', () => settle(false));
      try {
        const inbox = await inboxOf(db.sql, viewer, query);
        if (inbox.version !== query.version || stopping) return inbox;
        return (await news) && !stopping ? await inboxOf(db.sql, viewer, query) : inbox;
      } finally {
        clearTimeout(timer);
        leave();
      }
    },
  );
};
