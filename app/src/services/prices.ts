/**
 * The one source of price freshness. Every answer that names a variant's price teaches it here,
 * and the newest is written into all else that the device holds: the cart, favourites and every
 * catalogue page. A sale's end is applied by the clock, so it needs no connection. Screens just
 * draw what their own query or the cart says.
 */
import type { VariantSummary } from '@showroom/domain/api/catalogue';
import type { Page } from '@showroom/domain/api/fields';
import { LIMITS } from '@showroom/domain/limits';
import { priceLater, type ShownPrice } from '@showroom/domain/price';
import { SECOND } from '@showroom/domain/time';
import type { Query } from '@tanstack/react-query';
import chunk from 'lodash/chunk';

import { changeCart, useCart } from '@/stores/cart';

import { api } from './api';
import { queryClient, rootOf } from './queryClient';
import { serverNow } from './serverClock';

/** A card, an offer, a favourite or a cart line; or a product's variant, which has only `id`. */
type Priced = ShownPrice & ({ variantId: string } | { id: string });

const known = new Map<string, ShownPrice>();
let firstSaleEnd = Infinity;

const variantIdOf = (item: Priced) => ('variantId' in item ? item.variantId : item.id);

const isSame = (a: ShownPrice, b: ShownPrice) =>
  a.priceCents === b.priceCents &&
  a.compareAtCents === b.compareAtCents &&
  a.saleEndsAt === b.saleEndsAt &&
  JSON.stringify(a.afterSale) === JSON.stringify(b.afterSale);

/** Replaces the priced things at any depth of an answer. What holds none that changed is kept. */
function mapPriced<Data>(data: Data, replace: (item: Priced) => Priced): Data {
  if (typeof data !== 'object' || data === null) return data;
  if ('saleEndsAt' in data) return replace(data as unknown as Priced) as Data;
  let copy: Data | undefined;
  for (const key of Object.keys(data) as (keyof Data)[]) {
    const part = mapPriced(data[key], replace);
    if (part === data[key]) continue;
    copy ??= (Array.isArray(data) ? [...data] : { ...data }) as Data;
    copy[key] = part;
  }
  return copy ?? data;
}

function remember(variantId: string, told: ShownPrice) {
  const { priceCents, compareAtCents, saleEndsAt, afterSale } = priceLater(told, serverNow());
  const price = { priceCents, compareAtCents, saleEndsAt, afterSale };
  known.set(variantId, price);
  if (saleEndsAt) firstSaleEnd = Math.min(firstSaleEnd, Date.parse(saleEndsAt));
  return price;
}

/** What was stored on the device is older than anything learnt since the app opened. */
function asKnown(item: Priced): Priced {
  const price = known.get(variantIdOf(item)) ?? remember(variantIdOf(item), item);
  return isSame(item, price) ? item : { ...item, ...price };
}

const holdsPrices = (query: Query) => rootOf(query) === 'catalogue' || rootOf(query) === 'account';

function repriceAnswer(query: Query) {
  const data = mapPriced(query.state.data, asKnown);
  // `setQueryData` would also make the rest of the answer pass for fresh.
  if (data !== query.state.data) query.setState({ data });
}

function repriceCart() {
  const before = useCart.getState().lines;
  const lines = mapPriced(before, asKnown);
  if (lines !== before) void changeCart({ type: 'repriced', lines });
}

function repriceAll() {
  queryClient.getQueryCache().findAll({ predicate: holdsPrices }).forEach(repriceAnswer);
  repriceCart();
}

/** Takes the prices of an answer that the shop has just given. True if any was news. */
export function learnPrices(answer: unknown): boolean {
  let news = false;
  mapPriced(answer, (item) => {
    const before = known.get(variantIdOf(item));
    const price = remember(variantIdOf(item), item);
    news ||= !isSame(price, item) || (!!before && !isSame(price, before));
    return item;
  });
  if (news) repriceAll();
  return news;
}

/** A new price can also change which variant a card shows, its place in a list, and the offers. */
const askAgain = () =>
  queryClient.invalidateQueries({ queryKey: ['catalogue'] }, { cancelRefetch: false });

/** Variants as the shop sells them now. One that it no longer knows is left out. */
export async function fetchVariants(variantIds: string[]): Promise<VariantSummary[]> {
  const pages = await Promise.all(
    chunk(variantIds, LIMITS.pageSize).map((id) =>
      api.get<Page<VariantSummary>>('/variants', { params: { id } }),
    ),
  );
  const variants = pages.flatMap(({ items }) => items);
  if (learnPrices(variants)) void askAgain();
  return variants;
}

function endSales() {
  if (serverNow() < firstSaleEnd) return;
  firstSaleEnd = Infinity;
  known.forEach((price, variantId) => remember(variantId, price));
  repriceAll();
  void askAgain();
}

/** Runs while the app is open. Returns the way to stop. */
export function keepPricesFresh(): () => void {
  const stopAnswers = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (!holdsPrices(query)) return;
    if (event.type === 'added') repriceAnswer(query);
    if (event.type !== 'updated') return;
    const { action } = event;
    if (action.type === 'success' && !action.manual) learnPrices(query.state.data);
    // The saved cache is restored with `setState` into queries that screens already wait for.
    else if (action.type === 'success' || action.type === 'setState') repriceAnswer(query);
  });
  const stopCart = useCart.subscribe(repriceCart);
  const clock = setInterval(endSales, SECOND);
  repriceAll();
  return () => {
    stopAnswers();
    stopCart();
    clearInterval(clock);
  };
}
