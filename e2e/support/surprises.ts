import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { Session } from '@showroom/domain/api/account';

import { fillContact } from './buying';
import {
  expect,
  keepCart,
  keepEnglish,
  keepSession,
  newPhone,
  Shop,
  shown,
  test as base,
} from './test';

/** In English, on a shop of their own: these tests add pieces, move prices and close showrooms. */
export const test = base.extend<object, { changingShop: Shop }>({
  changingShop: [
    async ({}, use) => {
      const shop = new Shop();
      await shop.start();
      await use(shop);
      await shop.stop();
    },
    { scope: 'worker' },
  ],
  shop: ({ changingShop }, use) => use(changingShop),
  page: async ({ page }, use) => {
    await page.clock.install();
    await keepEnglish(page);
    await use(page);
  },
});

/** A product with one variant, which no other test touches. */
export async function newPiece(shop: Shop, nameEn: string, dollars: number, more = {}) {
  const code = `T${randomInt(1e9)}`;
  const product = { code, department: 'furniture', category: 'تحف', nameAr: 'قطعة', nameEn };
  const { id } = await shop.asStaff<{ id: string }>('POST', '/staff/products', product);
  const variant = { sku: `${code}-1`, priceCents: dollars * 100, stock: 10, ...more };
  await shop.asStaff('POST', `/staff/products/${id}/variants`, variant);
  return { ...(await shop.variant(variant.sku)), code };
}

export const setPrice = (shop: Shop, { id }: { id: string }, dollars: number) =>
  shop.asStaff('PATCH', `/staff/variants/${id}`, { priceCents: dollars * 100 });

/** Opens checkout with its contact fields filled, and gives the phone. */
export async function openCheckout(
  page: Page,
  shop: Shop,
  items: Record<string, number>,
  as?: Session,
) {
  const phone = as?.user.phone ?? newPhone();
  await keepCart(page, shop, items);
  if (as) await keepSession(page, as);
  await page.goto('/checkout');
  await fillContact(page, phone);
  return phone;
}

/** Presses Confirm as the line dies, before or after the shop gets the order. */
export async function confirmAsLineDrops(page: Page, order: 'arrives' | 'is lost') {
  let dropped = false;
  let sendLate = () => Promise.resolve(0);
  await page.route('**/api/**', async (route) => {
    const request = route.request();
    if (!dropped && request.url().endsWith('/api/orders') && request.method() === 'POST') {
      dropped = true;
      sendLate = async () => (await page.request.fetch(request)).status();
      if (order === 'arrives') await sendLate();
    }
    // Only the answer about orders is out of reach, so that the buyer can go on shopping.
    const isCut = dropped && request.method() === 'POST' && request.url().includes('/api/orders');
    await (isCut ? route.abort() : route.fallback());
  });
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'unanswered-order')).toContainText('No connection');
  return {
    /** The app finds this out by itself. */
    async restore() {
      await page.unroute('**/api/**');
      await page.clock.fastForward(5000);
    },
    /** The lost request reaches the shop after all. Resolves to the status of its answer. */
    sendLate: () => sendLate(),
  };
}

/** Skips to the next time that the screen in front asks the shop for news. */
export const nextRecheck = (page: Page) => page.clock.fastForward(20_000);
