import { damascusDay, DAY, HOUR } from '@showroom/domain/time';
import { afterAll, describe, expect, test } from 'vitest';
import { expectBooksToBalance } from '../../__tests__/books';
import { balanceOf, buyerWithPoints, placeOrder, setStock, toHoms } from '../../__tests__/buying';
import { withKey } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';
import { quoted, swap } from './changing';

const shop = useShop();
afterAll(() => expectBooksToBalance(shop));

const [RED, BLUE] = ['CSH-01-01', 'CSH-01-02'];
const reason = 'بطلب من الزبون';

const setPrice = async (sku, priceCents) =>
  shop.staff.patch(`/staff/variants/${(await shop.variant(sku)).id}`, { priceCents });

/** Four red cushions at $15, paid for. A blue one costs `blueCents`, and five are on sale. */
async function paidOrder({ blueCents = 2000, ...more } = {}) {
  await setPrice(RED, 1500);
  await setPrice(BLUE, blueCents);
  await setStock(shop, RED, 10);
  await setStock(shop, BLUE, 5);
  const order = await placeOrder(shop, { as: await shop.signIn(), buy: { [RED]: 4 }, ...more });
  await order.pay();
  return order;
}

const keep = (order, qty, more?) => ({ lines: [{ lineId: order.lines[0].id, qty, ...more }] });
const change = async (order, wish, as = order.buyer) =>
  as.post(`${order.path}/change`, await quoted(order, wish, as));
const refusal = (order, body, as = order.buyer) => as.refusal(`${order.path}/change`, body);
const stocks = async () => [await shop.stockOf(RED), await shop.stockOf(BLUE)];

describe('the pieces', () => {
  test('a dearer swap asks for the difference, and paying it confirms the order again', async () => {
    const order = await paidOrder();
    await setPrice(RED, 9900);
    passTime(47 * HOUR);
    const wish = await swap(shop, order, BLUE, 1);
    expect(await order.buyer.post(`${order.path}/change/quote`, wish)).toEqual({
      totalCents: 6500,
      dueCents: 500,
      refundCents: 0,
      pointsRestored: 0,
    });
    expect(await stocks()).toEqual([6, 5]);

    const changed = await change(order, wish);
    expect(changed).toMatchObject({
      ...{ status: 'pending_payment', dueCents: 500, revision: 1 },
      lines: [
        { id: order.lines[0].id, sku: RED, qty: 3, unitPriceCents: 1500 },
        {
          sku: BLUE,
          qty: 1,
          unitPriceCents: 2000,
          imageKey: (await shop.variant(BLUE)).imageKeys[0],
        },
      ],
    });
    expect(Date.parse(changed.paymentDeadline) - Date.now()).toBeGreaterThan(11.9 * HOUR);
    expect(changed.timeline.find(({ step }) => step === 'changed_by_buyer').change).toMatchObject({
      pieces: [{ qty: 1, from: { sku: RED }, to: { sku: BLUE } }],
      totalCents: { from: 6000, to: 6500 },
    });
    expect(await stocks()).toEqual([7, 4]);

    passTime(2 * DAY);
    await shop.sweep();
    expect((await order.read()).actions).toEqual(
      expect.arrayContaining(['pay', 'change', 'cancel']),
    );
    expect(await order.pay()).toMatchObject({ status: 'confirmed', paidCents: 6500 });
  });

  test('a refund from one change is withdrawn by the next, and covering money confirms', async () => {
    const order = await paidOrder({ blueCents: 3000 });
    const fewer = await change(order, keep(order, 2));
    expect(fewer).toMatchObject({
      status: 'confirmed',
      refunds: [{ amountCents: 3000, cause: 'change' }],
    });
    const dearer = await change(order, await swap(shop, fewer, BLUE, 2));
    expect(dearer).toMatchObject({ status: 'confirmed', dueCents: 0, refunds: [] });

    const short = await placeOrder(shop, { as: await shop.signIn(), buy: { [RED]: 2 } });
    await short.pay(1500);
    expect(await change(short, keep(short, 1))).toMatchObject({ status: 'confirmed', refunds: [] });
  });

  test('points that no longer fit come back once, and history names the order', async () => {
    const buyer = await buyerWithPoints(shop, 1200);
    const order = await paidOrder({ as: buyer, pointsUsed: 1200 });
    expect(await change(order, keep(order, 3))).toMatchObject({
      pointsUsed: 900,
      totalCents: 3600,
      refunds: [{ amountCents: 1200 }],
    });
    expect((await buyer.get('/points')).items[0]).toMatchObject({
      delta: 300,
      orderId: order.id,
      orderNumber: order.number,
    });
    await buyer.post(`${order.path}/cancel`, {});
    expect(await balanceOf(buyer)).toBe(1200);
  });

  test('a removed unit takes its share of an allowance', async () => {
    const order = await paidOrder();
    await shop.staff.post(`/staff${order.path}/allowance`, { amountCents: 400, reason });
    const { allowanceCents, refunds } = await change(order, keep(order, 3));
    expect([allowanceCents, refunds.map(({ amountCents }) => amountCents)]).toEqual([
      300,
      [400, 1400],
    ]);
  });

  test('so does a swapped one, and the timeline says so', async () => {
    const order = await paidOrder();
    await shop.staff.post(`/staff${order.path}/allowance`, { amountCents: 400, reason });
    const { allowanceCents, timeline } = await change(order, await swap(shop, order, BLUE, 4));
    expect(allowanceCents).toBe(0);
    expect(timeline.find(({ change }) => change).change.allowanceLostCents).toBe(400);
  });

  test('what cannot be done, or is no longer as shown, changes nothing', async () => {
    const order = await paidOrder();
    const before = await order.read();
    const shown = await quoted(order, await swap(shop, order, BLUE, 4));
    const { expectedTotalCents, ...unquoted } = shown;
    expect(await refusal(order, unquoted)).toBe('invalid');
    expect(await refusal(order, { ...shown, expectedDueCents: 1 })).toBe('price_changed');
    expect(await refusal(order, { ...shown, revision: 1 })).toBe('price_changed');
    for (const wish of [keep(order, 0), keep(order, 5), await swap(shop, order, 'RUG-01-01', 1)]) {
      expect(await refusal(order, { ...wish, expectedTotalCents })).toBe('invalid');
    }
    await setPrice(BLUE, 2100);
    expect(await refusal(order, shown)).toBe('price_changed');
    await setStock(shop, BLUE, 3);
    expect(await refusal(order, shown)).toBe('quantity_unavailable');
    expect(await change(order, keep(order, 4))).toEqual(await order.buyer.get(order.path));
    expect(await order.read()).toEqual(before);
    expect(await stocks()).toEqual([6, 3]);
  });

  test('a repeated key makes one change', async () => {
    const order = await paidOrder();
    const [body, key] = [await quoted(order, await swap(shop, order, BLUE, 1)), withKey()];
    const send = () => order.buyer.post(`${order.path}/change`, body, key);
    const [first, second] = await Promise.all([send(), send()]);
    expect(second).toEqual(first);
    expect([(await order.read()).revision, await stocks()]).toEqual([1, [7, 4]]);
  });
});

describe('the place', () => {
  test('the fee changes only with the governorate or the fulfilment', async () => {
    const { address } = await toHoms(shop);
    const order = await paidOrder(await toHoms(shop));
    const homs = `/staff/governorates/${address.governorateId}`;
    await shop.staff.patch(homs, { deliveryFeeCents: 4000, active: false });
    expect(
      await order.buyer.post(`${order.path}/change`, { address: { ...address, street: 'الغوطة' } }),
    ).toMatchObject({ deliveryFeeCents: 1500, address: { street: 'الغوطة' }, refunds: [] });

    const showroomId = (await shop.anyone.get('/showrooms')).items[0].id;
    expect(await refusal(order, { showroomId })).toBe('invalid');
    expect(await refusal(order, { fulfilment: 'pickup' })).toBe('invalid');
    expect(await change(order, { fulfilment: 'pickup', showroomId })).toMatchObject({
      address: null,
      deliveryFeeCents: 0,
      refunds: [{ amountCents: 1500 }],
    });
    expect(await refusal(order, { fulfilment: 'delivery', address })).toBe('invalid');

    await shop.staff.patch(homs, { active: true });
    const { id: addressId } = await order.buyer.post('/me/addresses', address);
    expect(await change(order, { fulfilment: 'delivery', addressId })).toMatchObject({
      showroom: null,
      deliveryFeeCents: 4000,
      dueCents: 2500,
      refunds: [],
    });
    await shop.staff.patch(homs, { deliveryFeeCents: 1500 });
  });

  test('a delivery day outlasts a corrected street, and not a pickup', async () => {
    const { address } = await toHoms(shop);
    const order = await paidOrder(await toHoms(shop));
    const day = damascusDay(Date.now() + DAY);
    await shop.staff.post(`/staff${order.path}/delivery-day`, { day });
    const corrected = await change(order, { address: { ...address, street: 'الغوطة' } });
    expect(corrected.delivery.day).toBe(day);
    const showroomId = (await shop.anyone.get('/showrooms')).items[0].id;
    expect((await change(order, { fulfilment: 'pickup', showroomId })).delivery).toBeNull();
  });

  test('an order that was ready for pickup is prepared again for delivery', async () => {
    const order = await paidOrder();
    await order.move('preparing');
    await order.move('ready_for_pickup');
    expect(await change(order, { ...(await toHoms(shop)), reason }, shop.staff)).toMatchObject({
      status: 'preparing',
      dueCents: 1500,
    });
    await order.move('out_for_delivery');
    expect(await refusal(order, { ...keep(order, 1), reason }, shop.staff)).toBe('wrong_status');
  });
});

describe('who may', () => {
  test('a guest’s token is enough until money is at stake', async () => {
    const order = await placeOrder(shop, { buy: { [RED]: 3 } });
    expect((await change(order, keep(order, 2))).lines[0].qty).toBe(2);
    await order.pay();
    const body = await quoted(order, keep(order, 1));
    expect(await refusal(order, body)).toBe('sign_in_required');
    expect(await refusal(order, body, await shop.signIn())).toBe('not_found');
    const account = await shop.signIn(order.contactPhone);
    expect(await refusal(order, body, account.with(order.buyer.headers))).toBeUndefined();
  });

  test('staff change later than the buyer, with a reason, and may keep units off sale', async () => {
    const order = await paidOrder();
    const broken = { ...keep(order, 3, { restock: false }), expectedTotalCents: 4500 };
    expect(await refusal(order, broken)).toBe('forbidden');
    expect((await order.move('preparing')).actions).not.toContain('change');
    expect(await refusal(order, { ...broken, ...keep(order, 3) })).toBe('wrong_status');
    expect(await refusal(order, broken, shop.staff)).toBe('invalid');

    const changed = await shop.staff.post(`${order.path}/change`, { ...broken, reason });
    expect(changed).toMatchObject({ status: 'preparing', refunds: [{ amountCents: 1500 }] });
    expect(changed.timeline.at(-2)).toMatchObject({
      step: 'changed_by_staff',
      note: reason,
      staffName: expect.any(String),
    });
    expect(await stocks()).toEqual([6, 5]);
  });

  test('a step from a page that predates a change is refused', async () => {
    const order = await paidOrder({ blueCents: 1500 });
    await change(order, await swap(shop, order, BLUE, 4));
    const step = (more) =>
      shop.staff.refusal(`/staff${order.path}/status`, { status: 'preparing', ...more });
    expect(await step({ revision: 0 })).toBe('wrong_status');
    expect(await step({ revision: 1 })).toBeUndefined();
  });

  test('a buyer makes 20 changes to an order in a day', async () => {
    const order = await paidOrder(await toHoms(shop));
    const { address } = await toHoms(shop);
    const move = (number, as?, more?) =>
      refusal(order, { address: { ...address, street: `شارع ${number}` }, ...more }, as);
    for (let number = 1; number <= 20; number++) expect(await move(number)).toBeUndefined();
    expect(await move(21)).toBe('too_many_attempts');
    expect(await move(21, shop.staff, { reason })).toBeUndefined();
    passTime(DAY);
    expect(await move(22)).toBeUndefined();
  });

  test('a new name counts as a change, also beside a place that stays', async () => {
    const order = await paidOrder();
    const rename = (number) =>
      refusal(order, { fulfilment: 'pickup', contactName: `زبون ${number}` });
    for (let number = 1; number <= 20; number++) expect(await rename(number)).toBeUndefined();
    expect(await rename(21)).toBe('too_many_attempts');
  });
});
