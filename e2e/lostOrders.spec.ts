import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { Cart } from '@showroom/domain/api/account';
import type { Order } from '@showroom/domain/api/orders';

import { confirmOrder, fillContact, ordersOfPhone } from './support/buying';
import { confirmAsLineDrops, newPiece, openCheckout, setPrice, test } from './support/surprises';
import {
  addToCart,
  expect,
  expectAccessible,
  fillSignIn,
  keepCart,
  keepSession,
  leaveOnDevice,
  newPhone,
  shown,
} from './support/test';

const goods = ({ lines }: Order | Cart) => lines.map(({ nameEn, qty }) => `${qty} ${nameEn}`);
const press = (page: Page, name: string) => page.getByRole('button', { name }).click();

for (const order of ['is lost', 'arrives'] as const) {
  test(`the rug's order ${order}; the clock that replaced it is what is sold`, async ({
    page,
    shop,
  }) => {
    const [rug, clock] = [await newPiece(shop, 'Rug', 450), await newPiece(shop, 'Clock', 35)];
    const phone = await openCheckout(page, shop, { [rug.sku]: 1 });
    const line = await confirmAsLineDrops(page, order);
    await expectAccessible(page);

    await page.goto('/cart');
    await press(page, 'Remove Rug');
    await addToCart(page, shop, clock.sku);
    await shown(page, 'go-to-checkout').click();
    await expect(shown(page, 'unanswered-order')).toContainText('$450.00');
    await line.restore();

    if (order === 'arrives') {
      await expect(shown(page, 'earlier-order')).toContainText('$450.00');
      await expect(shown(page, 'news')).toContainText('This is a new order');
    } else {
      await expect(shown(page, 'refusal')).toContainText('nothing was ordered');
      expect(await line.sendLate()).toBe(409);
    }
    await expect(shown(page, 'confirm-order')).toContainText('$35.00');
    await confirmOrder(page);
    expect((await ordersOfPhone(shop, phone)).flatMap(goods)).toEqual(
      order === 'arrives' ? ['1 Clock', '1 Rug'] : ['1 Clock'],
    );
  });
}

test('a reply is lost, the order is paid from Home, and new goods get a new checkout', async ({
  page,
  shop,
}) => {
  const [rug, clock] = [await newPiece(shop, 'Rug', 450), await newPiece(shop, 'Clock', 35)];
  const buyer = await shop.signIn();
  const phone = await openCheckout(page, shop, { [rug.sku]: 1 }, buyer);
  const line = await confirmAsLineDrops(page, 'arrives');
  await shown(page, 'back').click();
  await line.restore();
  await expect(shown(page, 'toast')).toContainText('has arrived');
  await expect(shown(page, 'pay-now')).toContainText('$450.00');
  const [first] = await ordersOfPhone(shop, phone);
  await shop.advanceOrder(first as Order, 'confirmed', buyer);

  await shown(page, `product-card-${clock.code}`).getByRole('link').click();
  await shown(page, 'add-to-cart').click();
  await shown(page, 'go-to-checkout').click();
  await fillContact(page, phone);
  await confirmOrder(page);
  await expect(shown(page, 'amount-due')).toContainText('$35.00');
  expect((await ordersOfPhone(shop, phone)).flatMap(goods)).toEqual(['1 Clock', '1 Rug']);
});

test('two chairs are raised to four and the guest signs in: two stay in the cart', async ({
  page,
  shop,
}) => {
  const chair = await newPiece(shop, 'Chair', 60);
  const phone = await openCheckout(page, shop, { [chair.sku]: 2 });
  const line = await confirmAsLineDrops(page, 'arrives');
  const buyer = await shop.signIn(phone);
  await keepSession(page, buyer);
  await page.goto('/cart');
  for (let more = 0; more < 2; more++) await press(page, 'One more');
  await expect(shown(page, 'line-qty')).toHaveText('4');

  await line.restore();
  await expect(shown(page, 'earlier-order')).toContainText('$120.00');
  await expect(shown(page, 'line-qty')).toHaveText('2');
  await expect.poll(async () => goods(await shop.get<Cart>('/cart', buyer))).toEqual(['2 Chair']);
  expect((await ordersOfPhone(shop, phone)).flatMap(goods)).toEqual(['2 Chair']);
});

test('points outlast Back, a dropped line and a new price, which is said first', async ({
  page,
  shop,
}) => {
  const buyer = await shop.signIn();
  const earning = { items: { [(await newPiece(shop, 'Sofa', 800)).sku]: 1 }, as: buyer };
  await shop.advanceOrder(await shop.placeOrder(earning), 'delivered', buyer);
  const lamp = await newPiece(shop, 'Lamp', 110);
  await openCheckout(page, shop, { [lamp.sku]: 1 }, buyer);
  await press(page, 'Use the most');
  await press(page, 'Edit cart');
  await shown(page, 'open-checkout').click();
  await expect(shown(page, 'confirm-order')).toContainText('$102.00');

  const line = await confirmAsLineDrops(page, 'is lost');
  await setPrice(shop, lamp, 130);
  await line.restore();
  await expect(shown(page, 'news')).toContainText(
    /total changed from .?\$102\.00.* to .?\$122\.00/,
  );
  const id = await confirmOrder(page);
  expect(await shop.get(`/orders/${id}`, buyer)).toMatchObject({
    totalCents: 12_200,
    pointsUsed: 800,
  });
});

test('the session ends at Confirm: nothing is ordered, and nothing is lost', async ({
  page,
  shop,
}) => {
  const [buyer, lamp] = [await shop.signIn(), await newPiece(shop, 'Lamp', 110)];
  const phone = await openCheckout(page, shop, { [lamp.sku]: 2 }, buyer);
  await expect.poll(async () => goods(await shop.get<Cart>('/cart', buyer))).toEqual(['2 Lamp']);
  await shop.post('/auth/sign-out', {}, buyer);
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'session-ended')).toContainText('nothing was ordered');
  expect(await ordersOfPhone(shop, phone)).toEqual([]);

  await page.reload();
  await shown(page, 'session-ended').getByRole('button').click();
  await fillSignIn(page, phone);
  await expect(shown(page, 'session-ended')).toBeHidden();
  await confirmOrder(page);
  const orders = await ordersOfPhone(shop, phone);
  expect(orders).toMatchObject([{ placedAsGuest: false, contactName: 'زبون', totalCents: 22_000 }]);
});

for (const order of ['is lost', 'arrives'] as const) {
  test(`an order that version 1.0.0 left unanswered ${order}`, async ({ page, shop }) => {
    const [rug, contactPhone] = [await newPiece(shop, 'Rug', 450), newPhone()];
    const address = await shop.addressIn('Homs');
    const contact = { contactName: 'Rana', contactPhone };
    const choices = { fulfilment: 'delivery', paymentMethod: 'ersal' };
    const lines = [{ variantId: rug.id, qty: 1 }];
    const request = {
      ...contact,
      ...choices,
      address,
      lines,
      pointsUsed: 0,
      expectedTotalCents: 46_500,
    };
    const totals = await shop.post('/orders/quote', request);
    const idempotencyKey = randomUUID();
    if (order === 'arrives') {
      await page.request.post('/api/orders', {
        data: request,
        headers: { 'idempotency-key': idempotencyKey },
      });
    }
    await keepCart(page, shop, { [rug.sku]: 1 });
    await leaveOnDevice(page, 'checkout-draft', { ...choices, typed: { ...contact, address } });
    await leaveOnDevice(page, 'order-attempt', {
      attempt: {
        request,
        totals,
        saveAddress: false,
        idempotencyKey,
        asGuest: true,
        at: Date.now(),
      },
    });

    await page.goto('/');
    if (order === 'is lost') {
      await expect(shown(page, 'refusal')).toContainText('nothing was ordered');
      await confirmOrder(page);
    }
    await expect(shown(page, 'amount-due')).toContainText('$465.00');
    expect(await ordersOfPhone(shop, contactPhone)).toMatchObject([
      { ...contact, ...choices, address },
    ]);
  });
}
