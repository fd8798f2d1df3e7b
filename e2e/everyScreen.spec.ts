import { expect, type Page } from '@playwright/test';

import { everyPath, fillShop } from './support/busyShop';
import { doubleTheText, textOffTheSides } from './support/layout';
import { expectAccessible, keepEnglish, keepSession, test } from './support/test';

test.use({ server: 'fresh', viewport: { width: 360, height: 740 } });

async function expectSound(page: Page, path: string, loading: string) {
  await page.goto(path);
  await expect(page.getByRole('main')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: loading }).first()).not.toBeInViewport();
  await expect(page.getByTestId('error-state')).toHaveCount(0);
  await expect(page).not.toHaveTitle(/not found|غير موجودة/);
  expect(await page.locator('body').innerText()).not.toMatch(/\{\{|undefined|NaN|\[object/);
  await expectAccessible(page);
  expect.soft(await textOffTheSides(page), path).toEqual([]);
  await doubleTheText(page);
  expect.soft(await textOffTheSides(page), `${path} with text at 200%`).toEqual([]);
}

for (const [language, loading] of [
  ['Arabic', 'جارٍ التحميل'],
  ['English', 'Loading'],
] as const) {
  test(`every screen is accessible, worded and fits a small phone, in ${language}`, async ({
    page,
    shop,
  }) => {
    test.setTimeout(400_000);
    // The app reports a text that its catalogue lacks as an error too.
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(`${page.url()}: ${error.message}`));
    page.on('console', (message) => {
      const ofTheApp = message.type() === 'error' && !page.url().includes('/api/');
      if (ofTheApp) errors.push(`${page.url()}: ${message.text()}`);
    });

    const filled = await fillShop(shop);
    if (language === 'English') await keepEnglish(page);
    await test.step('/sign-in', () => expectSound(page, '/sign-in', loading));
    await keepSession(page, filled.owner);
    for (const path of everyPath(filled)) {
      await test.step(path, () => expectSound(page, path, loading));
    }
    expect(errors).toEqual([]);
  });
}
