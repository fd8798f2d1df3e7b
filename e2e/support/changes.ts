import type { Page } from '@playwright/test';
import type { Order } from '@showroom/domain/api/orders';
import type { OrderStatus } from '@showroom/domain/orderSteps';

import type { Shop } from './api';
import { keepSession, shown } from './device';

const TEN_PIECES = { 'SOF-01-01': 1, 'CHR-01-01': 6, 'RUG-01-03': 1, 'TBL-01-01': 2 };

/** Opens the page of a new buyer's ten pieces, for Homs. `hearsNothing` holds notifications back. */
export async function livingRoom(
  page: Page,
  shop: Shop,
  status: OrderStatus,
  { hearsNothing = false } = {},
) {
  const buyer = await shop.signIn();
  const placed = await shop.placeOrder({ as: buyer, items: TEN_PIECES, deliverTo: 'Homs' });
  const order = await shop.advanceOrder(placed, status, buyer);
  await keepSession(page, buyer);
  if (hearsNothing) await page.route('**/api/notifications**', () => undefined);
  await page.goto(`/orders/${order.id}`);
  return { order, stored: () => shop.get<Order>(`/orders/${order.id}`, buyer) };
}

export function lineOf({ lines }: Order, skuStart: string) {
  const line = lines.find(({ sku }) => sku.startsWith(skuStart));
  if (!line) throw new Error(`The order has no ${skuStart}.`);
  return line;
}

export const outcome = (page: Page) => shown(page, 'money-outcome');

/** How many times the screen is pressed during `steps`, as the page itself counts. */
export async function tapsOn(page: Page, steps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const count = { taps: 0 };
    document.addEventListener('pointerdown', () => count.taps++, true);
    return count;
  });
  await steps();
  return counter.evaluate(({ taps }) => taps);
}
