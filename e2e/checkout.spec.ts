import type { Page } from '@playwright/test';
import type { PaymentAccount } from '@showroom/domain/api/shop';

import { confirmOrder, copied, fillContact, ordersOfPhone } from './support/buying';
import {
  CUSTOMER_PHONE,
  expect,
  expectAccessible,
  fillSignIn,
  keepCart,
  keepEnglish,
  keepSession,
  loseReply,
  newPhone,
  shown,
  test,
} from './support/test';

async function chooseGovernorate(page: Page, name: string) {
  await shown(page, 'address-governorateId').click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
}

test('check 8: five taps and two fields from a product to paying, then a reference', async ({
  page,
  shop,
}) => {
  await shop.addStock('RUG-01-03', 1);
  await page.goto((await shop.variant('RUG-01-03')).path);

  await shown(page, 'add-to-cart').tap();
  await shown(page, 'go-to-checkout').tap();
  await shown(page, 'contact-name').tap();
  await page.keyboard.insertText('زبون');
  await shown(page, 'contact-phone').tap();
  await page.keyboard.insertText('٠٩٣٣١٢٣٤٥٦');
  await shown(page, 'confirm-order').tap();

  await expect(shown(page, 'amount-due')).toContainText('$400.00');
  await expect(shown(page, 'payment-method')).toHaveText('شام كاش');
  await expect(shown(page, 'demo-warning')).toContainText('لا ترسل أي مبلغ');
  const [order] = await ordersOfPhone(shop, '+963933123456');
  expect(order?.contactPhone).toBe('+963933123456');
  expect(await copied(page, 'نسخ: رقم الحساب')).toBe(order?.payment.accountNumber);
  expect(await copied(page, 'نسخ: المبلغ المطلوب')).toBe('400.00');

  await shown(page, 'proof-reference').fill('TX12345');
  await shown(page, 'submit-proof').click();
  await expect(shown(page, 'under-review')).toContainText('TX12345');
  expect(await ordersOfPhone(shop, '+963933123456')).toMatchObject([{ status: 'payment_review' }]);

  await shown(page, 'back').click();
  await page.getByRole('button', { name: /^السلة/ }).click();
  await expect(shown(page, 'empty-state')).toContainText('سلتك فارغة');
});

test('checks 6 and 7: the delivery fee, and points capped at a fifth', async ({ page, shop }) => {
  const customer = await shop.signIn(CUSTOMER_PHONE);
  await shop.addStock('CSH-02-01', 1);
  await keepCart(page, shop, { 'CSH-02-01': 1 });
  await keepSession(page, customer);
  // No notice tells this phone what the account's other one does.
  await page.route('**/api/notifications*', () => undefined);
  await page.goto('/cart');
  await shown(page, 'open-checkout').click();

  await expect(shown(page, 'delivery-fee')).toContainText('$0.00');
  await expect(shown(page, 'total')).toContainText('$30.00');
  await shown(page, 'choose-delivery').click();
  await shown(page, 'confirm-order').click();
  await expect(page.getByText('هذا الحقل مطلوب').first()).toBeInViewport();
  await chooseGovernorate(page, 'حمص');
  await expect(shown(page, 'delivery-fee')).toContainText('$15.00');
  await expect(shown(page, 'total')).toContainText('$45.00');
  await shown(page, 'address-city').fill('حمص');
  await shown(page, 'address-street').fill('شارع الدبلان');
  await shown(page, 'contact-name').fill('زبون');

  // In Arabic the slider grows to the left.
  const slider = page.getByRole('slider');
  await slider.click({ position: { x: 2, y: 10 } });
  await expect(slider).toHaveAttribute('aria-valuenow', '600');
  await slider.press('ArrowLeft');
  await expect(shown(page, 'points-discount')).toContainText('-$6.00');
  await slider.press('ArrowRight');
  await expect(shown(page, 'total')).toContainText('$40.00');
  await expectAccessible(page);

  // Another device spends the points first.
  const other = await shop.placeOrder({ as: customer, pointsUsed: 700 });
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'news')).toContainText('تغيّرت النقاط');
  await expect(shown(page, 'total')).toContainText('$43.00');

  const id = await confirmOrder(page);
  expect(await shop.get(`/orders/${id}`, customer)).toMatchObject({
    totalCents: 4300,
    pointsUsed: 200,
    address: { governorateEn: 'Homs', street: 'شارع الدبلان' },
  });

  // The address was saved, and the next order starts from it.
  await page.goto((await shop.variant('CSH-02-01')).path);
  await shown(page, 'add-to-cart').click();
  await shown(page, 'go-to-checkout').click();
  await expect(page.getByRole('radio', { name: 'شارع الدبلان' })).toBeChecked();
  await expect(shown(page, 'total')).toContainText('$45.00');

  for (const orderId of [id, other.id]) await shop.post(`/orders/${orderId}/cancel`, {}, customer);
});

test('a lost reply, a restart and a double tap each give one order', async ({ page, shop }) => {
  const phone = newPhone();
  await shop.addStock('VAS-01-01', 3);
  await keepCart(page, shop, { 'VAS-01-01': 1 });
  await page.goto('/checkout');
  await fillContact(page, phone);
  await loseReply(page, '**/api/orders');
  const id = await confirmOrder(page);
  expect((await ordersOfPhone(shop, phone)).map((order) => order.id)).toEqual([id]);
  await page.reload();
  await expect(shown(page, 'amount-due')).toContainText('$19.99');

  await keepCart(page, shop, { 'VAS-01-01': 1 });
  await page.goto('/checkout');
  await fillContact(page, phone);
  await expect(shown(page, 'total')).toBeVisible();
  await shown(page, 'confirm-order').dblclick();
  await expect(shown(page, 'amount-due')).toBeVisible();
  expect(await ordersOfPhone(shop, phone)).toHaveLength(2);

  // The app is closed before it can ask.
  await keepCart(page, shop, { 'VAS-01-01': 1 });
  await page.goto('/checkout');
  await fillContact(page, phone);
  await loseReply(page, '**/api/orders');
  await page.route('**/attempts/resolve', (route) => route.abort());
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'unanswered-order')).toContainText('لا يوجد اتصال');
  await page.goto('/api/health');
  await page.unrouteAll();
  await page.goto('/');
  await expect(shown(page, 'amount-due')).toBeVisible();
  expect(await ordersOfPhone(shop, phone)).toHaveLength(3);
});

test('in English: the cart, offline, and the limits on guests @connection', async ({
  page,
  shop,
}) => {
  const phone = newPhone();
  await shop.addStock('CSH-01-02', 21);
  await keepEnglish(page);
  await keepCart(page, shop, { 'CSH-01-02': 20, 'RUG-01-02': 1, 'VAS-01-02': 1 });
  await page.goto('/cart');
  await expect(shown(page, 'shortage')).toContainText('sold out');
  await expect(shown(page, 'open-checkout')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Remove from cart' }).click();

  await page.getByRole('button', { name: 'Remove Blown Glass Vase' }).click();
  await expect(shown(page, 'subtotal')).toContainText('$300.00');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(shown(page, 'subtotal')).toContainText('$319.99');
  await page.getByRole('link', { name: 'Aghabani Cushion' }).click();
  await expect(shown(page, 'sku')).toContainText('CSH-01-02');
  await shown(page, 'back').click();

  await shown(page, 'open-checkout').click();
  await fillContact(page, '12345', 'A customer');
  await shown(page, 'confirm-order').click();
  await expect(page.getByText('Enter a Syrian number')).toBeInViewport();
  await shown(page, 'contact-phone').fill(phone);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(page.getByText('You are offline').filter({ visible: true })).toBeVisible();
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'inline-error')).toContainText('No connection — retry');
  await page.context().setOffline(false);
  await page.reload();
  await expect(shown(page, 'contact-name')).toHaveValue('A customer');

  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'refusal')).toContainText('more than 20 units');
  await page.getByRole('button', { name: 'Edit cart' }).click();
  await page.getByRole('button', { name: 'One fewer' }).first().click();
  await shown(page, 'open-checkout').click();
  for (let held = 0; held < 3; held++) await shop.placeOrder({ contactPhone: phone });
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'refusal')).toContainText('several orders waiting');

  await page.getByRole('button', { name: /^Sign in/ }).click();
  await fillSignIn(page, phone);
  await expect(page.getByRole('dialog')).toBeHidden();
  await confirmOrder(page);
  await expect(shown(page, 'amount-due')).toContainText('$304.99');
});

test.describe('while the shop changes', () => {
  test.use({ server: 'fresh' });

  test('a new price, the last rug and a closed shop are each explained', async ({
    page,
    shop,
    newBrowser,
  }) => {
    const rug = await shop.variant('RUG-02-01');
    const buyers = [page, await newBrowser()];
    for (const buyer of buyers) {
      await keepCart(buyer, shop, { 'RUG-02-01': 1 });
      await buyer.goto('/checkout');
      await fillContact(buyer, newPhone());
      await expect(shown(buyer, 'total')).toContainText('$1,450.00');
    }
    const confirmTogether = () =>
      Promise.all(buyers.map((buyer) => shown(buyer, 'confirm-order').click()));

    await shop.asStaff('PATCH', `/staff/variants/${rug.id}`, { priceCents: 150_000 });
    await confirmTogether();
    for (const buyer of buyers) {
      await expect(shown(buyer, 'news')).toContainText(/\$1,450\.00.*\$1,500\.00/);
      await expect(shown(buyer, 'checkout-line')).toContainText(/كان السعر.*\$1,450\.00/);
    }
    expect(await shop.asStaff('GET', '/staff/orders')).toMatchObject({ items: [] });

    await confirmTogether();
    for (const buyer of buyers) {
      await expect(shown(buyer, 'amount-due').or(shown(buyer, 'shortage'))).toBeVisible();
    }
    expect(await shop.asStaff('GET', '/staff/orders')).toMatchObject({
      items: [{ totalCents: 150_000 }],
    });
    const loser = buyers.find((buyer) => buyer.url().endsWith('/checkout')) ?? page;
    await expect(shown(loser, 'checkout-line')).toContainText('الكمية لم تعد متوفرة');
    await expect(shown(loser, 'confirm-order')).toBeDisabled();

    const { items: accounts } = await shop.asStaff<{ items: PaymentAccount[] }>(
      'GET',
      '/staff/payment-accounts',
    );
    for (const [closed, { method, ...account }] of accounts.entries()) {
      await expect(loser.getByTestId(/^method-/)).toHaveCount(accounts.length - closed);
      await shop.asStaff('PUT', `/staff/payment-accounts/${method}`, { ...account, active: false });
      await loser.reload();
    }
    await expect(shown(loser, 'empty-state')).toContainText('المتجر لا يستقبل الطلبات بعد');
  });
});
