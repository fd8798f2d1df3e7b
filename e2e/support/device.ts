import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Session } from '@showroom/domain/api/account';
import type { VariantSummary } from '@showroom/domain/api/catalogue';
import type { Page as List } from '@showroom/domain/api/fields';
import type { PlacedOrder } from '@showroom/domain/api/orders';

import { DEMO_CODE, type Shop } from './api';

/** Writes one of the app's stores as an earlier visit would have left it. It leaves the app. */
export async function leaveOnDevice(page: Page, store: string, state: unknown) {
  await page.goto('/api/health');
  const stored = JSON.stringify({ state, version: 0 });
  await page.evaluate((item) => localStorage.setItem(item.store, item.stored), { store, stored });
}

export const keepSession = (page: Page, session: Session) =>
  leaveOnDevice(page, 'session', session);

export const keepGuestOrders = (page: Page, ...orders: PlacedOrder[]) =>
  leaveOnDevice(page, 'order-tokens', {
    byOrderId: Object.fromEntries(orders.map(({ id, accessToken }) => [id, accessToken])),
  });

export const keepEnglish = (page: Page) => leaveOnDevice(page, 'language', { language: 'en' });

/** A guest's cart, as quantities by SKU. */
export async function keepCart(page: Page, shop: Shop, items: Record<string, number>) {
  const lines = [];
  for (const [sku, qty] of Object.entries(items)) {
    const { id } = await shop.variant(sku);
    lines.push({ ...(await shop.get<List<VariantSummary>>(`/variants?id=${id}`)).items[0], qty });
  }
  await leaveOnDevice(page, 'cart', { lines });
}

/** Screens under the open one stay in the page, hidden; this looks past them. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const isListening = (page: Page) => page.waitForRequest(/notifications\?version=/);

/** The shop does what the next such request asks, and its answer never arrives. */
export const loseReply = (page: Page, url: string) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

/** Blocked requests pass again from mid-press: any sooner, and the app's own retry could win. */
export async function retryAsLineReturns(button: Locator) {
  const page = button.page();
  await button.hover();
  await page.mouse.down();
  await page.unrouteAll();
  await page.mouse.up();
}

/** Fills the open sign-in form. Leave out `phone` when the form already knows it. */
export async function fillSignIn(page: Page, phone?: string, code = DEMO_CODE) {
  if (phone) await shown(page, 'sign-in-phone').fill(phone);
  await shown(page, 'send-code').click();
  await shown(page, 'sign-in-code').fill(code);
  await shown(page, 'verify-code').click();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app's only frame is for printing, so each check is spared a second tab.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(grave).toEqual([]);
}
