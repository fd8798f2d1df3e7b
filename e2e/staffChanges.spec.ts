import { button, confirmAction, expectStatus, sheet } from './support/orders';
import { expect, expectAccessible, shown, test } from './support/test';

test('a step from a page that predates a change is refused, and the change is shown', async ({
  shop,
  staffPage: page,
}) => {
  const buyer = await shop.signIn();
  const placed = await shop.placeOrder({ as: buyer, items: { 'SOF-01-01': 2 } });
  const order = await shop.advanceOrder(placed, 'confirmed', buyer);
  await page.goto(`/staff/orders/${order.id}`);
  await page.route(
    '**/status',
    async (route) => {
      const change = {
        lines: [{ lineId: order.lines[0]?.id, qty: 1 }],
        expectedTotalCents: 52_000,
      };
      await shop.post(`/orders/${order.id}/change`, change, buyer);
      await route.continue();
    },
    { times: 1 },
  );
  await shown(page, 'advance').click();
  await expect(shown(page, 'overtaken')).toBeVisible();
  await expect(shown(page, 'order-changed')).toBeVisible();
  await expectStatus(page, 'مؤكَّد');
  await shown(page, 'advance').click();
  await expectStatus(page, 'قيد التجهيز');
  await page.goto(`/staff/orders?q=${order.number}`);
  await expect(shown(page, 'order-card')).toContainText('عُدِّل');
});

test('staff turn a delivery into a pickup, and correct the name once it is handed over', async ({
  shop,
  staffPage: page,
}) => {
  const order = await shop.advanceOrder(await shop.placeOrder({ deliverTo: 'Homs' }), 'preparing');
  await page.goto(`/staff/orders/${order.id}`);
  await shown(page, 'staff-change').click();
  await shown(page, 'part-place').click();
  await shown(page, 'to-showroom').first().click();
  await page.getByRole('radio', { name: 'بطلب من الزبون' }).click();
  await shown(page, 'confirm-change').click();
  await expect(page).toHaveURL(`/staff/orders/${order.id}`);
  await expect(shown(page, 'refund')).toContainText('$15.00');

  await shop.advanceOrder(order, 'delivered');
  await button(page, 'تصحيح الاسم أو الموبايل').click();
  await page.getByLabel('اسم المستلم').fill('سلمى الأتاسي');
  await page.getByLabel('رقم الموبايل').fill('٠٩٤٤٥٥٥٦٦٦');
  await confirmAction(page, 'خطأ في الكتابة');
  await expect(page.getByRole('main').last()).toHaveText(/سلمى الأتاسي.*0944 555 666/);
});

test('a return is received line by line, and a scratched chair stays off sale', async ({
  shop,
  staffPage: page,
}) => {
  const buyer = await shop.signIn();
  const placed = await shop.placeOrder({ as: buyer, items: { 'CHR-03-01': 3, 'RUG-02-01': 1 } });
  const order = await shop.advanceOrder(placed, 'delivered', buyer);
  const stock = async () =>
    Promise.all(order.lines.map(async ({ sku }) => (await shop.variant(sku)).stock));
  const before = await stock();

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`/staff/orders/${order.id}`);
  await shown(page, 'staff-return').click();
  await expect(shown(page, 'return-line')).toHaveCount(2);
  const lines = order.lines.map(({ id, qty }) => ({
    ...{ lineId: id, qty },
    reason: qty > 1 ? 'وصلت متضررة' : 'القياس غير مناسب',
  }));
  await shop.post(`/orders/${order.id}/return`, { lines }, buyer);
  await page.goto(`/staff/orders/${order.id}`);
  await button(page, 'افتح قائمة المرتجعات').click();
  await expect(shown(page, 'queued-return')).toContainText(order.number);
  await button(page, /^قبول$/).click();
  await confirmAction(page);

  await button(page, 'استلام القطع').click();
  await shown(page, 'confirm-action').click();
  await expect(sheet(page).getByText('افحص القطعة ثم اختر')).toHaveCount(2);
  const piece = (reason) => shown(page, 'received-line').filter({ hasText: reason });
  await piece('وصلت متضررة').getByTestId('restock-some').click();
  await piece('القياس غير مناسب').getByTestId('restock-all').click();
  await expectAccessible(page);
  await confirmAction(page);
  const restocked = order.lines.map(({ qty }) => (qty > 1 ? 2 : 1));
  expect(await stock()).toEqual(before.map((count, at) => count + restocked[at]));
});
