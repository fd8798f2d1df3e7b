import type { returnReceipt } from '@showroom/domain/api/staff';
import { feeKept, unitsKept } from '@showroom/domain/books';
import { LIMITS } from '@showroom/domain/limits';
import { planReturn } from '@showroom/domain/returns';
import { DAY } from '@showroom/domain/time';
import { sumQuantities } from '@showroom/domain/totals';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { moveShelf, moveStock } from '../catalogue';
import { limitOf, spendAttempt } from '../limits';
import {
  partOf,
  requireOwner,
  settleOrder,
  takeStep,
  updateLines,
  wrongStatus,
  type HeldOrder,
} from '../orders';
import { invalid } from '../refusal';
import { restorePoints, syncPurchasePoints } from '../rewards';
import type { Viewer } from '../viewer';
import { placeExchange, unitsHeldBy } from './exchange';
import { OPEN, returns } from './tables';

type ReturnRow = typeof returns.$inferSelect;
type Receipt = z.output<typeof returnReceipt>;

// Asking and withdrawing need no staff, so nothing else bounds how long an order's history grows.
const withdrawalsOf = limitOf('withdrawn returns', LIMITS.withdrawalsPerOrderDay, DAY);

function returnIn(
  order: HeldOrder,
  request: ReturnRow | undefined,
  statuses: readonly ReturnRow['status'][],
): ReturnRow {
  if (request && statuses.includes(request.status)) return request;
  throw wrongStatus(order, `This needs a return that is ${statuses.join(' or ')}`);
}

async function updateReturn(order: HeldOrder, request: ReturnRow, changes: Partial<ReturnRow>) {
  await order.tx.update(returns).set(changes).where(eq(returns.id, request.id));
  Object.assign(request, changes);
}

async function releaseUnits(order: HeldOrder, request: ReturnRow): Promise<void> {
  const held = unitsHeldBy(request);
  if (held.size > 0) await moveStock(order.tx, held);
}

export async function withdrawReturn(order: HeldOrder, viewer: Viewer): Promise<void> {
  requireOwner(viewer, order);
  const request = returnIn(order, order.returns.at(-1), OPEN);
  await spendAttempt(order.tx, withdrawalsOf(order.id));
  await releaseUnits(order, request);
  await updateReturn(order, request, { status: 'withdrawn' });
  takeStep(order, 'return_withdrawn');
}

export async function approveReturn(order: HeldOrder, id: string, note: string | null = null) {
  const request = returnIn(order, partOf(order.returns, id), ['requested']);
  await updateReturn(order, request, { status: 'approved', staffNote: note });
  takeStep(order, 'return_approved', { note });
}

export async function rejectReturn(order: HeldOrder, id: string, reason: string) {
  const request = returnIn(order, partOf(order.returns, id), OPEN);
  await releaseUnits(order, request);
  await updateReturn(order, request, { status: 'rejected', staffNote: reason });
  takeStep(order, 'return_rejected', { note: reason });
}

/** How many of the returned units go back on sale, by variant. */
function unitsForSale(order: HeldOrder, request: ReturnRow, { restock, lines = [] }: Receipt) {
  const returned = sumQuantities(request.lines, ({ lineId }) => lineId);
  const named = sumQuantities(
    lines.map(({ lineId, restockQty }) => ({ lineId, qty: restockQty })),
    ({ lineId }) => lineId,
  );
  for (const [lineId, qty] of named) {
    const most = returned.get(lineId);
    if (!most) throw invalid('lines', 'unknown', 'No such line on this return');
    if (qty > most) throw invalid('lines', 'outOfRange', 'More than came back');
  }
  const units = [...returned].map(([lineId, qty]) => ({
    variantId: partOf(order.lines, lineId).variantId,
    qty: named.get(lineId) ?? (restock ? qty : 0),
  }));
  return sumQuantities(
    units.filter(({ qty }) => qty > 0),
    ({ variantId }) => variantId,
  );
}

/** Stock, points and money move now, by the books as they stand. */
export async function receiveReturn(order: HeldOrder, id: string, receipt: Receipt): Promise<void> {
  const { tx, userId } = order;
  const request = returnIn(order, partOf(order.returns, id), ['approved']);
  const forSale = unitsForSale(order, request, receipt);
  const feeRefunded = receipt.refundDeliveryFee && feeKept(order) > 0;
  const plan = planReturn(order, request.lines, { refundFee: feeRefunded });

  await updateLines(order, plan.lines);
  await restorePoints(tx, order, plan.quote.pointsRestored);
  if (userId) await syncPurchasePoints(tx, order.id);
  await moveShelf(tx, forSale);
  takeStep(order, order.lines.some(unitsKept) ? 'part_returned' : 'all_returned');

  const refundTo = request.refundTo ?? order.refundTo;
  const exchange = plan.exchanged.length > 0 ? await placeExchange(order, plan, refundTo) : null;
  await updateReturn(order, request, {
    ...{ status: 'received', feeRefunded, ...plan.quote },
    exchangedCents: plan.exchangedCents,
    exchangeOrderId: exchange?.id ?? null,
    exchangeOrderNumber: exchange?.number ?? null,
  });
  await settleOrder(order, { cause: 'return', refundTo });
}
