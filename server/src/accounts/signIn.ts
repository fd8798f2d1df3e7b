import type { Session, signIn } from '@showroom/domain/api/account';
import { DAY } from '@showroom/domain/time';
import { eq, lte } from 'drizzle-orm';
import type * as z from 'zod';
import { now, nowDate } from '../clock';
import { sweepRows, type Sql } from '../database';
import { attachGuestOrders } from '../orders';
import { invalid, Refusal } from '../refusal';
import { fingerprint, randomToken } from '../secrets';
import type { Storage } from '../storage';
import { spendCode } from './codes';
import { sessions, signInCodes, users } from './tables';
import { findOrAddUser, updateProfile, userByPhone } from './users';

const SESSION_LIFE = 180 * DAY;

async function inviterOf(tx: Sql, inviteCode: string): Promise<string> {
  const [inviter] = await tx.select().from(users).where(eq(users.inviteCode, inviteCode));
  if (!inviter?.phone) throw invalid('inviteCode', 'unknown', 'No such invite code');
  return inviter.id;
}

export async function verifyCode(
  { db }: Storage,
  request: z.output<typeof signIn>,
  networkAddress: string,
): Promise<Session> {
  const { phone, code, inviteCode } = request;
  const session = await db.transaction(async (tx) => {
    // Returned, not thrown: the failure must be committed to count.
    if (!(await spendCode(tx, phone, code, networkAddress))) return undefined;
    const known = await userByPhone(tx, phone);
    const { id } =
      known ??
      (await findOrAddUser(tx, phone, inviteCode ? await inviterOf(tx, inviteCode) : undefined));
    await attachGuestOrders(tx, id, phone);
    // A field left blank at sign-in keeps what the account has.
    const given = { name: request.name ?? undefined, email: request.email ?? undefined };
    const user = await updateProfile(tx, id, given);
    const token = randomToken();
    const expiresAt = new Date(now() + SESSION_LIFE);
    await tx.insert(sessions).values({ tokenHash: fingerprint(token), userId: id, expiresAt });
    return { token, user, isNew: !known };
  });
  if (!session) throw new Refusal('wrong_code', 'The code is wrong or has expired');
  return session;
}

export async function forgetOldSignIns({ db }: Storage): Promise<void> {
  for (const table of [sessions, signInCodes]) {
    await sweepRows(db.sql, table, lte(table.expiresAt, nowDate()));
  }
}
