import { afterAll, describe, expect, test } from 'vitest';
import { expectBooksToBalance } from '../../__tests__/books';
import { checkoutFor, placeOrder, setStock } from '../../__tests__/buying';
import { withKey } from '../../__tests__/client';
import { POSTGRES, useShop } from '../../__tests__/harness';
import { quoted, swap } from './changing';

const shop = useShop();
afterAll(() => expectBooksToBalance(shop));

const [RED, BLUE] = ['CSH-01-01', 'CSH-01-02'];

// PGlite has one connection, so these only really race on PostgreSQL.
describe.each(POSTGRES ? [0, 1, 2, 3, 4, 5] : [0, 1])('round %i', (round) => {
  /** Each request's error code, or 'ok'. Each round, the other one is sent first. */
  async function race(...requests) {
    const inTurn = (items) => (round % 2 ? items.toReversed() : items);
    const sent = inTurn(requests).map(([client, ...rest]) => client.refusal(...rest));
    return inTurn(await Promise.all(sent)).map((code) => code ?? 'ok');
  }

  async function orderWithSwap(priceCents) {
    await shop.staff.patch(`/staff/variants/${(await shop.variant(BLUE)).id}`, { priceCents });
    await setStock(shop, BLUE, 1);
    const order = await placeOrder(shop, { as: await shop.signIn(), buy: { [RED]: 1 } });
    const body = await quoted(order, await swap(shop, order, BLUE, 1));
    return { order, change: [order.buyer, `${order.path}/change`, body] };
  }

  test('a change against "preparing" never has the old colour packed', async () => {
    const { order, change } = await orderWithSwap(1500);
    await order.pay();
    const codes = await race(change, [
      shop.staff,
      `/staff${order.path}/status`,
      { status: 'preparing', revision: 0 },
    ]);
    const { status, lines } = await order.read();
    expect([...codes, status, lines[0].sku]).toEqual(
      codes[0] === 'ok'
        ? ['ok', 'wrong_status', 'confirmed', BLUE]
        : ['wrong_status', 'ok', 'preparing', RED],
    );
  });

  test('a change against an approval leaves exactly the difference due', async () => {
    const { order, change } = await orderWithSwap(2000);
    const approval = [shop.staff, `${await order.prove()}/approve`, { receivedCents: 1500 }];
    expect(await race(change, approval)).toEqual(['ok', 'ok']);
    expect(await order.read()).toMatchObject({
      status: 'pending_payment',
      paidCents: 1500,
      dueCents: 500,
      refunds: [],
    });
  });

  test('a change against another buyer gives the last unit to one', async () => {
    const { order, change } = await orderWithSwap(1500);
    const checkout = await checkoutFor(shop, shop.anyone, { [BLUE]: 1 });
    const redBefore = await shop.stockOf(RED);
    const codes = await race(change, [shop.anyone, '/orders', checkout, withKey()]);
    expect([...codes, (await order.read()).lines[0].sku, await shop.stockOf(RED)]).toEqual(
      codes[0] === 'ok'
        ? ['ok', 'quantity_unavailable', BLUE, redBefore + 1]
        : ['quantity_unavailable', 'ok', RED, redBefore],
    );
    expect(await shop.stockOf(BLUE)).toBe(0);
  });
});
