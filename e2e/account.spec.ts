import type { Page } from '@playwright/test';
import type { Cart, User } from '@showroom/domain/api/account';

import { button } from './support/manage';
import {
  DEMO_CODE,
  expect,
  expectAccessible,
  fillSignIn,
  keepCart,
  keepSession,
  newPhone,
  shown,
  test,
} from './support/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const local = (phone: string) => phone.replace('+963', '0');

async function openSignIn(page: Page) {
  await page.goto('/account');
  await button(page, 'تسجيل الدخول').click();
}

test('sign-in explains a bad phone, a lost connection, a wrong code and the lock', async ({
  page,
}) => {
  await openSignIn(page);
  const sheet = page.getByRole('dialog');
  await shown(page, 'sign-in-phone').fill('12345');
  await shown(page, 'send-code').click();
  await expect(shown(page, 'sign-in-phone')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await page.route('**/auth/otp', (route) => route.abort(), { times: 1 });
  await shown(page, 'sign-in-phone').fill(local(newPhone()));
  await shown(page, 'send-code').click();
  await expect(shown(page, 'inline-error')).toContainText('لا يوجد اتصال');

  await fillSignIn(page, undefined, '111111');
  await expect(shown(page, 'sign-in-code')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  for (const code of ['222222', '333333', '444444', '555555', DEMO_CODE]) {
    await shown(page, 'sign-in-code').fill(code);
    await Promise.all([page.waitForResponse('**/auth/verify'), shown(page, 'verify-code').click()]);
    await expect(shown(page, 'verify-code')).toHaveAttribute('aria-busy', 'false');
  }
  await expect(sheet).toContainText('10 دقائق');
});

test('a slow sign-in gives up after 15 seconds, and the retry works', async ({ page }) => {
  await openSignIn(page);
  await page.route('**/auth/otp', () => undefined, { times: 1 });
  await shown(page, 'sign-in-phone').fill(newPhone());
  await shown(page, 'send-code').click();
  await expect(shown(page, 'send-code')).toHaveAttribute('aria-busy', 'true');
  await expect(shown(page, 'inline-error')).toBeVisible({ timeout: 25_000 });
  await fillSignIn(page);
  await expect(button(page, 'تسجيل الخروج')).toBeVisible();
});

test('acceptance check 5: the guest cart is merged once, though the first reply is lost', async ({
  page,
  shop,
}) => {
  const buyer = await shop.signIn();
  const [rug, sofa] = [await shop.variant('RUG-01-01'), await shop.variant('SOF-01-01')];
  expect(rug.stock).toBe(3);
  await shop.call('PUT', `/cart/lines/${rug.id}`, buyer, { qty: 2 });
  await shop.call('PUT', `/cart/lines/${sofa.id}`, buyer, { qty: 1 });
  await keepCart(page, shop, { 'RUG-01-01': 2, 'SOF-01-01': 1 });

  await page.route('**/cart/merge', (route) => route.fetch().then(() => route.abort()));
  await openSignIn(page);
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/merge'));
  await fillSignIn(page, buyer.user.phone);
  await lost;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();

  await expect(shown(page, 'cart-button')).toHaveText('5');
  await shown(page, 'cart-button').click();
  await expect(page.getByRole('main')).toContainText(rug.product.nameAr);
  await expect(page.getByRole('main')).toContainText(sofa.product.nameAr);
  const { lines } = await shop.get<Cart>('/cart', buyer);
  expect(Object.fromEntries(lines.map(({ sku, qty }) => [sku, qty]))).toEqual({
    'RUG-01-01': 3,
    'SOF-01-01': 2,
  });
});

test('an invite link and a name at first sign-in earn both bonuses', async ({ page, shop }) => {
  const friend = await shop.signIn();
  const phone = newPhone();
  await page.goto(`/sign-in?inviteCode=${friend.user.inviteCode}`);
  await button(page, 'تصفّح المعرض').click();
  await openSignIn(page);
  const arabicDigits = local(phone).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));
  await shown(page, 'sign-in-phone').fill(arabicDigits);
  await shown(page, 'send-code').click();
  await expect(field(page, 'رمز الدعوة')).toHaveValue(friend.user.inviteCode);
  await shown(page, 'sign-in-code').fill(DEMO_CODE);
  await field(page, 'الاسم').fill('زبونة');
  await field(page, 'البريد').fill('buyer@example.com');
  await shown(page, 'verify-code').click();

  await button(page, 'نقاطي').click();
  await expect(shown(page, 'points-balance')).toContainText('50');
  await expect(shown(page, 'points-entry')).toContainText('إكمال البيانات');

  const buyer = await shop.signIn(phone);
  await button(page, 'شارك الدعوة').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/sign-in?inviteCode=${buyer.user.inviteCode}`);

  await shop.advanceOrder(await shop.placeOrder({ as: buyer }), 'delivered', buyer);
  await expect(shown(page, 'points-balance')).toContainText('570');
  expect((await shop.get<User>('/me', friend)).pointsBalance).toBe(100);
});

test('addresses and details are kept, and signing out takes them off the device', async ({
  page,
  shop,
}) => {
  const buyer = await shop.signIn();
  const order = await shop.placeOrder({ as: buyer });
  await shop.call('PUT', `/cart/lines/${order.lines[0]?.variantId}`, buyer, { qty: 1 });
  await keepSession(page, buyer);
  await page.goto('/account');

  await button(page, 'عناويني').click();
  await button(page, 'إضافة عنوان').click();
  await shown(page, 'address-governorateId').click();
  await page.getByRole('radio', { name: 'حمص' }).click();
  await shown(page, 'address-city').fill('الوعر');
  await button(page, 'حفظ').click();
  await expect(shown(page, 'address-street')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await shown(page, 'address-street').fill('شارع الورد');
  await button(page, 'حفظ').click();
  await button(page, 'تعديل: الوعر').click();
  await field(page, 'اسم العنوان').fill('البيت');
  await button(page, 'حفظ').click();
  await expect(shown(page, 'address')).toContainText(/البيت.*حمص.*الوعر.*شارع الورد/);
  await shown(page, 'back').click();

  await button(page, 'بياناتي').click();
  await field(page, 'الاسم').fill('اسم جديد');
  await page.getByRole('button', { name: 'حفظ', exact: true }).click();
  await button(page, 'حذف الحساب').click();
  await button(page, 'احذف حسابي').click();
  await expect(page.getByRole('alert')).toContainText('لديك طلب لم يكتمل');
  await page.keyboard.press('Escape');
  await shown(page, 'back').click();
  await expect(shown(page, 'account-card')).toContainText('اسم جديد');

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  const personal = new RegExp(`${order.number}|شارع الورد|${buyer.token}|اسم جديد`);
  await expect.poll(stored).toContain('شارع الورد');
  await expect(shown(page, 'cart-button')).toHaveText('1');
  await button(page, 'تسجيل الخروج').click();
  await button(page, 'نعم').click();
  await expect(shown(page, 'cart-button')).toHaveText('');
  await expect.poll(stored).toContain('managementPhone');
  await expect.poll(stored).not.toMatch(personal);
  await expect(shop.get('/me', buyer)).rejects.toThrow('401');
});

test('deleting the account ends its session on another device too', async ({
  page,
  shop,
  newBrowser,
}) => {
  const buyer = await shop.signIn();
  const other = await newBrowser();
  await keepSession(other, buyer);
  await keepSession(page, buyer);
  await page.goto('/account/profile');
  await button(page, 'حذف الحساب').click();
  await button(page, 'احذف حسابي').click();
  await expect(shown(page, 'account-card')).toContainText('تسجيل الدخول');

  await other.goto('/account');
  await expect(shown(other, 'account-card')).toContainText('تسجيل الدخول');
});

test('English turns the app at once and is remembered; showrooms give their way', async ({
  page,
  shop,
}) => {
  await page.goto('/account');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await page.reload();
  await expect(page).toHaveTitle('Account | The Showroom');
  await expect(button(page, 'Call the management')).toBeVisible();

  await button(page, 'Showrooms').click();
  const { items } = await shop.get<{ items: { openNow: boolean; addressEn: string }[] }>(
    '/showrooms',
  );
  await expect(shown(page, 'showroom')).toContainText(
    items.map(({ openNow }) => (openNow ? 'Open now' : 'Closed now')),
  );
  await button(page, 'Directions').first().click();
  await expect(shown(page, 'toast')).toContainText('we copied the address');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(items[0]?.addressEn);
});
