import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

import { addToCart, useCart } from '@/stores/cart';

import { api } from '../api';
import { refillCart } from '../orderAgain';
import { keepPricesFresh } from '../prices';
import { queryClient } from '../queryClient';

const HOUR = 3_600_000;
const plain = (priceCents) => ({ priceCents, compareAtCents: null, saleEndsAt: null });
const onSale = (endsIn) => ({
  priceCents: 190,
  compareAtCents: 350,
  saleEndsAt: new Date(Date.now() + endsIn).toISOString(),
  afterSale: [{ priceCents: 290, compareAtCents: 350, saleEndsAt: null }],
});
const answer = (queryKey, data) => queryClient.fetchQuery({ queryKey, queryFn: async () => data });

beforeAll(() => jest.useFakeTimers());
let stop;
beforeEach(() => void (stop = keepPricesFresh()));
afterEach(() => {
  stop();
  queryClient.clear();
});

test("a product page's price reaches the listing, favourites and the cart, and nothing else moves", async () => {
  const [rug, lamp] = [
    { variantId: 'rug', stock: 1, ...plain(100) },
    { variantId: 'lamp', ...plain(7) },
  ];
  await answer(['catalogue', 'listing'], { pages: [{ items: [{ id: 'product', ...rug }, lamp] }] });
  await answer(['account', 'favourites'], [rug]);
  addToCart(rug, 1);
  await answer(['catalogue', 'product'], { variants: [{ id: 'rug', ...plain(120) }] });

  const { items } = queryClient.getQueryData(['catalogue', 'listing']).pages[0];
  expect(items[0]).toMatchObject({ id: 'product', priceCents: 120 });
  expect(items[1]).toBe(lamp);
  expect(queryClient.getQueryData(['account', 'favourites'])).toMatchObject([plain(120)]);
  expect(useCart.getState().lines).toMatchObject([plain(120)]);
});

test("ordering again puts today's price in the cart, not one seen earlier", async () => {
  const sofa = { variantId: 'sofa', stock: 1 };
  await answer(['account', 'favourites'], [{ ...sofa, ...plain(100) }]);
  jest.spyOn(api, 'get').mockResolvedValueOnce({ items: [{ ...sofa, ...plain(120) }] });
  await refillCart([{ variantId: 'sofa', qty: 1 }]);
  expect(useCart.getState().lines).toContainEqual(
    expect.objectContaining({ ...sofa, ...plain(120) }),
  );
});

test.each([
  ['that a screen already waits for', true],
  ['that no screen has asked for', false],
])('a stored page %s opens without the sales that have ended', (variantId, awaited) => {
  const queryKey = ['catalogue', 'home'];
  if (awaited) queryClient.getQueryCache().build(queryClient, { queryKey });
  const earlier = new QueryClient();
  const [ended, running] = [
    { variantId, ...onSale(-1) },
    { variantId: `${variantId}2`, ...onSale(HOUR) },
  ];
  earlier.setQueryData(queryKey, [ended, running]);
  hydrate(queryClient, dehydrate(earlier));

  const prices = () => queryClient.getQueryData(queryKey).map(({ priceCents }) => priceCents);
  expect(prices()).toEqual([290, 190]);
  jest.advanceTimersByTime(HOUR);
  expect(prices()).toEqual([290, 290]);
});
