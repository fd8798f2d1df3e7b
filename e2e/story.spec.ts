import { attachPhoto, confirmOrder, copied, fillContact, photoOf } from './support/buying';
import { unfoldSteps } from './support/orders';
import { expect, fillSignIn, newPhone, shown, STAFF_PHONE, test } from './support/test';

test.use({ server: 'on-disk' });

test('a guest buys a rug by transfer, staff see it to the door, and a restart loses nothing', async ({
  page,
  shop,
  newBrowser,
}) => {
  test.slow();
  await page.goto('/');
  await shown(page, 'department-rugs').click();
  await shown(page, 'product-card-RUG-01').click();
  await shown(page, 'add-to-cart').click();
  await shown(page, 'go-to-checkout').click();

  await shown(page, 'choose-delivery').click();
  await shown(page, 'address-governorateId').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'حمص' }).click();
  await shown(page, 'address-city').fill('الوعر');
  await shown(page, 'address-street').fill('الشارع الرئيسي، بناء 4');
  await fillContact(page, newPhone());
  await confirmOrder(page);

  await expect(shown(page, 'amount-due')).toContainText('$415.00');
  expect(await copied(page, 'نسخ: رقم الحساب')).toMatch(/^[0-9a-f]{32}$/);
  await shown(page, 'proof-reference').fill('TX12345');
  await attachPhoto(page, await photoOf(600, 800));
  await expect(shown(page, 'photo-uploaded')).toBeVisible();
  await shown(page, 'submit-proof').click();
  await expect(shown(page, 'under-review')).toBeVisible();
  await shown(page, 'open-order').click();
  await expect(shown(page, 'order-status')).toHaveText('الدفع قيد المراجعة');

  let reloads = 0;
  page.on('load', () => reloads++);
  async function expectNews(status: string, notice: string, stepsDone: number) {
    await expect(shown(page, 'toast')).toContainText(notice);
    // This order is open already, so the notice offers no way to it.
    expect(await shown(page, 'toast').getByRole('button').count()).toBe(0);
    await expect(shown(page, 'order-status')).toHaveText(status);
    if (stepsDone === 3) await unfoldSteps(page);
    await expect(shown(page, 'step-done')).toHaveCount(stepsDone);
  }

  const staff = await newBrowser();
  await staff.goto('/sign-in');
  await fillSignIn(staff, STAFF_PHONE);
  await shown(staff, 'tab-Account').click();
  await staff.getByText('إدارة المعرض').click();
  await shown(staff, 'count-proofs').click();
  await expect(shown(staff, 'proof-due')).toContainText('$415.00');
  await expect(shown(staff, 'reference')).toContainText('TX12345');
  await expect(shown(staff, 'proof').getByAltText('الإيصال')).toBeVisible();
  await shown(staff, 'approve').click();
  await expectNews('مؤكَّد', 'وصلت حوالتك', 3);

  await shown(staff, 'back').click();
  await staff.getByText('مدفوعة وتنتظر التجهيز').click();
  await shown(staff, 'order-card').click();
  await shown(staff, 'advance').click();
  await expectNews('قيد التجهيز', 'بدأنا تجهيز طلبك', 4);
  await shown(staff, 'advance').click();
  await expectNews('في الطريق', 'في الطريق إليك', 5);
  await shown(staff, 'advance').click();
  await expectNews('تم التسليم', 'تم تسليم طلبك', 6);
  expect(reloads).toBe(0);

  await shop.restart('SIGKILL');
  // The page could show its own saved copy, so it is the shop's answer that counts.
  const answer = page.waitForResponse(/\/api\/orders\/[\w-]+$/);
  await page.reload();
  const order = await (await answer).json();
  expect(order).toMatchObject({ status: 'delivered', paidCents: 41_500 });
  await unfoldSteps(page);
  await expect(shown(page, 'step-done')).toHaveCount(6);
  const receipt = await page.request.get(`/api/media/${order.proofs[0].receiptKey}`, {
    headers: { authorization: `Bearer ${(await shop.staff()).token}` },
  });
  expect(receipt.status()).toBe(200);
  expect((await shop.variant('RUG-01-01')).stock).toBe(2);
});
