import type { Page } from '@playwright/test';

import { button, chooseOption, confirmAction, sendRefund, sheet } from './support/orders';
import { expect, isListening, keepEnglish, keepGuestOrders, shown, test } from './support/test';

const MORE_THAN_A_PAGE = 27;

test.use({ server: 'fresh' });

async function scrollTo(page: Page, text: string) {
  const wanted = page.getByText(text).filter({ visible: true });
  await expect(async () => {
    await page.getByRole('main').hover();
    await page.mouse.wheel(0, 600);
    await expect(wanted).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
}

test('staff reach the end of queues longer than a page, and each side reads its own language', async ({
  page,
  shop,
  staffPage,
}) => {
  const orders = [];
  while (orders.length < MORE_THAN_A_PAGE) {
    orders.push(await shop.advanceOrder(await shop.placeOrder(), 'payment_review'));
  }
  const [first, last] = [orders[0], orders.at(-1)];
  const queued = shown(staffPage, 'proof-row');
  const open = shown(staffPage, 'proof');
  await keepEnglish(staffPage);
  await keepGuestOrders(page, last);
  await Promise.all([isListening(page), page.goto(`/orders/${last.id}`)]);

  await staffPage.goto('/staff/proofs');
  await expect(queued).toHaveCount(25);
  await button(staffPage, 'Show more').click();
  await queued.filter({ hasText: last.proofs[0].reference }).click();
  await staffPage.reload();
  await expect(open).toContainText(last.number);
  await expect(open).toBeInViewport();

  await chooseOption(page, 'cancel-order');
  await shown(staffPage, 'reject').click();
  await confirmAction(staffPage, 'The reference is wrong');
  // The news shows above the buyer's open sheet, and the preset is in the buyer's language.
  await expect(sheet(page).getByTestId('toast')).toBeVisible();
  await button(page, 'أبقِ الطلب').click();
  await expect(shown(page, 'next-step')).toContainText('رقم الحوالة غير صحيح');
  await expect(open).toContainText(first.number);

  await staffPage.goto('/staff/orders');
  await scrollTo(staffPage, first.number);

  for (const order of orders) {
    await shop.advanceOrder(order, 'confirmed');
    const cancellation = { status: 'cancelled', note: 'Sold' };
    await shop.asStaff('POST', `/staff/orders/${order.id}/status`, cancellation);
  }
  await staffPage.goto('/staff/refunds');
  await sendRefund(staffPage, 'BACK1');
  await scrollTo(staffPage, last.number);
  await expect(staffPage.getByText(first.number)).toHaveCount(0);
});
