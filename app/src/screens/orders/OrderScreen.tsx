import { hasPendingProof } from '@showroom/domain/orderActions';
import { useTranslation } from 'react-i18next';

import { CallShopButton } from '@/components/account/CallShopButton';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { Destination } from '@/components/orders/Destination';
import { MoneyCard } from '@/components/orders/MoneyCard';
import { NextStepCard } from '@/components/orders/NextStepCard';
import { OrderAgain } from '@/components/orders/OrderAgain';
import { OrderContents } from '@/components/orders/OrderContents';
import { OrderQueryView } from '@/components/orders/OrderQueryView';
import { stepsAhead } from '@/components/orders/progress';
import { OrderReturns } from '@/components/returns/ReturnDetails';
import { OrderTimeline } from '@/components/orders/Timeline';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import type { ScreenProps } from '@/navigation/routes';
import { useOrder } from '@/services/orders';
import { ltr } from '@/utils/ltr';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation(['orders', 'frame']);
  const query = useOrder(route.params.orderId);
  const title = query.data
    ? t('number', { number: ltr(query.data.number) })
    : t('frame:titles.Order');

  return (
    <Screen title={title} onRefresh={query.refetch}>
      <OrderQueryView query={query}>
        {(order) => {
          const moneyFirst = order.status === 'cancelled' || order.refunds.length > 0;
          const newsExpected = stepsAhead(order).length > 0 || hasPendingProof(order);
          return (
            <>
              <NextStepCard order={order} />
              {moneyFirst && <MoneyCard order={order} />}
              <OrderTimeline order={order} />
              {newsExpected && <PermissionBanner />}
              <OrderReturns order={order} />
              {!moneyFirst && <MoneyCard order={order} />}
              <OrderContents order={order} />
              <Destination order={order} />
              <Stack gap="ms">
                {order.status === 'delivered' && <OrderAgain lines={order.lines} />}
                <CallShopButton />
              </Stack>
            </>
          );
        }}
      </OrderQueryView>
    </Screen>
  );
}
