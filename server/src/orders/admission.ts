/** Who may place an order. An unpaid one holds stock, so what one buyer can hold is bounded. */
import { LIMITS } from '@showroom/domain/limits';
import { sum } from '@showroom/domain/money';
import { HOUR } from '@showroom/domain/time';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { blockedPhones } from '../blocks/tables';
import { nowDate } from '../clock';
import { isAnyOf, lockNames, only, prepared, together, type Sql } from '../database';
import { addressLimitOf, networkHashOf, spendAttempt } from '../limits';
import { Refusal } from '../refusal';
import { lockAccount } from '../viewer';
import { expirable, orderLines, orders } from './tables';

interface Wish {
  contactPhone: string;
  lines: { qty: number }[];
}

const guestOrdersFrom = addressLimitOf('guest orders', LIMITS.guestOrdersPerAddressHour, HOUR);

// Spelt so that the planner starts from the buyer's few orders, not from all unpaid ones.
const isUnpaid = sql`case ${orders.status} when 'payment_review' then true
  when 'pending_payment' then ${orders.paymentDeadline} > ${sql.placeholder('at')}
    or not ${expirable} end`;

const countUnpaid = (name: string, whose: SQL | undefined) =>
  prepared(name, (db) => db.select({ held: count() }).from(orders).where(and(whose, isUnpaid)));

const unpaidOfAccount = countUnpaid('unpaid_of_account', eq(orders.userId, sql.placeholder('who')));
const unpaidOfPhone = countUnpaid(
  'unpaid_of_phone',
  and(eq(orders.contactPhone, sql.placeholder('who')), sql`${orders.placedAsGuest}`),
);

const unpaidUnitsOfNetwork = prepared('unpaid_units_of_network', (db) =>
  db
    .select({ held: sql`coalesce(sum(${orderLines.qty}), 0)`.mapWith(Number) })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(eq(orders.guestNetwork, sql.placeholder('network')), isUnpaid)),
);

const blockedAmong = prepared('blocked_among', (db) =>
  db
    .select({ phone: blockedPhones.phone })
    .from(blockedPhones)
    .where(isAnyOf(blockedPhones.phone, sql.placeholder('phones'))),
);

/** Orders of one phone, and blocking it, take turns. */
export const lockPhones = (tx: Sql, ...phones: string[]) =>
  lockNames(tx, ...phones.map((phone) => `buyer ${phone}`));

export async function checkNotBlocked(tx: Sql, phones: string[]) {
  if ((await blockedAmong(tx).execute({ phones })).length === 0) return;
  throw new Refusal('forbidden', 'This phone cannot order here. Please call the shop');
}

async function checkUnpaid(statement: ReturnType<typeof unpaidOfPhone>, who: string, most: number) {
  const { held } = only(await statement.execute({ who, at: nowDate() }));
  if (held < most) return;
  throw new Refusal(
    'too_many_unpaid_orders',
    `Pay or cancel one of your ${held} unpaid orders first`,
  );
}

/** After the address's limit is spent, which makes its orders take turns. */
async function checkNetworkUnits(tx: Sql, network: string, units: number) {
  const { held } = only(await unpaidUnitsOfNetwork(tx).execute({ network, at: nowDate() }));
  if (held + units <= LIMITS.unpaidGuestUnitsPerAddress) return;
  throw new Refusal(
    'sign_in_required',
    'Many unpaid orders came from this network. Sign in to order',
  );
}

/** Returns the account, locked, so that its points cannot be spent twice. */
export async function admitAccount(tx: Sql, userId: string, { contactPhone }: Wish) {
  const user = await lockAccount(tx, userId);
  const phones = [contactPhone, user.phone ?? contactPhone];
  await lockPhones(tx, ...phones);
  await together(
    checkNotBlocked(tx, phones),
    checkUnpaid(unpaidOfAccount(tx), userId, LIMITS.unpaidAccountOrders),
  );
  return user;
}

/** Returns the order's `guestNetwork`. */
export async function admitGuest(tx: Sql, networkAddress: string, { contactPhone, lines }: Wish) {
  const units = sum(lines, (line) => line.qty);
  if (units > LIMITS.guestUnits) {
    throw new Refusal('sign_in_required', `Sign in to order more than ${LIMITS.guestUnits} units`);
  }
  await lockPhones(tx, contactPhone);
  await together(
    checkNotBlocked(tx, [contactPhone]),
    checkUnpaid(unpaidOfPhone(tx), contactPhone, LIMITS.unpaidGuestOrders),
    spendAttempt(tx, guestOrdersFrom(networkAddress)),
  );
  const network = networkHashOf(networkAddress);
  await checkNetworkUnits(tx, network, units);
  return network;
}
