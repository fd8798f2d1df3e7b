/** Makes the change that `plan.ts` works out: stock, lines, points and place, then the books. */
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { changeInput, ChangeQuote } from '@showroom/domain/api/changes';
import type { OrderChange } from '@showroom/domain/api/orders';
import { LIMITS } from '@showroom/domain/limits';
import { guestMayCancel } from '@showroom/domain/orderActions';
import { keepsFee, revisionOf } from '@showroom/domain/orderChange';
import { DAY } from '@showroom/domain/time';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { moveLockedStock, type Catalogue, type VariantForSale } from '../catalogue';
import { correctContact } from '../guests';
import { limitOf, spendAttempt } from '../limits';
import {
  pictured,
  requireOwner,
  settleOrder,
  takeStep,
  updateOrder,
  type HeldOrder,
  type WholeOrder,
} from '../orders';
import { orderLines } from '../orders/tables';
import { invalid, Refusal } from '../refusal';
import { lockPointsOf, restorePoints } from '../rewards';
import type { Viewer } from '../viewer';
import type { Place } from './place';
import { namesOnlyContact, requireChangeable, workOut, type WorkedOut } from './plan';

type ChangeRequest = z.output<typeof changeInput>;
type Line = WholeOrder['lines'][number];

const changesOf = limitOf('changes', LIMITS.changesPerOrderDay, DAY);

function requireAsShown(order: WholeOrder, request: ChangeRequest, quote: ChangeQuote): void {
  const { totalCents, dueCents, refundCents } = quote;
  if (request.expectedTotalCents === undefined && totalCents !== order.totalCents) {
    throw invalid('expectedTotalCents', 'required', 'The total changes: send the quoted one');
  }
  const shown = {
    totalCents: request.expectedTotalCents ?? totalCents,
    dueCents: request.expectedDueCents ?? dueCents,
    refundCents: request.expectedRefundCents ?? refundCents,
  };
  const now = { totalCents, dueCents, refundCents };
  if (isDeepStrictEqual(shown, now)) return;
  throw new Refusal('price_changed', 'The amounts have changed', now);
}

function pieceOf(piece: Line | VariantForSale) {
  const { name, nameEn, sku, colour, sizeLabel, fabric, unitPriceCents } = piece;
  return { name, nameEn, sku, colour, sizeLabel, fabric, unitPriceCents };
}

const placeOf = ({ fulfilment, address, showroom }: Place) => ({ fulfilment, address, showroom });

function recordOf(order: WholeOrder, plan: WorkedOut): OrderChange {
  const { moves, place, quote, allowanceLostCents } = plan;
  const places = { from: placeOf(order), to: placeOf(place) };
  return {
    pieces: moves.map(({ from, to, qty }) => ({ qty, from: pieceOf(from), to: to && pieceOf(to) })),
    place: isDeepStrictEqual(places.from, places.to) ? null : places,
    totalCents: { from: order.totalCents, to: quote.totalCents },
    pointsRestored: quote.pointsRestored,
    allowanceLostCents: allowanceLostCents || undefined,
  };
}

/** Lines that stay keep their ids. */
async function replaceLines(order: HeldOrder, catalogue: Catalogue, { lines }: WorkedOut) {
  order.lines = lines.map(({ line, swap, qty, allowanceCents }, position) => ({
    ...line,
    ...(swap && { ...pictured(catalogue, swap), id: randomUUID() }),
    ...{ position, qty, allowanceCents },
  }));
  await order.tx.delete(orderLines).where(eq(orderLines.orderId, order.id));
  await order.tx.insert(orderLines).values(order.lines);
}

async function changeGoodsAndPlace(
  order: HeldOrder,
  catalogue: Catalogue,
  viewer: Viewer,
  request: ChangeRequest,
) {
  const { tx, userId, staff } = order;
  // Points may go back, and an account is locked before variants.
  if (userId && order.pointsUsed > 0) await lockPointsOf(tx, userId);
  const plan = await workOut(tx, viewer, order, request, 'lock');
  requireAsShown(order, request, plan.quote);
  const change = recordOf(order, plan);
  if (change.pieces.length === 0 && !change.place) return;

  const note = request.reason;
  if (order.status === 'ready_for_pickup' && plan.place.fulfilment === 'delivery') {
    takeStep(order, 'back_to_preparing');
  }
  if (change.pieces.length > 0) {
    await moveLockedStock(tx, plan.stockDeltas);
    await replaceLines(order, catalogue, plan);
  }
  await restorePoints(tx, order, change.pointsRestored);
  // A delivery day belongs to the van that goes to one governorate.
  const sameVan = keepsFee(order, plan.place.address?.governorateId ?? null);
  const unplanned = !sameVan && { deliveryDay: null, deliveryNote: null };
  await updateOrder(order, { ...plan.place, ...plan.totals, ...unplanned });
  const step = staff ? 'changed_by_staff' : 'changed_by_buyer';
  takeStep(order, step, { note, change, amountCents: order.totalCents });
  await settleOrder(order, { cause: 'change', note });
}

export async function changeOrder(
  order: HeldOrder,
  catalogue: Catalogue,
  viewer: Viewer,
  request: ChangeRequest,
): Promise<void> {
  if (order.staff && !request.reason) throw invalid('reason', 'required', 'Staff give a reason');
  requireChangeable(viewer, order, request);
  if (!order.staff) await spendAttempt(order.tx, changesOf(order.id));
  if (namesOnlyContact(request)) return correctContact(order, viewer, request);
  if (!order.staff && !guestMayCancel(order)) requireOwner(viewer, order);
  if ((request.revision ?? revisionOf(order.events)) !== revisionOf(order.events)) {
    throw new Refusal('price_changed', 'The order has changed since it was read');
  }
  await changeGoodsAndPlace(order, catalogue, viewer, request);
  await correctContact(order, viewer, request);
}
