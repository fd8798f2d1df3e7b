import { gzipSync } from 'node:zlib';

import { formatCents } from '@showroom/domain/money';
import sharp from 'sharp';

import { expect, shown, test } from './support/test';

const SCRIPT_BUDGET = 400_000;

test('Home needs under 400 KB of gzipped script', async ({ request }) => {
  const page = await (await request.get('/')).text();
  let bytes = 0;
  for (const [, source] of page.matchAll(/ (?:src|href)="([^"]+\.js)"/g)) {
    bytes += gzipSync(await (await request.get(source)).body(), { level: 9 }).length;
  }
  console.log(`Gzipped script before Home: ${Math.round(bytes / 1000)} KB`);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(SCRIPT_BUDGET);
});

const boxOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { top: y, right: x + width, height };
};

function expectSamePlace(before, after) {
  for (const side of Object.keys(before)) {
    expect(Math.abs(after[side] - before[side]), side).toBeLessThanOrEqual(2);
  }
}

/** Opens a page with the app's scripts held back. Resolves to the way to let them through. */
async function openWithoutApp(page, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/assets/index-*', (route) => released.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'commit' });
  return async () => {
    release();
    await expect(page.locator('#first-view')).toHaveCount(0);
  };
}

function noteRequests(page) {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  return paths;
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 1280, height: 800 },
]) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });

    test('a product link shows its variant before the app, which takes over in place', async ({
      page,
      shop,
    }) => {
      const { path, product, priceCents } = await shop.variant('RUG-01-04');
      const asked = noteRequests(page);
      const startApp = await openWithoutApp(page, path);
      const view = page.locator('#first-view');
      await expect(view).toContainText(formatCents(priceCents));
      await expect(view.getByRole('img', { name: product.nameAr })).toHaveJSProperty(
        'naturalWidth',
        400,
      );
      const photo = await boxOf(view.getByRole('img'));
      const name = await boxOf(view.getByRole('heading', { name: product.nameAr }));

      await startApp();
      expectSamePlace(photo, await boxOf(shown(page, 'gallery')));
      expectSamePlace(name, await boxOf(shown(page, 'product-name')));
      await expect(shown(page, 'product-price')).toContainText(formatCents(priceCents));
      await shown(page, 'add-to-cart').click();
      await expect(shown(page, 'go-to-checkout')).toBeVisible();
      for (const known of [`/api/products/${product.id}`, '/api/shop', '/api/home']) {
        expect(asked).not.toContain(known);
      }

      await shown(page, 'back').click();
      await expect(shown(page, 'department-rugs')).toBeVisible();
    });

    test('Home shows its picture before the app, which takes over in place', async ({ page }) => {
      const asked = noteRequests(page);
      const startApp = await openWithoutApp(page, '/');
      await expect(page.locator('#first-view img')).toHaveJSProperty('naturalWidth', 400);
      const picture = await boxOf(page.locator('#first-view .hero'));
      const { top } = await boxOf(page.locator('#first-view h2'));

      await startApp();
      const hero = shown(page, 'hero');
      expectSamePlace(picture, await boxOf(hero.locator('img').last()));
      expectSamePlace({ top }, await boxOf(hero.getByRole('heading')));
      await expect(shown(page, 'department-rugs')).toBeVisible();
      expect(asked).not.toContain('/api/home');
    });
  });
}

test('a pay link shows the amount and the account before the app, and its page holds neither', async ({
  page,
  shop,
  request,
}) => {
  const order = await shop.placeOrder();
  const { url } = await shop.post(`/orders/${order.id}/pay-link`, {}, order);
  expect(await (await request.get(url)).text()).not.toContain(order.payment.accountNumber);

  const startApp = await openWithoutApp(page, url);
  const view = page.locator('#first-view');
  await expect(view.locator('.amount')).toContainText(formatCents(order.dueCents));
  await expect(view).toContainText(order.payment.accountNumber);
  await startApp();
  await expect(shown(page, 'amount-due')).toContainText(formatCents(order.dueCents));

  await shop.advanceOrder(order, 'payment_review');
  await page.goto('/api/health');
  await openWithoutApp(page, url);
  await expect(view).toHaveAttribute('data-answers', /underReview/);
  await expect(view).not.toContainText(order.payment.accountNumber);
});

test('a link previews with its name, its price and a JPEG, and shop text stays text', async ({
  page,
  shop,
  request,
}) => {
  const nameAr = `سجادة "</title><script>window.ran = true</script>$& <b>`;
  const { product, path, priceCents } = await shop.variant('RUG-09-01');
  const rename = (name) => shop.asStaff('PATCH', `/staff/products/${product.id}`, { nameAr: name });
  await rename(nameAr);
  try {
    await openWithoutApp(page, path);
    await expect(page.locator('#first-view h2')).toHaveText(nameAr);
  } finally {
    await rename(product.nameAr);
  }
  const tag = (name) => page.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect(await page.title()).toContain(nameAr);
  expect(await tag('title')).toBe(nameAr);
  expect(await tag('description')).toContain(formatCents(priceCents));
  expect(await page.locator('body script').count()).toBe(0);
  const picture = await sharp(await (await request.get(await tag('image'))).body()).metadata();
  expect([picture.format, picture.width]).toEqual(['jpeg', 800]);
});

test('a link to a product that is gone opens the app, which says so', async ({ page }) => {
  await page.goto(`/products/${crypto.randomUUID()}`);
  await expect(page.locator('#first-view')).toHaveCount(0);
  await expect(shown(page, 'product-screen').getByRole('button').last()).toBeVisible();
  await expect(shown(page, 'add-to-cart')).toHaveCount(0);
});
