import { readFile } from 'node:fs/promises';

import type { Order } from '@showroom/domain/api/orders';
import sharp from 'sharp';

import { attachPhoto, copied, photoOf } from './support/buying';
import { decideProof, lastProof, openPayment, sendReference } from './support/paying';
import { expect, expectAccessible, keepEnglish, shown, test } from './support/test';

test('a half-made proof survives a killed app, a failed upload and a dead line', async ({
  page,
  shop,
}) => {
  const order = await openPayment(page, shop);
  await shown(page, 'submit-proof').click();
  await expect(shown(page, 'proof-reference')).toBeInViewport();
  await shown(page, 'submit-proof').click();
  await expect(page.getByText('اكتب رقم الحوالة أو أرفق صورة الإيصال')).toBeInViewport();

  // Killed while the camera is open, and started again from its icon.
  await shown(page, 'proof-reference').fill('tx-٧٧ 881');
  const camera = page.waitForEvent('filechooser');
  await shown(page, 'photo-camera').click();
  await camera;
  await page.goto('/');
  await expect(shown(page, 'proof-reference')).toHaveValue('tx-٧٧ 881');
  await expect(shown(page, 'proof-reference')).toBeInViewport();

  await attachPhoto(page, Buffer.from('not a picture'));
  await expect(page.getByText('تعذّرت قراءة هذه الصورة')).toBeVisible();

  await page.route('**/api/media', (route) => route.abort());
  await attachPhoto(page, await photoOf(2400, 1800));
  await expect(shown(page, 'photo-failed')).toBeVisible();
  await expect(shown(page, 'submit-proof')).toHaveText('أرسل رقم الحوالة فقط');
  await expectAccessible(page);
  await page.reload();
  await expect(shown(page, 'photo-failed')).toBeVisible();
  await page.unroute('**/api/media');
  await page.getByRole('button', { name: 'ارفعها من جديد' }).click();
  await expect(shown(page, 'photo-uploaded')).toBeVisible();

  await shown(page, 'proof-sender').fill('قريب الزبون');
  await page.context().setOffline(true);
  await shown(page, 'submit-proof').click();
  await expect(shown(page, 'inline-error')).toContainText('لا يوجد اتصال — أعد المحاولة');
  await page.context().setOffline(false);
  await shown(page, 'submit-proof').click();

  await expect(shown(page, 'under-review').getByAltText('صورة الإيصال')).toBeVisible();
  const proof = await lastProof(shop, order);
  expect(proof).toMatchObject({ reference: 'TX77881', senderName: 'قريب الزبون' });
  const receipt = await page.request.get(`/api/media/${proof?.receiptKey}?w=1600`, {
    headers: { 'x-order-token': String(order.accessToken) },
  });
  expect(await sharp(await receipt.body()).metadata()).toMatchObject({ width: 1600, height: 1200 });
});

test('the QR saves as PNG, and a spaced account number keeps its order', async ({ page, shop }) => {
  await openPayment(page, shop);
  const download = page.waitForEvent('download');
  await shown(page, 'save-qr').click();
  expect((await sharp(await readFile(await (await download).path())).metadata()).format).toBe(
    'png',
  );

  await shown(page, 'change-method').click();
  await page.getByRole('radio', { name: 'بنك الشام' }).click();
  await expect(shown(page, 'account-number')).toContainText('0123 4567 8901');
  expect(await copied(page, 'نسخ: رقم الحساب')).toBe('0123 4567 8901');
  const lefts = await shown(page, 'account-number').evaluate((element) =>
    ['0123', '4567', '8901'].map((group) => {
      const text = element.firstChild as Text;
      const range = document.createRange();
      range.setStart(text, text.textContent.indexOf(group));
      range.setEnd(text, text.textContent.indexOf(group) + group.length);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
});

test.describe('over two days', () => {
  test.use({ server: 'fresh' });

  test('a rejection, a short payment, a changed account and a late proof', async ({
    page,
    shop,
  }) => {
    await keepEnglish(page);
    const order = await openPayment(page, shop);
    const decide = async (verdict: string, body: object) => {
      await expect(shown(page, 'under-review')).toBeVisible();
      await decideProof(shop, order, verdict, body);
    };

    await sendReference(page, 'TX1000');
    await decide('reject', { reason: 'No such transfer' });
    await expect(shown(page, 'proof-rejected')).toContainText('No such transfer');

    await sendReference(page, 'TX2000');
    await decide('approve', { receivedCents: 39_000 });
    await expect(shown(page, 'short-payment')).toContainText(/\$390\.00.*\$400\.00/);
    await expect(shown(page, 'amount-due')).toContainText('$10.00');
    await sendReference(page, 'TX2000');
    await expect(page.getByText('This has already been used')).toBeVisible();

    const account = { holder: 'The shop', accountNumber: '5555 6666', active: true };
    await shop.asStaff('PUT', '/staff/payment-accounts/sham_cash', account);
    await expect(shown(page, 'account-changed')).toBeVisible();
    await expect(shown(page, 'account-number')).toContainText('5555 6666');
    await expect(shown(page, 'save-qr')).toBeHidden();

    await shop.asStaff('PUT', '/staff/payment-accounts/sham_cash', { ...account, active: false });
    await expect(page.getByText('Sham Cash is not available now')).toBeVisible();
    await expect(shown(page, 'account-number')).toBeHidden();
    await shown(page, 'change-method').click();
    await expect(page.getByRole('radio')).toHaveCount(2);
    await page.getByRole('radio', { name: 'Ersal' }).click();
    await expect(shown(page, 'method-instructions')).toContainText('الفرع');

    await shop.advanceClock({ hours: 49 });
    await expect(page.getByText('do not transfer now')).toBeVisible();
    await expect(shown(page, 'amount-due')).toBeHidden();
    await expect(shown(page, 'account-number')).toBeHidden();
    await sendReference(page, 'TX3000');
    await expect(shown(page, 'under-review')).toContainText('we will refund you');
    await expectAccessible(page);
    expect((await shop.get<Order>(`/orders/${order.id}`, order)).status).toBe('cancelled');
  });
});
