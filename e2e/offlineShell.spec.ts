import { expect, keepGuestOrders, shown, test } from './support/test';

test.use({ serviceWorkers: 'allow', server: 'fresh' });

test('with the shop out of reach, the app still opens on Home and on a stored order', async ({
  page,
  shop,
}) => {
  const order = await shop.placeOrder();
  const number = page.getByText(order.number).filter({ visible: true }).first();
  await keepGuestOrders(page, order);
  await page.goto('/');
  await expect(shown(page, 'pay-now')).toBeVisible();
  await page.waitForFunction(
    (text) =>
      navigator.serviceWorker.controller &&
      localStorage.queries?.includes('departments') &&
      localStorage.queries.includes(text),
    order.number,
  );

  // While the shop answers, the page is the shop's own, so that a new build shows at once.
  const asked = page.context().waitForEvent('response', {
    predicate: (answer) => answer.request().serviceWorker() !== null,
  });
  await page.goto(`/orders/${order.id}`);
  expect((await asked).url()).toBe(`${shop.url}/orders/${order.id}`);
  await expect(number).toBeVisible();
  await page.waitForFunction((key) => localStorage.queries.includes(key), `"${order.id}"]`);

  await shop.stop();
  await page.goto('/');
  await expect(shown(page, 'offline-banner')).toBeVisible();
  await expect(shown(page, 'department-rugs')).toBeVisible();
  await page.goto(`/orders/${order.id}`);
  await expect(number).toBeVisible();

  const stored = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(stored.filter((path) => !path.startsWith('/assets/'))).toEqual(['/index.html']);
});
