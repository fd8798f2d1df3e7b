import { deskSearchOf, isTooShort } from '@showroom/domain/desk';
import { ORDER_STATUSES } from '@showroom/domain/orderSteps';
import Package from 'lucide-react-native/icons/package';
import Search from 'lucide-react-native/icons/search';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCard } from '@/components/orders/OrderCard';
import { Desk } from '@/components/staff/desk/Desk';
import { FilterTabs } from '@/components/staff/desk/FilterTabs';
import { useOrderColumns } from '@/components/staff/desk/orderColumns';
import { Rows } from '@/components/staff/desk/Rows';
import { SearchBox } from '@/components/staff/desk/SearchBox';
import { Table } from '@/components/staff/desk/Table';
import { useIsDesk } from '@/components/staff/desk/useIsDesk';
import { useTypedSearch } from '@/components/staff/desk/useTypedSearch';
import { StaffOrderView } from '@/components/staff/order/StaffOrderView';
import { useOrderFlag } from '@/components/staff/order/useOrderFlag';
import { StaffList } from '@/components/staff/StaffList';
import { TopBar } from '@/components/staff/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useStaffList } from '@/services/staff';
import { phoneText } from '@/utils/format';
import { isolate } from '@/utils/ltr';

const TABS = [undefined, 'overdue', ...ORDER_STATUSES] as const;
type Tab = (typeof TABS)[number];

export function StaffOrdersScreen({ route, navigation }: ScreenProps<'StaffOrders'>) {
  const { t } = useTranslation(['staff', 'orders']);
  const isDesk = useIsDesk();
  const tab = TABS.find((known) => known === route.params?.status);
  const search = useTypedSearch(route.params?.q);
  const { q } = search;
  const query = useStaffList('orders', tab === 'overdue' ? { q, owing: tab } : { q, status: tab });
  const columns = useOrderColumns(tab === 'overdue' ? 'dueCents' : 'totalCents');
  const flagOf = useOrderFlag();
  useEffect(() => navigation.setParams({ q }), [navigation, q]);

  // The open order stays open when a step takes it out of the list.
  const openId = route.params?.orderId;
  const open = (orderId?: string) => navigation.setParams({ orderId });
  const firstId = search.typing || query.isPlaceholderData ? undefined : query.data?.[0]?.id;
  useEffect(() => {
    if (isDesk && !openId && firstId) navigation.setParams({ orderId: firstId });
  }, [navigation, isDesk, openId, firstId]);

  const show = (status: Tab) => navigation.setParams({ status, orderId: undefined });
  function clear() {
    search.clear();
    show(undefined);
  }

  const nameOf = (choice: Tab) =>
    choice === 'overdue' ? t('orders.overdue') : choice && t(`orders:status.${choice}`);
  const title = nameOf(tab) ?? t('orders.title');
  const filters = (
    <>
      <SearchBox
        label={t('search.orders')}
        value={search.typed}
        onChangeText={(text) => {
          search.setTyped(text);
          if (openId) open();
        }}
        onSubmitEditing={search.enter}
        onClear={clear}
        items={query.data ?? []}
        openId={openId}
        onOpen={open}
        testID="order-search"
      />
      <FilterTabs
        label={t('orders.filter')}
        options={TABS}
        labelOf={(choice) => nameOf(choice) ?? t('orders.all')}
        value={tab}
        onChange={show}
      />
    </>
  );
  const empty =
    (q ?? tab) ? (
      <EmptyState
        icon={Search}
        title={t('orders.noMatch')}
        text={q && isTooShort(deskSearchOf(q)) ? t('search.tooShort') : undefined}
        action={{ label: t('orders.clear'), onPress: clear }}
      />
    ) : (
      <EmptyState icon={Package} title={t('orders.none')} text={t('refreshes')} />
    );

  if (isDesk) {
    const pane = openId && <StaffOrderView orderId={openId} titled />;
    return (
      <Desk title={title} openId={openId} pane={pane}>
        {filters}
        <Rows query={query} empty={empty}>
          <Table label={title} query={query} columns={columns} openId={openId} onOpen={open} />
        </Rows>
      </Desk>
    );
  }
  return (
    <Screen title={title} scroll={false} top={<TopBar>{filters}</TopBar>}>
      <StaffList query={query} empty={empty}>
        {(order) => (
          <OrderCard
            order={order}
            remark={[flagOf(order), isolate(order.contactName), phoneText(order.contactPhone)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('StaffOrder', { orderId: order.id })}
          />
        )}
      </StaffList>
    </Screen>
  );
}
