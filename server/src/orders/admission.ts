/** Who may place an order. An unpaid one holds stock, so what one buyer can hold is bounded. */
import { LIMITS } from '@showroom/domain/limits';
import { sum } from '@showroom/domain/money';
import { HOUR } from '@showroom/domain/time';
import { and, count, eq, exists, gt, min, sql, type SQL } from 'drizzle-orm';
import { blockedPhones } from '../blocks/tables';
import { now, nowDate } from '../clock';
import { isAnyOf, lockNames, only, prepared, type Sql } from '../database';
import { networkHashOf, tooManyUntil } from '../limits';
import { Refusal } from '../refusal';
import { lockAccount } from '../viewer';
import { expirable, orderLines, orders } from './tables';

interface Wish {
  contactPhone: string;
  lines: { qty: number }[];
}

// Spelt so that the planner starts from the buyer's few orders, not from all unpaid ones.
const isUnpaid = sql`case ${orders.status} when 'payment_review' then true
  when 'pending_payment' then ${orders.paymentDeadline} > ${sql.placeholder('at')}
    or not ${expirable} end`;

const selectBlocked = (db: Sql) =>
  db
    .select({ phone: blockedPhones.phone })
    .from(blockedPhones)
    .where(isAnyOf(blockedPhones.phone, sql.placeholder('phones')));

const blockedAmong = prepared('blocked_among', selectBlocked);

/** The columns that `checkStanding` reads, to select from the buyer's unpaid orders. */
const standing = (db: Sql) => ({
  blocked: exists(selectBlocked(db)).mapWith(Boolean),
  unpaid: count(),
});

const standingOfAccount = prepared('standing_of_account', (db) =>
  db
    .select(standing(db))
    .from(orders)
    .where(and(eq(orders.userId, sql.placeholder('userId')), isUnpaid)),
);

const ofNetwork = (which: SQL) => and(eq(orders.guestNetwork, sql.placeholder('network')), which);

const standingOfGuest = prepared('standing_of_guest', (db) => {
  const unpaidUnits = db
    .select({ units: sql`coalesce(sum(${orderLines.qty}), 0)` })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(ofNetwork(isUnpaid));
  const firstOfFullHour = db
    .select({ at: min(orders.createdAt) })
    .from(orders)
    .where(ofNetwork(gt(orders.createdAt, sql.placeholder('hourAgo'))))
    .having(sql`count(*) >= ${LIMITS.guestOrdersPerAddressHour}`);
  return db
    .select({
      ...standing(db),
      networkUnits: sql`${unpaidUnits}`.mapWith(Number),
      networkFullSince: sql`${firstOfFullHour}`.mapWith(orders.createdAt) as SQL<Date | null>,
    })
    .from(orders)
    .where(
      and(
        eq(orders.contactPhone, sql.placeholder('phone')),
        sql`${orders.placedAsGuest}`,
        isUnpaid,
      ),
    );
});

/** Orders of one phone, and blocking it, take turns. */
const turnOf = (phone: string) => `buyer ${phone}`;

export const lockPhones = (tx: Sql, ...phones: string[]) => lockNames(tx, ...phones.map(turnOf));

const phoneBlocked = () =>
  new Refusal('forbidden', 'This phone cannot order here. Please call the shop');

export async function checkNotBlocked(tx: Sql, phones: string[]) {
  if ((await blockedAmong(tx).execute({ phones })).length > 0) throw phoneBlocked();
}

function checkStanding({ blocked, unpaid }: { blocked: boolean; unpaid: number }, most: number) {
  if (blocked) throw phoneBlocked();
  if (unpaid < most) return;
  throw new Refusal(
    'too_many_unpaid_orders',
    `Pay or cancel one of your ${unpaid} unpaid orders first`,
  );
}

/** Returns the account, locked, so that its points cannot be spent twice. */
export async function admitAccount(tx: Sql, userId: string, { contactPhone }: Wish) {
  const user = await lockAccount(tx, userId);
  const phones = [contactPhone, user.phone ?? contactPhone];
  await lockPhones(tx, ...phones);
  const found = only(await standingOfAccount(tx).execute({ userId, phones, at: nowDate() }));
  checkStanding(found, LIMITS.unpaidAccountOrders);
  return user;
}

/** Returns the order's `guestNetwork`. */
export async function admitGuest(tx: Sql, address: string, { contactPhone: phone, lines }: Wish) {
  const units = sum(lines, (line) => line.qty);
  if (units > LIMITS.guestUnits) {
    throw new Refusal('sign_in_required', `Sign in to order more than ${LIMITS.guestUnits} units`);
  }
  const network = networkHashOf(address);
  await lockNames(tx, turnOf(phone), `network ${network}`);
  const times = { at: nowDate(), hourAgo: new Date(now() - HOUR) };
  const found = only(
    await standingOfGuest(tx).execute({ phone, phones: [phone], network, ...times }),
  );
  checkStanding(found, LIMITS.unpaidGuestOrders);
  if (found.networkFullSince) throw tooManyUntil(found.networkFullSince.getTime() + HOUR);
  if (found.networkUnits + units > LIMITS.unpaidGuestUnitsPerAddress) {
    throw new Refusal(
      'sign_in_required',
      'Many unpaid orders came from this network. Sign in to order',
    );
  }
  return network;
}
