import { useTranslation } from 'react-i18next';

import { StaffOrderView } from '@/components/staff/order/StaffOrderView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useOrder } from '@/services/orders';
import { ltr } from '@/utils/ltr';

export function StaffOrderScreen({ route }: ScreenProps<'StaffOrder'>) {
  const { t } = useTranslation(['orders', 'frame']);
  const { orderId } = route.params;
  const { data: order, refetch } = useOrder(orderId);
  const title = order ? t('number', { number: ltr(order.number) }) : t('frame:titles.Order');
  return (
    <Screen title={title} onRefresh={refetch}>
      <StaffOrderView orderId={orderId} />
    </Screen>
  );
}
