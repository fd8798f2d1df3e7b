import { HOUR } from '@showroom/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectBooksToBalance } from '../../__tests__/books';
import { checkoutFor, placeOrder, setStock } from '../../__tests__/buying';
import { newAddress, newPhone, withKey } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const SKU = 'CSH-01-01';
const reason = 'طلبات وهمية';
const pathOf = (phone) => `/staff/blocked/${encodeURIComponent(phone)}`;
const statusesOf = (orders) => Promise.all(orders.map(async (one) => (await one.read()).status));

async function refusalOf(buyer, qty, more?) {
  return buyer.refusal('/orders', await checkoutFor(shop, buyer, { [SKU]: qty }, more), withKey());
}

beforeAll(() => setStock(shop, SKU, 1000));
afterAll(() => expectBooksToBalance(shop));

test('a block clears what is unpaid and holds no money, and bars the phone until lifted', async () => {
  const account = await shop.signIn();
  const { phone } = account;
  const [paid, short, reviewed] = [
    await placeOrder(shop, { as: account }),
    await placeOrder(shop, { as: account }),
    await placeOrder(shop, { as: account, contactPhone: newPhone() }),
  ];
  const [asGuest, stranger] = [
    await placeOrder(shop, { contactPhone: phone }),
    await placeOrder(shop),
  ];
  await Promise.all([paid.pay(), short.pay(100), reviewed.prove()]);
  const stock = await shop.stockOf(SKU);

  const { cancelledOrderIds } = await shop.staff.put(pathOf(phone), { reason });
  expect(cancelledOrderIds.toSorted()).toEqual([reviewed.id, asGuest.id].toSorted());
  expect(await statusesOf([paid, short, reviewed, asGuest, stranger])).toEqual([
    ...['confirmed', 'pending_payment', 'cancelled', 'cancelled', 'pending_payment'],
  ]);
  expect(await shop.stockOf(SKU)).toBe(stock + 4);
  expect((await shop.staff.get('/staff/proofs')).items).toEqual([]);
  expect((await shop.staff.get('/staff/blocked')).items).toMatchObject([{ phone, reason }]);

  const tries = () =>
    Promise.all([
      refusalOf(account, 1, { contactPhone: newPhone() }),
      refusalOf(shop.anyone, 1, { contactPhone: phone }),
    ]);
  expect(await tries()).toEqual(['forbidden', 'forbidden']);
  await shop.staff.delete(pathOf(phone), { reason });
  expect(await tries()).toEqual([undefined, undefined]);
});

test(
  'an order placed as its phone is blocked is refused, or cancelled',
  { repeats: 4 },
  async () => {
    const contactPhone = newPhone();
    const checkout = await checkoutFor(shop, shop.anyone, { [SKU]: 1 }, { contactPhone });
    const [placed, { cancelledOrderIds }] = await Promise.all([
      shop.anyone.call('POST', '/orders', checkout, withKey()),
      shop.staff.put(pathOf(contactPhone), { reason }),
    ]);
    expect(cancelledOrderIds).toEqual(placed.code === 'forbidden' ? [] : [placed.body.id]);
  },
);

test('many orders are cancelled at once, but none that was paid meanwhile', async () => {
  const orders = [await placeOrder(shop), await placeOrder(shop), await placeOrder(shop)];
  await Promise.all([orders[1].prove(), orders[2].pay()]);
  const orderIds = orders.map(({ id }) => id);
  await shop.staff.post('/staff/orders/cancel-unpaid', { orderIds, reason });
  expect(await statusesOf(orders)).toEqual(['cancelled', 'cancelled', 'confirmed']);
});

test('the unpaid list says which orders share a network, and never which network', async () => {
  const guest = shop.anyone.with({ 'x-forwarded-for': newAddress() });
  const ofAccount = await placeOrder(shop, { as: await shop.signIn() });
  const [one, two] = [await placeOrder(shop, { as: guest }), await placeOrder(shop, { as: guest })];
  const [elsewhere, short] = [await placeOrder(shop), await placeOrder(shop)];
  await Promise.all([two.prove({ reference: 'AAAA' }), short.pay(100)]);
  const { items } = await shop.staff.get('/staff/unpaid?limit=4');
  expect(items).toMatchObject([
    { id: elsewhere.id, network: expect.any(Number) },
    { id: two.id, underReview: true, reference: 'AAAA' },
    { id: one.id, underReview: false, reference: null, network: items[1].network },
    { id: ofAccount.id, network: null },
  ]);
  expect(items[0].network).not.toBe(items[1].network);
});

test('guests at one address hold 60 unpaid units, those under review too', async () => {
  const guest = shop.anyone.with({ 'x-forwarded-for': newAddress() });
  const order = (qty) => placeOrder(shop, { as: guest, buy: { [SKU]: qty } });
  const [reviewed, paid] = [await order(20), await order(20)];
  await reviewed.prove();
  const atOnce = await Promise.all([20, 20, 20].map((qty) => refusalOf(guest, qty)));
  expect(atOnce.filter(Boolean)).toEqual(['sign_in_required', 'sign_in_required']);
  expect(await refusalOf(guest, 1)).toBe('sign_in_required');
  expect(await refusalOf((await shop.signIn()).with(guest.headers), 1)).toBeUndefined();

  await paid.pay();
  await order(20);
  passTime(48 * HOUR);
  const later = [await refusalOf(guest, 20), await refusalOf(guest, 20), await refusalOf(guest, 1)];
  expect(later).toEqual([undefined, undefined, 'sign_in_required']);
});
