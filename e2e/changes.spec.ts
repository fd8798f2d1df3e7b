import type { Page } from '@playwright/test';
import type { Order } from '@showroom/domain/api/orders';
import { damascusDay } from '@showroom/domain/time';

import { lineOf, livingRoom, outcome, tapsOn } from './support/changes';
import { button, chooseOption, expectStatus, sheet } from './support/orders';
import {
  expect,
  expectAccessible,
  fillSignIn,
  keepGuestOrders,
  keepSession,
  loseReply,
  option,
  shown,
  test,
} from './support/test';

const piece = (page: Page, name: string) => shown(page, 'change-line').filter({ hasText: name });

async function confirmChange(page: Page) {
  await shown(page, 'confirm-change').click();
  await expect(page).not.toHaveURL(/\/change/);
}

test('the buyer corrects the address, then collects instead and names the refund’s account', async ({
  page,
  shop,
}) => {
  const { stored } = await livingRoom(page, shop, 'confirmed');
  await expect(shown(page, 'change-entry')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'اطلبه من جديد')).toHaveCount(0);
  await chooseOption(page, 'change-place');
  await expect(shown(page, 'confirm-change')).toBeDisabled();
  await shown(page, 'address-street').fill('');
  await shown(page, 'confirm-change').click();
  await expect(page.getByRole('main')).toContainText('هذا الحقل مطلوب');
  await shown(page, 'address-street').fill('شارع الغوطة، بناء 7');
  await expect(outcome(page)).toHaveText('لا شيء للدفع');
  await expectAccessible(page);
  await shown(page, 'back').click();
  await button(sheet(page), 'إغلاق').click();
  await confirmChange(page);
  await expect(shown(page, 'timeline')).toHaveText(/من .*الشارع الرئيسي.* إلى .*شارع الغوطة/);

  await chooseOption(page, 'change-place');
  await shown(page, 'to-showroom').first().click();
  await expect(outcome(page)).toHaveText(/^نعيد .\$15\.00. إلى الحساب الذي دُفع منه$/);
  await confirmChange(page);
  await expect(shown(page, 'delivery-fee')).toContainText('$0.00');
  await expect(shown(page, 'refund')).toHaveText(/\$15\.00.*بانتظار الإعادة/);

  await shown(page, 'refund-account').click();
  await sheet(page).getByRole('textbox', { name: 'رقم الحساب' }).fill('5550 123');
  await button(sheet(page), 'احفظ').click();
  await expect(shown(page, 'refund')).toContainText('5550 123');
  const { fulfilment, refunds } = await stored();
  expect(fulfilment).toBe('pickup');

  const refund = `/staff/refunds/${refunds[0]?.id}`;
  await shop.asStaff('POST', `${refund}/claim`, {});
  await page.reload();
  await expect(shown(page, 'refund')).toContainText('قيد التحويل');
  await expect(shown(page, 'refund-account')).toHaveCount(0);
  await shop.asStaff('POST', `${refund}/sent`, { reference: 'ERS9001', method: 'ersal' });
  await expect(shown(page, 'refund')).toHaveText(/تمت الإعادة.*عبر إرسال.*ERS9001/);
  await expect(shown(page, 'refund')).not.toContainText('5550 123');
});

test('the sofa turns grey in five taps after paying, and a dearer one asks for the difference', async ({
  page,
  shop,
}) => {
  const { stored } = await livingRoom(page, shop, 'confirmed');
  const grey = await shop.variant('SOF-01-04');
  const taps = await tapsOn(page, async () => {
    await chooseOption(page, 'change-pieces');
    await piece(page, 'الياسمين').getByTestId('swap-line').click();
    await option(page, 'رمادي').click();
    await expect(
      shown(page, 'swap-choice').locator(`img[src*="${grey.imageKeys[0]}"]`),
    ).toBeVisible();
    await expect(outcome(page)).toHaveText('لا شيء للدفع');
    await expectAccessible(page);
    await confirmChange(page);
  });
  expect(taps).toBeLessThanOrEqual(5);
  await expectStatus(page, 'مؤكَّد');
  await expect(shown(page, 'timeline')).toHaveText(/الياسمين.*من .*بيج.* إلى .*رمادي/);

  await chooseOption(page, 'cancel-order');
  await sheet(page).getByRole('radio', { name: 'أريد قياساً أو لوناً آخر' }).click();
  await button(sheet(page), 'بدّل القطعة').click();
  await piece(page, 'الياسمين').getByTestId('swap-line').click();
  await option(page, 'ثلاثة مقاعد').click();
  await expect(outcome(page)).toHaveText(/^تدفع .\$170\.00. إضافية$/);
  await confirmChange(page);
  await expectStatus(page, 'بانتظار الدفع');
  await expect(page.getByRole('timer')).toHaveCount(0);
  expect(lineOf(await stored(), 'SOF').sku).toBe('SOF-01-06');
  await button(page, 'ادفع الآن').click();
  await expect(shown(page, 'amount-due')).toContainText('$170.00');
});

test('a swap says that it ends the discount on that piece', async ({ page, shop }) => {
  const { order } = await livingRoom(page, shop, 'pending_payment');
  const allowance = { amountCents: 1500, lineId: lineOf(order, 'SOF').id, reason: 'خدش' };
  await shop.asStaff('POST', `/staff/orders/${order.id}/allowance`, allowance);
  await shop.addStock('SOF-01-04', 1);
  await chooseOption(page, 'change-pieces');
  await piece(page, 'الياسمين').getByTestId('swap-line').click();
  await option(page, 'رمادي').click();
  await expect(shown(page, 'allowance-lost')).toContainText('$15.00');
  await confirmChange(page);
  await expect(shown(page, 'timeline')).toHaveText(/سقط حسم .\$15\.00/);
});

test('staff take one broken chair out, and it stays off sale', async ({
  page,
  shop,
  staffPage,
}) => {
  const { order } = await livingRoom(page, shop, 'preparing');
  const { stock } = await shop.variant('CHR-01-01');
  await shown(page, 'change-entry').click();
  await expect(button(sheet(page), 'اتصل بالإدارة')).toBeVisible();
  await expect(shown(page, 'change-pieces')).toHaveCount(0);
  await expect(shown(page, 'cancel-order')).toHaveCount(0);
  await button(sheet(page), 'إغلاق').click();
  const plan = { day: damascusDay(shop.now()), note: 'بعد الظهر' };
  await shop.asStaff('POST', `/staff/orders/${order.id}/delivery-day`, plan);
  await expect(shown(page, 'delivery-day')).toHaveText(/موعد التوصيل.*بعد الظهر/);

  await staffPage.goto(`/staff/orders/${order.id}/change`);
  await button(piece(staffPage, 'بردى'), 'إنقاص').click();
  await expect(shown(staffPage, 'confirm-change')).toBeDisabled();
  await staffPage.getByRole('radio', { name: 'لا تعود للبيع' }).click();
  await shown(staffPage, 'confirm-change').click();
  await expect(staffPage.getByText('اكتب سبب التعديل.')).toBeVisible();
  await staffPage.getByRole('radio', { name: 'وُجدت القطعة متضررة' }).click();
  await expect(outcome(staffPage)).toContainText('$240.00');
  await confirmChange(staffPage);
  await expect(staffPage).toHaveURL(`/staff/orders/${order.id}`);
  await expect(shown(staffPage, 'order-changed')).toContainText('بردى');

  await expect(shown(page, 'refund')).toContainText('$240.00');
  await expect(shown(page, 'timeline')).toHaveText(/عدّله المعرض.*أُزيل.*بردى.*متضررة/);
  await expectStatus(page, 'قيد التجهيز');
  expect((await shop.variant('CHR-01-01')).stock).toBe(stock);
});

test('a double tap or a lost reply makes one change', async ({ page, shop }) => {
  const { order, stored } = await livingRoom(page, shop, 'confirmed', { hearsNothing: true });
  const chairs = async () => lineOf(await stored(), 'CHR').qty;
  async function oneChairFewer() {
    await chooseOption(page, 'change-pieces');
    await button(piece(page, 'بردى'), 'إنقاص').click();
  }

  await oneChairFewer();
  await shown(page, 'confirm-change').dblclick();
  await expect(shown(page, 'refund')).toHaveText([/\$240\.00/]);
  expect(await chairs()).toBe(5);

  await oneChairFewer();
  await loseReply(page, '**/change');
  await page.route(`**/api/orders/${order.id}`, (route) => route.abort());
  await shown(page, 'confirm-change').click();
  await expect(shown(page, 'inline-error')).toBeVisible();
  await confirmChange(page);
  await expect(shown(page, 'refund')).toHaveCount(2);
  expect([await chairs(), (await stored()).revision]).toEqual([4, 2]);
});

test('an order that moves under the form is never changed unseen', async ({ page, shop }) => {
  const { order, stored } = await livingRoom(page, shop, 'confirmed', { hearsNothing: true });
  await chooseOption(page, 'change-pieces');
  await piece(page, 'تبريز').getByTestId('remove-line').click();
  await expect(outcome(page)).toContainText('$400.00');
  await shop.asStaff('POST', `/staff/orders/${order.id}/allowance`, {
    amountCents: 1000,
    lineId: lineOf(order, 'SOF').id,
    reason: 'خدش صغير',
  });
  await shown(page, 'confirm-change').click();
  await expect(shown(page, 'repriced')).toBeVisible();
  await expect(outcome(page)).toContainText('$410.00');

  await shop.asStaff('POST', `/orders/${order.id}/change`, {
    lines: [{ lineId: lineOf(order, 'CHR').id, qty: 5 }],
    expectedTotalCents: order.totalCents - 24_000,
    reason: 'بطلب من الزبون',
  });
  await shown(page, 'confirm-change').click();
  await expect(shown(page, 'order-changed')).toContainText('بردى');
  await expect(shown(page, 'confirm-change')).toBeDisabled();
  expect((await stored()).revision).toBe(1);
  await button(page, 'عرض الطلب').click();
  await expect(shown(page, 'allowance')).toContainText('$10.00');
});

test('a guest who has paid changes with the code, and pays what a correction leaves due', async ({
  page,
  shop,
}) => {
  const placed = await shop.placeOrder({ items: { 'CHR-01-01': 2 } });
  const order = await shop.advanceOrder(placed, 'confirmed');
  await shop.addStock('CHR-01-02', 1);
  await keepGuestOrders(page, order);
  await page.goto(`/orders/${order.id}`);
  await chooseOption(page, 'change-pieces');
  await shown(page, 'swap-line').click();
  await option(page, 'بيج').click();
  await button(page.getByRole('group', { name: 'كم قطعة تريد تبديلها؟' }), 'إنقاص').click();
  await shown(page, 'confirm-change').click();
  await fillSignIn(page);
  await expect(shown(page, 'order-line')).toHaveText([/أخضر.*1 ×/, /بيج.*1 ×/]);

  await shop.advanceOrder(order, 'ready_for_pickup');
  await shop.asStaff<Order>('POST', `/staff/proofs/${order.proofs[0]?.id}/correct`, {
    receivedCents: 43_000,
    reason: 'وصل مبلغ أقل',
  });
  await expect(shown(page, 'balance-due')).toHaveText(/\$50\.00.*وصل مبلغ أقل/);
  await expectStatus(page, 'جاهز للاستلام');
  await button(page, 'ادفع الآن').click();
  await expect(shown(page, 'amount-due')).toContainText('$50.00');
});

test('a swap that stock cannot meet, or removing everything, says why it cannot be confirmed', async ({
  page,
  shop,
}) => {
  await livingRoom(page, shop, 'pending_payment');
  await expect(shown(page, 'change-entry')).toBeInViewport({ ratio: 1 });
  await chooseOption(page, 'change-pieces');
  await piece(page, 'الربوة').getByTestId('swap-line').click();
  await expect(option(page, 'قطر 100')).toBeInViewport();
  await option(page, 'قطر 100').click();
  await expect(shown(page, 'obstacle')).toContainText('نفد هذا الاختيار');
  await expect(shown(page, 'confirm-change')).toBeDisabled();

  for (let left = 4; left > 0; left--) await shown(page, 'remove-line').first().click();
  await expect(shown(page, 'obstacle')).toHaveText('إزالة كل القطع تعني إلغاء الطلب.');
  await button(piece(page, 'الياسمين'), 'تراجع').click();
  await expect(outcome(page)).toHaveText(/^المطلوب تحويله .\$535\.00.$/);
});

test('an account that holds only a guest’s phone sees no details, and may only cancel', async ({
  page,
  shop,
}) => {
  const order = await shop.placeOrder({ deliverTo: 'Homs', contactName: 'سلمى الخطيب' });
  await keepSession(page, await shop.signIn(order.contactPhone));
  await page.goto(`/orders/${order.id}`);
  await expect(shown(page, 'details-hidden')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/سلمى|الشارع الرئيسي/);
  await shown(page, 'change-entry').click();
  await expect(shown(page, 'cancel-order')).toBeVisible();
  await expect(shown(page, 'change-pieces')).toHaveCount(0);
});
