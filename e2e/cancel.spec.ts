import type { Page } from '@playwright/test';
import type { Order } from '@showroom/domain/api/orders';

import {
  button,
  chooseOption,
  expectStatus,
  recordRefund,
  sheet,
  unfoldSteps,
} from './support/orders';
import {
  CUSTOMER_PHONE,
  expect,
  expectAccessible,
  fillSignIn,
  keepGuestOrders,
  keepSession,
  loseReply,
  shown,
  test,
} from './support/test';

const askToCancel = (page: Page) => chooseOption(page, 'cancel-order');
const confirmCancel = (page: Page) => button(sheet(page), 'نعم، ألغِ الطلب').click();

test.describe('with money at stake', () => {
  test.use({ server: 'fresh' });

  test('cancelling a confirmed order, or one under review, shows where the money is', async ({
    page,
    shop,
    staffPage,
  }) => {
    const buyer = await shop.signIn(CUSTOMER_PHONE);
    const paid = await shop.placeOrder({ as: buyer, deliverTo: 'Homs', pointsUsed: 600 });
    await shop.advanceOrder(paid, 'confirmed', buyer);
    await keepSession(page, buyer);
    await page.goto(`/orders/${paid.id}`);
    await askToCancel(page);
    await expect(shown(page, 'cancel-outcome')).toHaveText(/\$529\.00.*دفعت منه.*600 نقطة/);
    await sheet(page).getByRole('switch').click();
    await sheet(page).getByRole('radio', { name: 'بنك الشام' }).click();
    await confirmCancel(page);
    await expect(sheet(page)).toContainText('هذا الحقل مطلوب');
    await expectAccessible(page);
    await sheet(page).getByRole('textbox', { name: 'رقم الحساب' }).fill('٠١٢٣ 4567');
    await expect(sheet(page)).not.toContainText('هذا الحقل مطلوب');
    await sheet(page).getByRole('radio', { name: 'غيّرت رأيي' }).click();
    await confirmCancel(page);
    await expect(shown(page, 'next-step')).toHaveText(/ألغيتَ هذا الطلب.*غيّرت رأيي/);
    await expect(shown(page, 'refund')).toHaveText(/\$529\.00.*بانتظار الإعادة.*0123 4567/);
    expect(await shop.get('/points', buyer)).toMatchObject({ balance: 900 });

    await staffPage.goto('/staff/refunds');
    await shown(staffPage, 'claim-refund').click();
    await button(staffPage, 'نسخ: رقم الحساب').click();
    expect(await staffPage.evaluate(() => navigator.clipboard.readText())).toBe('0123 4567');
    await recordRefund(staffPage, 'RF1001');
    await expect(shown(page, 'refund')).toHaveText(/تمت الإعادة.*RF1001/);

    const reviewed = await shop.placeOrder({ as: buyer });
    await shop.advanceOrder(reviewed, 'payment_review', buyer);
    await staffPage.goto('/staff/proofs');
    await expect(shown(staffPage, 'received')).toHaveValue('520.00');
    await page.goto(`/orders/${reviewed.id}`);
    await askToCancel(page);
    await expect(shown(page, 'cancel-outcome')).toContainText('ما زلنا نراجع حوالتك');
    await confirmCancel(page);
    await expectStatus(page, 'ملغى');
    await expect(shown(page, 'money')).toContainText('نعيدها إليك كاملة');
    await expect(shown(staffPage, 'received')).toHaveValue('');
    await shown(staffPage, 'received').fill('520');
    await shown(staffPage, 'approve').click();
    await expect(shown(page, 'refund')).toHaveText(/\$520\.00.*بانتظار الإعادة/);
  });
});

test('a guest cancels an unpaid order in three taps, and a paid one with the code', async ({
  page,
  shop,
}) => {
  const unpaid = await shop.placeOrder({ items: { 'CSH-01-01': 2 } });
  const paid = await shop.advanceOrder(await shop.placeOrder(), 'confirmed');
  await keepGuestOrders(page, unpaid, paid);
  await page.goto(`/orders/${unpaid.id}`);
  await askToCancel(page);
  await confirmCancel(page);
  await expectStatus(page, 'ملغى');
  await button(page, 'اطلبه من جديد').click();
  await expect(page).toHaveURL('/cart');
  await expect(page.getByRole('main')).toContainText('$30.00');

  await page.goto(`/orders/${paid.id}`);
  await askToCancel(page);
  await sheet(page).getByRole('radio', { name: 'طلبت بالخطأ' }).click();
  await confirmCancel(page);
  await fillSignIn(page);
  await expectStatus(page, 'ملغى');
  await expect(shown(page, 'next-step')).toContainText('طلبت بالخطأ');
  await expect(shown(page, 'refund')).toContainText('$520.00');
});

test('a cancel that is offline, unanswered or too late says so', async ({ page, shop }) => {
  const buyer = await shop.signIn();
  const confirmed = async () =>
    shop.advanceOrder(await shop.placeOrder({ as: buyer }), 'confirmed', buyer);
  const [order, late] = [await confirmed(), await confirmed()];
  const stored = () => shop.get<Order>(`/orders/${order.id}`, buyer);
  await keepSession(page, buyer);
  // With no notifications, the page learns only from its own requests.
  await page.route('**/api/notifications**', () => undefined);
  await page.goto('/orders');
  await expect(shown(page, 'order-card')).toHaveCount(2);

  await page.context().setOffline(true);
  await shown(page, 'order-card').last().click();
  await unfoldSteps(page);
  await expect(shown(page, 'step-done')).toHaveCount(3);
  await askToCancel(page);
  await confirmCancel(page);
  await expect(shown(page, 'inline-error')).toHaveText('لا يوجد اتصال — أعد المحاولة');
  const refreshed = page.waitForResponse(`**/api/orders/${order.id}`);
  await page.context().setOffline(false);
  await refreshed;
  expect((await stored()).status).toBe('confirmed');

  await loseReply(page, '**/cancel');
  await page.route(`**/api/orders/${order.id}`, () => undefined);
  await confirmCancel(page);
  await expect.poll(async () => (await stored()).status).toBe('cancelled');
  await expect(shown(page, 'inline-error')).toBeVisible();
  await confirmCancel(page);
  await expect(shown(page, 'refund')).toHaveText([/\$520\.00/]);

  await shown(page, 'back').click();
  await Promise.all([
    page.waitForResponse(`**/api/orders/${late.id}`),
    shown(page, 'order-card').first().click(),
  ]);
  await askToCancel(page);
  await shop.advanceOrder(late, 'preparing');
  await confirmCancel(page);
  await expect(shown(page, 'cancel-too-late')).toContainText('بدأنا تجهيزه');
  await expect(button(shown(page, 'cancel-too-late'), 'اتصل بالإدارة')).toBeVisible();
  await expectStatus(page, 'قيد التجهيز');
});
