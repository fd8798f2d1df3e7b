import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import type { Address, Cart, Favourite } from '@showroom/domain/api/account';
import type { Page as List } from '@showroom/domain/api/fields';
import type { Showroom } from '@showroom/domain/api/shop';
import { HOUR } from '@showroom/domain/time';

import { confirmOrder, ordersOfPhone } from './support/buying';
import { newPiece, nextRecheck, openCheckout, setPrice, test } from './support/surprises';
import {
  expect,
  expectAccessible,
  fillSignIn,
  keepCart,
  keepGuestOrders,
  keepSession,
  leaveOnDevice,
  loseReply,
  newPhone,
  type Shop,
  shown,
} from './support/test';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

async function chooseGovernorate(page: Page, name: string) {
  await shown(page, 'address-governorateId').click();
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** Two taps on one spot, whatever comes to lie there in between. */
async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  const { x = 0, y = 0, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  const { touchscreen } = target.page();
  await touchscreen.tap(x + width / 2, y + height / 2);
  await target.page().clock.runFor(150);
  await touchscreen.tap(x + width / 2, y + height / 2);
}

/** Holds the app's clock, so that a slow test machine cannot stretch a moment. */
async function inOneMoment(page: Page, act: () => Promise<unknown>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await act();
  await page.clock.resume();
}

const cartOf = async (shop: Shop, as: { token: string }) =>
  (await shop.get<Cart>('/cart', as)).lines.map(({ nameEn, qty }) => `${qty} ${nameEn}`);

test('a sale ends with no connection: every screen has the price that follows, and says so', async ({
  page,
  shop,
}) => {
  const desk = await newPiece(shop, 'Walnut Desk', 290, { compareAtCents: 35_000 });
  const period = { startsAt: new Date(), endsAt: new Date(Date.now() + HOUR) };
  await shop.asStaff('POST', '/staff/flash-sales', {
    variantId: desk.id,
    salePriceCents: 19_000,
    ...period,
  });
  await keepCart(page, shop, { [desk.sku]: 1 });
  await page.goto('/products?sort=newest');
  const card = shown(page, `product-card-${desk.code}`);
  await expect(card).toContainText('$190.00');
  await page.getByRole('button', { name: /^Cart/ }).click();
  await expect(shown(page, 'open-checkout')).toContainText('$190.00');
  await shown(page, 'open-checkout').click();
  await expect(shown(page, 'confirm-order')).toContainText('$190.00');

  await page.context().setOffline(true);
  await page.clock.fastForward(HOUR);
  await expect(shown(page, 'confirm-order')).toContainText('$290.00');
  await expect(shown(page, 'news')).toContainText(/Walnut Desk.*\$190\.00.*\$290\.00/);
  await shown(page, 'back').click();
  await expect(shown(page, 'open-checkout')).toContainText('$290.00');
  await expect(shown(page, 'news')).toContainText(/\$190\.00.*\$290\.00/);
  await shown(page, 'back').click();
  await expect(card).toContainText(/\$290\.00.*it was .?\$190\.00/);
});

test('a price changes under Search, Favourites, Cart and Checkout', async ({ page, shop }) => {
  const [buyer, stool] = [await shop.signIn(), await newPiece(shop, 'Zebrawood Stool', 40)];
  await shop.call('PUT', `/favourites/${stool.id}`, buyer, {});
  await keepCart(page, shop, { [stool.sku]: 1 });
  await keepSession(page, buyer);
  let dollars = 40;
  async function expectNewPrice(where: Locator, word: Locator) {
    const before = `$${dollars}.00`;
    await expect(where).toContainText(before);
    await setPrice(shop, stool, ++dollars);
    await nextRecheck(page);
    await expect(where).toContainText(`$${dollars}.00`);
    await expect(word).toContainText(before);
  }

  await page.goto('/search');
  await page.getByRole('textbox').fill('Zebrawood');
  await expectNewPrice(shown(page, `search-result-${stool.code}`), shown(page, 'price-news'));
  await page.goto('/favourites');
  await expectNewPrice(shown(page, `favourite-${stool.sku}`), shown(page, 'price-news'));
  await page.goto('/cart');
  await expect(shown(page, 'news')).toContainText(/\$40\.00.*\$42\.00/);
  await press(page, 'One more');
  await press(page, 'One fewer');
  await expectNewPrice(shown(page, 'open-checkout'), shown(page, 'news'));
  await shown(page, 'open-checkout').click();
  await expectNewPrice(shown(page, 'confirm-order'), shown(page, 'news'));
  await expectAccessible(page);

  // News holds the button for long enough to be read.
  await inOneMoment(page, async () => {
    await setPrice(shop, stool, 50);
    await nextRecheck(page);
    await expect(async () => {
      await page.clock.runFor(10);
      expect(await shown(page, 'confirm-order').innerText()).toContain('$50.00');
    }).toPass();
    await expect(shown(page, 'confirm-order')).toBeDisabled();
  });
  await expect(shown(page, 'confirm-order')).toBeEnabled();
});

test('the chosen showroom is turned off, and the buyer chooses again', async ({ page, shop }) => {
  const phone = await openCheckout(page, shop, { [(await newPiece(shop, 'Vase', 20)).sku]: 1 });
  await page.getByRole('radio', { name: 'Latakia showroom' }).click();
  await expect(shown(page, 'bar-place')).toContainText('Latakia');
  const { items } = await shop.get<List<Showroom>>('/showrooms');
  const latakia = items.find(({ nameEn }) => nameEn === 'Latakia showroom');
  await shop.asStaff('PATCH', `/staff/showrooms/${latakia?.id}`, { active: false });

  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'obstacle')).toContainText('Choose another');
  await expect(shown(page, 'confirm-order')).toBeDisabled();
  await expect(page.getByRole('radio', { name: /showroom/, checked: true })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Aleppo showroom' }).click();
  await confirmOrder(page);
  expect(await ordersOfPhone(shop, phone)).toMatchObject([
    { showroom: { nameEn: 'Aleppo showroom' } },
  ]);
  await shop.asStaff('PATCH', `/staff/showrooms/${latakia?.id}`, { active: true });
});

for (const fulfilment of ['pickup', 'delivery']) {
  test(`signing in keeps the ${fulfilment} and a sold-out line, and announces the merge`, async ({
    page,
    shop,
  }) => {
    const [vase, mirror] = [await newPiece(shop, 'Vase', 20), await newPiece(shop, 'Mirror', 70)];
    const [buyer, tray] = [await shop.signIn(), await newPiece(shop, 'Tray', 10)];
    await shop.post('/me/addresses', await shop.addressIn('Damascus'), buyer);
    await shop.call('PUT', `/cart/lines/${tray.id}`, buyer, { qty: 1 });
    await openCheckout(page, shop, { [vase.sku]: 1, [mirror.sku]: 1 });
    if (fulfilment === 'delivery') {
      await shown(page, 'choose-delivery').click();
      await chooseGovernorate(page, 'Homs');
      await shown(page, 'address-city').fill('Homs');
      await shown(page, 'address-street').fill('Dablan Street');
    }
    await shop.addStock(mirror.sku, -10);

    await press(page, /^Sign in/);
    await fillSignIn(page, buyer.user.phone);
    await expect(shown(page, 'news')).toContainText(/merged.*Added: .?Tray/);
    await expect(shown(page, 'shortage')).toContainText('sold out');
    await expect(shown(page, 'confirm-order')).toBeDisabled();
    await press(page, 'Remove from cart');
    const id = await confirmOrder(page);
    expect(await shop.get(`/orders/${id}`, buyer)).toMatchObject(
      fulfilment === 'pickup'
        ? { fulfilment, totalCents: 3000 }
        : { totalCents: 4500, address: { governorateEn: 'Homs', street: 'Dablan Street' } },
    );
    expect(await cartOf(shop, buyer)).toEqual([]);
  });
}

test('one phone adds 1 offline while another adds 4', async ({ page, shop, newBrowser }) => {
  const [buyer, chair] = [await shop.signIn(), await newPiece(shop, 'Chair', 60)];
  const other = await newBrowser();
  for (const phone of [page, other]) {
    await keepSession(phone, buyer);
    await phone.goto(chair.path);
    await expect(shown(phone, 'add-to-cart')).toBeVisible();
  }
  await page.context().setOffline(true);
  await shown(page, 'add-to-cart').click();
  await shown(other, 'add-to-cart').click();
  await other.goto('/cart');
  for (let more = 0; more < 3; more++) await press(other, 'زيادة الكمية');
  await expect.poll(() => cartOf(shop, buyer)).toEqual(['4 Chair']);

  await page.context().setOffline(false);
  await page.goto('/cart');
  await expect(shown(page, 'line-qty')).toHaveText('5');
  await expect(shown(page, 'cart-line')).toContainText('was 1 and is now 5');
  expect(await cartOf(shop, buyer)).toEqual(['5 Chair']);
});

test('a double tap has one effect', async ({ page, shop }) => {
  const buyer = await shop.signIn(undefined, { name: 'Rana' });
  const [chair, gone] = [
    await newPiece(shop, 'Chair', 60),
    await newPiece(shop, 'Bench', 90, { stock: 0 }),
  ];
  const favourites = async () => (await shop.get<List<Favourite>>('/favourites', buyer)).items;
  const twice = async (target: Locator) => {
    await expect(target).toBeVisible();
    await inOneMoment(page, () => doubleTap(target));
  };

  await page.goto(gone.path);
  await twice(shown(page, 'tell-me'));
  await expect(shown(page, 'sign-in-phone')).toBeVisible();

  await keepSession(page, buyer);
  await page.goto(chair.path);
  await twice(shown(page, 'add-to-cart'));
  await expect.poll(() => cartOf(shop, buyer)).toEqual(['1 Chair']);
  await expect(page).toHaveURL(/products/);
  await twice(shown(page, 'favourite-heart').first());
  await expect.poll(favourites).toHaveLength(1);

  await page.goto('/cart');
  await twice(shown(page, 'open-checkout'));
  await expect(shown(page, 'confirm-order')).toBeVisible();
  expect(await ordersOfPhone(shop, buyer.user.phone)).toEqual([]);

  await page.goto(gone.path);
  await twice(shown(page, 'tell-me'));
  await expect(shown(page, 'toast')).toBeVisible();
  expect(await favourites()).toMatchObject([{ sku: gone.sku, alertStock: true }, {}]);

  await page.goto('/favourites');
  await expect(shown(page, 'favourite-heart')).toHaveCount(2);
  await twice(shown(page, 'favourite-heart').first());
  await expect(shown(page, 'favourite-heart')).toHaveCount(1);
  expect(await favourites()).toMatchObject([{ sku: chair.sku }]);
});

test('an address is retried, corrected, and then cannot be delivered to', async ({
  page,
  shop,
}) => {
  const buyer = await shop.signIn();
  await keepSession(page, buyer);
  await page.goto('/account/addresses');
  await press(page, 'Add an address');
  await chooseGovernorate(page, 'Quneitra');
  await shown(page, 'address-city').fill('Khan Arnaba');
  await shown(page, 'address-street').fill('Main Stret');
  await loseReply(page, '**/api/me/addresses');
  await press(page, 'Save');
  await expect(shown(page, 'inline-error')).toBeVisible();
  await shown(page, 'address-street').fill('Main Street');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  const { items } = await shop.get<List<Address>>('/me/addresses', buyer);
  expect(items).toMatchObject([{ street: 'Main Street' }]);

  await openCheckout(page, shop, { [(await newPiece(shop, 'Vase', 20)).sku]: 1 }, buyer);
  await shown(page, 'choose-delivery').click();
  await shown(page, 'saved-address').click();
  await expect(shown(page, 'bar-place')).toContainText('Quneitra');
  const governorate = `/staff/governorates/${items[0]?.governorateId}`;
  await shop.asStaff('PATCH', governorate, { deliveryFeeCents: 1900 });
  await nextRecheck(page);
  await expect(shown(page, 'news')).toContainText(/delivery fee changed from .*\$19\.00/);
  await shop.asStaff('PATCH', governorate, { active: false });
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'obstacle')).toContainText('stopped delivering');
  await page.goto('/account/addresses');
  await expect(shown(page, 'address')).toContainText('We do not deliver to this governorate');
  await shop.asStaff('PATCH', governorate, { active: true, deliveryFeeCents: 1200 });
});

test('checkout starts from the governorate chosen on a product page', async ({ page, shop }) => {
  const { governorateId } = await shop.addressIn('Homs');
  await leaveOnDevice(page, 'preferences', { governorateId });
  await openCheckout(page, shop, { [(await newPiece(shop, 'Vase', 20)).sku]: 1 });
  await shown(page, 'choose-delivery').click();
  await expect(shown(page, 'bar-place')).toHaveText('Delivery to Homs');
  await expect(shown(page, 'confirm-order')).toContainText('$35.00');
  await expect(shown(page, 'delivery-days')).toContainText(/2.*4 days/);
  await shown(page, 'bar-method').click();
  await expect(shown(page, 'method-sham_cash')).toBeInViewport();
});

test('a blocked phone is told to call, and keeps its cart', async ({ page, shop }) => {
  const phone = await openCheckout(page, shop, { [(await newPiece(shop, 'Vase', 20)).sku]: 1 });
  await shop.asStaff('PUT', `/staff/blocked/${encodeURIComponent(phone)}`, {
    reason: 'Prank orders',
  });
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'refusal')).toContainText('cannot take orders from this number');
  await expect(shown(page, 'refusal').getByRole('button')).toBeVisible();
  await expect(shown(page, 'checkout-line')).toContainText('Vase');
});

test("guests past their network's limit are asked to sign in", async ({ page, shop }) => {
  const { id: variantId, sku } = await newPiece(shop, 'Cup', 1, { stock: 100 });
  const { items } = await shop.get<List<Showroom>>('/showrooms');
  for (let held = 0; held < 60; held += 20) {
    await page.request.post('/api/orders', {
      headers: { 'idempotency-key': randomUUID() },
      data: {
        ...{ contactName: 'Neighbour', contactPhone: newPhone(), paymentMethod: 'ersal' },
        ...{ fulfilment: 'pickup', showroomId: items[0]?.id, expectedTotalCents: 2000 },
        lines: [{ variantId, qty: 20 }],
      },
    });
  }
  await openCheckout(page, shop, { [sku]: 1 });
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'refusal')).toContainText('from your network');
});

test("signing out does not promise another phone's order back", async ({ page, shop }) => {
  const order = await shop.placeOrder();
  await keepGuestOrders(page, order);
  await keepSession(page, await shop.signIn());
  await page.goto('/account');
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(order.number);
});
