import type { Page } from '@playwright/test';
import type { Order } from '@showroom/domain/api/orders';

import { attachPhoto, photoOf } from './support/buying';
import { lineOf, livingRoom, outcome, tapsOn } from './support/changes';
import { button, chooseOption, expectStatus } from './support/orders';
import {
  expect,
  expectAccessible,
  fillSignIn,
  keepGuestOrders,
  loseReply,
  option,
  type Shop,
  shown,
  test,
} from './support/test';

const piece = (page: Page, name: string) => shown(page, 'return-line').filter({ hasText: name });

async function tick(page: Page, name: string, reason: string) {
  await piece(page, name).getByRole('checkbox').click();
  await piece(page, name).getByRole('radio', { name: reason }).click();
}

async function send(page: Page) {
  await shown(page, 'send-return').click();
  await expectStatus(page, 'قيد الإرجاع');
}

async function receive(shop: Shop, { id }: Order, receipt: object = {}) {
  const { returns } = await shop.asStaff<Order>('GET', `/orders/${id}`);
  const request = `/staff/returns/${returns.at(-1)?.id}`;
  await shop.asStaff('POST', `${request}/approve`, {});
  await shop.asStaff('POST', `${request}/receive`, { restock: true, ...receipt });
}

test('the larger rug costs only the difference, on an order linked to the first', async ({
  page,
  shop,
}) => {
  const { order } = await livingRoom(page, shop, 'delivered');
  await shop.addStock('RUG-01-04', 1);
  await expect(shown(page, 'change-entry')).toBeVisible();
  await expect(button(page, 'اطلبه من جديد')).toHaveCount(0);
  await chooseOption(page, 'exchange-piece');
  await tick(page, 'تبريز', 'القياس غير مناسب');
  await option(page, '200').click();
  await expect(outcome(page)).toHaveText(/^تدفع .\$250\.00. إضافية$/);
  await expectAccessible(page);
  await send(page);
  await expect(shown(page, 'in-its-place')).toHaveText(/200×300.*\$650\.00/);

  await receive(shop, order);
  await expect(shown(page, 'credit-out')).toContainText('$400.00');
  await shown(page, 'exchange-order').first().click();
  await expectStatus(page, 'بانتظار الدفع');
  await expect(shown(page, 'delivery-fee')).toContainText('$0.00');
  await expect(shown(page, 'credit-in')).toContainText('$400.00');
  await expect(shown(page, 'left-to-pay')).toContainText('$250.00');
  await shown(page, 'origin-order').click();
  await expect(page).toHaveURL(`/orders/${order.id}`);

  await page.goto('/rewards');
  await expect(shown(page, 'points-entry')).toHaveText([
    new RegExp(`خُصمت.*${order.number}.*-400`),
    new RegExp(`نقاط شراء.*${order.number}`),
  ]);
  await shown(page, 'points-entry').first().click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('a scratched chair is replaced in six taps and a photo, at no cost', async ({
  page,
  shop,
}) => {
  const { order } = await livingRoom(page, shop, 'delivered');
  await shop.addStock('CHR-01-01', 1);
  const choosing = await tapsOn(page, async () => {
    await chooseOption(page, 'exchange-piece');
    await tick(page, 'بردى', 'وصلت متضررة');
  });
  await attachPhoto(page, await photoOf(900, 600));
  await expect(shown(page, 'photo-uploaded')).toBeVisible();
  await expect(outcome(page)).toHaveText('لا شيء للدفع');
  expect(choosing + (await tapsOn(page, () => send(page)))).toBeLessThanOrEqual(6);

  await receive(shop, order, { restock: false });
  await shown(page, 'exchange-order').first().click();
  await expectStatus(page, 'مؤكَّد');
  await expect(shown(page, 'order-line')).toHaveText([/بردى.*1 ×/]);
  await expect(shown(page, 'refund')).toHaveCount(0);
});

test('a return starts with nothing ticked, and two pieces keep their own reasons', async ({
  page,
  shop,
}) => {
  const { order, stored } = await livingRoom(page, shop, 'delivered', { hearsNothing: true });
  await chooseOption(page, 'return-piece');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(4);
  await expect(shown(page, 'send-return')).toBeDisabled();
  await tick(page, 'بردى', 'وصلت متضررة');
  await expect(outcome(page)).toHaveText(/^نعيد .\$240\.00. إلى الحساب الذي دُفع منه$/);

  await piece(page, 'تبريز').getByRole('checkbox').click();
  await shown(page, 'send-return').click();
  await expect(shown(page, 'obstacle')).toContainText('اختر سبباً لكل قطعة');
  await piece(page, 'تبريز').getByRole('radio', { name: 'غيّرت رأيي' }).click();
  await expect(shown(page, 'obstacle')).toHaveCount(0);
  await loseReply(page, '**/return');
  await page.route(`**/api/orders/${order.id}`, (route) => route.abort());
  await shown(page, 'send-return').click();
  await expect(shown(page, 'inline-error')).toBeVisible();
  await send(page);
  await expect(shown(page, 'returned-piece')).toHaveText([/بردى.*متضررة/, /تبريز.*غيّرت رأيي/]);
  expect((await stored()).returns).toMatchObject([
    { refundCents: 64_000, lines: [{ lineId: lineOf(order, 'CHR').id, qty: 1 }, { qty: 1 }] },
  ]);
});

test('of six chairs, two are refunded and a third is replaced', async ({ page, shop }) => {
  const { order, stored } = await livingRoom(page, shop, 'delivered');
  await shop.addStock('CHR-01-01', 1);
  await chooseOption(page, 'return-piece');
  await tick(page, 'بردى', 'غيّرت رأيي');
  await button(piece(page, 'بردى'), 'زيادة الكمية').click();
  await shown(page, 'add-return-part').click();
  const second = shown(page, 'return-part').last();
  await second.getByRole('radio', { name: 'وصلت متضررة' }).click();
  await second.getByRole('radio', { name: 'قطعة بديلة' }).click();
  await expect(outcome(page)).toContainText('$480.00');
  await expectAccessible(page);
  await send(page);
  const { id: lineId, variantId } = lineOf(order, 'CHR');
  expect((await stored()).returns[0]?.lines).toMatchObject([
    { lineId, qty: 2, reason: 'غيّرت رأيي' },
    { lineId, qty: 1, reason: 'وصلت متضررة', exchangeFor: variantId },
  ]);
});

test('staff open a return for a buyer who phones', async ({ page, shop, staffPage }) => {
  const { order } = await livingRoom(page, shop, 'delivered');
  await staffPage.goto(`/staff/orders/${order.id}/return`);
  await tick(staffPage, 'الربوة', 'تختلف عن الصورة');
  await expect(outcome(staffPage)).toContainText('$150.00');
  await send(staffPage);
  await expect(staffPage).toHaveURL(`/staff/orders/${order.id}`);
  await expect(shown(page, 'returned-piece')).toHaveText(/الربوة.*تختلف عن الصورة/);
});

test('a guest’s one piece starts ticked, and the exchange order is theirs in full', async ({
  page,
  shop,
}) => {
  const placed = await shop.placeOrder({ items: { 'CHR-01-01': 1 }, deliverTo: 'Homs' });
  const order = await shop.advanceOrder(placed, 'delivered');
  await shop.addStock('CHR-01-01', 1);
  await keepGuestOrders(page, order);
  await page.goto(`/orders/${order.id}`);
  await chooseOption(page, 'exchange-piece');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await page.getByRole('radio', { name: 'وصلت متضررة' }).click();
  await shown(page, 'send-return').click();
  await fillSignIn(page);
  await expectStatus(page, 'قيد الإرجاع');

  await receive(shop, order);
  await page.goto('/orders');
  await shown(page, 'order-card').filter({ hasText: 'مؤكَّد' }).click();
  await expect(page.getByRole('main').last()).toContainText('الشارع الرئيسي');
  await shown(page, 'change-entry').click();
  await expect(shown(page, 'change-pieces')).toBeVisible();
});
