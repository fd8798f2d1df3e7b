import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { placeOrder } from '../../__tests__/buying';
import { runSql } from '../../__tests__/databases';
import { POSTGRES, startShop, useShop } from '../../__tests__/harness';
import { SearchIndex } from '../../search';
import { variants } from '../tables';
import { addProduct, codesOf, listingOf, saleInput } from './stocking';

const shop = useShop();
const PATIENCE = { timeout: 20_000 };

it('leaves the search index alone for an order, a price or a sale', async () => {
  const indexing = vi.spyOn(SearchIndex.prototype, 'put');
  onTestFinished(() => indexing.mockRestore());
  const { id } = await shop.variant('VAS-01-01');
  await placeOrder(shop, { buy: { 'VAS-01-01': 2 } });
  await shop.staff.patch(`/staff/variants/${id}`, { priceCents: 1_800 });
  await shop.staff.post('/staff/flash-sales', saleInput(id, 1_500));
  expect(await shop.variant('VAS-01-01')).toMatchObject({ stock: 7, priceCents: 1_500 });
  expect(indexing).not.toHaveBeenCalled();

  await shop.staff.patch(`/staff/variants/${id}`, { colour: 'زهري' });
  expect(indexing).toHaveBeenCalledOnce();
});

it('catches up after a read of the database failed', async () => {
  const { id, productId } = await shop.variant('CLK-01-01');
  await shop.db.sql.update(variants).set({ stock: 42 }).where(eq(variants.id, id));
  await shop.db.sql.execute('alter table related rename to out_of_reach');
  await expect(shop.catalogue.refresh([productId])).rejects.toThrow();
  await shop.db.sql.execute('alter table out_of_reach rename to related');
  expect(await shop.stockOf('CLK-01-01')).toBe(5);

  await shop.sweep();
  expect(await shop.stockOf('CLK-01-01')).toBe(42);
});

describe.runIf(POSTGRES)('a second server', () => {
  async function secondServer() {
    const other = await startShop({ beside: shop });
    onTestFinished(() => other.close());
    return other;
  }

  it("sees the first one's changes, and the first sees its orders", async () => {
    const other = await secondServer();
    const product = await addProduct(shop, { nameAr: 'سجادة قطنا' });
    await expect
      .poll(async () => codesOf(await listingOf(other, { q: 'قطنا' })), PATIENCE)
      .toContain(product.code);

    const { sku } = product.variants[0];
    await placeOrder(other, { buy: { [sku]: 2 } });
    await expect.poll(() => shop.stockOf(sku), PATIENCE).toBe(3);
  });

  it('reloads what it missed while its connection was lost', async () => {
    const other = await secondServer();
    await runSql(shop.databaseUrl, `update variants set stock = 77 where sku = 'MIR-01-01'`);
    await runSql(
      shop.databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and (query like 'listen %' or query = 'select 1')`,
    );
    await expect.poll(() => other.stockOf('MIR-01-01'), PATIENCE).toBe(77);
  });
});
