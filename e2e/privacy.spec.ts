import type { Page } from '@playwright/test';

import { button } from './support/manage';
import {
  expect,
  fillSignIn,
  isListening,
  keepSession,
  newPhone,
  shown,
  test,
} from './support/test';

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
/** Answers are stored once a second, so a sooner look can miss one. */
const storedNext = (page: Page) => page.waitForTimeout(1100).then(() => stored(page));
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const results = (page: Page) => page.getByTestId(/^search-result/);

test('a sign-out made offline wipes the device at once, and ends the session when online', async ({
  page,
  shop,
}) => {
  const buyer = await shop.signIn();
  await keepSession(page, buyer);
  await page.goto('/account/notifications');
  await page.getByRole('switch').first().click();
  await page.goto('/search');
  await page.getByRole('textbox').fill('كنبايه');
  await results(page).first().click();
  await shown(page, 'back').click();
  await expect.poll(() => stored(page)).toMatch(/"q\\":\\"كنبايه/);
  await tab(page, 'حسابي').click();

  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'تسجيل الخروج').click();
  await button(page, 'نعم').click();
  await expect.poll(() => stored(page)).not.toMatch(/كنبايه|Notices\\":false/);
  await tab(page, 'البحث').click();
  await expect(page.getByRole('textbox')).toHaveValue('');
  await expect(shown(page, 'recent-searches')).toHaveCount(0);
  expect(await shop.get('/me', buyer)).toMatchObject({ id: buyer.user.id });

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => stored(page)).not.toContain(buyer.token);
  await expect(shop.get('/me', buyer)).rejects.toThrow('401');
});

test('an order opened from the list is forgotten at sign-out', async ({ page, shop }) => {
  const buyer = await shop.signIn();
  const { number } = await shop.placeOrder({ as: buyer });
  await keepSession(page, buyer);
  await page.goto('/account');
  await button(page, 'طلباتي').click();
  await shown(page, 'order-card').click();
  await expect.poll(() => stored(page)).toMatch(/orders\\",\\"detail/);
  await shown(page, 'back').click();
  await expect(shown(page, 'order-card')).toBeVisible();
  await page.goBack();

  await button(page, 'تسجيل الخروج').click();
  await button(page, 'نعم').click();
  await expect.poll(() => stored(page)).not.toContain(number);
  expect(await storedNext(page)).not.toContain(number);
});

test.describe('in a shop of their own', () => {
  // A long cashbook draws only what is near the screen, and other tests' payments would fill it.
  test.use({ server: 'fresh' });

  for (const screen of ['cashbook', 'order']) {
    test(`a removed cashier's open app leaves the ${screen}, and forgets it`, async ({
      page,
      shop,
    }) => {
      const phone = newPhone();
      await shop.asStaff('PUT', `/staff/members/${phone}`, {});
      const order = await shop.advanceOrder(await shop.placeOrder(), 'confirmed');
      await keepSession(page, await shop.signIn(phone));
      const path = screen === 'order' ? `/staff/orders/${order.id}` : '/staff/cashbook';
      // The inbox's first answer refreshes the account, which would find the removal by chance.
      await Promise.all([isListening(page), page.goto(path)]);
      await expect(page.locator('body')).toContainText(order.number);

      await expect.poll(() => stored(page)).toContain('"queries"');
      expect(await storedNext(page)).not.toContain(order.number);

      await shop.asStaff('DELETE', `/staff/members/${phone}`);
      await expect(shown(page, 'account-card')).toBeVisible();
      await expect(page.locator('body')).not.toContainText(order.number);
    });
  }
});

test('results for other words are not shown while the new ones load', async ({ page }) => {
  await page.goto('/search?q=سجادة');
  await expect(results(page).first()).toBeVisible();
  await page.route('**/api/products?q=*', () => undefined);
  await Promise.all([
    page.waitForRequest('**/api/products?q=*'),
    page.getByRole('textbox').fill('طاولة'),
  ]);
  await expect(results(page)).toHaveCount(0);
});

test('an invite code on an old account is said not to count', async ({ page, shop }) => {
  const [friend, old] = [await shop.signIn(), await shop.signIn()];
  await page.goto(`/sign-in?inviteCode=${friend.user.inviteCode}`);
  await fillSignIn(page, old.user.phone);
  await expect(shown(page, 'toast')).toContainText('للحسابات الجديدة فقط');
});

test('the deletion sheet says what stays, and which return is given up', async ({ page, shop }) => {
  const buyer = await shop.signIn();
  const order = await shop.advanceOrder(await shop.placeOrder({ as: buyer }), 'delivered', buyer);
  await keepSession(page, buyer);
  await page.goto('/account/profile');
  await button(page, 'حذف الحساب').click();
  await expect(page.getByRole('dialog')).toContainText('تبقى طلباتك السابقة');
  await expect(page.getByRole('dialog')).toContainText(order.number);
});
