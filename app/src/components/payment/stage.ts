import type { Order } from '@showroom/domain/api/orders';
import { hasPendingProof } from '@showroom/domain/orderActions';

export type PaymentStage = 'pay' | 'late' | 'review' | 'paid' | 'overdue' | 'closed';

/** `deadlinePassed` is by the clock, so an order kept offline stops inviting money on time. */
export function stageOf(order: Order, deadlinePassed: boolean): PaymentStage {
  if (hasPendingProof(order)) return 'review';
  if (order.status === 'pending_payment') {
    return order.actions.includes('pay') && !deadlinePassed ? 'pay' : 'overdue';
  }
  if (order.status !== 'cancelled') return 'paid';
  return order.actions.includes('late_proof') ? 'late' : 'closed';
}
