import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { createPostgresDatabase, POSTGRES } from '../server/src/__tests__/databases';
import { confirmOrder, copied, fillContact } from './support/buying';
import { addPhoto, button, fill, save } from './support/manage';
import { COMMAND } from './support/server';
import { test as base, expect, expectAccessible, Shop, shown } from './support/test';

const OWNER = '+963944555666';
const BUYER = '+963933123456';

const test = base.extend({
  /** Stands in for Kannel's `sendsms`: it accepts every message and keeps it. */
  gateway: async ({}, use) => {
    const sent = [];
    const server = createServer((request, response) => {
      sent.push(Object.fromEntries(new URL(request.url, 'http://gateway').searchParams));
      response.writeHead(202).end('0: Accepted for delivery');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await use({
      url: `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms?username=shop&password=x`,
      textsTo: (phone) => sent.flatMap(({ to, text }) => (to === phone ? text : [])).join('\n'),
    });
    server.close();
  },

  shop: async ({ gateway }, use) => {
    const database = await createPostgresDatabase();
    const folder = await mkdtemp(path.join(tmpdir(), 'showroom-'));
    const env = { DATABASE_URL: database.url, SMS_URL: gateway.url };
    const shop = new Shop({ args: ['serve', '--host', '127.0.0.1', '--data', folder], env });
    await shop.start();
    await promisify(execFile)(process.execPath, [COMMAND, 'staff', 'add', OWNER, '--owner'], {
      env: { ...process.env, ...env },
    });
    await use(shop);
    await shop.stop();
    await database.drop();
    await rm(folder, { recursive: true });
  },
});

test.skip(!POSTGRES, 'A real shop needs PostgreSQL: set TEST_DATABASE_URL');

test('an owner goes from an empty database to a delivered order, by taps alone', async ({
  page: owner,
  gateway,
  newBrowser,
}) => {
  test.slow();
  const back = () => shown(owner, 'back').click();
  const setUp = (step) => button(shown(owner, 'setup'), step).click();

  await owner.goto('/');
  await shown(owner, 'tab-Account').click();
  await button(owner, 'تسجيل الدخول').first().click();
  await shown(owner, 'sign-in-phone').fill('0944 555 666');
  await shown(owner, 'send-code').click();
  await expect.poll(() => gateway.textsTo(OWNER)).toMatch(/\d{6}/);
  await shown(owner, 'sign-in-code').fill(/\d{6}/.exec(gateway.textsTo(OWNER))[0]);
  await shown(owner, 'verify-code').click();
  await button(owner, 'الحوالات والطلبات والمنتجات').click();

  await setUp('حساباً');
  await button(owner, 'شام كاش').click();
  await addPhoto(owner, 'صورة رمز QR', 'pictures/qr-sham_cash.png');
  await expectAccessible(owner);
  await save(owner, { 'اسم صاحب الحساب': 'مفروشات الغوطة', 'رقم الحساب': '٠١٢٣ ٤٥٦٧' });
  await back();

  await setUp('أجرة التوصيل');
  await button(owner, 'حمص').click();
  await save(owner, { 'أجرة التوصيل بالدولار': '12.5' });
  await expect(button(owner, 'حمص')).toContainText('$12.50');
  await back();

  await button(owner, 'الصالات').click();
  await button(owner, 'أضف صالة').click();
  await expectAccessible(owner);
  await save(owner, {
    'الاسم بالعربية': 'صالة المزة',
    'العنوان بالعربية': 'دمشق، أوتستراد المزة',
    'هاتف الصالة': '011 611 2233',
    'الموقع على الخريطة': '33.5012, 36.2456',
    الجمعة: '16-21:30',
  });
  await expect(button(owner, 'صالة المزة')).toBeVisible();
  await back();

  await setUp('خط الإدارة');
  await button(owner, /خط الإدارة.*لم يُحدَّد/).click();
  await save(owner, { 'رقم الهاتف': '0944555666' });
  await back();

  await setUp('المنتجات');
  await button(owner, 'أضف منتجاً').click();
  await fill(owner, { 'الاسم بالعربية': 'كنبة الغوطة', 'رمز المنتج': 'GH-1' });
  await button(owner, 'غرف معيشة').click();
  await save(owner);
  await button(owner, 'أضف لوناً أو مقاساً').click();
  await button(owner, 'بيج').click();
  await addPhoto(owner, 'صور القطعة', 'pictures/SOF-01-01-studio.webp');
  await save(owner, {
    'السعر بالدولار': '450',
    'العدد المتاح': '3',
    المقاس: 'مقعدان',
    'العرض (سم)': '160',
    'العمق (سم)': '90',
  });
  await back();
  await expect(shown(owner, 'variant-GH-1-01')).toContainText('المتاح 3');
  await back();
  await expect(shown(owner, 'count-proofs')).toBeVisible();
  await expect(shown(owner, 'setup')).toHaveCount(0);

  const buyer = await newBrowser();
  const picture = buyer.waitForResponse(/\/api\/media\//);
  await buyer.goto('/');
  await shown(buyer, 'department-furniture').click();
  await shown(buyer, 'product-card-GH-1').click();
  expect((await picture).status()).toBe(200);
  await shown(buyer, 'add-to-cart').click();
  await shown(buyer, 'go-to-checkout').click();
  await shown(buyer, 'choose-delivery').click();
  await shown(buyer, 'address-governorateId').click();
  await expect(buyer.getByRole('dialog').getByRole('radio')).toHaveText([/حمص/]);
  await buyer.getByRole('dialog').getByRole('radio').click();
  await shown(buyer, 'address-city').fill('الوعر');
  await shown(buyer, 'address-street').fill('الشارع الرئيسي');
  await fillContact(buyer, BUYER);
  await confirmOrder(buyer);
  await expect(shown(buyer, 'amount-due')).toContainText('$462.50');
  expect(await copied(buyer, 'نسخ: رقم الحساب')).toBe('0123 4567');
  await shown(buyer, 'proof-reference').fill('TX12345');
  await shown(buyer, 'submit-proof').click();
  await shown(buyer, 'open-order').click();

  await shown(owner, 'count-proofs').click();
  await shown(owner, 'approve').click();
  await expect(shown(buyer, 'order-status')).toHaveText('مؤكَّد');
  await back();
  await button(owner, 'مدفوعة وتنتظر التجهيز').click();
  await shown(owner, 'order-card').click();
  for (const status of ['قيد التجهيز', 'في الطريق', 'تم التسليم']) {
    await shown(owner, 'advance').click();
    await expect(shown(buyer, 'order-status')).toHaveText(status);
  }
  await expect.poll(() => gateway.textsTo(BUYER)).toContain('في الطريق');

  await back();
  await back();
  await button(owner, 'دفتر الصندوق').click();
  await expect(shown(owner, 'in-sham_cash')).toContainText('$462.50');
});
