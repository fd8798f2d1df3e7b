import { listOf } from '@showroom/domain/api/fields';
import {
  paymentAccount,
  paymentAccountInput,
  paymentMethod,
  type PaymentAccount,
} from '@showroom/domain/api/shop';
import type { PaymentMethod } from '@showroom/domain/orderSteps';
import { transferAccountOf } from '@showroom/domain/paying';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { nowDate } from '../clock';
import { lockNames, prepared, type Sql } from '../database';
import { answerOf, change, forOwner, type Routes } from '../http';
import { publishPictures } from '../media';
import { notify } from '../notifications';
import { orders } from '../orders/tables';
import { invalid } from '../refusal';
import { paymentAccounts } from './tables';

const accountFor = prepared('account_for', (db) =>
  db
    .select()
    .from(paymentAccounts)
    .where(eq(paymentAccounts.method, sql.placeholder('method'))),
);

export async function activePaymentAccount(
  db: Sql,
  method: PaymentMethod,
): Promise<PaymentAccount> {
  const [account] = await accountFor(db).execute({ method });
  if (!account?.active)
    throw invalid('paymentMethod', 'unknown', 'The shop does not take this method');
  return account;
}

const owingBy = (method: PaymentMethod) =>
  and(sql`${orders.dueCents} > 0`, eq(orders.paymentMethod, method));

/** Those who owe may have paid it already, so their cashier must know of it. */
async function rememberShown(tx: Sql, account: PaymentAccount) {
  const shown = JSON.stringify([transferAccountOf(account)]);
  await tx
    .update(orders)
    .set({ formerAccounts: sql`${orders.formerAccounts} || ${shown}::text::jsonb` })
    .where(owingBy(account.method));
}

async function warnThoseWhoOwe(tx: Sql, method: PaymentMethod): Promise<void> {
  const owing = await tx
    .select({ orderId: orders.id, userId: orders.userId, orderNumber: orders.number })
    .from(orders)
    .where(owingBy(method));
  for (const { orderNumber, ...reader } of owing) {
    notify(tx, {
      kind: 'payment_account_changed',
      ...reader,
      facts: { orderNumber },
      at: nowDate(),
    });
  }
}

/** A QR pays the account that it was made for, so it never outlives that account's details. */
function qrAfter(before: PaymentAccount | undefined, moved: boolean, given?: string | null) {
  const isNew = given !== undefined && given !== before?.qrImageKey;
  if (isNew) return given;
  return moved ? null : (before?.qrImageKey ?? null);
}

function missing(field: string): never {
  throw invalid(field, 'required', `A new account needs ${field}`);
}

export const paymentAccountRoutes: Routes = (api, shop) => {
  api.get(
    '/staff/payment-accounts',
    { schema: { response: { 200: listOf(paymentAccount) } } },
    async () => {
      const rows = await shop.db.sql.select().from(paymentAccounts);
      return { items: rows.map((row) => answerOf(paymentAccount, row)) };
    },
  );

  api.put(
    '/staff/payment-accounts/:method',
    {
      config: forOwner,
      schema: {
        params: z.object({ method: paymentMethod }),
        body: paymentAccountInput.partial().describe('An absent field keeps what the account has'),
        response: { 200: paymentAccount },
      },
    },
    (request) =>
      change(shop, request, async (tx) => {
        const { method } = request.params;
        await lockNames(tx, `payment account ${method}`);
        const [before] = await accountFor(tx).execute({ method });
        const {
          holder = before?.holder ?? missing('holder'),
          accountNumber = before?.accountNumber ?? missing('accountNumber'),
          active = before?.active ?? missing('active'),
          instructions = before?.instructions ?? null,
        } = request.body;
        const moved = holder !== before?.holder || accountNumber !== before.accountNumber;
        const qrImageKey = qrAfter(before, moved, request.body.qrImageKey);
        await publishPictures(tx, request.viewer, qrImageKey ? [qrImageKey] : [], 'qrImageKey');
        const account = { method, holder, accountNumber, instructions, qrImageKey, active };
        await tx
          .insert(paymentAccounts)
          .values(account)
          .onConflictDoUpdate({ target: paymentAccounts.method, set: account });
        if (before && moved) await rememberShown(tx, before);
        // An agent's branch is in the instructions, and a QR names an account of its own.
        const paidOtherwise =
          moved || instructions !== before.instructions || qrImageKey !== before.qrImageKey;
        if (paidOtherwise || (before.active && !active)) await warnThoseWhoOwe(tx, method);
        return account;
      }),
  );
};
