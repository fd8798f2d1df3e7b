import type { Page } from '@playwright/test';
import type { Order } from '@showroom/domain/api/orders';

import { button } from './support/manage';
import {
  expect,
  expectAccessible,
  keepSession,
  loseReply,
  newNetworkAddress,
  newPhone,
  type Shop,
  shown,
  test,
} from './support/test';

const local = (phone: string) => phone.replace('+963', '0');
const lastDigits = (phone: string) => new RegExp([...phone.slice(-6)].join('\\s?'));
const sheet = (page: Page) => page.getByRole('dialog');
const statusOf = async (shop: Shop, { id }: { id: string }) =>
  (await shop.asStaff<Order>('GET', `/orders/${id}`)).status;

test('the owner adds a cashier, who cannot manage staff, and removes them', async ({
  page,
  shop,
  staffPage,
}) => {
  const phone = newPhone();
  await staffPage.goto('/staff');
  await button(staffPage, 'الموظفون').click();
  await button(staffPage, 'إضافة موظف').click();
  await sheet(staffPage).getByRole('textbox').fill('0933');
  await shown(staffPage, 'confirm-action').click();
  await expect(sheet(staffPage).getByRole('textbox')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(staffPage);
  await sheet(staffPage).getByRole('textbox').fill(local(phone));
  await shown(staffPage, 'confirm-action').click();
  const card = shown(staffPage, 'member').filter({ hasText: lastDigits(phone) });
  await expect(card).not.toContainText('مالك');

  const cashier = await shop.signIn(phone);
  await keepSession(page, cashier);
  await page.goto('/staff/members');
  await expect(page.getByRole('main')).toContainText('لمالك المتجر فقط');

  await card.getByRole('button', { name: 'إزالة' }).click();
  await button(staffPage, 'إزالة من الموظفين').click();
  await expect(card).toHaveCount(0);
  await expect(shop.get('/staff/counts', cashier)).rejects.toThrow('403');
});

test('staff block a phone from its order, and unblock it from the list', async ({
  shop,
  staffPage: page,
}) => {
  const order = await shop.advanceOrder(await shop.placeOrder(), 'payment_review');
  const orderAgain = () => shop.placeOrder({ contactPhone: order.contactPhone });
  await page.goto(`/staff/orders/${order.id}`);
  await button(page, 'حظر الرقم').click();
  await page.getByRole('radio', { name: 'طلبات وهمية' }).click();
  await shown(page, 'confirm-action').click();
  await expect(shown(page, 'toast')).toContainText('حظرنا الرقم');
  expect(await statusOf(shop, order)).toBe('cancelled');
  await expect(orderAgain()).rejects.toThrow('403');

  await page.goto('/staff');
  await button(page, 'الأرقام المحظورة').click();
  const card = shown(page, 'blocked-phone').filter({ hasText: lastDigits(order.contactPhone) });
  await expect(card).toContainText('طلبات وهمية');
  await card.getByRole('button', { name: 'رفع الحظر' }).click();
  await button(page, 'نعم، ارفع الحظر').click();
  await expect(card).toHaveCount(0);
  expect((await orderAgain()).status).toBe('pending_payment');
});

test("one network's false orders are cancelled together, though the reply is lost", async ({
  shop,
  staffPage: page,
}) => {
  const honest = await shop.placeOrder();
  const from = newNetworkAddress();
  const [first, paidMeanwhile] = [await shop.placeOrder({ from }), await shop.placeOrder({ from })];
  const reviewed = await shop.advanceOrder(await shop.placeOrder({ from }), 'payment_review');

  await page.goto('/staff');
  await button(page, 'إلغاء طلبات غير مدفوعة').click();
  await page.getByRole('checkbox', { name: first.number }).click();
  await button(page, 'من الشبكة نفسها').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await button(page, 'متابعة بالمحدّد').click();
  await expect(sheet(page)).toContainText('لم يُراجع (1)');
  await page.getByRole('radio', { name: 'طلبات وهمية' }).click();
  await shop.advanceOrder(paidMeanwhile, 'confirmed');

  await loseReply(page, '**/cancel-unpaid');
  await shown(page, 'confirm-action').click();
  await expect(shown(page, 'inline-error')).toBeVisible();
  await shown(page, 'confirm-action').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(page.getByRole('checkbox', { name: first.number })).toHaveCount(0);
  const orders = [honest, first, paidMeanwhile, reviewed];
  expect(await Promise.all(orders.map((order) => statusOf(shop, order)))).toEqual([
    'pending_payment',
    'cancelled',
    'confirmed',
    'cancelled',
  ]);
});
