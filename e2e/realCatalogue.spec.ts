import type { Page } from '@playwright/test';
import type { StaffProduct } from '@showroom/domain/api/manage-catalogue';
import sharp from 'sharp';

import { button, field, save } from './support/manage';
import {
  expect,
  expectAccessible,
  expectPhoto,
  keepEnglish,
  option,
  type Shop,
  shown,
  test,
} from './support/test';

test.use({ server: 'fresh', viewport: { width: 360, height: 740 } });

const COLOURS = [
  ...['اوف وايت', 'بيج فاتح', 'أزرق × رمادي', 'جنزاري', 'هافان', 'كشمير'],
  ...['رمادى غامق', 'مستردة', 'زيتي', 'أسود وذهبي', 'خمري', 'موديل 204'],
];
const SIZES = [
  { sizeLabel: '3×2', widthCm: 300, lengthCm: 200, priceCents: 120_000 },
  { sizeLabel: '140/190x90 cm', widthCm: 190, lengthCm: 90, priceCents: 80_000 },
];

async function uploadPortrait(shop: Shop): Promise<string> {
  const create = { width: 600, height: 900, channels: 3, background: '#8a2f2f' } as const;
  const body = new FormData();
  body.append(
    'file',
    new Blob([new Uint8Array(await sharp({ create }).png().toBuffer())]),
    'a.png',
  );
  const headers = { authorization: `Bearer ${(await shop.staff()).token}` };
  const answer = await fetch(`${shop.url}/api/media`, { method: 'POST', body, headers });
  return ((await answer.json()) as { key: string }).key;
}

async function addProduct(shop: Shop, code: string, variants: object[]) {
  const facts = { code, department: 'furniture', category: 'ركنات', nameAr: 'ركنة مودرن' };
  const { id } = await shop.asStaff<StaffProduct>('POST', '/staff/products', facts);
  for (const [at, variant] of variants.entries()) {
    const sku = `${code}-${at}`;
    await shop.asStaff('POST', `/staff/products/${id}/variants`, { sku, stock: 4, ...variant });
  }
  return `/products/${id}`;
}

const picker = (page: Page, name: string) => page.getByRole('radiogroup', { name });

test('a showroom’s own colours, sizes and photos', async ({ page, shop, staffPage }) => {
  const portrait = await uploadPortrait(shop);
  const path = await addProduct(shop, 'COR', [
    { colour: COLOURS[0], fabric: 'قطيفة', ...SIZES[0], imageKeys: [portrait] },
    ...COLOURS.map((colour) => ({ colour, fabric: 'قطيفه', ...SIZES[1] })),
    { colour: 'أوف وايت', fabric: 'خيش', ...SIZES[1] },
  ]);
  await page.goto(path);

  await test.step('each colour is there once, with a swatch or its name', async () => {
    await expect(picker(page, 'اللون').getByRole('radio')).toHaveCount(12);
    await expect(picker(page, 'اللون').getByTestId('swatch')).toHaveCount(11);
    await expect(option(page, 'موديل 204')).toHaveText('موديل 204');
    await expect(picker(page, 'القماش').getByRole('radio')).toHaveCount(2);
    await expectAccessible(page);
  });

  await test.step('sizes run upwards as typed, a short scroll away', async () => {
    const sizes = picker(page, 'المقاس').getByRole('radio');
    await expect(sizes).toHaveText([/^.140\/190x90 cm.$/, /^.3×2.\W+\$400\.00\W+$/]);
    await page.getByRole('main').evaluate((main) => main.scrollBy(0, 220));
    for (const part of [sizes.last(), option(page, 'خيش'), shown(page, 'bar-photo')]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    await expect(shown(page, 'dimensions')).toContainText(/العرض.*190.*العمق.*90/);
    const plan = await shown(page, 'drawn-size').boundingBox();
    expect((plan?.width ?? 0) / (plan?.height ?? 1)).toBeCloseTo(190 / 90, 1);
  });

  await test.step('another fabric shows the colour’s portrait photo whole, and says so', async () => {
    await expect(shown(page, 'other-fabric')).toBeHidden();
    await option(page, 'خيش').click();
    await shown(page, 'gallery').scrollIntoViewIfNeeded();
    await expectPhoto(page, portrait);
    await expect(shown(page, 'other-fabric')).toContainText('قطيفة');
    const shapes = await shown(page, 'product-photo')
      .locator(`img[src*="${portrait}"]`)
      .evaluate((photo: HTMLImageElement) => [
        photo.naturalWidth / photo.naturalHeight,
        photo.width / photo.height,
      ]);
    expect(shapes[0]).toBeCloseTo(shapes[1] ?? 0, 1);
    await shown(page, 'add-to-cart').click();
    await shown(page, 'view-cart').click();
    await expect(page).toHaveURL('/cart');
    await expect(shown(page, 'other-fabric')).toContainText('قطيفة');
  });

  await test.step('staff name a colour, give it a swatch, and merge another', async () => {
    await staffPage.goto('/staff/values');
    await field(staffPage, 'ابحث في القائمة').fill('موديل');
    await button(staffPage, /موديل 204/).click();
    await staffPage.getByLabel('الاسم بالإنكليزية').fill('Desert');
    await button(staffPage, 'اختر اللون').click();
    await staffPage.getByRole('checkbox', { name: 'رملي' }).click();
    await save(staffPage, { الاسم: 'صحارى' });

    await field(staffPage, 'ابحث في القائمة').fill('كشمير');
    await button(staffPage, /كشمير/).click();
    await button(staffPage, 'دمج مع اسم آخر').click();
    await button(staffPage, /الاسم الذي يبقى/).click();
    await staffPage.getByRole('radio', { name: 'خمري' }).click();
    await button(staffPage, /^ادمج$/).click();
    await expect(staffPage.getByRole('dialog')).toHaveCount(0);

    await keepEnglish(page);
    await page.goto(path);
    await expect(option(page, 'Desert').getByTestId('swatch')).toBeVisible();
    await expect(picker(page, 'Colour').getByRole('radio')).toHaveCount(11);
    await option(page, 'Burgundy').click();
    await expect(picker(page, 'Item code').getByRole('radio')).toHaveCount(2);
  });

  await test.step('a piece with only a name and a price invents nothing', async () => {
    await page.goto(await addProduct(shop, 'ONE', [{ priceCents: 4_500 }]));
    await expect(shown(page, 'facts')).toHaveText(/^Item code.ONE-0.$/);
    await expect(page.getByRole('radio')).toHaveCount(0);
    await expect(shown(page, 'dimensions')).toHaveCount(0);
    await expect(shown(page, 'add-to-cart')).toBeEnabled();
  });
});
