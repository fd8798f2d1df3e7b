import { allowsStep } from '@showroom/domain/orderSteps';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { CallShopButton } from '@/components/account/CallShopButton';
import { OrderQueryView } from '@/components/orders/OrderQueryView';
import { ReturnForm } from '@/components/returns/ReturnForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDates } from '@/hooks/useDates';
import { useHasPassed } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/routes';
import { useOrder } from '@/services/orders';
import { returnDraftId } from '@/stores/returnDrafts';

export function ReturnScreen({ route, navigation }: ScreenProps<'Return' | 'StaffReturn'>) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const { orderId, wants } = route.params;
  const forStaff = route.name === 'StaffReturn';
  const query = useOrder(orderId);
  const closed = useHasPassed(query.data?.returnDeadline);
  const openOrder = () => navigation.popTo(forStaff ? 'StaffOrder' : 'Order', { orderId });

  const order = query.data;
  if (
    order &&
    (forStaff ? allowsStep(order, 'return_requested') : order.actions.includes('return') && !closed)
  ) {
    return (
      <ReturnForm
        key={returnDraftId(order)}
        order={order}
        exchanging={wants === 'exchange'}
        forStaff={forStaff}
        onSent={openOrder}
      />
    );
  }
  return (
    <Screen title={t('return.title')}>
      <OrderQueryView query={query}>
        {({ status, returnDeadline }) => (
          <EmptyState
            icon={Undo2}
            title={t(status === 'return_requested' ? 'return.alreadyOpen' : 'return.unavailable')}
            text={
              status === 'delivered' && returnDeadline
                ? t('return.closed', { date: dateTime(returnDeadline) })
                : undefined
            }
            action={{ label: t('return.seeOrder'), onPress: openOrder }}
          >
            {!forStaff && <CallShopButton />}
          </EmptyState>
        )}
      </OrderQueryView>
    </Screen>
  );
}
