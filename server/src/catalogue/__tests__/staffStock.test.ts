import fc from 'fast-check';
import { expect, it } from 'vitest';
import { placeOrder } from '../../__tests__/buying';
import { withKey } from '../../__tests__/client';
import { useShop } from '../../__tests__/harness';
import { addProduct, productInput, saleInput, variantInput } from './stocking';

const shop = useShop();
const problemsOf = async (method, path, body) =>
  (await shop.staff.call(method, path, body)).body.error?.details?.fields;

async function stocked(stock) {
  const { id, sku } = (await addProduct(shop, {}, [{ stock }])).variants[0];
  return { id, sku, path: `/staff/variants/${id}/stock` };
}

it('sets stock from the figure that was seen, or says the true one', async () => {
  const { id, sku, path } = await stocked(8);
  await shop.staff.post(path, { delta: -2 });
  const stale = await shop.staff.call('POST', path, { from: 8, to: 5 });
  expect(stale.body.error).toMatchObject({
    code: 'quantity_unavailable',
    details: { lines: [{ variantId: id, stock: 6 }] },
  });
  expect(await shop.staff.post(path, { from: 6, to: 11 })).toMatchObject({ stock: 11 });
  expect(await shop.staff.refusal(path, { to: 1 })).toBe('invalid');
  expect(await shop.stockOf(sku)).toBe(11);
});

it('never has more for sale than the shelf has beyond what orders hold', async () => {
  const step = fc.tuple(
    fc.constantFrom('order', 'order', 'cancel', 'deliver', 'count', 'arrive'),
    fc.nat(3),
  );
  for (const steps of fc.sample(fc.array(step, { minLength: 12, maxLength: 12 }), {
    seed: 15,
    numRuns: 4,
  })) {
    const { sku, path } = await stocked(6);
    const open = [];
    let shelf = 6;
    const spare = () => Math.max(shelf - open.reduce((held, { qty }) => held + qty, 0), 0);
    for (const [action, number] of [['order', 1], ['order', 0], ['count', 1], ...steps]) {
      if (action === 'order' && spare() > number) {
        open.push({
          qty: number + 1,
          order: await placeOrder(shop, { buy: { [sku]: number + 1 } }),
        });
      } else if (action === 'count') {
        await shop.staff.post(path, { from: shelf, to: (shelf = number), onShelf: true });
      } else if (action === 'arrive') {
        await shop.staff.post(path, { delta: number });
        shelf += number;
      } else if (action !== 'order' && open.length > 0) {
        const { qty, order } = open.shift();
        await (action === 'cancel'
          ? order.buyer.post(`${order.path}/cancel`, {})
          : order.deliver());
        if (action === 'deliver') shelf = Math.max(shelf - qty, 0);
      }
      expect(await shop.stockOf(sku)).toBe(spare());
    }
  }
});

it.each(['cancelled', 'lowered'])(
  'sells neither the missing units nor those that a %s order keeps off sale',
  async (how) => {
    const { sku, path } = await stocked(4);
    const unlucky = await placeOrder(shop, { buy: { [sku]: 2, 'CSH-01-01': 1 } });
    const other = await placeOrder(shop, { buy: { [sku]: 2 } });
    await shop.staff.post(path, { from: 4, to: 3, onShelf: true });
    await (how === 'cancelled'
      ? unlucky.move('cancelled', { note: 'مكسورة', restock: false })
      : shop.staff.post(`${unlucky.path}/change`, {
          lines: [{ lineId: unlucky.lines[0].id, qty: 0, restock: false }],
          expectedTotalCents: unlucky.lines[1].unitPriceCents,
          reason: 'مكسورة',
        }));
    // Two of the three on the shelf broke.
    expect(await shop.staff.post(path, { delta: 0 })).toMatchObject({ held: 2, missing: 1 });
    await other.buyer.post(`${other.path}/cancel`, {});
    expect(await shop.stockOf(sku)).toBe(1);
  },
);

it('adds many variants at once: all or none, and once for a key', async () => {
  const { id } = await addProduct(shop, {}, []);
  const path = `/staff/products/${id}/variants/batch`;
  const variants = [{ sku: 'BARE-1', priceCents: 500 }, variantInput({ colour: 'احمر' })];
  expect(
    await problemsOf('POST', path, {
      variants: [...variants, variantInput({ sku: 'bare-١' }), variantInput({ sku: 'sof-01-01' })],
    }),
  ).toEqual({ 'variants.2.sku': 'alreadyUsed', 'variants.3.sku': 'alreadyUsed' });
  const key = withKey();
  await Promise.all([1, 2].map(() => shop.staff.post(path, { variants }, key)));
  expect((await shop.staff.get(`/staff/products/${id}`)).variants).toMatchObject([
    { colour: null, sizeLabel: null, widthCm: null, stock: 0 },
    { colour: 'أحمر' },
  ]);
});

it('takes a code for used whatever its case, even when two arrive together', async () => {
  const answers = await Promise.all(
    ['twin', 'TWIN', 'Twin'].map((code) =>
      shop.staff.call('POST', '/staff/products', productInput({ code })),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 400, 400]);
  const { id, code, variants } = await addProduct(shop);
  expect(await problemsOf('PATCH', `/staff/products/${id}`, { code: 'sof-01' })).toEqual({
    code: 'alreadyUsed',
  });
  expect(
    await problemsOf('PATCH', `/staff/variants/${variants[0].id}`, { sku: 'sof-01-01' }),
  ).toEqual({ sku: 'alreadyUsed' });
  expect(
    await problemsOf('PATCH', `/staff/products/${id}`, { code: code.toLowerCase() }),
  ).toBeUndefined();
});

it('wants a price before discount to be above the price', async () => {
  const { id, variants } = await addProduct(shop);
  const low = { compareAtCents: 10_000 };
  expect(
    await problemsOf('POST', `/staff/products/${id}/variants`, variantInput(low)),
  ).toHaveProperty('compareAtCents');
  expect(await problemsOf('PATCH', `/staff/variants/${variants[0].id}`, low)).toHaveProperty(
    'compareAtCents',
  );
});

it('says what a variant would cost without each of its sales', async () => {
  const { id } = await stocked(1);
  for (const cents of [7000, 8000])
    await shop.staff.post('/staff/flash-sales', saleInput(id, cents, Date.now() - 1000));
  const { items } = await shop.staff.get('/staff/flash-sales');
  expect(items.filter(({ variantId }) => variantId === id)).toMatchObject([
    { salePriceCents: 8000, priceWithoutCents: 7000 },
    { salePriceCents: 7000, priceWithoutCents: 8000 },
  ]);
});
