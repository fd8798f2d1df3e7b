import * as fc from 'fast-check';

import { changesIn } from '../cartLines';
import { cartFromVersion0, cartReducer, emptyCart } from '../cartReducer';

const variant = (variantId, stock = 3) => ({ variantId, stock, priceCents: 1000 });
const add = (variantId, qty, stock) => ({ type: 'add', variant: variant(variantId, stock), qty });
const setQty = (variantId, qty) => ({ type: 'setQty', variantId, qty });
const signIn = (ownerId = 'me', mergeKey = 'first') => ({ type: 'signedIn', ownerId, mergeKey });
const fetched = (lines) => ({
  type: 'fetched',
  lines: Object.entries(lines).map(([id, qty]) => ({ ...variant(id), qty })),
});
const described = (id, ...variants) => ({ type: 'described', variantIds: [id], variants });

const after = (...actions) => actions.reduce(cartReducer, emptyCart);
const quantities = (cart) => Object.fromEntries(cart.lines.map((l) => [l.variantId, l.qty]));

test('adding sums up to the stock, and adds nothing that is sold out', () => {
  expect(quantities(after(add('a', 2), add('a', 2), add('b', 1, 0)))).toEqual({ a: 3 });
});

test('a cart holds 50 lines and 999 of a variant', () => {
  const full = after(...Array.from({ length: 51 }, (_, id) => add(`${id}`, 1, 5000)));
  expect(full.lines).toHaveLength(50);
  expect(cartReducer(full, add('0', 2000, 5000)).lines[0].qty).toBe(999);
});

test('a line whose stock fell keeps its quantity until the buyer lowers it', () => {
  const short = after(add('a', 3), described('a', variant('a', 1)));
  expect(short.lines).toMatchObject([{ qty: 3, stock: 1 }]);
  expect(quantities(cartReducer(short, setQty('a', 2)))).toEqual({ a: 1 });
});

test('a variant that the shop no longer knows is sold out, and goes only when removed', () => {
  const gone = after(add('a', 2), described('a'), setQty('a', 1));
  expect(gone.lines).toMatchObject([{ qty: 2, stock: 0 }]);
  expect(cartReducer(gone, setQty('a', 0)).lines).toEqual([]);
});

test('the merge keeps its first key and lines, whatever happens before it is answered', () => {
  const cart = after(add('a', 2), signIn(), add('b', 1), signIn('me', 'second'));
  expect(cart.merge).toEqual({ key: 'first', lines: [{ variantId: 'a', qty: 2 }] });
  expect(cart.unsent).toEqual({ b: 1 });
});

test('the guest cart is merged only once', () => {
  expect(after(add('a', 2), signIn(), { type: 'merged' }, signIn()).merge).toBeNull();
});

test('after an expired session, another account gets what is on screen and none of the queue', () => {
  expect(
    after(signIn(), fetched({ b: 1 }), setQty('b', 0), add('a', 1), signIn('you')),
  ).toMatchObject({
    ownerId: 'you',
    merge: { lines: [{ variantId: 'a', qty: 1 }] },
    unsent: expect.not.objectContaining({ b: -1 }),
  });
});

test("changes made offline lie on top of the account's cart", () => {
  const before = [signIn(), fetched({ a: 1, b: 1, c: 1 }), setQty('a', 0), add('d', 2)];
  expect(quantities(after(...before, fetched({ a: 1, b: 3, e: 1 })))).toEqual({ b: 3, d: 2, e: 1 });
});

test('a change made while an earlier one was on its way is still to be sent', () => {
  const send = (key) => ({ type: 'sending', key });
  const cart = after(signIn(), add('a', 1), send('first'), setQty('a', 3), send('second'));
  expect(cart.sending).toEqual({ key: 'first', lines: [{ variantId: 'a', delta: 1 }] });
  expect(cart.unsent).toEqual({ a: 2 });
});

test('ordered units leave once, and the rest stay', () => {
  const ordered = {
    type: 'ordered',
    key: 'k',
    lines: [{ variantId: 'a', qty: 2 }],
    byAccount: true,
  };
  const cart = after(signIn(), fetched({ a: 2 }), setQty('a', 3), add('b', 1), ordered, ordered);
  expect(quantities(cart)).toEqual({ a: 1, b: 1 });
  expect(cart.unsent).toEqual({ a: 1, b: 1 });
});

test("the buyer's own edits are no news, and everything else is", () => {
  const own = [add('a', 1), add('b', 1), signIn(), setQty('b', 2), setQty('b', 1)];
  expect(changesIn(after(...own))).toEqual([]);
  expect(changesIn(after(...own, fetched({}), add('c', 1)))).toEqual([]);
  const dearer = described('a', { ...variant('a'), priceCents: 1200 });
  const cart = after(...own, fetched({ a: 2, c: 1 }), dearer);
  expect(changesIn(cart).map(({ kind, line, before }) => [kind, line.variantId, before])).toEqual([
    ['price', 'a', 1000],
    ['qty', 'a', 1],
    ['added', 'c', 0],
    ['removed', 'b', 1],
  ]);
  expect(changesIn(cartReducer(cart, { type: 'acknowledged', lines: cart.lines }))).toEqual([]);
});

test('quantities that version 1.0.0 had queued become differences', () => {
  const stored = { lines: fetched({ a: 3, c: 1 }).lines, ownerId: 'me', unsent: { a: 3, b: 0 } };
  const cart = cartReducer(cartFromVersion0(stored), fetched({ a: 1, b: 2, c: 2 }));
  expect(quantities(cart)).toEqual({ a: 3, c: 2 });
  expect(cart.unsent).toEqual({ a: 2, b: -2 });
});

test("replaying the queue makes the account's cart equal to the device's", () => {
  const id = fc.constantFrom('a', 'b', 'c');
  const edit = fc.oneof(
    fc.tuple(id, fc.integer({ min: 1, max: 5 })).map(([id, qty]) => add(id, qty)),
    fc.tuple(id, fc.nat(5)).map(([id, qty]) => setQty(id, qty)),
  );
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const cart = after(signIn(), fetched({ a: 2 }), ...edits);
      const onServer = Object.entries({ ...cart.unsent, a: 2 + (cart.unsent.a ?? 0) }).filter(
        ([, qty]) => qty > 0,
      );
      expect(Object.fromEntries(onServer)).toEqual(quantities(cart));
      expect(cart.lines.filter((line) => line.qty < 1 || line.qty > line.stock)).toEqual([]);
    }),
    { seed: 1 },
  );
});
