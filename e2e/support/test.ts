import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, type BrowserContext, type Page } from '@playwright/test';

import { newNetworkAddress, Shop } from './api';
import { keepSession } from './device';

export { expect } from '@playwright/test';
export * from './api';
export * from './device';
export * from './product';

interface Fixtures {
  /**
   * `shared`: one server for all of a worker's tests. `fresh`: the test's own, for moving the clock
   * or changing the catalogue. `on-disk`: its own with a data folder, for restarts.
   */
  server: 'shared' | 'fresh' | 'on-disk';
  shop: Shop;
  /** Opens another person's browser on the same shop. */
  newBrowser: () => Promise<Page>;
  /** A second browser, signed in as the demo's owner. */
  staffPage: Page;
}

export const test = base.extend<Fixtures, { sharedShop: Shop }>({
  server: ['shared', { option: true }],

  sharedShop: [
    async ({}, use) => {
      const shop = new Shop();
      await use(shop);
      await shop.stop();
    },
    { scope: 'worker' },
  ],

  shop: async ({ server, sharedShop }, use) => {
    if (server === 'shared') {
      if (!sharedShop.url) await sharedShop.start();
      return use(sharedShop);
    }
    const folder = await mkdtemp(path.join(tmpdir(), 'showroom-'));
    const shop = new Shop(server === 'on-disk' ? { args: ['demo', '--data', folder] } : {});
    await shop.start();
    await use(shop);
    await shop.stop();
    await rm(folder, { recursive: true });
  },

  baseURL: ({ shop }, use) => use(shop.url),

  extraHTTPHeaders: ({}, use) => use({ 'x-forwarded-for': newNetworkAddress() }),

  newBrowser: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  staffPage: async ({ shop, newBrowser }, use) => {
    const page = await newBrowser();
    await keepSession(page, await shop.staff());
    await use(page);
  },
});
