// Photographs five screens of the built demo into docs/screenshots/strip.webp. Build first.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { Shop } from '../e2e/support/api';
import { executablePath } from '../e2e/support/chromium';
import { keepGuestOrders, keepSession, shown } from '../e2e/support/device';
import { sendProof, uploadReceipt } from '../e2e/support/orders';

const PHONE = { width: 390, height: 844 };
const SCALE = 1.25;
const GAP = 24;
/** Longer than a picture's fade and the pause before a cashier's buttons wake. */
const SETTLE_MS = 2000;

const width = Math.round(PHONE.width * SCALE);
const height = Math.round(PHONE.height * SCALE);
const folder = new URL('../docs/screenshots/', import.meta.url);

const svg = (size: string, shapes: string) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`);

const receipt = svg(
  'width="600" height="800" font-family="sans-serif" font-size="64" text-anchor="middle"',
  `<rect width="600" height="800" fill="#fff"/><circle cx="300" cy="190" r="90" fill="#2e8b57"/>
  <path d="M255 190l32 34 60-66" fill="none" stroke="#fff" stroke-width="18"/>
  <text x="300" y="430" font-size="96" font-weight="bold">$400.00</text>
  <text x="300" y="550">TX482913</text><text x="300" y="700" fill="#888">DEMO</text>`,
);

async function photograph(shop: Shop): Promise<Buffer[]> {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({
    baseURL: shop.url,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
  });
  async function shoot(path: string, testId: string) {
    await page.goto(path);
    await shown(page, testId).first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
  }

  const rug = { items: { 'RUG-01-01': 1 } };
  const unpaid = await shop.placeOrder({ deliverTo: 'Homs' });
  const sent = await shop.placeOrder({ deliverTo: 'Homs' });
  await shop.advanceOrder(sent, 'out_for_delivery');
  const paid = await shop.placeOrder(rug);
  const receiptKey = await uploadReceipt(shop, paid, await sharp(receipt).jpeg().toBuffer());
  await sendProof(shop, paid, { reference: 'TX482913', receiptKey });

  try {
    const shots = [await shoot('/', 'department-rugs')];
    shots.push(await shoot((await shop.variant('SOF-01-08')).path, 'product-photo'));
    await keepGuestOrders(page, unpaid, sent);
    shots.push(await shoot(`/orders/${unpaid.id}/pay`, 'amount-due'));
    shots.push(await shoot(`/orders/${sent.id}`, 'timeline'));
    await keepSession(page, await shop.staff());
    return [...shots, await shoot('/staff/proofs', 'proof')];
  } finally {
    await browser.close();
  }
}

function withRoundCorners(shot: Buffer): Promise<Buffer> {
  const size = `width="${width}" height="${height}"`;
  const mask = { input: svg(size, `<rect ${size} rx="28"/>`), blend: 'dest-in' } as const;
  return sharp(shot).resize(width, height).composite([mask]).png().toBuffer();
}

const shop = new Shop();
await shop.start();
const shots = await photograph(shop).finally(() => shop.stop());
await mkdir(folder, { recursive: true });
await sharp(await Promise.all(shots.map(withRoundCorners)), {
  join: { across: shots.length, shim: GAP, background: '#0000' },
})
  .webp({ quality: 85, smartSubsample: true })
  .toFile(fileURLToPath(new URL('strip.webp', folder)));
