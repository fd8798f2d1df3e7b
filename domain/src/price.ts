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
