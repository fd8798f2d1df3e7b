import { readFile } from 'node:fs/promises';

import { addDays, damascusDay } from '@showroom/domain/time';

import { button, confirmAction, expectStatus, sendProof, sheet } from './support/orders';
import {
  expect,
  expectAccessible,
  isListening,
  keepGuestOrders,
  loseReply,
  shown,
  test,
} from './support/test';

const openOrder = (page, { id }) => page.goto(`/staff/orders/${id}`);

async function approve(shop, order, receivedCents: number, reference: string) {
  const { proofs } = await sendProof(shop, order, { reference, senderName: '=قريب الزبون' });
  return shop.asStaff('POST', `/staff/proofs/${proofs.at(-1)?.id}/approve`, { receivedCents });
}

test.describe('over several days', () => {
  test.use({ server: 'fresh' });

  test('a slip is corrected next day, in that day’s cashbook, and an overdue order is listed', async ({
    shop,
    staffPage: page,
  }) => {
    const [slip, untrue] = [await shop.placeOrder(), await shop.placeOrder()];
    await approve(shop, slip, 5200, '0012345');
    await approve(shop, untrue, 52_000, 'UNTRUE1');
    await shop.advanceClock({ hours: 24 });

    await openOrder(page, slip);
    await shown(page, 'correct').click();
    await shown(page, 'corrected-amount').fill('520');
    await expect(shown(page, 'outcome')).toContainText('مؤكَّد');
    await expectAccessible(page);
    await confirmAction(page, 'سُجّل المبلغ خطأً');
    await expectStatus(page, 'مؤكَّد');
    await openOrder(page, untrue);
    await shown(page, 'correct').click();
    await shown(page, 'corrected-amount').fill('300');
    await confirmAction(page, 'سُجّل المبلغ خطأً');

    await page.goto('/staff');
    await button(page, 'دفتر الصندوق').click();
    await expect(shown(page, 'cashbook-entry')).toHaveText([/تصحيح.*\$468\.00/, /-\$220\.00/]);
    await page.getByRole('radio', { name: 'أمس' }).click();
    await expect(shown(page, 'in-all')).toContainText('$572.00');
    await expect(shown(page, 'cashbook-entry').first()).toHaveText(/قريب الزبون.*الموظف/);
    await shown(page, 'cashbook-to').click();
    const today = shown(page, `day-${damascusDay(shop.now())}`);
    if (damascusDay(shop.now()).endsWith('-01')) await button(page, 'الشهر التالي').click();
    await today.click();
    await expect(shown(page, 'in-all')).toContainText('$820.00');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      shown(page, 'export-cashbook').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain("'0012345,'=قريب الزبون");

    await shop.advanceClock({ hours: 25 });
    await page.goto('/staff');
    await expect(shown(page, 'overdue')).toContainText('1');
    await shown(page, 'overdue').click();
    await shown(page, 'order-card').click();
    await expect(shown(page, 'still-due')).toHaveText(/\$220\.00.*انتهت المهلة/);
    await shown(page, 'extend').click();
    await sheet(page).getByRole('radio', { name: '3 أيام' }).click();
    await confirmAction(page, 'بناءً على طلبك');
    await expect(shown(page, 'still-due')).toContainText('المهلة حتى');
  });

  test('the cashier sees the account that the buyer paid, and the one that replaced it', async ({
    shop,
    staffPage: page,
  }) => {
    const order = await shop.placeOrder();
    const account = { holder: 'الحساب الجديد', accountNumber: '5555666677', active: true };
    await shop.asStaff('PUT', '/staff/payment-accounts/sham_cash', account);
    await sendProof(shop, order, { reference: 'OLDACCOUNT' });
    await page.goto('/staff/proofs');
    await expect(shown(page, 'accounts-shown')).toContainText(order.payment.accountNumber);
    await expect(shown(page, 'accounts-shown')).toContainText(account.accountNumber);
  });
});

test('a false approval’s refund is voided, and the order reopened when the money does come', async ({
  shop,
  staffPage: page,
}) => {
  const order = await shop.placeOrder();
  await approve(shop, order, 52_000, 'FALSE520');
  await shop.asStaff('POST', `/staff/orders/${order.id}/status`, {
    status: 'cancelled',
    note: '-',
  });
  await openOrder(page, order);
  await expect(shown(page, 'refund')).toContainText('$520.00');
  await shown(page, 'take-back').click();
  await confirmAction(page, 'لم يصل المبلغ');
  await expect(shown(page, 'refund')).toHaveCount(0);

  await shown(page, 'record-payment').click();
  await shown(page, 'payment-reference').fill('TRUE519');
  await shown(page, 'payment-amount').fill('519');
  await expect(shown(page, 'outcome')).toContainText('يبقى الطلب ملغى');
  await confirmAction(page);
  await shown(page, 'reopen').click();
  await expect(shown(page, 'outcome')).toContainText('$1.00');
  await confirmAction(page, 'وصلت حوالتك');

  await test.step('the dollar that the wallet took is forgiven once, though the reply is lost', async () => {
    await shown(page, 'allow').click();
    await shown(page, 'allowance-amount').fill('521');
    await sheet(page).getByRole('radio', { name: 'اقتطعت خدمة التحويل عمولة' }).click();
    await shown(page, 'confirm-action').click();
    await expect(sheet(page).getByRole('alert')).toBeVisible();
    await shown(page, 'allowance-amount').fill('1');
    await loseReply(page, '**/allowance');
    await shown(page, 'confirm-action').click();
    await expect(shown(page, 'inline-error')).toBeVisible();
    await confirmAction(page);
    await expectStatus(page, 'مؤكَّد');
    await expect(shown(page, 'allowance')).toContainText('$1.00');
  });

  await shown(page, 'withdraw-allowance').click();
  await shown(page, 'allowance-amount').fill('1');
  await confirmAction(page, 'مُنح الحسم بالخطأ');
  await expect(shown(page, 'balance')).toContainText('$1.00');
  await button(page, 'سجل الموظفين').click();
  await expect(shown(page, 'staff-log')).toHaveText(
    /قبول حوالة.*تصحيح دفعة.*تسجيل دفعة.*إعادة فتح/,
  );
  await expectAccessible(page);
});

test('handing over with money due is acknowledged, and a delivery is undone', async ({
  shop,
  staffPage: page,
}) => {
  const order = await shop.advanceOrder(await shop.placeOrder(), 'ready_for_pickup');
  const correction = { receivedCents: 50_000, reason: 'Less arrived' };
  await shop.asStaff('POST', `/staff/proofs/${order.proofs[0]?.id}/correct`, correction);
  await openOrder(page, order);
  await shown(page, 'advance').click();
  await expect(shown(page, 'confirm-action')).toContainText('$20.00');
  await confirmAction(page);
  await expectStatus(page, 'تم التسليم');
  await shown(page, 'step-back').click();
  await confirmAction(page, 'سُجّلت الخطوة بالخطأ');
  await expectStatus(page, 'جاهز للاستلام');
});

test('a refund is recorded by the service that it went through, and unsent when it bounces', async ({
  page: buyer,
  shop,
  staffPage: page,
}) => {
  const order = await shop.placeOrder();
  await approve(shop, order, 55_000, 'OVER550');
  await keepGuestOrders(buyer, order);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openOrder(page, order);
  await button(page, /قائمة المبالغ المستردة/).click();
  await expect(shown(page, 'queued-refund')).toContainText(order.number);
  await shown(page, 'claim-refund').click();
  await shown(page, 'record-refund').click();
  await shown(page, 'refund-reference').fill('BYERSAL30');
  await sheet(page).getByRole('radio', { name: 'إرسال' }).click();
  await confirmAction(page);
  await buyer.goto(`/orders/${order.id}`);
  await expect(shown(buyer, 'refund')).toContainText('إرسال');

  await openOrder(page, order);
  await shown(page, 'unsend').click();
  await confirmAction(page, 'ارتدّت الحوالة إلينا');
  await expect(shown(page, 'refund')).toHaveText(/\$30\.00.*بانتظار التحويل/);
});

test('a delivery gets its day, the buyer is told, and the day’s list is printed', async ({
  page: buyer,
  shop,
  staffPage: page,
}) => {
  const paid = async (deliverTo, contactName) =>
    shop.advanceOrder(await shop.placeOrder({ deliverTo, contactName }), 'confirmed');
  const orders = [
    await paid('Homs', '<b>سامر</b>'),
    await paid('Aleppo', 'رنا'),
    await paid('Homs', 'فادي'),
  ];
  const [first, second, third] = orders;
  const day = addDays(damascusDay(shop.now()), 1);
  for (const { id } of [third, second]) {
    await shop.asStaff('POST', `/staff/orders/${id}/delivery-day`, { day });
  }
  await keepGuestOrders(buyer, first);
  await Promise.all([isListening(buyer), buyer.goto(`/orders/${first.id}`)]);

  await page.goto('/staff');
  await button(page, 'قائمة التوصيل').click();
  await page.getByRole('radio', { name: 'بلا موعد بعد' }).click();
  const stop = shown(page, 'delivery-stop').filter({ hasText: first.number });
  await stop.getByTestId('plan-delivery').click();
  if (day.endsWith('-01')) await button(page, 'الشهر التالي').click();
  await shown(page, `day-${day}`).click();
  await shown(page, 'delivery-note').fill('بعد الظهر');
  await expectAccessible(page);
  await confirmAction(page);
  await expect(shown(buyer, 'toast')).toContainText('نوصل طلبك يوم');
  await expect(buyer.getByRole('main')).toContainText('بعد الظهر');

  await page.getByRole('radio', { name: 'غداً' }).click();
  await expect(stop).toBeVisible();
  await shown(page, 'print-deliveries').click();
  const paper = page.frameLocator('iframe').locator('body');
  await expect(paper).toHaveText(
    new RegExp(`حمص.*${first.number}.*<b>سامر</b>.*${third.number}.*حلب.*${second.number}`, 's'),
  );
  await expect(paper).toHaveText(/093\d \d{3} \d{3}.*الشارع الرئيسي.*بعد الظهر.*1 ×.*SOF-01-01/s);
});
