import { HOUR, MINUTE } from '@showroom/domain/time';

import {
  expect,
  expectAccessible,
  expectPhoto,
  fillSignIn,
  keepEnglish,
  keepSession,
  newPhone,
  openVariant,
  option,
  shown,
  test,
} from './support/test';

test.use({ server: 'fresh' });

test('the page follows the shop: card, cart, sales, no line, and pieces withdrawn', async ({
  page,
  shop,
  context,
}) => {
  const price = shown(page, 'product-price');
  const sofa = await shop.variant('SOF-01-09');
  const cheapestGreen = await shop.variant('SOF-01-08');
  const answer = `**/api/products/${sofa.product.id}`;
  await page.clock.install();
  await keepEnglish(page);

  await test.step('a card fills the page before the answer comes, and opens on its variant', async () => {
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    await page.route(answer, (route) => held.then(() => route.continue()), { times: 1 });
    await page.goto('/products?colour=أخضر');
    await shown(page, 'product-card-SOF-01').getByRole('link').click();
    await expect(shown(page, 'product-name')).toHaveText('Yasmin Sofa');
    await expect(price).toContainText('$580.00');
    await expect(shown(page, 'add-to-cart')).toBeHidden();
    release();
    await expect(option(page, 'Green')).toBeChecked();
    await expectPhoto(page, cheapestGreen.imageKeys[0]);
    for (const matching of ['TBL-01', 'RUG-01', 'LMP-03']) {
      await expect(shown(page, `product-card-${matching}`)).toBeVisible();
    }
  });

  await test.step('what the cart holds counts against the stock, which refreshes on return', async () => {
    await option(page, 'Three-seater').click();
    await expect(shown(page, 'stock')).toHaveText('Only 2 left');
    await page.getByRole('button', { name: 'One more' }).click();
    await expect(page.getByRole('button', { name: 'One more' })).toBeDisabled();
    await expect(shown(page, 'bar-price')).toContainText('$1,500.00');
    await shown(page, 'add-to-cart').click();
    await expect(shown(page, 'choice-note')).toHaveText('In your cart: 2 items');
    await expect(shown(page, 'add-to-cart')).toBeDisabled();

    await page.getByRole('button', { name: 'Share' }).click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(shop.url + sofa.path);

    await shown(page, 'go-to-checkout').click();
    await expect(page).toHaveURL('/checkout');
    await shop.addStock(sofa.sku, 5);
    await shop.asStaff('POST', '/staff/flash-sales', {
      variantId: sofa.id,
      salePriceCents: 60_000,
      startsAt: new Date(shop.now() + HOUR).toISOString(),
      endsAt: new Date(shop.now() + 2 * HOUR).toISOString(),
    });
    await page.goBack();
    await expect(shown(page, 'stock')).toHaveText('In stock');
    await expect(shown(page, 'add-to-cart')).toBeEnabled();
  });

  await test.step('a sale starts and ends on the open page', async () => {
    const anHourPasses = async () => {
      await shop.advanceClock({ hours: 1 });
      await page.clock.fastForward(HOUR);
    };
    await expect(price).toContainText('$750.00');
    await anHourPasses();
    await expect(price).toContainText('$600.00');
    await expect(shown(page, 'sale-clock')).toContainText(/00:5\d:\d\d/);
    await expect(page.getByRole('note', { name: /was .\$750\.00/ })).toBeVisible();
    await anHourPasses();
    await expect(price).toContainText('$750.00');
    await expect(shown(page, 'sale-clock')).toBeHidden();
  });

  await test.step('a sale made while the page is open shows within a minute', async () => {
    await shop.asStaff('POST', '/staff/flash-sales', {
      variantId: sofa.id,
      salePriceCents: 65_000,
      startsAt: new Date(shop.now()).toISOString(),
      endsAt: new Date(shop.now() + HOUR).toISOString(),
    });
    await page.clock.fastForward(MINUTE);
    await expect(price).toContainText('$650.00');
  });

  await test.step('a page seen before works with no line', async () => {
    await shown(page, 'back').click();
    await context.setOffline(true);
    await shown(page, 'product-card-SOF-01').getByRole('link').click();
    await option(page, 'Grey').click();
    await expect(shown(page, 'sku')).toContainText('SOF-01-05');
    await shown(page, 'add-to-cart').click();
    await expect(shown(page, 'choice-note')).toHaveText('In your cart: 1 item');
    await context.setOffline(false);
  });

  await test.step('a colour with no photo borrows none, and a withdrawn option is named', async () => {
    await shop.asStaff('POST', `/staff/products/${sofa.product.id}/variants`, {
      ...{ sku: 'SOF-01-10', colour: 'فستقي فاتح', sizeLabel: 'مقعدان', fabric: 'كتان' },
      ...{ widthCm: 160, lengthCm: 90, priceCents: 54_000, stock: 1 },
    });
    await shop.asStaff('PATCH', `/staff/variants/${sofa.id}`, { archived: true });
    await page.goto(sofa.path);
    await expect(page.getByText('The option you opened is no longer sold')).toBeVisible();
    await option(page, 'Light pistachio').click();
    await expect(shown(page, 'gallery')).toContainText('No photo yet');
    await expect(shown(page, 'gallery').locator('img')).toHaveCount(0);
  });

  await test.step('an archived product says so, though the device holds a copy', async () => {
    await shop.asStaff('PATCH', `/staff/products/${sofa.product.id}`, { archived: true });
    await page.reload();
    await expect(page.getByRole('heading', { name: 'This piece is no longer sold' })).toBeVisible();
    await expect(shown(page, 'add-to-cart')).toBeHidden();
  });
});

test('favourites, their alerts and reviews', async ({ page, shop, staffPage }) => {
  const phone = newPhone();
  const toast = shown(page, 'toast');

  await test.step('sold out: a guest asks to be told, and takes the nearest in stock', async () => {
    await openVariant(page, shop, 'RUG-01-02');
    await page.getByRole('button', { name: 'أخبرني عند توفره' }).click();
    await fillSignIn(page, phone);
    await expect(page.getByRole('button', { name: 'سنخبرك عند توفره' })).toBeVisible();
    await shown(page, 'nearest').click();
    await expect(shown(page, 'sku')).toContainText('RUG-01-01');
    await shown(page, 'gallery').getByTestId('favourite-heart').click();
    await shown(page, 'back').click();
    await shown(page, 'tab-Favourites').click();
    await expect(shown(page, 'favourite-RUG-01-02')).toContainText('نفدت الكمية');
    await expect(shown(page, 'favourite-RUG-01-01')).toContainText('$400.00');
  });

  const buyer = await shop.signIn(phone, { name: 'سلمى الحلبي' });
  await shop.call('PATCH', '/me', buyer, { name: 'سلمى الحلبي' });
  const small = await shop.variant('RUG-01-01');
  const large = await shop.variant('RUG-01-02');
  const alerts = async () => {
    const inbox = await shop.get<{ items: { kind: string }[] }>('/notifications', buyer);
    return inbox.items.map(({ kind }) => kind).sort();
  };

  await test.step('acceptance check 12: $400 to $350 sends one price-drop push', async () => {
    const muted = shown(page, 'favourite-RUG-01-02').getByRole('switch').first();
    await Promise.all([page.waitForResponse(`**/favourites/${large.id}`), muted.click()]);
    await expect(muted).not.toBeChecked();
    await shop.asStaff('PATCH', `/staff/variants/${large.id}`, { priceCents: 60_000 });
    await shop.asStaff('PATCH', `/staff/variants/${small.id}`, { priceCents: 35_000 });
    await expect(toast).toContainText('$350.00');
    await expect(toast).toContainText(/أحمر.*160×230/);
    await expect(shown(page, 'favourite-RUG-01-01')).toContainText('$350.00');
    await shop.asStaff('PATCH', `/staff/variants/${small.id}`, { priceCents: 35_000 });
    expect(await alerts()).toEqual(['price_drop']);
  });

  await test.step('the stock alert arrives, and opens that variant', async () => {
    await shop.addStock(large.sku, 4);
    await expect(toast).not.toContainText('$350.00');
    await toast.getByRole('button').click();
    await expect(page).toHaveURL(large.path);
    await expect(shown(page, 'add-to-cart')).toBeEnabled();
    expect(await alerts()).toEqual(['back_in_stock', 'price_drop']);
  });

  await test.step('only someone who received the rug reviews it, once', async () => {
    const write = page.getByRole('button', { name: 'اكتب تقييماً' });
    await expect(page.getByText('لا تقييمات بعد')).toBeVisible();
    await expect(write).toBeHidden();
    const order = await shop.placeOrder({ as: buyer, items: { 'RUG-01-03': 1 } });
    await shop.advanceOrder(order, 'delivered', buyer);
    await keepSession(page, buyer);
    await page.goto(small.path);

    await write.click();
    const publish = page.getByRole('button', { name: 'انشر التقييم' });
    await page.getByLabel('ما رأيك بالقطعة؟').fill('ألوانها أجمل من الصور <b>بكثير</b>');
    await publish.click();
    await expect(page.getByText('اختر من نجمة إلى خمس نجوم.')).toBeVisible();
    await page.getByRole('radio', { name: '4 من 5' }).click();
    await expectAccessible(page);
    await publish.click();

    const review = shown(page, 'review');
    await expect(review).toContainText(/سلمى.*<b>بكثير<\/b>/);
    await expect(review).not.toContainText('الحلبي');
    await expect(review.getByRole('button')).toHaveCount(0);
    await expect(shown(page, 'rating-summary')).toContainText(/4\.0.*تقييم واحد/);
    await expect(write).toBeHidden();
  });

  await test.step('staff hide the review', async () => {
    await staffPage.goto(small.path);
    await shown(staffPage, 'review').getByRole('button', { name: 'إخفاء' }).click();
    await staffPage.getByRole('button', { name: 'أخفِ التقييم' }).click();
    await expect(staffPage.getByText('لا تقييمات بعد')).toBeVisible();
  });
});
