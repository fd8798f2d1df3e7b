import { expect, type Page } from '@playwright/test';
import type { Page as List } from '@showroom/domain/api/fields';
import type { Order } from '@showroom/domain/api/orders';
import sharp from 'sharp';

import type { Shop } from './api';
import { shown } from './device';

export async function fillContact(page: Page, phone: string, name = 'زبون') {
  await shown(page, 'contact-name').fill(name);
  await shown(page, 'contact-phone').fill(phone);
}

/** Confirms the open checkout, and resolves to the id of the order whose payment screen opens. */
export async function confirmOrder(page: Page): Promise<string> {
  await shown(page, 'confirm-order').click();
  await expect(shown(page, 'amount-due')).toBeVisible();
  return String(/orders\/([^/]+)\/pay/.exec(page.url())?.[1]);
}

export async function ordersOfPhone(shop: Shop, phone: string): Promise<Order[]> {
  const path = `/staff/orders?q=${encodeURIComponent(phone)}`;
  return (await shop.asStaff<List<Order>>('GET', path)).items;
}

/** A grainy JPEG, as heavy as a camera's of that size. */
export const photoOf = (width: number, height: number) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'white',
      noise: { type: 'gaussian', mean: 200, sigma: 20 },
    },
  })
    .jpeg({ quality: 92 })
    .toBuffer();

export async function attachPhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await shown(page, 'photo-gallery').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function copied(page: Page, buttonName: string | RegExp): Promise<string> {
  await page.getByRole('button', { name: buttonName }).click();
  return page.evaluate(() => navigator.clipboard.readText());
}
