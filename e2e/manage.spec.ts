import { readFile } from 'node:fs/promises';

import { button, chooseFiles, demoFile, field, fill, pressSave, save } from './support/manage';
import { expect, expectAccessible, keepEnglish, loseReply, shown, test } from './support/test';

test.use({ server: 'fresh' });

test('staff sell from the floor, change a price, run a sale and archive', async ({
  shop,
  staffPage: page,
}) => {
  await page.goto('/staff/products');
  await page.getByLabel('ابحث بالاسم أو الرمز').fill('SOF-01');
  const row = shown(page, 'variant-SOF-01-01');
  await row.click();
  await expectAccessible(page);

  // The first reply is lost: the retry must not sell a second one.
  await loseReply(page, '**/stock');
  await button(page, 'بعنا قطعة في الصالة').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await button(page, 'بعنا قطعة في الصالة').click();
  await expect(row).toContainText('المتاح 8');

  // An order placed while the form is open is shown before it is overwritten.
  await row.click();
  await fill(page, { 'السعر بالدولار': '1,250', 'العدد المتاح': '١٠' });
  await pressSave(page);
  await expect(field(page, 'السعر بالدولار')).toHaveAttribute('aria-invalid', 'true');
  await shop.placeOrder({ items: { 'SOF-01-01': 1 }, takeStock: true });
  await fill(page, { 'السعر بالدولار': '٤٩٩٫٥٠' });
  await pressSave(page);
  await expect(page.getByText(/تغيّر العدد .* وصار 7/)).toBeVisible();
  await save(page, { 'العدد المتاح': '9' });
  expect(await shop.variant('SOF-01-01')).toMatchObject({ priceCents: 49950, stock: 9 });

  await button(page, 'تعديل: كنبة الياسمين').click();
  await button(page, 'أضف قطعة مناسبة').click();
  await page.getByRole('dialog').getByLabel('ابحث بالاسم أو الرمز').fill('CLK-01');
  await button(page.getByRole('dialog'), /CLK-01/).click();
  const related = async () =>
    (await shop.variant('SOF-01-01')).product.related.map(({ code }) => code);
  await expect.poll(related).toEqual(['TBL-01', 'RUG-01', 'LMP-03', 'CLK-01']);
  const productPage = page.url();

  await page.goto('/staff/flash-sales');
  await button(page, 'عرض سريع جديد').click();
  await page.getByLabel('ابحث بالاسم أو الرمز').fill('SOF-01-02');
  await shown(page, 'variant-SOF-01-02').click();
  await fill(page, { 'سعر العرض بالدولار': '700', 'ساعة النهاية': '21:30' });
  await pressSave(page);
  await expect(field(page, 'سعر العرض بالدولار')).toHaveAttribute('aria-invalid', 'true');
  await save(page, { 'سعر العرض بالدولار': '600' });
  expect(await shop.variant('SOF-01-02')).toMatchObject({
    priceCents: 60000,
    saleEndsAt: expect.stringContaining('T18:30:00'),
  });
  const { id: variantId, saleEndsAt: endsAt } = await shop.variant('SOF-01-02');
  const startsAt = new Date(Date.now() - 60_000).toISOString();
  await shop.asStaff('POST', '/staff/flash-sales', {
    variantId,
    salePriceCents: 65000,
    startsAt,
    endsAt,
  });
  await button(shown(page, 'sale-SOF-01-02'), 'أنهِ العرض').click();
  await expect(page.getByRole('dialog')).toContainText(/عرض آخر.*650\.00/);
  await button(page.getByRole('dialog'), 'أنهِ العرض').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'sale-SOF-01-02')).toHaveCount(1);
  expect((await shop.variant('SOF-01-02')).priceCents).toBe(65000);

  await page.goto('/staff/collections');
  await button(page, /^حلب/).click();
  await page.getByRole('switch').click();
  await save(page, { 'الاسم بالإنكليزية': 'Old Aleppo' });
  await expect(button(page, /^حلب/)).not.toContainText('مميّزة');

  await page.goto(productPage);
  await page.getByRole('switch', { name: /أرشفة المنتج/ }).click();
  await expect(page.getByRole('switch', { name: /أرشفة المنتج/ })).toBeChecked();
  await expect(shop.variant('SOF-01-01')).rejects.toThrow('has no SOF-01-01');

  await keepEnglish(page);
  await page.goto('/products?collection=حلب');
  await button(page, 'Filter').click();
  await expect(page.getByRole('checkbox', { name: 'Old Aleppo' })).toBeChecked();
});

test('staff export the catalogue, mend it, and import it with a picture', async ({
  shop,
  staffPage: page,
}) => {
  await page.goto('/staff/sheet');
  const download = page.waitForEvent('download');
  await button(page, /^CSV$/).click();
  const exported = await readFile(await (await download).path(), 'utf8');
  const priced = (cells) => ({
    name: 'منتجات.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(exported.replace('520.00,,9,,', cells)),
  });

  await chooseFiles(page, button(page, 'اختر ملفاً'), priced('1.250,,9,,'));
  await expect(page.getByText(/السطر 2 – .price_usd/)).toBeVisible();
  await expect(button(page, 'استورد الآن')).toHaveCount(0);

  const before = await shop.variant('SOF-01-01');
  await chooseFiles(page, button(page, 'اختر ملفاً آخر'), priced('510,,4,RUG-01-01-room.webp,'));
  await expect(shown(page, 'sheet-summary')).toContainText('معدَّل: 1، كما هو: 98');
  await page.getByRole('switch').click();
  await expect(page.getByText(/من .9. إلى .4/)).toBeVisible();
  await expect(button(page, 'استورد الآن')).toBeDisabled();
  await expectAccessible(page);
  expect(await shop.variant('SOF-01-01')).toEqual(before);

  // The shop refuses the first; the browser, which has to convert WebP, the second.
  for (const mimeType of ['image/jpeg', 'image/webp']) {
    const broken = { name: 'RUG-01-01-room.webp', mimeType, buffer: Buffer.from('no picture') };
    await chooseFiles(page, button(page, 'اختر الصور'), broken);
    await button(page, 'استورد الآن').click();
    await expect(page.getByText(/صور تعذّرت قراءتها/)).toBeInViewport();
    await expect(page.getByText(/^.RUG-01-01-room\.webp.$/)).toBeVisible();
    await expect(button(page, 'استورد الآن')).toBeDisabled();
  }
  expect(await shop.variant('SOF-01-01')).toEqual(before);

  await chooseFiles(page, button(page, 'اختر الصور'), demoFile('pictures/RUG-01-01-room.webp'));
  await button(page, 'استورد الآن').click();
  await expect(page.getByText('تم استيراد الجدول.')).toBeVisible();
  const after = await shop.variant('SOF-01-01');
  expect(after).toMatchObject({ priceCents: 51000, stock: 4, roomImageKeys: before.roomImageKeys });
  expect(after.imageKeys).not.toEqual(before.imageKeys);
});
