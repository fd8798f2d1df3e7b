import { LIMITS } from '@showroom/domain/limits';
import { sum } from '@showroom/domain/money';
import { HOUR } from '@showroom/domain/time';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/users';
import { nowDate } from '../clock';
import { lockNames, only, prepared, together, type Sql } from '../database';
import { addressLimitOf, spendAttempt } from '../limits';
import { Refusal } from '../refusal';
import { expirable, orders } from './tables';

const guestOrdersFrom = addressLimitOf('guest orders', LIMITS.guestOrdersPerAddressHour, HOUR);

const countUnpaid = (name: string, whose: SQL | undefined) =>
  prepared(name, (db) =>
    db
      .select({ held: count() })
      .from(orders)
      .where(
        and(
          whose,
          // Spelt so that the planner starts from the buyer's few orders, not from all unpaid ones.
          sql`case ${orders.status} when 'payment_review' then true
            when 'pending_payment' then ${orders.paymentDeadline} > ${sql.placeholder('at')}
              or not ${expirable} end`,
        ),
      ),
  );

const unpaidOfAccount = countUnpaid('unpaid_of_account', eq(orders.userId, sql.placeholder('who')));
const unpaidOfPhone = countUnpaid(
  'unpaid_of_phone',
  and(eq(orders.contactPhone, sql.placeholder('who')), sql`${orders.placedAsGuest}`),
);

async function checkUnpaid(statement: ReturnType<typeof unpaidOfPhone>, who: string, most: number) {
  const { held } = only(await statement.execute({ who, at: nowDate() }));
  if (held < most) return;
  throw new Refusal(
    'too_many_unpaid_orders',
    `Pay or cancel one of your ${held} unpaid orders first`,
  );
}

/** Returns the account, locked, so that its points cannot be spent twice. */
export async function admitAccount(tx: Sql, userId: string) {
  const user = await lockAccount(tx, userId);
  await checkUnpaid(unpaidOfAccount(tx), userId, LIMITS.unpaidAccountOrders);
  return user;
}

/** An unpaid order holds stock for two days, so what a stranger can hold is bounded. */
export async function admitGuest(
  tx: Sql,
  networkAddress: string,
  { contactPhone, lines }: { contactPhone: string; lines: { qty: number }[] },
): Promise<void> {
  if (sum(lines, (line) => line.qty) > LIMITS.guestUnits) {
    throw new Refusal('sign_in_required', `Sign in to order more than ${LIMITS.guestUnits} units`);
  }
  await lockNames(tx, `guest ${contactPhone}`);
  await together(
    checkUnpaid(unpaidOfPhone(tx), contactPhone, LIMITS.unpaidGuestOrders),
    spendAttempt(tx, guestOrdersFrom(networkAddress)),
  );
}
