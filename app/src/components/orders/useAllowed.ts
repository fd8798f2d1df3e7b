import type { Order } from '@showroom/domain/api/orders';
import type { OrderAction } from '@showroom/domain/orderActions';

import { billOf } from '@/components/payment/stage';
import { useHasPassed } from '@/hooks/useServerTime';

/** The deadline, if the order will cancel itself then. */
export const expiryOf = (order: Order) =>
  billOf(order).progress.cancelsAtDeadline ? order.paymentDeadline : null;

/** The order's actions, less those whose time has run out since it was fetched. */
export function useAllowed(order: Order): (action: OrderAction) => boolean {
  const expired = useHasPassed(expiryOf(order));
  const lapsed: Record<OrderAction, boolean> = {
    pay: expired,
    change: expired,
    cancel: expired,
    late_proof: useHasPassed(order.lateProofDeadline),
    return: useHasPassed(order.returnDeadline),
    withdraw_return: false,
  };
  return (action) => order.actions.includes(action) && !lapsed[action];
}
