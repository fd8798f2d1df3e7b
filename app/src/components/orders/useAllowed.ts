import type { Order } from '@showroom/domain/api/orders';
import type { OrderAction } from '@showroom/domain/orderActions';

import { useHasPassed } from '@/hooks/useServerTime';

/** The order's actions, less those whose time has run out since it was fetched. */
export function useAllowed(order: Order): (action: OrderAction) => boolean {
  const overdue = useHasPassed(order.actions.includes('pay') ? order.paymentDeadline : null);
  const lapsed: Record<OrderAction, boolean> = {
    pay: overdue,
    cancel: overdue,
    late_proof: useHasPassed(order.lateProofDeadline),
    return: useHasPassed(order.returnDeadline),
    withdraw_return: false,
  };
  return (action) => order.actions.includes(action) && !lapsed[action];
}
