import type { returnInput, ReturnLine } from '@showroom/domain/api/orders';
import { actionsAt } from '@showroom/domain/orderActions';
import { returnedValue, returnSums, unitsKept } from '@showroom/domain/refunds';
import { sumQuantities, valueOfLines } from '@showroom/domain/totals';
import type * as z from 'zod';
import type { Viewer } from '../accounts/viewer';
import { now, nowDate } from '../clock';
import { attachPhotos } from '../media';
import {
  checkRefundTo,
  requireOwner,
  requireStep,
  takeStep,
  type HeldOrder,
  type WholeOrder,
} from '../orders';
import { invalid, Refusal } from '../refusal';
import { returns } from './tables';

export function requireReturnable(order: WholeOrder): void {
  requireStep(order, 'return_requested');
  if (actionsAt(order, now()).includes('return')) return;
  throw new Refusal('return_window_closed', 'Returns are accepted for 7 days after delivery');
}

/** The lines chosen, or all that is left, with what returning them would move. */
export function planReturn(order: WholeOrder, chosen?: ReturnLine[]) {
  const wanted = chosen ?? order.lines.map((line) => ({ lineId: line.id, qty: unitsKept(line) }));
  const picked = [...sumQuantities(wanted, ({ lineId }) => lineId)].map(([lineId, qty]) => {
    const line = order.lines.find(({ id }) => id === lineId);
    if (!line) throw invalid('lines', 'unknown', 'No such line on this order');
    if (qty > unitsKept(line)) throw invalid('lines', 'outOfRange', 'More than is left to return');
    return { lineId, qty, unitPriceCents: line.unitPriceCents };
  });
  return {
    lines: picked.filter(({ qty }) => qty > 0).map(({ lineId, qty }) => ({ lineId, qty })),
    sums: returnSums(order, returnedValue(order.lines), valueOfLines(picked)),
  };
}

export async function requestReturn(
  order: HeldOrder,
  viewer: Viewer,
  request: z.output<typeof returnInput>,
): Promise<void> {
  const { reason, refundTo } = request;
  requireOwner(viewer, order);
  requireReturnable(order);
  checkRefundTo(viewer, order, refundTo);
  const { lines, sums } = planReturn(order, request.lines);
  const photoKeys = [...new Set(request.photoKeys)];
  await attachPhotos(order.tx, viewer, { keys: photoKeys, orderId: order.id, field: 'photoKeys' });
  await order.tx.insert(returns).values({
    ...{ orderId: order.id, lines, reason, photoKeys, refundTo, ...sums },
    status: 'requested',
    requestedAt: nowDate(),
  });
  takeStep(order, 'return_requested', { note: reason, amountCents: sums.refundCents });
}
