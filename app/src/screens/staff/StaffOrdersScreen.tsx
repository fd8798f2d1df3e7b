import { LIMITS } from '@showroom/domain/limits';
import { ORDER_STATUSES } from '@showroom/domain/orderSteps';
import Package from 'lucide-react-native/icons/package';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Strip } from '@/components/catalogue/Strip';
import { OrderCard } from '@/components/orders/OrderCard';
import { StaffList } from '@/components/staff/StaffList';
import { TopBar } from '@/components/staff/TopBar';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { TextBox } from '@/components/ui/TextBox';
import { useSettled } from '@/hooks/useSettled';
import type { ScreenProps } from '@/navigation/routes';
import { useStaffList } from '@/services/staff';
import { phoneText } from '@/utils/format';
import { isolate } from '@/utils/ltr';

export function StaffOrdersScreen({ route, navigation }: ScreenProps<'StaffOrders'>) {
  const { t } = useTranslation(['staff', 'orders']);
  const status = ORDER_STATUSES.find((known) => known === route.params?.status);
  const [typed, setTyped] = useState(route.params?.q ?? '');
  const q = useSettled(typed).trim() || undefined;
  const query = useStaffList('orders', { status, q });
  useEffect(() => navigation.setParams({ q }), [navigation, q]);

  function clear() {
    setTyped('');
    navigation.setParams({ status: undefined });
  }

  const filters = (
    <TopBar>
      <TextBox
        ltr
        icon={Search}
        value={typed}
        onChangeText={setTyped}
        maxLength={LIMITS.searchLength}
        aria-label={t('orders.search')}
        placeholder={t('orders.search')}
        returnKeyType="search"
        testID="order-search"
      />
      <Strip>
        <Row role="radiogroup" aria-label={t('orders.filter')}>
          {[undefined, ...ORDER_STATUSES].map((choice) => (
            <Chip
              key={choice ?? 'all'}
              role="radio"
              label={choice ? t(`orders:status.${choice}`) : t('orders.all')}
              selected={choice === status}
              onPress={() => navigation.setParams({ status: choice })}
            />
          ))}
        </Row>
      </Strip>
    </TopBar>
  );
  const empty =
    (q ?? status) ? (
      <EmptyState
        icon={Search}
        title={t('orders.noMatch')}
        text={q && t('orders.noMatchText')}
        action={{ label: t('orders.clear'), onPress: clear }}
      />
    ) : (
      <EmptyState icon={Package} title={t('orders.none')} text={t('refreshes')} />
    );

  return (
    <Screen
      title={status ? t(`orders:status.${status}`) : t('orders.title')}
      scroll={false}
      top={filters}
    >
      <StaffList query={query} empty={empty}>
        {(order) => (
          <OrderCard
            order={order}
            remark={`${isolate(order.contactName)} · ${phoneText(order.contactPhone)}`}
            onPress={() => navigation.navigate('StaffOrder', { orderId: order.id })}
          />
        )}
      </StaffList>
    </Screen>
  );
}
