import type { Order } from '@showroom/domain/api/orders';
import type { StatusChange } from '@showroom/domain/api/staff';
import { nextFulfilmentStep } from '@showroom/domain/orderSteps';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useOrderAction } from '@/services/orders';

import { StaffError } from './StaffError';
import { useSteady } from '@/hooks/useSteady';

/** One button: the order's next step. */
export function StatusControl({ order }: { order: Order }) {
  const { t } = useTranslation('staff');
  const advance = useOrderAction<StatusChange>(order.id, `/staff/orders/${order.id}/status`);
  const steady = useSteady(order.status);
  const status = nextFulfilmentStep(order);
  return (
    <>
      <StaffError error={advance.error} />
      {status && (
        <Button
          label={t(`order.next.${status}`)}
          disabled={!steady}
          busy={advance.isPending}
          onPress={() => advance.mutate({ status })}
          testID="advance"
        />
      )}
    </>
  );
}
