import { randomUUID } from 'node:crypto';
import { HOUR, DAY } from '@showroom/domain/time';
import { describe, expect, test, vi } from 'vitest';
import { balanceOf, checkoutFor, placeOrder, setStock, toHoms } from '../../__tests__/buying';
import { newPhone, POINTS_PHONE, withKey } from '../../__tests__/client';
import { passTime, setTime, useShop } from '../../__tests__/harness';
import * as secrets from '../../secrets';

const shop = useShop();
const guestCheckout = (buy, more?) => checkoutFor(shop, shop.anyone, buy, more);
const send = (checkout, headers = withKey()) =>
  shop.anyone.call('POST', '/orders', checkout, headers);

describe('pricing', () => {
  test('pickup is free, and Homs adds exactly $15.00', async () => {
    const pickup = await placeOrder(shop, { buy: { 'RUG-01-03': 1 } });
    const delivery = await placeOrder(shop, { buy: { 'RUG-01-03': 1 }, ...(await toHoms(shop)) });
    expect(pickup).toMatchObject({ deliveryFeeCents: 0, totalCents: 40000, dueCents: 40000 });
    expect(delivery).toMatchObject({ deliveryFeeCents: 1500, totalCents: 41500 });
    expect(pickup.number).toMatch(/^[A-HJ-NP-Z]-\d{6}$/);
    expect(await shop.stockOf('RUG-01-03')).toBe(6);
  });

  test('the answer to placing is the order as it is read later', async () => {
    const { accessToken, ...placed } = (
      await send(await guestCheckout({ 'VAS-01-01': 1, 'BED-02-01': 1 }))
    ).body;
    expect(
      await shop.anyone.get(`/orders/${placed.id}`, undefined, { 'x-order-token': accessToken }),
    ).toEqual(placed);
    expect(placed.lines.map((line) => line.unitPriceCents)).toEqual([1999, 19900]);
  });

  test('an order whose number is taken gets another, and its lines once', async () => {
    const first = await placeOrder(shop, { buy: { 'VAS-01-01': 1 } });
    const checkout = await guestCheckout({ 'VAS-01-01': 2 });
    const [letter, digits] = first.number.split('-');
    const drawn = vi.spyOn(secrets, 'randomText');
    drawn.mockReturnValueOnce(letter).mockReturnValueOnce(digits);
    const { id, number, accessToken } = (await send(checkout)).body;
    expect(drawn).toHaveBeenCalledTimes(4);
    drawn.mockRestore();
    expect(number).not.toBe(first.number);
    const second = await shop.anyone.get(`/orders/${id}`, undefined, {
      'x-order-token': accessToken,
    });
    expect(second.lines.map((line) => line.qty)).toEqual([2]);
    expect((await first.read()).lines.map((line) => line.qty)).toEqual([1]);
  });

  test('a changed price creates nothing and says what it is now', async () => {
    const checkout = await guestCheckout({ 'TBL-03-01': 1 });
    await shop.staff.patch(`/staff/variants/${checkout.lines[0].variantId}`, { priceCents: 23000 });
    expect((await send(checkout)).body.error).toMatchObject({
      code: 'price_changed',
      details: { totalCents: 23000, lines: [{ unitPriceCents: 23000 }] },
    });
    expect(await shop.stockOf('TBL-03-01')).toBe(6);
  });

  test('an order keeps its own copy of names, prices and fee', async () => {
    const homs = await toHoms(shop);
    const order = await placeOrder(shop, { buy: { 'SHF-01-01': 1 }, ...homs });
    const before = await order.read();
    await shop.staff.patch(`/staff/variants/${order.lines[0].variantId}`, {
      priceCents: 1,
      colour: 'زيتي',
    });
    await shop.staff.patch(`/staff/products/${order.lines[0].productId}`, { nameAr: 'اسم آخر' });
    await shop.staff.patch(`/staff/governorates/${homs.address.governorateId}`, {
      deliveryFeeCents: 9900,
    });
    expect(await order.read()).toEqual(before);
  });

  test('points: capped in a quote, refused above the cap, and only in hundreds', async () => {
    const buyer = await shop.signIn(POINTS_PHONE);
    const checkout = await checkoutFor(shop, buyer, { 'CSH-01-01': 2 }, { pointsUsed: 900 });
    expect(await buyer.post('/orders/quote', checkout)).toMatchObject({
      maxPoints: 600,
      pointsUsed: 600,
      totalCents: 2400,
    });
    expect(await buyer.refusal('/orders', checkout, withKey())).toBe('points_unavailable');
    expect(await buyer.refusal('/orders', { ...checkout, pointsUsed: 550 }, withKey())).toBe(
      'invalid',
    );
    expect((await send({ ...checkout, pointsUsed: 600 })).code).toBe('points_unavailable');
    await buyer.post('/orders', { ...checkout, pointsUsed: 600 }, withKey());
    expect(await balanceOf(buyer)).toBe(300);
  });
});

describe('stock', () => {
  test('two lines of one variant are summed before they are checked', async () => {
    const checkout = await guestCheckout({ 'RUG-01-01': 2 });
    const { body } = await send({
      ...checkout,
      lines: [...checkout.lines, ...checkout.lines],
      expectedTotalCents: 160000,
    });
    expect(body.error).toMatchObject({
      code: 'quantity_unavailable',
      message: 'quantity no longer available',
      details: { lines: [{ variantId: checkout.lines[0].variantId, stock: 3 }] },
    });
    expect(await shop.stockOf('RUG-01-01')).toBe(3);
  });

  test('one short line takes nothing from the others', async () => {
    expect((await send(await guestCheckout({ 'RUG-03-01': 1, 'RUG-01-02': 1 }))).code).toBe(
      'quantity_unavailable',
    );
    expect(await shop.stockOf('RUG-03-01')).toBe(9);
  });

  test('an archived product cannot be ordered', async () => {
    const checkout = await guestCheckout({ 'DRS-01-01': 1 });
    await shop.staff.patch(`/staff/products/${(await shop.variant('DRS-01-01')).productId}`, {
      archived: true,
    });
    expect((await send(checkout)).code).toBe('quantity_unavailable');
  });
});

describe('idempotency', () => {
  test('a repeat gets the first answer, token included; another body conflicts', async () => {
    const checkout = await guestCheckout({ 'MAT-01-01': 1 });
    const key = withKey();
    const first = await send(checkout, key);
    const again = await send(checkout, key);
    expect([again.status, again.body]).toEqual([201, first.body]);
    expect((await send({ ...checkout, contactName: 'آخر' }, key)).code).toBe(
      'idempotency_conflict',
    );
    expect(await shop.stockOf('MAT-01-01')).toBe(8);
    const stored = JSON.stringify([
      await shop.db.sql.execute('select * from idempotency_keys'),
      await shop.db.sql.execute('select * from orders'),
    ]);
    expect(stored).toContain(first.body.number);
    expect(stored).not.toContain(first.body.accessToken);
    expect(stored).not.toContain(key['idempotency-key']);
  });

  test('the key is required, and a refused request does not use it up', async () => {
    const checkout = await guestCheckout({ 'MAT-01-02': 1 });
    const key = withKey();
    expect((await send(checkout, {})).code).toBe('invalid');
    expect((await send(checkout, withKey('short'))).code).toBe('invalid');
    expect((await send({ ...checkout, expectedTotalCents: 1 }, key)).code).toBe('price_changed');
    expect((await send(checkout, key)).status).toBe(201);
  });

  test("another account cannot collect an answer with someone's key", async () => {
    const [first, second] = [await shop.signIn(), await shop.signIn()];
    const checkout = await checkoutFor(shop, first, { 'MAT-01-03': 1 });
    const key = withKey();
    const ids = [
      await first.post('/orders', checkout, key),
      await second.post('/orders', checkout, key),
    ].map(({ id }) => id);
    expect(ids[0]).not.toBe(ids[1]);
  });
});

describe('limits', () => {
  test('a phone holds three unpaid guest orders, those under review included', async () => {
    const contactPhone = newPhone();
    const orders = [];
    for (let made = 0; made < 3; made++) orders.push(await placeOrder(shop, { contactPhone }));
    const proof = await orders[0].prove();
    const fourth = await guestCheckout(
      { 'CUR-01-01': 1 },
      { contactPhone: contactPhone.replace('+963', '0') },
    );
    expect((await send(fourth)).code).toBe('too_many_unpaid_orders');
    await shop.staff.post(`${proof}/approve`);
    expect((await send(fourth)).status).toBe(201);
  });

  test('an account holds ten', async () => {
    const as = await shop.signIn();
    for (let made = 0; made < 10; made++) await placeOrder(shop, { as });
    await expect(placeOrder(shop, { as })).rejects.toThrow('too_many_unpaid_orders');
  });

  test('a guest orders at most 20 units', async () => {
    await expect(placeOrder(shop, { buy: { 'CSH-01-02': 21 } })).rejects.toThrow(
      'sign_in_required',
    );
    expect((await placeOrder(shop, { buy: { 'CSH-01-02': 20 } })).totalCents).toBe(30000);
  });

  test('one network address places 30 guest orders an hour', async () => {
    await setStock(shop, 'CSH-01-03', 40);
    const checkout = await guestCheckout({ 'CSH-01-03': 1 });
    const another = () =>
      send(
        { ...checkout, contactPhone: newPhone() },
        { ...withKey(), 'x-forwarded-for': '198.19.0.1' },
      );
    const together = await Promise.all(Array.from({ length: 35 }, another));
    expect(together.filter(({ status }) => status === 201)).toHaveLength(30);
    const refused = await another();
    expect(refused.code).toBe('too_many_attempts');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);
    passTime(HOUR);
    expect((await another()).status).toBe(201);
  });

  test.each([
    ['lines', { lines: [] }],
    ['lines', { lines: [{ variantId: randomUUID(), qty: 1 }] }],
    ['contactPhone', { contactPhone: '011 2233445' }],
    ['contactName', { contactName: ' \u200f ' }],
    ['contactName', { contactName: 'ا'.repeat(101) }],
    ['showroomId', { showroomId: undefined }],
    ['address', { fulfilment: 'delivery' }],
    ['addressId', { fulfilment: 'delivery', addressId: randomUUID() }],
  ])('a bad %s is named', async (field, change) => {
    const { body } = await send({ ...(await guestCheckout({ 'CUR-01-03': 1 })), ...change });
    expect([body.error.code, Object.keys(body.error.details.fields)]).toEqual(['invalid', [field]]);
  });
});

test('a sale price holds to its last millisecond and not one longer', async () => {
  const { id } = await shop.variant('LMP-03-01');
  const endsAt = Date.now() + DAY;
  await shop.staff.post('/staff/flash-sales', {
    variantId: id,
    salePriceCents: 5000,
    startsAt: new Date(0).toISOString(),
    endsAt: new Date(endsAt).toISOString(),
  });
  setTime(endsAt - 1);
  const checkout = await guestCheckout({ 'LMP-03-01': 1 });
  expect((await send(checkout)).body.totalCents).toBe(5000);
  setTime(endsAt);
  expect((await send(checkout)).body.error.details.totalCents).toBe(8800);
});
