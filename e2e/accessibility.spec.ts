import {
  expect,
  expectAccessible,
  keepCart,
  keepEnglish,
  keepSession,
  STAFF_PHONE,
  test,
} from './support/test';

const FIXED_PATHS = `/ /search /offers /favourites /account /products /cart /checkout /orders /track
  /sign-in /account/profile /account/addresses /account/inbox /account/notifications /rewards
  /showrooms /staff /staff/proofs /staff/orders /staff/returns /staff/refunds /staff/products
  /staff/product /staff/flash-sales /staff/collections /staff/sheet /staff/governorates
  /staff/showrooms /staff/payment-accounts /staff/settings /staff/cashbook`.split(/\s+/);

test.use({ server: 'fresh', viewport: { width: 360, height: 740 } });

// The Arabic screens are checked along the way by the tests that use them, in more states.
test('every screen is accessible in English', async ({ page, shop }) => {
  test.setTimeout(300_000);
  const owner = await shop.signIn(STAFF_PHONE);
  const unpaid = await shop.placeOrder({ as: owner });
  const delivered = await shop.advanceOrder(
    await shop.placeOrder({ as: owner }),
    'delivered',
    owner,
  );
  await shop.advanceOrder(await shop.placeOrder(), 'payment_review');
  const sofa = await shop.variant('SOF-01-01');
  await shop.call('PUT', `/favourites/${sofa.id}`, owner, {});
  await keepCart(page, shop, { 'SOF-01-01': 1 });
  await keepSession(page, owner);
  await keepEnglish(page);

  for (const path of [
    ...FIXED_PATHS,
    sofa.path,
    `/orders/${unpaid.id}/pay`,
    `/orders/${delivered.id}`,
    `/orders/${delivered.id}/return`,
    `/staff/orders/${delivered.id}`,
    `/staff/product/${sofa.product.id}`,
  ]) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(page.getByRole('main')).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
      await expect(page).not.toHaveTitle(/not found/);
      await expect(page.getByTestId('error-state')).toHaveCount(0);
      await expectAccessible(page);
    });
  }
});
