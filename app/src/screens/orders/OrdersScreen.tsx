import type { Order } from '@showroom/domain/api/orders';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/Hint';
import { OrderCard } from '@/components/orders/OrderCard';
import { FindOrderLinks } from '@/components/orders/OrderMissing';
import { useRefundRemark } from '@/components/orders/useRefundRemark';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { endlessProps } from '@/components/ui/endlessProps';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/navigation/routes';
import { useOrderList } from '@/services/orders';
import { useUser } from '@/stores/session';
import { money } from '@/utils/format';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { t } = useTranslation('orders');
  const query = useOrderList();
  const refresh = usePullToRefresh(query.refetch);
  const isGuest = !useUser();
  const refundRemark = useRefundRemark();
  const moneyRemark = (order: Order) =>
    order.actions.includes('pay')
      ? t('list.due', { amount: money(order.dueCents) })
      : refundRemark(order);

  const browse = {
    label: t('list.browse'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
  const empty = (
    <QueryView query={query}>
      {() => (
        <EmptyState icon={Package} title={t('list.none')} text={t('list.noneText')} action={browse}>
          <FindOrderLinks />
        </EmptyState>
      )}
    </QueryView>
  );
  const guestFooter = (
    <Stack gap="none">
      <Hint>{t('list.elsewhere')}</Hint>
      <FindOrderLinks />
    </Stack>
  );

  return (
    <Screen title={t('list.title')} scroll={false}>
      <CardList
        {...refresh}
        {...endlessProps(query)}
        {...(isGuest && !!query.data?.length && { ListFooterComponent: guestFooter })}
        data={query.data}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <OrderCard
            order={item}
            remark={moneyRemark(item)}
            onPress={() => navigation.navigate('Order', { orderId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
