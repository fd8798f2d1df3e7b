import type { profilePatch, User } from '@showroom/domain/api/account';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { nowDate } from '../clock';
import { announce, only, type Sql } from '../database';
import { hasEarned, payBonusOnce } from '../rewards';
import { CLEAR_LETTERS, randomText } from '../secrets';
import { lockAccount } from '../viewer';
import { users, type UserRow } from './tables';

export async function userView(db: Sql, user: UserRow): Promise<User> {
  const { id, phone, name, email, role, owner, pointsBalance, inviteCode } = user;
  return {
    ...{ id, name, email, role, owner, pointsBalance, inviteCode },
    phone: phone ?? '',
    profileComplete: Boolean(name && email),
    profileBonusOpen: !(await hasEarned(db, 'profile', phone ?? '')),
  };
}

export async function userByPhone(db: Sql, phone: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.phone, phone));
  return user;
}

export async function findOrAddUser(db: Sql, phone: string, invitedBy?: string): Promise<UserRow> {
  const known = await userByPhone(db, phone);
  if (known) return known;
  const inviteCode = randomText(`${CLEAR_LETTERS}23456789`, 8);
  await db
    .insert(users)
    .values({ phone, inviteCode, invitedBy, createdAt: nowDate() })
    .onConflictDoNothing();
  return findOrAddUser(db, phone, invitedBy);
}

export async function updateProfile(tx: Sql, id: string, changes: z.output<typeof profilePatch>) {
  const before = await lockAccount(tx, id);
  const { name = before.name, email = before.email } = changes;
  await tx.update(users).set({ name, email }).where(eq(users.id, id));
  if (name && email) await payBonusOnce(tx, 'profile', before);
  return userView(tx, only(await tx.select().from(users).where(eq(users.id, id))));
}

/** The account's open apps are woken, so that they drop what the role no longer allows. */
export async function setRole(tx: Sql, userId: string, role: 'customer' | 'staff' | 'owner') {
  await tx
    .update(users)
    .set({ role: role === 'customer' ? role : 'staff', owner: role === 'owner' })
    .where(eq(users.id, userId));
  announce(tx, 'inbox', [userId]);
}
