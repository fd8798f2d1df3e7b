import type { Page } from '@playwright/test';

import { button } from './support/manage';
import {
  expect,
  fillSignIn,
  isListening,
  keepGuestOrders,
  keepSession,
  newPhone,
  retryAsLineReturns,
  shown,
  test,
} from './support/test';

/** Headless Chromium has no tray, so this stands in for it and keeps what it is given. */
const installTray = (page: Page, permission: NotificationPermission) =>
  page.addInitScript((permission) => {
    const tray: unknown[] = [];
    const Notification = Object.assign(
      function (title: string, options: object) {
        const notice = { title, ...options, close: () => undefined };
        tray.push(notice);
        return notice;
      },
      { permission },
    );
    Object.assign(window, { tray, Notification });
  }, permission);

test('a guest hears of each step once, and the notice opens the order', async ({ page, shop }) => {
  const order = await shop.placeOrder();
  await installTray(page, 'granted');
  await keepGuestOrders(page, order);
  await Promise.all([isListening(page), page.goto('/account')]);

  await shop.advanceOrder(order, 'confirmed');
  await expect(shown(page, 'toast')).toContainText('تأكّد طلبك');
  await expect(button(page, 'جديد: 1')).toBeVisible();
  expect(await page.evaluate('tray')).toMatchObject([
    { title: expect.stringContaining(order.number), body: 'وصلت حوالتك وتأكّد طلبك.' },
  ]);
  await page.evaluate('tray[0].onclick()');
  await expect(page).toHaveURL(`/orders/${order.id}`);

  await Promise.all([isListening(page), page.goto('/account/inbox')]);
  await expect(shown(page, 'inbox-item')).toContainText(['تأكّد طلبك', 'نراجعه', 'سجّلنا طلبك']);
  expect(await page.evaluate('tray')).toEqual([]);
});

test('with notices refused and switched off, the inbox still fills after a lost connection @connection', async ({
  page,
  shop,
  context,
}) => {
  const buyer = await shop.signIn();
  const order = await shop.placeOrder({ as: buyer });
  await installTray(page, 'denied');
  await keepSession(page, buyer);
  await Promise.all([isListening(page), page.goto('/account')]);
  await button(page, 'إعدادات الإشعارات').click();
  await expect(shown(page, 'permission')).toContainText('الإشعارات متوقفة');
  await page.getByRole('switch', { name: 'أخبار الطلبات' }).click();
  await shown(page, 'back').click();

  await context.setOffline(true);
  await expect(shown(page, 'offline-banner')).toBeVisible();
  await shop.advanceOrder(order, 'preparing', buyer);
  await context.setOffline(false);
  await expect(button(page, 'جديد: 2')).toBeVisible();
  await expect(shown(page, 'offline-banner')).toBeHidden();
  expect(await shown(page, 'toast').count()).toBe(0);
});

test('Home needs one script, comes from the cache on a second visit, and a lost chunk is retried', async ({
  page,
}) => {
  const rugs = page.getByRole('main').getByText('السجاد').first();
  await page.route('**/laterScreens-*', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), page.goto('/')]);
  await expect(rugs).toBeVisible();
  await shown(page, 'tab-Account').click();
  await retryAsLineReturns(shown(page, 'error-state').getByRole('button'));
  await expect(shown(page, 'account-card')).toBeVisible();

  await expect.poll(() => page.evaluate(() => localStorage.queries)).toContain('departments');
  await page.route('**/api/**', (route) => route.abort());
  // The page that the service worker keeps, which brings no data of its own.
  const bare = await page.request.get('/index.html');
  await page.route('/', (route) => route.fulfill({ response: bare }));
  await page.goto('/');
  await expect(shown(page, 'offline-banner')).toBeVisible();
  await expect(rugs).toBeVisible();
});

test('an unknown link leads home, and the staff area stays shut to a customer', async ({
  page,
}) => {
  await page.goto('/no/such/page');
  await button(page, 'إلى الرئيسية').click();
  await expect(page).toHaveURL('/');

  await page.goto('/staff/proofs');
  await button(page, 'تسجيل الدخول').click();
  await fillSignIn(page, newPhone());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('main')).toHaveText('هذا القسم لموظفي المعرض');
});
