import { expect, type Page } from '@playwright/test';
import type { Order, PlacedOrder } from '@showroom/domain/api/orders';

import type { Shop } from './api';
import { shown } from './device';
import { button } from './manage';

export { button };

export const sheet = (page: Page) => page.getByRole('dialog');

export const expectStatus = (page: Page, label: string) =>
  expect(shown(page, 'order-status')).toHaveText(label);

/** Takes one of the options behind the order page's "Change, cancel or return". */
export async function chooseOption(page: Page, testID: string) {
  await shown(page, 'change-entry').click();
  await shown(page, testID).click();
}

/** Shows the timeline's finished steps. */
export const unfoldSteps = (page: Page) => shown(page, 'earlier-steps').click();

export const sendProof = (shop: Shop, order: PlacedOrder, proof: object) =>
  shop.post<Order>(`/orders/${order.id}/proof`, proof, order);

/** Confirms the staff's open sheet, after choosing one of its presets. */
export async function confirmAction(page: Page, preset?: string) {
  if (preset) await sheet(page).getByRole('radio', { name: preset }).click();
  await shown(page, 'confirm-action').click();
  await expect(sheet(page)).toBeHidden();
}

/** Claims the first refund in the queue, and records it as sent. */
export async function sendRefund(staffPage: Page, reference: string) {
  await shown(staffPage, 'claim-refund').first().click();
  await recordRefund(staffPage, reference);
}

export async function recordRefund(staffPage: Page, reference: string) {
  await shown(staffPage, 'record-refund').click();
  await shown(staffPage, 'refund-reference').fill(reference);
  await confirmAction(staffPage);
}

/** A guest's receipt, uploaded without the app. */
export async function uploadReceipt(shop: Shop, order: PlacedOrder, photo: Buffer) {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'receipt.jpg');
  const headers = { 'x-order-token': order.accessToken ?? '' };
  const response = await fetch(`${shop.url}/api/media`, { method: 'POST', headers, body });
  return ((await response.json()) as { key: string }).key;
}
