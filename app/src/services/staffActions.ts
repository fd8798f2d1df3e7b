/** What staff do to an order. Each answers with the order, and a repeat counts once. */
import type * as books from '@showroom/domain/api/books';
import type { DeliveryPlan } from '@showroom/domain/api/desk';
import type * as staff from '@showroom/domain/api/staff';
import type * as z from 'zod';

import { useOrderAction } from './orders';

/** A proof, a refund or a return. */
export interface OrderPart {
  id: string;
  orderId: string;
}

export type Reasoned = z.output<typeof staff.refusal>;

export interface StaffAction<Body> {
  mutateAsync: (body: Body) => Promise<unknown>;
}

function onOrder<Body>(action: string) {
  return function useAction(orderId: string) {
    return useOrderAction<Body>(orderId, `/staff/orders/${orderId}/${action}`);
  };
}

function onPart<Body = void>(kind: 'proofs' | 'refunds' | 'returns', action: string) {
  return function useAction({ id, orderId }: OrderPart) {
    return useOrderAction<Body>(orderId, `/staff/${kind}/${id}/${action}`);
  };
}

export const useSetStatus = onOrder<staff.StatusChange>('status');
export const useStepBack = onOrder<books.StepBackInput>('step-back');
export const useReopen = onOrder<Reasoned>('reopen');
export const useExtendDeadline = onOrder<books.DeadlineExtension>('deadline');
export const useRecordPayment = onOrder<books.PaymentRecord>('payments');
export const useGiveAllowance = onOrder<books.AllowanceInput>('allowance');
export const usePlanDelivery = onOrder<DeliveryPlan>('delivery-day');

export const useApproveProof = onPart<z.input<typeof staff.approval>>('proofs', 'approve');
export const useRejectProof = onPart<Reasoned>('proofs', 'reject');
export const useCorrectPayment = onPart<books.PaymentCorrection>('proofs', 'correct');

export const useClaimRefund = onPart<z.input<typeof staff.refundClaim>>('refunds', 'claim');
export const useReleaseRefund = onPart('refunds', 'release');
export const useRecordRefund = onPart<z.input<typeof staff.refundSending>>('refunds', 'sent');
export const useUnsendRefund = onPart<Reasoned>('refunds', 'unsend');

export const useApproveReturn = onPart<z.input<typeof staff.returnApproval>>('returns', 'approve');
export const useRejectReturn = onPart<Reasoned>('returns', 'reject');
export const useReceiveReturn = onPart<z.input<typeof staff.returnReceipt>>('returns', 'receive');
