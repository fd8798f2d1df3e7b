import { points } from '@showroom/domain/api/account';
import { pageQuery } from '@showroom/domain/api/fields';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { paging } from '../database';
import { forAccount, type Routes } from '../http';
import { orders } from '../orders/tables';
import { accountOf } from '../viewer';
import { pointsEntries } from './tables';

export const rewardRoutes: Routes = (api, { db }) => {
  api.get(
    '/points',
    { config: forAccount, schema: { querystring: pageQuery, response: { 200: points } } },
    async (request) => {
      const user = accountOf(request);
      const pages = paging(pointsEntries.seq, request.query);
      const rows = await db.sql
        .select({
          ...getTableColumns(pointsEntries),
          orderId: orders.id,
          orderNumber: orders.number,
          buyerId: orders.userId,
        })
        .from(pointsEntries)
        .leftJoin(orders, eq(orders.id, pointsEntries.refId))
        .where(and(eq(pointsEntries.userId, user.id), pages.after))
        .orderBy(pages.order)
        .limit(pages.limit);
      return {
        balance: user.pointsBalance,
        ...pages.of(rows, ({ seq, delta, kind, at, orderId, orderNumber, buyerId }) => ({
          id: String(seq),
          delta,
          kind,
          at: at.toISOString(),
          // A guest's order that moved to another phone no longer opens for this account.
          orderId: buyerId === user.id ? orderId : null,
          orderNumber,
        })),
      };
    },
  );
};
