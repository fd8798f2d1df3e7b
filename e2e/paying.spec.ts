import type { Page } from '@playwright/test';
import type { Order, PlacedOrder } from '@showroom/domain/api/orders';
import sharp from 'sharp';

import { attachPhoto, photoOf } from './support/buying';
import { button } from './support/manage';
import { decideProof, lastProof, openPayment, sendReference } from './support/paying';
import {
  expect,
  expectAccessible,
  fillSignIn,
  keepEnglish,
  keepGuestOrders,
  keepSession,
  newPhone,
  type Shop,
  shown,
  test,
} from './support/test';

test.beforeEach(({ page }) => keepEnglish(page));

test('a proof whose reply was lost and is then rejected leaves the reason and an empty form', async ({
  page,
  shop,
}) => {
  const order = await openPayment(page, shop);
  await expect(shown(page, 'submit-proof')).toHaveText('I have sent it');
  await shown(page, 'submit-proof').click();
  await expect(shown(page, 'proof-reference')).toBeFocused();
  await attachPhoto(page, await photoOf(320, 240));
  await expect(shown(page, 'photo-uploaded')).toBeVisible();

  await page.route('**/proof', async (route) => {
    await route.fetch();
    await page.context().setOffline(true);
    await route.abort();
  });
  await page.route('**/api/notifications*', (route) => route.abort());
  await sendReference(page, 'TX4000');
  await expect.poll(() => lastProof(shop, order)).toBeDefined();
  await page.goto('about:blank');
  await decideProof(shop, order, 'reject', { reason: 'No such transfer' });
  await page.unrouteAll();
  await page.context().setOffline(false);

  await page.goto(`/orders/${order.id}/pay`);
  await expect(shown(page, 'proof-rejected')).toContainText('No such transfer');
  await expect(shown(page, 'proof-rejected')).toBeInViewport();
  await expect(shown(page, 'proof-reference')).toHaveValue('');
  await expect(shown(page, 'photo-uploaded')).toBeHidden();

  for (const reference of ['TX4000', 'TX4001']) {
    await sendReference(page, reference);
    await expect(shown(page, 'under-review')).toContainText(reference);
    await decideProof(shop, order, 'reject', { reason: 'Still not there' });
    await expect(shown(page, 'proof-rejected')).toContainText('Still not there');
  }
  await expect(shown(page, 'payment-exhausted')).toContainText('call the shop');
  await expect(shown(page, 'account-number')).toBeHidden();
});

test('paying in parts, one reference at a time, and a difference after preparing began', async ({
  page,
  shop,
}) => {
  const order = await openPayment(page, shop);
  await sendReference(page, '184627893 184627894');
  await expect(page.getByText('one at a time')).toBeInViewport();

  await shown(page, 'proof-amount').fill('١٥٠');
  await sendReference(page, '184627893');
  await expect(shown(page, 'next-part')).toContainText('$250.00');
  await decideProof(shop, order, 'approve');
  await expect(shown(page, 'short-payment')).toContainText(/\$150\.00.*\$400\.00/);
  await expect(shown(page, 'proof-amount')).toHaveValue('');
  await sendReference(page, '184627894');
  await expect(shown(page, 'under-review')).toBeVisible();
  await decideProof(shop, order, 'approve');
  await expect(shown(page, 'payment-paid')).toBeVisible();

  await shop.advanceOrder(order, 'preparing');
  await decideProof(shop, order, 'correct', { receivedCents: 24_000, reason: 'Misread' });
  await expect(shown(page, 'amount-due')).toContainText('$10.00');
  await expect(shown(page, 'short-payment')).toContainText('goes on');
  await expect(shown(page, 'time-left')).toBeHidden();
  await sendReference(page, '184627895');
  await expect(shown(page, 'under-review')).toBeVisible();
  expect(await decideProof(shop, order, 'approve')).toMatchObject({
    status: 'preparing',
    dueCents: 0,
  });
});

async function storedReceipt(page: Page, shop: Shop, order: PlacedOrder, picture: Buffer) {
  await attachPhoto(page, picture);
  await expect(shown(page, 'photo-uploaded')).toBeVisible();
  await shown(page, 'submit-proof').click();
  await expect(shown(page, 'under-review')).toBeVisible();
  const { receiptKey } = (await lastProof(shop, order)) ?? {};
  const headers = { 'x-order-token': String(order.accessToken) };
  return sharp(
    await (await page.request.get(`/api/media/${receiptKey}?w=1600`, { headers })).body(),
  );
}

test('a transparent receipt and a very tall one reach the cashier readable', async ({
  page,
  shop,
}) => {
  const halfInked = (width: number, height: number) =>
    sharp(
      Buffer.from(
        `<svg width="${width}" height="${height}"><rect width="50%" height="100%"/></svg>`,
      ),
    )
      .png()
      .toBuffer();
  const clear = await storedReceipt(
    page,
    shop,
    await openPayment(page, shop),
    await halfInked(2000, 1000),
  );
  expect((await clear.stats()).channels[0]).toMatchObject({ mean: expect.closeTo(127, -1) });

  const tall = await storedReceipt(
    page,
    shop,
    await openPayment(page, shop),
    await halfInked(1080, 7000),
  );
  expect(await tall.metadata()).toMatchObject({ width: 1080, height: 7000 });
});

test('a relative pays by the shared link, and the buyer watches it happen', async ({
  page,
  shop,
  newBrowser,
}) => {
  await page.addInitScript(() => {
    navigator.share = async (data) => void Object.assign(window, { shared: data?.text });
  });
  const order = await openPayment(page, shop, { contactName: 'Private Name' });
  await shown(page, 'ask-to-pay').click();
  const message = String(await page.waitForFunction(() => Reflect.get(window, 'shared') as string));
  expect(message).toContain('$400.00');
  const link = String(message.split('\n').at(-1));

  const relative = await newBrowser();
  const asked: string[] = [];
  relative.on('request', (request) => asked.push(request.url().replace(/#.*/, '')));
  await relative.goto(link);
  await expect(shown(relative, 'amount-due')).toContainText('$400.00');
  await expectAccessible(relative);
  await shown(relative, 'other-language').click();
  await shown(relative, 'change-method').click();
  await relative.getByRole('radio', { name: 'Ersal' }).click();
  await expect(shown(relative, 'payment-method')).toHaveText('Ersal');
  await attachPhoto(relative, await photoOf(640, 480));
  await expect(shown(relative, 'photo-uploaded')).toBeVisible();
  await relative.reload();
  await expect(shown(relative, 'photo-uploaded')).toBeVisible();
  await expect(relative.locator('body')).not.toContainText('Private Name');
  await shown(relative, 'proof-sender').fill('Uncle in Berlin');
  await shown(relative, 'submit-proof').click();
  await expect(shown(relative, 'under-review')).toBeVisible();
  await expect(shown(page, 'under-review')).toContainText('Uncle in Berlin');
  await expect(shown(page, 'under-review').getByAltText('Receipt photo')).toBeVisible();

  await decideProof(shop, order, 'approve');
  await expect(shown(page, 'payment-paid')).toBeVisible();
  await shown(relative, 'terms-link').click();
  await shown(relative, 'back').click();
  await relative.reload();
  await expect(shown(relative, 'payment-paid')).toContainText(order.number);
  expect(asked.join()).not.toContain(new URL(link).hash.slice(1));
  await relative.goto(link.slice(0, -1));
  await expect(shown(relative, 'dead-link')).toBeVisible();
});

test("a mistyped phone's owner sees no details, and the guest takes the order back", async ({
  page,
  shop,
  newBrowser,
}) => {
  const account = await shop.signIn();
  const mistyped = {
    contactName: 'Private Name',
    contactPhone: account.user.phone,
    deliverTo: 'Homs',
  };
  const order = await shop.placeOrder(mistyped);
  const stranger = await newBrowser();
  await keepSession(stranger, account);
  await stranger.goto('/orders');
  await stranger.getByText(order.number).filter({ visible: true }).click();
  await expect(shown(stranger, 'order-status').first()).toBeVisible();
  await expect(stranger.locator('body')).not.toContainText(/Private Name|الشارع الرئيسي/);

  await keepGuestOrders(page, order);
  await page.goto(`/orders/${order.id}/pay`);
  await shown(page, 'not-your-phone').click();
  const phone = newPhone();
  await shown(page, 'right-phone').fill(phone.replace('+963', '0'));
  await shown(page, 'save-phone').click();
  await expect(shown(page, 'own-phone')).toContainText(`${phone.slice(-6, -3)} ${phone.slice(-3)}`);
  await expect(shown(page, 'not-your-phone')).toBeHidden();
  await stranger.goto('/account/inbox');
  await expect(stranger.getByRole('main')).toContainText(new RegExp(`${order.number}.*بالخطأ`));
});

test('tracking says what a code would allow before it asks for one', async ({ page, shop }) => {
  async function track({ number, contactPhone }: Order) {
    await page.goto(`/track?number=${number}`);
    await shown(page, 'track-phone').fill(contactPhone);
    await shown(page, 'track').click();
  }
  await track(await shop.placeOrder({ as: await shop.signIn(), contactPhone: newPhone() }));
  await expect(shown(page, 'what-next')).toContainText('will not open it');
  await expect(shown(page, 'sign-in-to-manage')).toBeHidden();

  const order = await shop.advanceOrder(await shop.placeOrder(), 'preparing');
  await track(order);
  await expect(shown(page, 'what-next')).toContainText('cannot be changed, cancelled or returned');

  await track(await shop.advanceOrder(order, 'delivered'));
  await expect(shown(page, 'what-next')).toHaveText(/you can:Return or exchange pieces$/);
  await shown(page, 'sign-in-to-manage').click();
  await fillSignIn(page);
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await track(order);
  await button(page, 'Open the order').click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});
