import type { ReturnedLine, returnInput, ReturnLine } from '@showroom/domain/api/returns';
import { unitsKept } from '@showroom/domain/books';
import { actionsAt } from '@showroom/domain/orderActions';
import { exchangePrice, joinAlike, planReturn, reasonOfLines } from '@showroom/domain/returns';
import { sumQuantities } from '@showroom/domain/totals';
import type * as z from 'zod';
import { variantsForSale, type Catalogue } from '../catalogue';
import { now, nowDate } from '../clock';
import type { Sql } from '../database';
import { attachPhotos } from '../media';
import {
  checkRefundTo,
  partOf,
  pictured,
  requireOwner,
  requireStep,
  requireStock,
  takeStep,
  takeUnits,
  type HeldOrder,
  type WholeOrder,
} from '../orders';
import { invalid, Refusal } from '../refusal';
import type { Viewer } from '../viewer';
import { unitsHeldBy } from './exchange';
import { returns } from './tables';

/** Staff may open a return after the buyer's seven days. */
export function requireReturnable(order: WholeOrder, byStaff: boolean): void {
  requireStep(order, 'return_requested');
  if (byStaff || actionsAt(order, now()).includes('return')) return;
  throw new Refusal('return_window_closed', 'Returns are accepted for 7 days after delivery');
}

/** The lines chosen, with those that are alike made one; or all that is left. */
function partsOf(order: WholeOrder, chosen?: ReturnLine[]): ReturnLine[] {
  if (!chosen) {
    return order.lines.filter(unitsKept).map((line) => ({ lineId: line.id, qty: unitsKept(line) }));
  }
  for (const [lineId, qty] of sumQuantities(chosen, ({ lineId }) => lineId)) {
    const line = order.lines.find(({ id }) => id === lineId);
    if (!line) throw invalid('lines', 'unknown', 'No such line on this order');
    if (qty > unitsKept(line)) throw invalid('lines', 'outOfRange', 'More than is left to return');
  }
  return joinAlike(chosen);
}

/** The return's lines, each exchange with a copy of its variant at the price that it will cost. */
export async function priceReturn(
  db: Sql,
  catalogue: Catalogue,
  order: WholeOrder,
  chosen?: ReturnLine[],
) {
  const parts = partsOf(order, chosen);
  const wantedIds = parts.flatMap(({ exchangeFor }) => exchangeFor ?? []);
  const variants = wantedIds.length > 0 ? await variantsForSale(db, wantedIds) : [];
  const lines = parts.map(({ lineId, qty, reason, exchangeFor }): ReturnedLine => {
    const part = { lineId, qty, reason: reason ?? undefined };
    if (!exchangeFor) return part;
    const line = partOf(order.lines, lineId);
    const variant = variants.find(({ variantId }) => variantId === exchangeFor);
    if (variant?.productId !== line.productId) {
      throw invalid('lines', 'unknown', 'Exchange only for a variant of the same product');
    }
    const { variantId, sku, colour, sizeLabel, fabric, imageKey } = pictured(catalogue, variant);
    const exchange = {
      ...{ variantId, sku, colour, sizeLabel, fabric, imageKey },
      unitPriceCents: exchangePrice(line, variantId, variant.unitPriceCents),
    };
    return { ...part, exchangeFor, exchange };
  });
  requireStock(variants, unitsHeldBy({ lines }));
  return { lines, quote: planReturn(order, lines).quote };
}

export async function requestReturn(
  order: HeldOrder,
  catalogue: Catalogue,
  viewer: Viewer,
  request: z.output<typeof returnInput>,
): Promise<void> {
  const { tx, staff, id: orderId } = order;
  const { refundTo } = request;
  if (!staff) requireOwner(viewer, order);
  requireReturnable(order, staff !== null);
  if (!staff) checkRefundTo(viewer, order, refundTo);
  if (staff && !request.reason) throw invalid('reason', 'required', 'Staff must give a reason');

  const { lines, quote } = await priceReturn(tx, catalogue, order, request.lines);
  const { dueCents, refundCents } = quote;
  const { expected = quote } = request;
  if (expected.dueCents !== dueCents || expected.refundCents !== refundCents) {
    throw new Refusal('price_changed', 'The amounts have changed', { dueCents, refundCents });
  }
  const held = unitsHeldBy({ lines });
  if (held.size > 0) await takeUnits(tx, held);
  const photoKeys = [...new Set(request.photoKeys)];
  await attachPhotos(tx, viewer, { keys: photoKeys, orderId, field: 'photoKeys' });
  const reason = request.reason ?? reasonOfLines(lines);
  await tx.insert(returns).values({
    ...{ orderId, lines, reason, photoKeys, refundTo, ...quote },
    status: 'requested',
    requestedBy: viewer.user?.id,
    requestedAt: nowDate(),
  });
  takeStep(order, 'return_requested', { note: reason, amountCents: refundCents });
}
