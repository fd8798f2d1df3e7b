import type { Page } from '@playwright/test';

import { button, save } from './support/manage';
import { expect, expectAccessible, keepCart, keepGuestOrders, shown, test } from './support/test';

test.use({ server: 'fresh' });

/** Nothing leaves the machine: the link is read where the browser would open it. */
async function whatsAppLinkOf(page: Page) {
  await page.evaluate(() => {
    window.open = (url) => (Object.assign(window, { opened: String(url) }), null);
  });
  await shown(page, 'ask-on-whatsapp').click();
  const url = new URL(await page.evaluate(() => Reflect.get(window, 'opened') as string));
  return `${url.origin}${url.pathname} ${url.searchParams.get('text')}`;
}

async function expectTermsAndBack(page: Page) {
  await shown(page, 'terms-link').click();
  await expect(shown(page, 'terms-screen')).toContainText('<b>بغلافها</b>');
  await shown(page, 'back').click();
}

test("the owner's name, number, terms and days reach the buyer wherever money is asked", async ({
  page,
  staffPage,
  shop,
}) => {
  await staffPage.goto('/staff/settings');
  await button(staffPage, /اسم المتجر/).click();
  await save(staffPage, { 'الاسم بالعربية': 'بيت <الشام> & أولاده' });
  await button(staffPage, /واتساب/).click();
  await save(staffPage, { 'رقم واتساب': '٠٩٣٣ ١٢٣ ٤٥٦' });
  await button(staffPage, /^شروط الإرجاع/).click();
  await save(staffPage, { 'شروط الإرجاع بالعربية': 'أعد القطعة <b>بغلافها</b>' });
  await staffPage.goto('/staff/governorates');
  await button(staffPage, /حمص/).click();
  await save(staffPage, { 'أقل مدة بالأيام': '٣', 'أطول مدة بالأيام': '6' });

  const rug = await shop.variant('RUG-01-03');
  await page.goto(rug.path);
  await shown(page, 'delivery-promise').click();
  await page.getByRole('radio', { name: 'حمص' }).click();
  await page.reload();
  await expect(shown(page, 'delivery-promise')).toContainText(/حمص.*\$15\.00.*من 3 إلى 6 أيام/);
  const asked = await whatsAppLinkOf(page);
  expect(asked).toContain('https://wa.me/963933123456 ');
  expect(asked).toContain(rug.product.nameAr);
  expect(asked).toContain(rug.path);
  await expectTermsAndBack(page);

  await keepCart(page, shop, { 'RUG-01-03': 1 });
  await page.goto('/checkout');
  await shown(page, 'choose-delivery').click();
  await expect(shown(page, 'delivery-fee')).toContainText('$15.00');
  await expect(page.getByText('من 3 إلى 6 أيام').first()).toBeVisible();
  await expectTermsAndBack(page);

  const order = await shop.placeOrder({
    items: { 'RUG-01-03': 1 },
    deliverTo: 'Homs',
    contactName: '<img src=x>',
  });
  await keepGuestOrders(page, order);
  await page.goto(`/orders/${order.id}/pay`);
  expect(await whatsAppLinkOf(page)).toContain(order.number);
  await expectTermsAndBack(page);

  await shop.advanceOrder(order, 'confirmed');
  await page.goto(`/orders/${order.id}`);
  expect(await whatsAppLinkOf(page)).toContain(order.number);
  await expectTermsAndBack(page);
  await expectAccessible(page);
  await shown(page, 'receipt').click();
  const receipt = page.frameLocator('iframe').locator('body');
  for (const text of ['بيت <الشام> & أولاده', '<img src=x>', order.number, rug.sku, '$415.00']) {
    await expect(receipt).toContainText(text);
  }
  await expect(receipt.locator('img')).toHaveCount(0);
});
