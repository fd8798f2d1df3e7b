import type { PaymentMethod } from '@showroom/domain/orderSteps';

import { deviceStore } from './deviceStore';

export interface ProofDraft {
  reference?: string;
  senderName?: string;
  /** The account that each method first showed, to tell the buyer when it is replaced. */
  accountsSeen?: Partial<Record<PaymentMethod, string>>;
}

const MOST_DRAFTS = 20;

export const useProofDrafts = deviceStore<{ byOrderId: Record<string, ProofDraft> }>(
  { byOrderId: {} },
  { name: 'proof-drafts' },
);

export const proofDraftOf = (orderId: string): ProofDraft =>
  useProofDrafts.getState().byOrderId[orderId] ?? {};

/** Null forgets the draft. */
export function changeProofDraft(orderId: string, change: ProofDraft | null): void {
  const drafts = Object.entries(useProofDrafts.getState().byOrderId).filter(
    ([id]) => id !== orderId,
  );
  if (change) drafts.push([orderId, { ...proofDraftOf(orderId), ...change }]);
  useProofDrafts.setState({ byOrderId: Object.fromEntries(drafts.slice(-MOST_DRAFTS)) });
}
