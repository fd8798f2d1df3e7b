import { member, memberInput, phoneParams, type Member } from '@showroom/domain/api/access';
import { done, listOf } from '@showroom/domain/api/fields';
import { asc, desc, eq, inArray } from 'drizzle-orm';
import { lockNames, only, type Sql } from '../database';
import { change, forOwner, OK, type Routes } from '../http';
import { Refusal } from '../refusal';
import { isMember, sessions, users } from './tables';
import { findOrAddUser, setRole, userByPhone } from './users';

/** Owners first. */
export async function membersOf(db: Sql): Promise<Member[]> {
  const rows = await db
    .select()
    .from(users)
    .where(isMember)
    .orderBy(desc(users.owner), asc(users.phone));
  return rows.map(({ phone, name, owner }) => ({ phone: phone ?? '', name, owner }));
}

export async function endStaffSessions(tx: Sql): Promise<void> {
  const staffIds = tx.select({ id: users.id }).from(users).where(isMember);
  await tx.delete(sessions).where(inArray(sessions.userId, staffIds));
}

/** Before an account stops being an owner. Two owners cannot each leave trusting the other to stay. */
export async function requireAnotherOwner(tx: Sql, leavingId: string): Promise<void> {
  await lockNames(tx, 'owners');
  const owners = await tx.select({ id: users.id }).from(users).where(eq(users.owner, true));
  if (owners.length === 1 && only(owners).id === leavingId) {
    throw new Refusal('forbidden', 'The shop needs an owner. Make somebody else one first');
  }
}

export const memberRoutes: Routes = (api, shop) => {
  api.get(
    '/staff/members',
    { config: forOwner, schema: { response: { 200: listOf(member) } } },
    async () => ({ items: await membersOf(shop.db.sql) }),
  );

  api.put(
    '/staff/members/:phone',
    {
      config: forOwner,
      schema: { params: phoneParams, body: memberInput, response: { 200: member } },
    },
    (request) =>
      change(shop, request, async (tx) => {
        const { phone } = request.params;
        const user = await findOrAddUser(tx, phone);
        const { owner = user.owner } = request.body;
        if (!owner) await requireAnotherOwner(tx, user.id);
        await setRole(tx, user.id, owner ? 'owner' : 'staff');
        return { phone, name: user.name, owner };
      }),
  );

  api.delete(
    '/staff/members/:phone',
    { config: forOwner, schema: { params: phoneParams, response: { 200: done } } },
    (request) =>
      change(shop, request, async (tx) => {
        const user = await userByPhone(tx, request.params.phone);
        if (!user) return OK;
        await requireAnotherOwner(tx, user.id);
        await setRole(tx, user.id, 'customer');
        return OK;
      }),
  );
};
