import { SECOND } from '@showroom/domain/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import {
  isAnyOf,
  lockNames,
  placeholders,
  prepared,
  sendAhead,
  sweepRows,
  type Sql,
} from '../database';
import { Refusal } from '../refusal';
import { fingerprint } from '../secrets';
import type { Storage } from '../storage';
import { networkOf } from './network';
import { attempts } from './tables';

/**
 * At most `most` attempts in any `window`. The window slides, and counting shares the caller's
 * transaction: fixed-window limiters let twice the limit through at the seam.
 */
export interface Limit {
  subject: string;
  most: number;
  window: number;
}

export function limitOf(name: string, most: number, window: number) {
  return (who: string): Limit => ({ subject: fingerprint(name, who), most, window });
}

/** How a network address is stored. */
export const networkHashOf = (address: string) => fingerprint('network', networkOf(address));

export function addressLimitOf(name: string, most: number, window: number) {
  return (address: string) => limitOf(name, most, window)(networkOf(address));
}

// A filter, not a condition, so that the planner never starts from everybody's live attempts.
const whileLive = sql`filter (where ${attempts.expiresAt} > ${sql.placeholder('at')})`;

const liveAttempts = prepared('live_attempts', (db) =>
  db
    .select({
      subject: attempts.subject,
      used: sql`count(*) ${whileLive}`.mapWith(Number),
      freesAt: sql`min(${attempts.expiresAt}) ${whileLive}`.mapWith(attempts.expiresAt),
    })
    .from(attempts)
    .where(isAnyOf(attempts.subject, sql.placeholder('subjects')))
    .groupBy(attempts.subject),
);

const addAttempt = prepared('add_attempt', (db) =>
  db.insert(attempts).values(placeholders('subject', 'expiresAt')),
);

async function reached(tx: Sql, limits: Limit[]) {
  const subjects = limits.map(({ subject }) => subject);
  const counts = await liveAttempts(tx).execute({ subjects, at: nowDate() });
  return limits.flatMap((limit) => {
    const live = counts.find(({ subject }) => subject === limit.subject);
    return live?.freesAt && live.used >= limit.most ? [{ ...limit, freesAt: live.freesAt }] : [];
  });
}

export function tooManyUntil(freesAt: number): Refusal {
  return new Refusal('too_many_attempts', 'Too many attempts; try again later', {
    retryAfterSeconds: Math.max(1, Math.ceil((freesAt - now()) / SECOND)),
  });
}

/** The refusal, if any limit is used up. Holds them until the transaction ends, so counts are exact. */
export async function refusalAt(tx: Sql, ...limits: Limit[]): Promise<Refusal | undefined> {
  await lockNames(tx, ...limits.map(({ subject }) => subject));
  const usedUp = await reached(tx, limits);
  if (usedUp.length === 0) return undefined;
  return tooManyUntil(Math.max(...usedUp.map(({ freesAt }) => freesAt.getTime())));
}

export async function holdWithin(tx: Sql, ...limits: Limit[]): Promise<void> {
  const refusal = await refusalAt(tx, ...limits);
  if (refusal) throw refusal;
}

/** After `holdWithin`. */
export function recordAttempt(tx: Sql, ...limits: Limit[]): void {
  for (const { subject, window } of limits) {
    sendAhead(tx, addAttempt(tx).execute({ subject, expiresAt: new Date(now() + window) }));
  }
}

export async function spendAttempt(tx: Sql, ...limits: Limit[]): Promise<void> {
  await holdWithin(tx, ...limits);
  recordAttempt(tx, ...limits);
}

/** After `holdWithin`. The failure that reaches a limit blocks for a whole window from now. */
export async function recordFailure(tx: Sql, ...limits: Limit[]): Promise<void> {
  recordAttempt(tx, ...limits);
  for (const { subject, window } of await reached(tx, limits)) {
    await tx
      .update(attempts)
      .set({ expiresAt: new Date(now() + window) })
      .where(and(eq(attempts.subject, subject), gt(attempts.expiresAt, nowDate())));
  }
}

export async function clearAttempts(db: Sql, { subject }: Limit): Promise<void> {
  await db.delete(attempts).where(eq(attempts.subject, subject));
}

export async function refundAttempt(db: Sql, ...limits: Limit[]): Promise<void> {
  for (const { subject } of limits) {
    // Skipping, so that two refunds at once take one attempt each.
    const latest = sql`(select seq from ${attempts} where subject = ${subject}
      order by seq desc limit 1 for update skip locked)`;
    await db.delete(attempts).where(eq(attempts.seq, latest));
  }
}

export async function forgetOldAttempts({ db }: Storage): Promise<void> {
  await sweepRows(db.sql, attempts, lte(attempts.expiresAt, nowDate()));
}
