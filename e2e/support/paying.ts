import { expect, type Page } from '@playwright/test';
import type { Order, PlacedOrder } from '@showroom/domain/api/orders';

import type { Shop } from './api';
import { keepGuestOrders, shown } from './device';

/** A guest's $400 order, on its payment screen. */
export async function openPayment(page: Page, shop: Shop, more: { contactName?: string } = {}) {
  const order = await shop.placeOrder({ items: { 'RUG-01-03': 1 }, ...more });
  await keepGuestOrders(page, order);
  await page.goto(`/orders/${order.id}/pay`);
  await expect(shown(page, 'amount-due')).toContainText('$400.00');
  return order;
}

export async function sendReference(page: Page, reference: string) {
  await shown(page, 'proof-reference').fill(reference);
  await shown(page, 'submit-proof').click();
}

export const lastProof = async (shop: Shop, order: PlacedOrder) =>
  (await shop.get<Order>(`/orders/${order.id}`, order)).proofs.at(-1);

export async function decideProof(shop: Shop, order: PlacedOrder, verdict: string, body = {}) {
  const proof = await lastProof(shop, order);
  return shop.asStaff<Order>('POST', `/staff/proofs/${proof?.id}/${verdict}`, body);
}
