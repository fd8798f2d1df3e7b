import type { LineChange } from '@showroom/domain/api/changes';
import type { OrderLine } from '@showroom/domain/api/orders';

/** What the form holds for one line. */
export interface LineDraft {
  qty: number;
  /** Set while the pickers are open. */
  variantId?: string;
  /** How many take that variant; all of them unless the buyer says fewer. */
  swapQty?: number;
  restock?: boolean;
}

export function swappedQty(line: OrderLine, { qty, variantId, swapQty = qty }: LineDraft): number {
  return variantId && variantId !== line.variantId ? Math.min(swapQty, qty) : 0;
}

export const unitsLeave = (line: OrderLine, draft: LineDraft) =>
  draft.qty < line.qty || swappedQty(line, draft) > 0;

export function lineChangesOf(line: OrderLine, draft: LineDraft): LineChange[] {
  if (!unitsLeave(line, draft)) return [];
  const { variantId, restock } = draft;
  const swapped = swappedQty(line, draft);
  const kept = { lineId: line.id, qty: draft.qty - swapped, restock };
  return swapped > 0 ? [kept, { ...kept, qty: swapped, variantId }] : [kept];
}
