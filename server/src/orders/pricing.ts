import type { Quote } from '@showroom/domain/api/checkout';
import { LIMITS } from '@showroom/domain/limits';
import { sumQuantities, totalsOf, valueOfLines } from '@showroom/domain/totals';
import { variantsForSale, type Catalogue, type VariantForSale } from '../catalogue';
import type { Sql } from '../database';
import { invalid } from '../refusal';

export type PricedLine = VariantForSale & { qty: number };

/** One line for each variant, in the buyer's order, at the price charged now. */
export async function priceLines(
  db: Sql,
  lines: { variantId: string; qty: number }[],
  lock?: 'lock',
): Promise<PricedLine[]> {
  const quantities = sumQuantities(lines, (line) => line.variantId);
  const variants = await variantsForSale(db, [...quantities.keys()], lock);
  return [...quantities].map(([variantId, qty]) => {
    const variant = variants.find((candidate) => candidate.variantId === variantId);
    if (!variant) throw invalid('lines', 'unknown', `No such variant: ${variantId}`);
    if (qty > LIMITS.lineQty) {
      throw invalid('lines', 'outOfRange', `At most ${LIMITS.lineQty} of one variant`);
    }
    return { qty, ...variant };
  });
}

/** What an order keeps of a variant: its words, its price and its picture as they are now. */
export function pictured(catalogue: Catalogue, { stock, ...variant }: VariantForSale) {
  return { imageKey: catalogue.summaryOf(variant.variantId)?.imageKey ?? null, ...variant };
}

export function quoteOf(
  lines: PricedLine[],
  deliveryFeeCents: number,
  points: { wanted: number; balance: number },
): Quote {
  return {
    ...totalsOf(valueOfLines(lines), deliveryFeeCents, points),
    lines: lines.map(({ variantId, qty, unitPriceCents, stock }) => ({
      variantId,
      qty,
      unitPriceCents,
      stock,
    })),
  };
}
