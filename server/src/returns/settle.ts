import type { returnReceipt } from '@showroom/domain/api/staff';
import { LIMITS } from '@showroom/domain/limits';
import { unitsKept } from '@showroom/domain/refunds';
import { DAY } from '@showroom/domain/time';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../accounts/viewer';
import { moveStock } from '../catalogue';
import { limitOf, spendAttempt } from '../limits';
import {
  oweRefund,
  partOf,
  requireOwner,
  takeStep,
  wrongStatus,
  type HeldOrder,
  type WholeOrder,
} from '../orders';
import { orderLines } from '../orders/tables';
import { addPoints } from '../rewards';
import { OPEN, returns } from './tables';

type ReturnRow = typeof returns.$inferSelect;

// Asking and withdrawing need no staff, so nothing else bounds how long an order's history grows.
const withdrawalsOf = limitOf('withdrawn returns', LIMITS.withdrawalsPerOrderDay, DAY);

async function moveReturn(
  order: HeldOrder,
  request: ReturnRow | undefined,
  from: readonly ReturnRow['status'][],
  changes: Partial<ReturnRow>,
): Promise<void> {
  if (!request || !from.includes(request.status)) {
    throw wrongStatus(order, `Only a return that is ${from.join(' or ')} can be ${changes.status}`);
  }
  await order.tx.update(returns).set(changes).where(eq(returns.id, request.id));
}

export async function withdrawReturn(order: HeldOrder, viewer: Viewer): Promise<void> {
  requireOwner(viewer, order);
  await moveReturn(order, order.returns.at(-1), OPEN, { status: 'withdrawn' });
  await spendAttempt(order.tx, withdrawalsOf(order.id));
  takeStep(order, 'return_withdrawn');
}

export async function approveReturn(order: HeldOrder, id: string, note: string | null = null) {
  const approved = { status: 'approved', staffNote: note } as const;
  await moveReturn(order, partOf(order.returns, id), ['requested'], approved);
  takeStep(order, 'return_approved', { note });
}

export async function rejectReturn(order: HeldOrder, id: string, reason: string) {
  await moveReturn(order, partOf(order.returns, id), OPEN, {
    status: 'rejected',
    staffNote: reason,
  });
  takeStep(order, 'return_rejected', { note: reason });
}

export function refundableFeeCents(order: WholeOrder): number {
  return order.returns.some(({ feeRefunded }) => feeRefunded) ? 0 : order.deliveryFeeCents;
}

/** Stock, points and money move now. The sums made at the request hold: one return is open at a time. */
export async function receiveReturn(
  order: HeldOrder,
  id: string,
  { restock, refundDeliveryFee }: z.output<typeof returnReceipt>,
): Promise<void> {
  const { tx, userId } = order;
  const request = partOf(order.returns, id);
  const feeCents = refundDeliveryFee ? refundableFeeCents(order) : 0;
  const refundCents = request.refundCents + feeCents;
  const received = { status: 'received', refundCents, feeRefunded: feeCents > 0 } as const;
  await moveReturn(order, request, ['approved'], received);

  const units = new Map<string, number>();
  for (const { lineId, qty } of request.lines) {
    const line = partOf(order.lines, lineId);
    line.returnedQty += qty;
    await tx
      .update(orderLines)
      .set({ returnedQty: line.returnedQty })
      .where(eq(orderLines.id, lineId));
    units.set(line.variantId, qty);
  }
  if (userId) {
    for (const delta of [request.pointsRestored, -request.pointsReversed]) {
      await addPoints(tx, { userId, delta, kind: 'reversal', refId: order.id });
    }
  }
  if (restock) await moveStock(tx, units);
  takeStep(order, order.lines.some(unitsKept) ? 'part_returned' : 'all_returned');
  await oweRefund(order, refundCents, 'return', request.refundTo);
}
