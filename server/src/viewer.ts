import type { IncomingHttpHeaders } from 'node:http';
import { LIMITS } from '@showroom/domain/limits';
import { payLinkHasEnded } from '@showroom/domain/paying';
import {
  and,
  eq,
  gt,
  getTableColumns,
  isNotNull,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { now, nowDate } from './clock';
import { isAnyOf, prepared, type Sql } from './database';
import { orders } from './orders/tables';
import { payLinks } from './payLinks/tables';
import { found, invalid, Refusal } from './refusal';
import { fingerprint } from './secrets';
import { sessions, users, type UserRow } from './accounts/tables';

/** Who is asking: an account, the holder of guest orders' tokens, both or neither. */
export interface Viewer {
  user: UserRow | null;
  tokenOrderIds: string[];
  /** Set only on routes that take a pay link, whose holder is then nobody else. */
  linkedOrderId?: string;
}

const userOfSession = prepared('user_of_session', (db) =>
  db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('at')),
      ),
    ),
);

const ordersOfTokens = prepared('orders_of_tokens', (db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(isAnyOf(orders.accessTokenHash, sql.placeholder('hashes'))),
);

export function sessionHashOf({ authorization = '' }: IncomingHttpHeaders): string {
  return fingerprint(authorization.replace(/^Bearer\s+/i, ''));
}

export function signInNeeded(): Refusal {
  return new Refusal('unauthenticated', 'Sign in to do this');
}

export async function viewerOf(db: Sql, headers: IncomingHttpHeaders): Promise<Viewer> {
  const viewer: Viewer = { user: null, tokenOrderIds: [] };
  if (headers.authorization) {
    const tokenHash = sessionHashOf(headers);
    const [user] = await userOfSession(db).execute({ tokenHash, at: nowDate() });
    // Not treated as a guest: an order would silently miss its account and points.
    if (!user) throw signInNeeded();
    viewer.user = user;
  }
  if (headers['x-order-token']) {
    const tokens = String(headers['x-order-token']).split(',');
    if (tokens.length > LIMITS.orderTokens) {
      throw invalid('X-Order-Token', 'tooLong', `At most ${LIMITS.orderTokens} order tokens`);
    }
    const hashes = tokens.map((token) => fingerprint(token.trim()));
    viewer.tokenOrderIds = (await ordersOfTokens(db).execute({ hashes })).map(({ id }) => id);
  }
  return viewer;
}

/** A link that is unknown and one that has ended are answered alike. */
export async function payerOf(db: Sql, headers: IncomingHttpHeaders): Promise<Viewer> {
  const token = String(headers['x-pay-token'] ?? '').trim();
  if (!token) throw new Refusal('unauthenticated', "Send the pay link's token in X-Pay-Token");
  const [order] = await db
    .select({ id: orders.id, settledAt: orders.settledAt })
    .from(payLinks)
    .innerJoin(orders, eq(orders.id, payLinks.orderId))
    .where(eq(payLinks.tokenHash, fingerprint(token)));
  const { id } = found(order && !payLinkHasEnded(order, now()) ? order : null, 'Pay link');
  return { user: null, tokenOrderIds: [], linkedOrderId: id };
}

export function linkedOrderIdOf({ viewer }: { viewer: Viewer }): string {
  return found(viewer.linkedOrderId, 'Pay link');
}

export function accountOf({ viewer }: { viewer: Viewer }): UserRow {
  if (!viewer.user) throw signInNeeded();
  return viewer.user;
}

/** Makes one account's changes take turns. Refuses an account deleted a moment ago. */
export async function lockAccount(tx: Sql, id: string): Promise<UserRow> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, id), isNotNull(users.phone)))
    .for('no key update');
  if (!user) throw signInNeeded();
  return user;
}

export function isStaff(viewer: Viewer): boolean {
  return viewer.user?.role === 'staff';
}

export function ownsOrder(viewer: Viewer, order: { userId: string | null }): boolean {
  return viewer.user !== null && viewer.user.id === order.userId;
}

export function isBuyerOf(viewer: Viewer, order: { id: string; userId: string | null }): boolean {
  return ownsOrder(viewer, order) || viewer.tokenOrderIds.includes(order.id);
}

interface MaybeGuestOrder {
  id: string;
  userId: string | null;
  placedAsGuest: boolean;
}

/** A guest may have mistyped their phone, so the account that owns it could be a stranger's. */
export function holdsOnlyPhone(viewer: Viewer, order: MaybeGuestOrder): boolean {
  return (
    order.placedAsGuest && ownsOrder(viewer, order) && !viewer.tokenOrderIds.includes(order.id)
  );
}

/** The buyer, as far as their name, address and photos go. */
export function isTrustedBuyerOf(viewer: Viewer, order: MaybeGuestOrder): boolean {
  return isBuyerOf(viewer, order) && !holdsOnlyPhone(viewer, order);
}

export function requireTrusted(viewer: Viewer, order: MaybeGuestOrder): void {
  if (!holdsOnlyPhone(viewer, order)) return;
  throw new Refusal('forbidden', 'Only the device that placed this order may do this');
}

/** `isBuyerOf` as a condition, for a table's user and order columns. */
export function belongsTo({ user, tokenOrderIds }: Viewer, userId: Column, orderId: Column): SQL {
  const ofAccount = user ? eq(userId, user.id) : undefined;
  const ofTokens = tokenOrderIds.length > 0 ? isAnyOf(orderId, tokenOrderIds) : undefined;
  return or(ofAccount, ofTokens) ?? sql`false`;
}
