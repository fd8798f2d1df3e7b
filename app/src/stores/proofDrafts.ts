import type { PaymentMethod } from '@showroom/domain/orderSteps';

import { deviceStore } from './deviceStore';

export interface ProofDraft {
  reference?: string;
  senderName?: string;
  amount?: string;
  /** How many proofs the order had when this one was sent. */
  sentAfter?: number;
  /** Of the pay link that the buyer shared. It outlasts the draft. */
  sharedToken?: string;
  /** The account that each method first showed, to tell the buyer when it is replaced. */
  accountsSeen?: Partial<Record<PaymentMethod, string>>;
}

const MOST_DRAFTS = 20;

/** By order id, or by the token of the pay link that was opened. */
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
  const before = proofDraftOf(orderId);
  drafts.push([orderId, change ? { ...before, ...change } : { sharedToken: before.sharedToken }]);
  useProofDrafts.setState({ byOrderId: Object.fromEntries(drafts.slice(-MOST_DRAFTS)) });
}
