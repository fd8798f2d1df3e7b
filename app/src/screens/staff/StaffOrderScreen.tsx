import { allowsStep } from '@showroom/domain/orderSteps';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Destination } from '@/components/orders/Destination';
import { MoneyCard } from '@/components/orders/MoneyCard';
import { OrderContents } from '@/components/orders/OrderContents';
import { OrderReturns } from '@/components/returns/ReturnDetails';
import { OrderTimeline } from '@/components/orders/Timeline';
import { OrderProofs } from '@/components/staff/OrderProofs';
import { StaffCancelSheet } from '@/components/staff/StaffCancelSheet';
import { StaleNotice } from '@/components/staff/StaleNotice';
import { WaitingCard } from '@/components/staff/WaitingCard';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/deviceLinks';
import { useOrder } from '@/services/orders';
import { useRefreshInterval } from '@/services/staff';
import { ltr } from '@/utils/ltr';

export function StaffOrderScreen({ route }: ScreenProps<'StaffOrder'>) {
  const { t } = useTranslation(['staff', 'orders', 'frame']);
  const query = useOrder(route.params.orderId, useRefreshInterval());
  const [cancelling, setCancelling] = useState(false);
  const number = query.data && ltr(query.data.number);

  return (
    <Screen
      title={number ? t('orders:number', { number }) : t('frame:titles.Order')}
      onRefresh={query.refetch}
    >
      <StaleNotice query={query} />
      <QueryView query={query}>
        {(order) => (
          <>
            <WaitingCard order={order} />
            <Destination order={order}>
              <Button
                small
                variant="secondary"
                icon={Phone}
                label={t('call')}
                onPress={() => void call(order.contactPhone)}
              />
            </Destination>
            <OrderContents order={order} />
            <MoneyCard order={order} forStaff />
            <OrderProofs order={order} />
            <OrderReturns order={order} />
            <OrderTimeline order={order} />
            {allowsStep(order, 'cancelled_by_staff') && (
              <Button
                variant="danger"
                label={t('order.cancel')}
                onPress={() => setCancelling(true)}
              />
            )}
            {cancelling && <StaffCancelSheet order={order} onClose={() => setCancelling(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
