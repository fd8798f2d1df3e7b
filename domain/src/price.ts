export interface Sale {
  salePriceCents: number;
  startsAt: number;
  endsAt: number;
}

export interface ListedPrice {
  priceCents: number;
  compareAtCents: number | null;
}

export interface PriceNow extends ListedPrice {
  saleEndsAt: number | null;
  /** The next start or end of a sale: until then this answer holds. */
  changesAt: number | null;
}

/** The price charged at an instant. The lowest of those that apply wins. */
export function priceAt(listed: ListedPrice, sales: readonly Sale[], at: number): PriceNow {
  let best: Sale | undefined;
  let changesAt = Infinity;
  for (const sale of sales) {
    if (at >= sale.endsAt || sale.salePriceCents >= listed.priceCents) continue;
    const running = at >= sale.startsAt;
    changesAt = Math.min(changesAt, running ? sale.endsAt : sale.startsAt);
    if (running && (!best || beats(sale, best))) best = sale;
  }
  const priceCents = best?.salePriceCents ?? listed.priceCents;
  const usualCents = Math.max(listed.priceCents, listed.compareAtCents ?? 0);
  return {
    priceCents,
    compareAtCents: usualCents > priceCents ? usualCents : null,
    saleEndsAt: best?.endsAt ?? null,
    changesAt: changesAt === Infinity ? null : changesAt,
  };
}

function beats(sale: Sale, other: Sale): boolean {
  return (other.salePriceCents - sale.salePriceCents || sale.endsAt - other.endsAt) > 0;
}

/** A price as the API gives it. */
export interface ShownPrice extends ListedPrice {
  saleEndsAt: string | null;
  /** What follows `saleEndsAt`, each price until its own end. */
  afterSale?: Omit<ShownPrice, 'afterSale'>[];
}

/** The prices that follow as the running sales end. A sale that has yet to start stays secret. */
export function pricesAfterSale(
  listed: ListedPrice,
  sales: readonly Sale[],
  at: number,
): ShownPrice['afterSale'] {
  const started = sales.filter(({ startsAt }) => startsAt <= at);
  const prices = [];
  for (let end = priceAt(listed, started, at).saleEndsAt; end !== null;) {
    const { priceCents, compareAtCents, saleEndsAt } = priceAt(listed, started, end);
    end = saleEndsAt;
    prices.push({
      priceCents,
      compareAtCents,
      saleEndsAt: end === null ? null : new Date(end).toISOString(),
    });
  }
  return prices.length > 0 ? prices : undefined;
}

/** What an earlier answer says of the price at a later instant: the same object, if it still holds. */
export function priceLater(price: ShownPrice, at: number): ShownPrice {
  if (price.saleEndsAt === null || at < Date.parse(price.saleEndsAt)) return price;
  // Answers stored by version 1 know only the struck price.
  const struck = { priceCents: price.compareAtCents ?? price.priceCents, compareAtCents: null };
  const [next = { ...struck, saleEndsAt: null }, ...rest] = price.afterSale ?? [];
  return priceLater({ ...next, afterSale: rest.length > 0 ? rest : undefined }, at);
}

/**
 * A struck-through price that staff enter, in a form or a sheet, is above the price. A price may
 * later rise past it, which only ends the discount.
 */
export const isFairComparison = ({ priceCents, compareAtCents }: ListedPrice) =>
  compareAtCents === null || compareAtCents > priceCents;
