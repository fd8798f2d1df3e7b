import * as schemas from '@showroom/domain/api/access';
import { done, pageOf, pageQuery } from '@showroom/domain/api/fields';
import { eq, or } from 'drizzle-orm';
import { userByPhone } from '../accounts';
import { staffName, users } from '../accounts/tables';
import { nowDate } from '../clock';
import { isAnyOf, paging } from '../database';
import { change, OK, type Routes } from '../http';
import { lockPhones, staffOf } from '../orders';
import { orders } from '../orders/tables';
import { clearableOrders, clearOrders } from './clearing';
import { blockedPhones } from './tables';

export const blockRoutes: Routes = (api, shop) => {
  const params = schemas.phoneParams;
  const response = { 200: schemas.cancelledOrders };

  api.get(
    '/staff/blocked',
    { schema: { querystring: pageQuery, response: { 200: pageOf(schemas.blockedPhone) } } },
    async ({ query }) => {
      const { seq, phone, reason, at } = blockedPhones;
      const pages = paging(seq, query);
      const rows = await shop.db.sql
        .select({ seq, phone, reason, at, blockedByName: staffName })
        .from(blockedPhones)
        .innerJoin(users, eq(users.id, blockedPhones.blockedBy))
        .where(pages.after)
        .orderBy(pages.order)
        .limit(pages.limit);
      return pages.of(rows, ({ seq, ...block }) => ({ ...block, at: block.at.toISOString() }));
    },
  );

  api.put(
    '/staff/blocked/:phone',
    { schema: { params, body: schemas.blockInput, response } },
    (request) =>
      change(shop, request, async (tx) => {
        const [{ phone }, { reason }, staff] = [request.params, request.body, staffOf(request)];
        await lockPhones(tx, phone);
        const block = { reason, blockedBy: staff.id, at: nowDate() };
        await tx
          .insert(blockedPhones)
          .values({ phone, ...block })
          .onConflictDoUpdate({ target: blockedPhones.phone, set: block });
        const account = await userByPhone(tx, phone);
        const its = or(eq(orders.contactPhone, phone), account && eq(orders.userId, account.id));
        return clearOrders(tx, its, { staff, reason });
      }),
  );

  api.delete('/staff/blocked/:phone', { schema: { params, response: { 200: done } } }, (request) =>
    change(shop, request, async (tx) => {
      await tx.delete(blockedPhones).where(eq(blockedPhones.phone, request.params.phone));
      return OK;
    }),
  );

  api.get(
    '/staff/unpaid',
    { schema: { querystring: pageQuery, response: { 200: pageOf(schemas.unpaidOrder) } } },
    ({ query }) => clearableOrders(shop.db.sql, query),
  );

  api.post(
    '/staff/orders/cancel-unpaid',
    { schema: { body: schemas.cancelUnpaid, response } },
    (request) => {
      const { orderIds, reason } = request.body;
      const by = { staff: staffOf(request), reason };
      return change(shop, request, (tx) => clearOrders(tx, isAnyOf(orders.id, orderIds), by));
    },
  );
};
