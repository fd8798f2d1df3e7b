import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Order, ReturnInput } from '@showroom/domain/api/orders';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from './session';

const KEPT = 10;

export const useReturnDrafts = create(
  persist<{ byId: Record<string, ReturnInput> }>(() => ({ byId: {} }), {
    name: 'return-drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSignOut(() => void useReturnDrafts.setState({ byId: {} }));

/** It counts the order's returns, so a draft whose reply was lost is not offered for the next. */
export const returnDraftId = (order: Order) => `return:${order.id}:${order.returns.length}`;

export const savedReturnDraft = (draftId: string) => useReturnDrafts.getState().byId[draftId];

/** Null forgets the draft. */
export function saveReturnDraft(draftId: string, draft: ReturnInput | null): void {
  const others = Object.entries(useReturnDrafts.getState().byId).filter(([id]) => id !== draftId);
  const byId = { ...Object.fromEntries(others.slice(-KEPT)), ...(draft && { [draftId]: draft }) };
  void useReturnDrafts.setState({ byId });
}
