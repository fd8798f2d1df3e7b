import type { Order } from '@showroom/domain/api/orders';
import type { ReturnInput } from '@showroom/domain/api/returns';

import { deviceStore } from './deviceStore';

const KEPT = 10;

export const useReturnDrafts = deviceStore<{ byId: Record<string, ReturnInput> }>(
  { byId: {} },
  { name: 'return-drafts' },
);

/** It counts the order's returns, so a draft whose reply was lost is not offered for the next. */
export const returnDraftId = (order: Order) => `return:${order.id}:${order.returns.length}`;

export const savedReturnDraft = (draftId: string) => useReturnDrafts.getState().byId[draftId];

/** Null forgets the draft. */
export function saveReturnDraft(draftId: string, draft: ReturnInput | null): void {
  const others = Object.entries(useReturnDrafts.getState().byId).filter(([id]) => id !== draftId);
  const byId = { ...Object.fromEntries(others.slice(-KEPT)), ...(draft && { [draftId]: draft }) };
  void useReturnDrafts.setState({ byId });
}
