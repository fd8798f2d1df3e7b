import type { Page } from '@playwright/test';

import { attachPhoto, photoOf } from './support/buying';
import {
  button,
  chooseOption,
  confirmAction,
  expectStatus,
  sendRefund,
  sheet,
} from './support/orders';
import {
  CUSTOMER_PHONE,
  expect,
  expectAccessible,
  fillSignIn,
  keepEnglish,
  keepGuestOrders,
  keepSession,
  shown,
  test,
} from './support/test';

test.use({ server: 'fresh' });

const chooseReason = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('a guest’s return survives a reload, and is rejected, withdrawn, then refunded', async ({
  page,
  shop,
  staffPage,
}) => {
  const items = { 'SOF-01-01': 1, 'CSH-01-01': 2 };
  const placed = await shop.placeOrder({ items, deliverTo: 'Homs' });
  const order = await shop.advanceOrder(placed, 'delivered');
  const { stock } = await shop.variant('SOF-01-01');
  const cushions = page.getByRole('checkbox', { name: /أغباني/ });
  const queued = shown(staffPage, 'queued-return');
  async function returnSofa() {
    await chooseOption(page, 'return-piece');
    await page.getByRole('checkbox', { name: /الياسمين/ }).click();
    await chooseReason(page, 'وصلت متضررة');
  }

  await keepGuestOrders(page, order);
  await page.goto(`/orders/${order.id}`);
  await returnSofa();
  await attachPhoto(page, await photoOf(900, 600));
  await expect(shown(page, 'photo-uploaded')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'وصلت متضررة' })).toBeChecked();
  await expect(cushions).not.toBeChecked();
  await expect(shown(page, 'photo-uploaded')).toBeVisible();
  await expect(shown(page, 'return-refund')).toContainText('$520.00');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await shown(page, 'send-return').click();
  await expect(shown(page, 'inline-error')).toHaveText('لا يوجد اتصال — أعد المحاولة');
  await page.context().setOffline(false);
  await shown(page, 'send-return').click();
  await fillSignIn(page);
  await expectStatus(page, 'قيد الإرجاع');

  await staffPage.goto('/staff/returns');
  await expect(button(queued, 'صورة الإرجاع 1').locator('img')).toBeVisible();
  await expectAccessible(staffPage);
  await button(queued, 'رفض').click();
  await confirmAction(staffPage, 'حدث الضرر بعد التسليم');
  await expect(shown(page, 'next-step')).toHaveText(/لم نتمكن من قبول الإرجاع.*حدث الضرر/);

  await returnSofa();
  await expect(shown(page, 'photo-uploaded')).toHaveCount(0);
  await shown(page, 'send-return').click();
  await chooseOption(page, 'withdraw-return');
  await button(sheet(page), 'نعم، اسحبه').click();
  await expect(shown(page, 'return-status')).toHaveText(['مسحوب', 'مرفوض']);

  await returnSofa();
  await shown(page, 'send-return').click();
  await expectStatus(page, 'قيد الإرجاع');
  await staffPage.reload();
  await button(queued, 'قبول').click();
  await confirmAction(staffPage, 'أحضر القطع إلى الصالة من فضلك');
  await expect(shown(page, 'next-step')).toContainText('أحضر القطع إلى الصالة');
  await button(queued, 'استلام القطع').click();
  await shown(staffPage, 'restock-none').click();
  await staffPage.getByRole('switch', { name: /أجرة التوصيل/ }).click();
  await expect(shown(staffPage, 'refund-due')).toContainText('$535.00');
  await confirmAction(staffPage);
  await expect(shown(page, 'refund')).toHaveText(/\$535\.00.*بانتظار الإعادة/);
  await expect(shown(page, 'fee-refunded')).toContainText('$15.00');
  await expect(shown(page, 'returned-mark')).toHaveText(['أُرجعت']);
  expect((await shop.variant('SOF-01-01')).stock).toBe(stock);

  await shop.advanceClock({ hours: 7 * 24 });
  await page.reload();
  await expect(shown(page, 'change-entry')).toContainText('انتهت مهلة الإرجاع');
  await shown(page, 'change-entry').click();
  await expect(button(sheet(page), 'اتصل بالإدارة')).toBeVisible();
  await expect(shown(page, 'return-piece')).toHaveCount(0);
});

test('part returns add up to the whole, in money and in points', async ({
  page,
  shop,
  staffPage,
}) => {
  const buyer = await shop.signIn(CUSTOMER_PHONE);
  const balance = async () => (await shop.get<{ balance: number }>('/points', buyer)).balance;
  async function deliver(sku: string, priceCents: number, qty: number, pointsUsed = 0) {
    await shop.asStaff('PATCH', `/staff/variants/${(await shop.variant(sku)).id}`, { priceCents });
    const order = await shop.placeOrder({ as: buyer, items: { [sku]: qty }, pointsUsed });
    await shop.advanceOrder(order, 'delivered', buyer);
    await page.goto(`/orders/${order.id}`);
  }
  async function chooseOneOf(left: number) {
    await chooseOption(page, 'return-piece');
    if (left > 1) await page.getByRole('checkbox').click();
    await chooseReason(page, 'I changed my mind');
  }
  async function sendAndReceive() {
    await shown(page, 'send-return').click();
    await button(staffPage, /^Approve$/).click();
    await confirmAction(staffPage);
    await button(staffPage, 'Receive the pieces').click();
    for (const line of await shown(staffPage, 'restock-all').all()) await line.click();
    await confirmAction(staffPage);
  }
  await keepSession(page, buyer);
  await keepEnglish(page);
  await keepEnglish(staffPage);
  await staffPage.goto('/staff/returns');

  await deliver('CSH-01-01', 1000, 3, 100);
  const { stock } = await shop.variant('CSH-01-01');
  for (const { left, refund, points } of [
    { left: 3, refund: '$9.67', points: '33' },
    { left: 2, refund: '$9.67', points: '33' },
    { left: 1, refund: '$9.66', points: '34' },
  ]) {
    await chooseOneOf(left);
    await expect(shown(page, 'return-refund')).toContainText(refund);
    await expect(shown(page, 'pointsRestored')).toHaveText(points);
    await sendAndReceive();
    await expect(shown(page, 'refund').nth(3 - left)).toContainText(refund);
  }
  await expectStatus(page, 'Returned');
  await expectAccessible(page);
  expect(await balance()).toBe(900);
  expect((await shop.variant('CSH-01-01')).stock).toBe(stock + 3);

  await deliver('CSH-01-02', 10_000, 10);
  await chooseOneOf(10);
  await expect(shown(page, 'pointsReversed')).toHaveText('100');
  await expectAccessible(page);
  await sendAndReceive();
  await expect(shown(page, 'returned-mark')).toHaveText('1 of 10 returned');
  expect(await balance()).toBe(900 + 1000 - 100);

  await staffPage.goto('/staff/refunds');
  await expect(shown(staffPage, 'queued-refund')).toHaveCount(4);
  await sendRefund(staffPage, 'RF2002');
  await expect(shown(staffPage, 'queued-refund')).toHaveCount(3);
});
