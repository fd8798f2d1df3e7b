import type { OrderStatus } from '@showroom/domain/orderSteps';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'warning',
  payment_review: 'info',
  confirmed: 'good',
  preparing: 'info',
  out_for_delivery: 'action',
  ready_for_pickup: 'action',
  delivered: 'good',
  cancelled: 'error',
  return_requested: 'warning',
  returned: 'quiet',
};

export function StatusPill({ status }: { status: OrderStatus }) {
  const { t } = useTranslation('orders');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} testID="order-status" />;
}
