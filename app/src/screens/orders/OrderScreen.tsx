import type { Order } from '@showroom/domain/api/orders';
import { hasPendingProof } from '@showroom/domain/books';
import { useTranslation } from 'react-i18next';

import { ChangeEntry } from '@/components/changes/ChangeEntry';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { Destination } from '@/components/orders/Destination';
import { MoneyCard } from '@/components/orders/MoneyCard';
import { NextStepCard } from '@/components/orders/NextStepCard';
import { OrderContents } from '@/components/orders/OrderContents';
import { OrderPhotos } from '@/components/orders/OrderPhotos';
import { OrderQueryView } from '@/components/orders/OrderQueryView';
import { stepsAhead } from '@/components/orders/progress';
import { ReachShop } from '@/components/orders/ReachShop';
import { OrderTimeline } from '@/components/orders/Timeline';
import { AskToPay } from '@/components/payment/AskToPay';
import { NotYourPhone } from '@/components/payment/NotYourPhone';
import { ReceiptButton } from '@/components/payment/ReceiptButton';
import { OrderReturns } from '@/components/returns/ReturnDetails';
import { TermsLink } from '@/components/shop/TermsLink';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import type { ScreenProps } from '@/navigation/routes';
import { useOrder } from '@/services/orders';
import { ltr } from '@/utils/ltr';

function OrderPage({ order }: { order: Order }) {
  const moneyFirst = order.status === 'cancelled' || order.refunds.length > 0;
  const newsExpected = stepsAhead(order).length > 0 || hasPendingProof(order);
  return (
    <>
      <Stack gap="ms">
        <OrderPhotos lines={order.lines} />
        <NextStepCard order={order} />
        <ChangeEntry order={order} />
        {order.actions.includes('pay') && <AskToPay order={order} />}
        <ReachShop order={order} />
      </Stack>
      {moneyFirst && <MoneyCard order={order} />}
      <OrderReturns order={order} />
      <OrderContents order={order} totals={false} />
      {!moneyFirst && <MoneyCard order={order} />}
      <Destination order={order}>
        {order.phoneCorrectable && <NotYourPhone order={order} />}
      </Destination>
      <OrderTimeline order={order} folded />
      {newsExpected && <PermissionBanner />}
      <Stack gap="xs">
        <ReceiptButton small order={order} />
        <TermsLink />
      </Stack>
    </>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation(['orders', 'frame']);
  const query = useOrder(route.params.orderId);
  const title = query.data
    ? t('number', { number: ltr(query.data.number) })
    : t('frame:titles.Order');

  return (
    <Screen title={title} onRefresh={query.refetch}>
      <OrderQueryView query={query}>{(order) => <OrderPage order={order} />}</OrderQueryView>
    </Screen>
  );
}
