import type { IncomingHttpHeaders } from 'node:http';
import { LIMITS } from '@showroom/domain/limits';
import { and, eq, gt, getTableColumns, or, sql, type Column, type SQL } from 'drizzle-orm';
import { nowDate } from '../clock';
import { isAnyOf, prepared, type Sql } from '../database';
import { orders } from '../orders/tables';
import { invalid, Refusal } from '../refusal';
import { fingerprint } from '../secrets';
import { sessions, users, type UserRow } from './tables';

/** Who is asking: an account, the holder of guest orders' tokens, both or neither. */
export interface Viewer {
  user: UserRow | null;
  tokenOrderIds: string[];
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

export function accountOf({ viewer }: { viewer: Viewer }): UserRow {
  if (!viewer.user) throw signInNeeded();
  return viewer.user;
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

/** `isBuyerOf` as a condition, for a table's user and order columns. */
export function belongsTo({ user, tokenOrderIds }: Viewer, userId: Column, orderId: Column): SQL {
  const ofAccount = user ? eq(userId, user.id) : undefined;
  const ofTokens = tokenOrderIds.length > 0 ? isAnyOf(orderId, tokenOrderIds) : undefined;
  return or(ofAccount, ofTokens) ?? sql`false`;
}
