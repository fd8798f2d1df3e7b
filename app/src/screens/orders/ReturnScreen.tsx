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

export function ReturnScreen({ route, navigation }: ScreenProps<'Return'>) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const closed = useHasPassed(query.data?.returnDeadline);
  const openOrder = () => navigation.popTo('Order', { orderId });

  if (query.data?.actions.includes('return') && !closed) {
    return <ReturnForm key={returnDraftId(query.data)} order={query.data} onSent={openOrder} />;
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
            <CallShopButton />
          </EmptyState>
        )}
      </OrderQueryView>
    </Screen>
  );
}
