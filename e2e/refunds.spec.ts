import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { button, recordRefund, sheet } from './support/orders';
import { COMMAND } from './support/server';
import {
  expect,
  expectAccessible,
  keepEnglish,
  keepSession,
  newPhone,
  Shop,
  shown,
  test as base,
} from './support/test';

const CASHIER = newPhone();

/** A demo with a second member of staff, who is no owner. */
const test = base.extend({
  shop: async ({}, use) => {
    const data = ['--data', base.info().outputPath('data')];
    const shop = new Shop({ args: ['demo', ...data] });
    await shop.start();
    await shop.stop('SIGTERM');
    await promisify(execFile)(process.execPath, [COMMAND, 'staff', 'add', CASHIER, ...data], {
      env: { ...process.env, DATABASE_URL: undefined },
    });
    await shop.start();
    await use(shop);
    await shop.stop();
  },
});

test('only one cashier at a time is shown where to send a refund', async ({
  shop,
  page: cashier,
  staffPage: owner,
}) => {
  const buyer = await shop.signIn();
  const order = await shop.advanceOrder(await shop.placeOrder({ as: buyer }), 'confirmed', buyer);
  const refundTo = { method: 'sham_cash', holder: 'زبون', accountNumber: '7788990011' };
  await shop.post(`/orders/${order.id}/cancel`, { refundTo }, buyer);
  await keepSession(cashier, await shop.signIn(CASHIER));
  await keepEnglish(owner);
  const card = (page) => shown(page, 'queued-refund');
  for (const page of [cashier, owner]) {
    await page.goto('/staff/refunds');
    await expect(card(page)).toContainText('$520.00');
    await expect(card(page)).not.toContainText(refundTo.accountNumber);
  }

  await test.step('the slower of two taps is told who has it', async () => {
    const ownersTurn = shown(owner, 'refund-claim').waitFor();
    await cashier.route('**/claim', (route) => ownersTurn.then(() => route.continue()), {
      times: 1,
    });
    await shown(cashier, 'claim-refund').click();
    await shown(owner, 'claim-refund').click();
    await expect(card(owner)).toContainText(refundTo.accountNumber);
    await expect(shown(cashier, 'refund-claim')).toContainText('لا تحوّله');
    await expect(card(cashier)).not.toContainText(refundTo.accountNumber);
    await expect(button(cashier, 'أعِده إلى القائمة')).toBeHidden();
    for (const page of [cashier, owner]) await expectAccessible(page);
  });

  await test.step('put back, it goes to the other, and an owner could free it again', async () => {
    await button(owner, 'Put it back in the queue').click();
    await sheet(owner).getByRole('button', { name: 'No money was sent' }).click();
    await shown(cashier, 'claim-refund').click();
    await expect(card(cashier)).toContainText(refundTo.accountNumber);
    await expect(shown(owner, 'refund-claim')).toContainText('Do not transfer it');
    await expect(card(owner)).not.toContainText(refundTo.accountNumber);
    await expect(button(owner, 'Put it back in the queue')).toBeVisible();
  });

  await test.step('its order says who is sending it, and shows no account', async () => {
    await button(card(owner), new RegExp(order.number)).click();
    await expect(shown(owner, 'refund')).toHaveText(/Being sent by .*Do not transfer it/);
    await expect(shown(owner, 'refund')).not.toContainText(refundTo.accountNumber);
    await shown(owner, 'back').click();
  });

  await recordRefund(cashier, 'BACK42');
  await expect(shown(owner, 'empty-state')).toContainText('No refunds to send');

  await test.step('a proof that a colleague decides first names them', async () => {
    const { proofs } = await shop.advanceOrder(await shop.placeOrder(), 'payment_review');
    await cashier.goto('/staff/proofs');
    await expect(shown(cashier, 'approve')).toBeVisible();
    await shop.asStaff('POST', `/staff/proofs/${proofs[0]?.id}/approve`, {});
    await expect(shown(cashier, 'empty-state')).toHaveText(/سبق البتّ.*0900 000 001.*\$520\.00/);
  });
});
