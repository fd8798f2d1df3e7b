// The fixture is all that the web build of commit 9fac78f stored for a customer. Never edit it.
import { formatCents } from '@showroom/domain/money';

import stored from './fixtures/device-0001_refund_claims.json' with { type: 'json' };
import { expect, shown, test } from './support/test';

const client = JSON.parse(stored.queries);
const answer = (name) =>
  client.clientState.queries.find(({ queryKey }) => queryKey[1] === name).state.data;

test('what the released app stored opens whole, with no connection', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.goto('/api/health');
  await page.evaluate((items) => Object.assign(localStorage, items), {
    ...stored,
    // Stored answers are dropped after 90 days.
    queries: JSON.stringify({ ...client, timestamp: Date.now() }),
  });
  await page.route('**/api/**', (route) => route.abort());

  async function expectOpens(path, ...texts) {
    await page.goto(path);
    for (const text of texts) await expect(page.locator('#root'), path).toContainText(text);
    expect(await page.locator('#root').innerText(), path).not.toMatch(/\{\{|undefined|NaN/);
  }

  const orders = answer('list').pages[0].items;
  await expectOpens('/orders', ...orders.map(({ number }) => number));
  const [unpaid, cancelled, returned] = orders;
  await expectOpens(`/orders/${cancelled.id}`, formatCents(cancelled.totalCents));
  await expectOpens(`/orders/${unpaid.id}`, formatCents(unpaid.totalCents));
  await expectOpens(`/orders/${returned.id}`, returned.number);
  // One $400 rug came back, with the $15 delivery fee.
  await expect(shown(page, 'refund')).toContainText('$415.00');
  await expect(shown(page, 'owed')).toContainText(formatCents(returned.totalCents - 41_500));

  const rug = answer('product');
  await expectOpens(`/products/${rug.id}`, rug.nameAr, '$400.00');
  await expectOpens('/favourites', rug.nameAr);
  await expectOpens('/cart', rug.nameAr);
  await expectOpens('/rewards', String(answer('points').pages[0].balance));
  await expectOpens('/account/inbox', returned.number);
  expect(errors).toEqual([]);
});
