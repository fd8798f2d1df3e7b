import sharp from 'sharp';

import { button, chooseFiles, demoFile, field, fill, pressSave, save } from './support/manage';
import { expect, expectAccessible, keepSession, loseReply, shown, test } from './support/test';

/** An archived product, so that the shared shop's buyers never see it. */
async function ownProduct(shop, variant?) {
  const code = `OWN${Math.random().toString().slice(2, 8)}`;
  const { id } = await shop.asStaff('POST', '/staff/products', {
    code,
    department: 'furniture',
    category: 'غرف معيشة',
    nameAr: 'كنبة الربوة',
  });
  await shop.asStaff('PATCH', `/staff/products/${id}`, { archived: true });
  if (variant)
    await shop.asStaff('POST', `/staff/products/${id}/variants`, {
      sku: `${code}-01`,
      priceCents: 10_000,
      ...variant,
    });
  const read = () => shop.asStaff('GET', `/staff/products/${id}`);
  return { id, code, read, first: async () => (await read()).variants[0] };
}

test.beforeEach(async ({ page, shop }) => keepSession(page, await shop.staff()));

test('4 colours, 3 fabrics and 2 sizes take at most 35 entries, and survive a lost reply', async ({
  shop,
  page,
}) => {
  const product = await ownProduct(shop);
  await page.goto(`/staff/product/${product.id}`);
  // An entry is a tap on a control, or a value typed into a box.
  await page.evaluate(() => {
    window.entries = 0;
    addEventListener('input', ({ target }) => target.type !== 'file' && window.entries++, true);
    addEventListener('pointerdown', () => window.entries++, true);
  });
  await button(page, 'أضف عدة ألوان ومقاسات').click();

  const colours = ['بيج', 'رمادي', 'كحلي', 'زيتي'];
  const fabrics = ['مخمل', 'كتان', 'جلد'];
  for (const [list, names] of Object.entries({ الألوان: colours, الأقمشة: fabrics })) {
    for (const name of names) {
      await field(page, list).fill(name);
      await field(page, list).press('Enter');
    }
  }
  const sizes = [
    ['مقعدان', '160'],
    ['ثلاثة مقاعد', '2.2 م'],
  ];
  for (const [at, [size, width]] of sizes.entries()) {
    if (at > 0) await button(page, 'أضف مقاساً آخر').click();
    await fill(page.getByRole('group', { name: `المقاس ${at + 1}` }), {
      المقاس: size,
      'العرض (سم)': width,
      'العمق (سم)': '90',
      'الارتفاع (سم)': '85',
    });
    for (const [rank, fabric] of fabrics.entries()) {
      const row = new RegExp(`^السعر بالدولار: .${size}. · .${fabric}.$`);
      const box = page.getByRole('textbox', { name: row });
      await box.fill(String(500 + 200 * at + 50 * rank));
    }
  }
  await field(page, 'العدد المتاح: الكل').fill('٣');
  await page.getByRole('checkbox', { name: /زيتي.*مقعدان.*جلد/ }).click();
  for (const colour of colours) {
    const photos = page.getByRole('group', { name: `صور ${colour}` });
    await chooseFiles(page, button(photos, 'أضف صورة'), demoFile('pictures/SOF-01-01-studio.webp'));
    await expect(button(photos, 'احذف الصورة 1')).toBeEnabled();
  }
  await expectAccessible(page);

  await loseReply(page, '**/variants/batch');
  await shown(page, 'save-matrix').click();
  const entries = await page.evaluate(() => window.entries);
  expect(entries).toBeGreaterThan(24);
  expect(entries).toBeLessThanOrEqual(35);
  await button(page, 'إلى صفحة المنتج').click();
  await expect(shown(page, `variant-${product.code}-23`)).toContainText('$800.00');
  const { variants } = await product.read();
  expect(variants).toHaveLength(23);
  expect(variants.at(-1)).toMatchObject({
    colour: 'زيتي',
    fabric: 'جلد',
    widthCm: 220,
    lengthCm: 90,
    stock: 3,
  });
  expect(
    variants.filter(({ imageKeys }) => imageKeys.length > 0).map(({ fabric }) => fabric),
  ).toEqual(Array(8).fill('مخمل'));

  // One more colour adds only its own combinations.
  await button(page, 'أضف عدة ألوان ومقاسات').click();
  await field(page, 'الألوان').fill('خمري، رمادى');
  await button(page, 'أضف اللون').click();
  await shown(page, 'save-matrix').click();
  await expect(page.getByText('هذا الحقل مطلوب')).toHaveCount(6);
  await field(page, 'السعر بالدولار: الكل').fill('900');
  await shown(page, 'save-matrix').click();
  await expect(shown(page, `variant-${product.code}-29`)).toContainText('خمري');
  expect((await product.read()).variants).toHaveLength(29);
});

test('stock ends at what was typed, and a sale counts once', async ({ shop, page }) => {
  const product = await ownProduct(shop, { stock: 8 });
  const { id, sku } = await product.first();
  const stockIs = async (stock) => expect((await product.first()).stock).toBe(stock);
  const failure = page.getByRole('dialog').getByRole('alert');
  await page.goto(`/staff/product/${product.id}`);
  const row = shown(page, `variant-${sku}`);

  await row.click();
  await shop.asStaff('POST', `/staff/variants/${id}/stock`, { delta: -2 });
  await save(page, { 'العدد المتاح': '6' });
  await stockIs(6);

  await row.click();
  await loseReply(page, '**/stock');
  await fill(page, { 'العدد المتاح': '10' });
  await pressSave(page);
  await expect(failure).toBeVisible();
  await save(page, { 'العدد المتاح': '11' });
  await stockIs(11);

  await row.click();
  await loseReply(page, '**/stock');
  await button(page, 'بعنا قطعة في الصالة').click();
  await expect(failure).toBeVisible();
  await page.reload();
  for (const left of [10, 9]) {
    await row.click();
    await button(page, 'بعنا قطعة في الصالة').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await stockIs(left);
  }
});

test("a form keeps a colleague's edits of other fields", async ({ shop, page }) => {
  const product = await ownProduct(shop, { imageKeys: [] });
  const variant = await product.first();
  await page.goto(`/staff/product/${product.id}`);
  await button(page, 'تعديل البيانات').click();
  await shop.asStaff('PATCH', `/staff/products/${product.id}`, { nameEn: 'Rabwa' });
  await fill(page, { 'رمز المنتج': 'sof-01' });
  await pressSave(page);
  await expect(page.getByText('هذه القيمة مستخدمة من قبل')).toBeVisible();
  await save(page, { 'رمز المنتج': product.code, الخامة: 'خشب زان' });
  await shown(page, `variant-${variant.sku}`).click();
  await shop.asStaff('PATCH', `/staff/variants/${variant.id}`, { priceCents: 9000 });
  await save(page, { 'العمق (سم)': '95' });
  expect(await product.read()).toMatchObject({
    nameEn: 'Rabwa',
    material: 'خشب زان',
    variants: [{ priceCents: 9000, lengthCm: 95 }],
  });

  const { id } = await shop.asStaff('POST', '/staff/showrooms', {
    nameAr: product.code,
    addressAr: 'دمشق',
    lat: 33,
    lng: 36,
    hours: {},
    phone: '0116112233',
    active: false,
  });
  const monday = [{ open: '10:00', close: '20:00' }];
  await page.goto('/staff/showrooms');
  await button(page, product.code).click();
  await shop.asStaff('PATCH', `/staff/showrooms/${id}`, {
    addressAr: 'المزة',
    hours: { mon: monday },
  });
  await fill(page, { السبت: '9-5', 'الموقع على الخريطة': 'https://maps.example/Ab3xYz' });
  await pressSave(page);
  await expect(page.getByText(/الروابط المختصرة/)).toBeVisible();
  await save(page, { 'الموقع على الخريطة': 'https://maps.example/@33.5138,36.2765,17z' });
  expect(
    (await shop.asStaff('GET', '/staff/showrooms')).items.find((one) => one.id === id),
  ).toMatchObject({
    addressAr: 'المزة',
    lat: 33.5138,
    hours: { mon: monday, sat: [{ open: '09:00', close: '17:00' }] },
  });
});

test.describe(() => {
  test.use({ server: 'fresh' });

  test("a change of delivery days or of one name keeps a colleague's fee and other name", async ({
    shop,
    page,
  }) => {
    const { governorateId } = await shop.addressIn('Homs');
    await page.goto('/staff/governorates');
    await button(page, /حمص/).click();
    await shop.asStaff('PATCH', `/staff/governorates/${governorateId}`, { deliveryFeeCents: 2200 });
    await save(page, { 'أقل مدة بالأيام': '1', 'أطول مدة بالأيام': '9' });
    await expect(button(page, /حمص/)).toContainText('$22.00');

    await page.goto('/staff/settings');
    await page.getByRole('main').getByRole('button').first().click();
    await shop.asStaff('PATCH', '/staff/shop', { nameEn: 'Rabwa' });
    await page.getByRole('textbox').first().fill('الربوة');
    await save(page);
    expect(await shop.get('/shop')).toMatchObject({ nameAr: 'الربوة', nameEn: 'Rabwa' });
  });

  test('new instructions keep the account number that a colleague changed', async ({
    shop,
    page,
  }) => {
    await page.goto('/staff/payment-accounts');
    await button(page, /شام كاش/).click();
    await shop.asStaff('PUT', '/staff/payment-accounts/sham_cash', { accountNumber: '99998888' });
    await page.getByRole('textbox').last().fill('اكتب رقم الطلب');
    await save(page);
    expect((await shop.asStaff('GET', '/staff/payment-accounts')).items).toContainEqual(
      expect.objectContaining({ accountNumber: '99998888', instructions: 'اكتب رقم الطلب' }),
    );
  });
});

test('of 14 photos, those left out are named, and a large PNG stays large', async ({
  shop,
  page,
}) => {
  const product = await ownProduct(shop, {});
  const png = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: '#74492B' } })
      .png()
      .toBuffer();
  const small = await png(64, 48);
  const buffers = [await png(3000, 2000), Buffer.from('no picture'), ...Array(12).fill(small)];
  await page.goto(`/staff/product/${product.id}`);
  await shown(page, `variant-${product.code}-01`).click();
  const photos = page.getByRole('group', { name: 'صور القطعة' });
  await chooseFiles(
    page,
    button(photos, 'أضف صورة'),
    buffers.map((buffer, at) => ({ name: `${at + 1}.png`, mimeType: 'image/png', buffer })),
  );
  await expect(photos.getByRole('status')).toHaveText(
    [/تعذّرت.*2\.png/, /الحد الأقصى 12.*14\.png/],
    { timeout: 30_000 },
  );
  await save(page);
  const { imageKeys } = await product.first();
  expect(imageKeys).toHaveLength(12);
  const stored = await page.request.get(`/api/media/${imageKeys[0]}`);
  expect((await sharp(await stored.body()).metadata()).width).toBeGreaterThanOrEqual(1600);
});
