import type { Order } from '@showroom/domain/api/orders';
import { sum } from '@showroom/domain/money';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Hint } from '@/components/orders/Hint';
import { OrderCard } from '@/components/orders/OrderCard';
import { FindOrderLinks } from '@/components/orders/OrderMissing';
import { hasPendingProof } from '@/components/orders/progress';
import { EmptyState } from '@/components/ui/EmptyState';
import { endlessProps } from '@/components/ui/endlessProps';
import { QueryView } from '@/components/ui/QueryView';
import { pageContent, Screen } from '@/components/ui/Screen';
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

  function moneyRemark(order: Order) {
    const due = order.refunds.filter(({ status }) => status === 'due');
    const total = (refunds: Order['refunds']) => money(sum(refunds, (one) => one.amountCents));
    if (order.actions.includes('pay')) return t('list.due', { amount: money(order.dueCents) });
    if (due.length > 0) return t('list.refundDue', { amount: total(due) });
    if (hasPendingProof(order)) return t('list.checking');
    if (order.refunds.length > 0) return t('list.refundSent', { amount: total(order.refunds) });
    return undefined;
  }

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
      <FlatList
        {...refresh}
        {...endlessProps(query)}
        {...(isGuest && !!query.data?.length && { ListFooterComponent: guestFooter })}
        data={query.data}
        contentContainerStyle={pageContent}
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
