import { photoOf } from './support/buying';
import {
  button,
  confirmAction,
  expectStatus,
  sendProof,
  sendRefund,
  sheet,
  uploadReceipt,
} from './support/orders';
import {
  expect,
  expectAccessible,
  fillSignIn,
  keepEnglish,
  keepGuestOrders,
  newPhone,
  shown,
  test,
} from './support/test';

test.describe('with the staff’s queues empty', () => {
  test.use({ server: 'fresh' });

  test('a guest’s timeline follows the staff from approval to delivery', async ({
    page,
    shop,
    staffPage,
  }) => {
    const order = await shop.placeOrder({ deliverTo: 'Homs' });
    const next = await shop.placeOrder({ items: { 'RUG-01-01': 1 } });
    await keepGuestOrders(page, order);
    await page.goto('/account');
    await button(page, 'طلباتي').click();
    await expect(shown(page, 'order-card')).toContainText('$535.00');
    await shown(page, 'order-card').click();
    await expectStatus(page, 'بانتظار الدفع');
    await expect(shown(page, 'step-ahead')).toHaveCount(5);
    await expect(shown(page, 'permission')).toBeVisible();

    await staffPage.goto('/account');
    await button(staffPage, /إدارة المعرض/).click();
    await expect(shown(staffPage, 'count-proofs')).toHaveText('0');
    const receiptKey = await uploadReceipt(shop, order, await photoOf(600, 900));
    await sendProof(shop, order, { reference: 'TX12345', receiptKey, senderName: 'قريب الزبون' });
    await sendProof(shop, next, { reference: 'TX67890' });
    await expect(shown(staffPage, 'count-proofs')).toHaveText('2');
    await shown(staffPage, 'count-proofs').click();
    await shown(staffPage, 'proof-row').first().click();
    await expect(shown(staffPage, 'proof-due')).toContainText('$535.00');
    await expect(shown(staffPage, 'reference')).toContainText('TX12345');
    await button(staffPage, 'الإيصال').click();
    await expect(shown(staffPage, 'photo-viewer').locator('img').first()).toBeVisible();
    await button(shown(staffPage, 'photo-viewer'), 'إغلاق').click();
    await expect(shown(staffPage, 'approve')).toBeEnabled();
    await expectAccessible(staffPage);

    await test.step('a double tap approves one proof, and the next opens', async () => {
      // The second tap comes at the worst moment: as the next proof appears.
      const tapOnNext = staffPage.waitForFunction(() => {
        const find = (id: string) => document.querySelector<HTMLElement>(`[data-testid=${id}]`);
        if (!find('reference')?.textContent?.includes('TX67890')) return false;
        find('approve')?.click();
        return true;
      });
      await shown(staffPage, 'approve').click();
      await tapOnNext;
      await expect(shown(page, 'toast')).toContainText('وصلت حوالتك');
      await expectStatus(page, 'مؤكَّد');
      await expect(shown(page, 'step-done').last()).toContainText('تأكّد الدفع');
      await expect(shown(staffPage, 'approve')).toBeEnabled();
      expect(await shop.get(`/orders/${next.id}`, next)).toMatchObject({ paidCents: 0 });
    });

    await shown(staffPage, 'back').click();
    await button(staffPage, /كل الطلبات/).click();
    await expect(shown(staffPage, 'order-card')).toHaveCount(2);
    await staffPage.getByRole('radio', { name: 'الدفع قيد المراجعة' }).click();
    await expect(shown(staffPage, 'order-card')).toHaveText([new RegExp(next.number)]);
    await staffPage.getByRole('radio', { name: 'الكل' }).click();
    await shown(staffPage, 'order-search').fill('tx 12345');
    await expect(shown(staffPage, 'order-card')).toHaveText([new RegExp(order.number)]);
    await shown(staffPage, 'order-card').click();
    await expect(shown(staffPage, 'advance')).toBeEnabled();
    for (const status of ['قيد التجهيز', 'في الطريق', 'تم التسليم']) {
      await shown(staffPage, 'advance').click();
      await expectStatus(staffPage, status);
      await expectStatus(page, status);
    }
    await expect(shown(page, 'step-ahead')).toHaveCount(0);
    await expect(shown(page, 'change-entry')).toContainText('الإرجاع والاستبدال ممكنان');
  });

  test('cashiers handle short, over, reused, contested and mistaken payments', async ({
    page,
    shop,
    staffPage,
  }) => {
    const [order, other] = [await shop.placeOrder(), await shop.placeOrder()];
    const outcome = shown(staffPage, 'outcome');
    await keepGuestOrders(page, order);
    await keepEnglish(page);
    await keepEnglish(staffPage);
    await page.goto(`/orders/${order.id}`);
    await staffPage.goto('/staff/proofs');
    await expect(shown(staffPage, 'empty-state')).toContainText('No transfers to check');

    await sendProof(shop, order, { reference: 'PART1' });
    await shown(staffPage, 'received').fill('1,250');
    await shown(staffPage, 'approve').click();
    await expect(staffPage.getByText(/Enter an amount in dollars/)).toBeVisible();
    await shown(staffPage, 'received').fill('٥٠٠');
    await expect(outcome).toHaveText(/Short by .\$20\.00/);
    await shown(staffPage, 'approve').click();
    await expect(shown(page, 'next-step')).toHaveText(/remaining .\$20\.00/);

    const shared = await sendProof(shop, other, { reference: 'PART1' });
    await expect(shown(staffPage, 'reused')).toHaveText(new RegExp(`${order.number}.*500\\.00`));
    await expect(shown(staffPage, 'received')).toHaveValue('');
    await expect(shown(staffPage, 'approve')).toBeEnabled();
    await expectAccessible(staffPage);
    await sendProof(shop, order, { reference: 'PART2' });
    await shown(staffPage, 'received').fill('520');
    await shop.asStaff('POST', `/staff/proofs/${shared.proofs[0]?.id}/reject`, { reason: 'Used' });
    await expect(shown(staffPage, 'empty-state')).toContainText('Your rejection went through');
    await button(staffPage, 'Back to the queue').click();

    await expect(shown(staffPage, 'received')).toHaveValue('20.00');
    await shown(staffPage, 'received').fill('25');
    await expect(outcome).toHaveText(/\$5\.00. becomes a refund due/);
    await shown(staffPage, 'approve').click();
    await expectStatus(page, 'Confirmed');
    await expect(shown(page, 'refund')).toHaveText(/\$5\.00.*Refund due.*Paid over the total/);

    await staffPage.goto(`/staff/orders/${order.id}`);
    await button(staffPage, 'Take back the approval').last().click();
    await confirmAction(staffPage, 'Approved by mistake');
    await expect(shown(page, 'next-step')).toHaveText(/\$20\.00.*Approved by mistake/);
    await expect(shown(page, 'refund')).toHaveCount(0);

    await button(staffPage, 'Cancel the order').click();
    await expect(sheet(staffPage)).toHaveText(/\$500\.00. becomes a refund due/);
    await shown(staffPage, 'confirm-action').click();
    await expect(sheet(staffPage)).toContainText('This is required');
    await expectAccessible(staffPage);
    await confirmAction(staffPage, 'The piece is no longer available');
    await expect(shown(page, 'next-step')).toHaveText(/showroom cancelled.*no longer available/);
    await expect(shown(page, 'refund')).toContainText('$500.00');

    await button(staffPage, /refunds queue/).click();
    await button(staffPage, 'I will send it').click();
    await button(staffPage, 'I sent it').click();
    await shown(staffPage, 'refund-reference').fill('MINE1');
    const { items } = await shop.asStaff<{ items: { id: string }[] }>('GET', '/staff/refunds');
    await shop.asStaff('POST', `/staff/refunds/${items[0]?.id}/sent`, { reference: 'THEIRS1' });
    await shown(staffPage, 'confirm-action').click();
    await expect(shown(staffPage, 'overtaken')).toContainText('Someone got there first');
    await expect(shown(page, 'refund')).toContainText('THEIRS1');
  });

  test('only an unpaid order expires, and a late payment is refunded', async ({
    page,
    shop,
    staffPage,
  }) => {
    const stock = async () => (await shop.variant('RUG-01-01')).stock;
    const unpaid = await shop.placeOrder({ items: { 'RUG-01-01': 2 }, takeStock: true });
    const slow = await shop.placeOrder();
    expect(await stock()).toBe(1);
    await keepGuestOrders(page, unpaid, slow);
    await page.goto(`/orders/${unpaid.id}`);
    await expectStatus(page, 'بانتظار الدفع');

    await shop.advanceClock({ hours: 47, minutes: 59 });
    await sendProof(shop, slow, { reference: 'JUSTINTIME' });
    await shop.advanceClock({ hours: 1, minutes: 1 });
    await expectStatus(page, 'ملغى');
    await expect(shown(page, 'next-step')).toContainText('انتهت مهلة الدفع');
    await expect(shown(page, 'money')).toContainText('لم يصلنا أي مبلغ');
    await expect.poll(stock).toBe(3);

    await button(page, 'سبق أن حوّلت المبلغ').click();
    await shown(page, 'proof-reference').fill('LATE99');
    await shown(page, 'submit-proof').click();
    await shown(page, 'open-order').click();
    await expect(shown(page, 'money')).toContainText('نعيدها إليك كاملة');

    await page.goto(`/orders/${slow.id}`);
    await expectStatus(page, 'الدفع قيد المراجعة');
    await shop.advanceClock({ hours: 1 });
    await staffPage.goto('/staff/proofs');
    await shown(staffPage, 'proof-row').first().click();
    await shown(staffPage, 'reject').click();
    await confirmAction(staffPage, 'لم تصل الحوالة إلى حسابنا');
    await expectStatus(page, 'بانتظار الدفع');
    await expect(shown(page, 'next-step')).toContainText('لم تصل الحوالة إلى حسابنا');
    await expect(page.getByRole('timer')).toHaveText(/11:59:\d\d|12:00:00/);

    await page.goto(`/orders/${unpaid.id}`);
    await expect(shown(staffPage, 'reference')).toContainText('LATE99');
    await shown(staffPage, 'received').fill('800');
    await expect(shown(staffPage, 'outcome')).toContainText('يبقى الطلب ملغى');
    await shown(staffPage, 'approve').click();
    await expect(shown(page, 'refund')).toHaveText(/\$800\.00.*بانتظار الإعادة/);
    await staffPage.goto('/staff/refunds');
    await expect(shown(staffPage, 'queued-refund')).toHaveText(/\$800\.00.*LATE99/);
    await sendRefund(staffPage, 'back-77');
    await expect(shown(page, 'refund')).toHaveText(/تمت الإعادة.*BACK77/);
    await expectStatus(page, 'ملغى');
    await expectAccessible(page);
  });
});

test('tracking needs the right phone, locks after five misses and leads to sign-in', async ({
  page,
  shop,
}) => {
  const order = await shop.advanceOrder(await shop.placeOrder({ deliverTo: 'Homs' }), 'preparing');
  const locked = await shop.placeOrder();
  async function track(number: string, phone: string) {
    await shown(page, 'track-number').fill(number);
    await shown(page, 'track-phone').fill(phone);
    await Promise.all([page.waitForResponse('**/orders/track'), shown(page, 'track').click()]);
  }

  await page.goto(`/orders/${order.id}`);
  await button(page, 'تتبّع طلب').click();
  for (let miss = 0; miss < 5; miss++) {
    await track(locked.number, newPhone());
    await expect(page.getByRole('alert')).toContainText('غير موجود');
  }
  await expectAccessible(page);
  await track(locked.number, locked.contactPhone);
  await expect(page.getByRole('alert')).toContainText('حاول بعد 10 دقائق');

  await page.context().setOffline(true);
  await shown(page, 'track').click();
  await expect(shown(page, 'inline-error')).toHaveText('لا يوجد اتصال — أعد المحاولة');
  await expect(shown(page, 'track-number')).toHaveValue(locked.number);
  await page.context().setOffline(false);

  await track(order.number.toLowerCase().replace('-', ''), order.contactPhone.replace('+963', '0'));
  await expectStatus(page, 'قيد التجهيز');
  await expect(shown(page, 'step-done')).toHaveCount(4);
  await expect(page.getByRole('main')).not.toContainText('الشارع الرئيسي');
  await expectAccessible(page);

  await shown(page, 'sign-in-to-manage').click();
  await fillSignIn(page);
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await expect(page.getByRole('main')).not.toContainText('الشارع الرئيسي');
});
