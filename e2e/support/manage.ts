import { fileURLToPath } from 'node:url';

import { expect, type Locator, type Page } from '@playwright/test';

export const demoFile = (path: string) =>
  fileURLToPath(new URL(`../../demo/${path}`, import.meta.url));

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name });

export const field = (page: Page | Locator, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Types into fields by their labels. */
export async function fill(page: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export const pressSave = (page: Page) => button(page.getByRole('dialog'), /^حفظ$/).click();

/** Fills the open form, saves it, and waits for it to close. */
export async function save(page: Page, values: Record<string, string> = {}) {
  await fill(page, values);
  await pressSave(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function chooseFiles(page: Page, opener: Locator, files: string | string[] | object) {
  const chooser = page.waitForEvent('filechooser');
  await opener.click();
  await (await chooser).setFiles(files as string);
}

export async function addPhoto(page: Page, group: string, file: string) {
  const photos = page.getByRole('group', { name: group });
  await chooseFiles(page, button(photos, 'أضف صورة'), demoFile(file));
  await expect(button(photos, 'احذف الصورة 1')).toBeEnabled();
}
