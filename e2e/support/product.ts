import { expect, type Page } from '@playwright/test';

import type { Shop } from './api';
import { shown } from './device';

/** Opens a variant's page and adds it to the cart by tapping. The page stays open. */
export async function addToCart(page: Page, shop: Shop, sku: string, qty = 1) {
  await page.goto((await shop.variant(sku)).path);
  for (let added = 0; added < qty; added++) await shown(page, 'add-to-cart').click();
  await expect(shown(page, 'go-to-checkout')).toBeVisible();
}
