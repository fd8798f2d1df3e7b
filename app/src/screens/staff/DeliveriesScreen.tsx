import { calendarDay } from '@showroom/domain/api/desk';
import { deliveryDays } from '@showroom/domain/deliveries';
import { addDays } from '@showroom/domain/time';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/orders/StatusPill';
import { PrintRounds } from '@/components/staff/deliveries/PrintRounds';
import { type Round, useRounds } from '@/components/staff/deliveries/useRounds';
import { FilterTabs } from '@/components/staff/desk/FilterTabs';
import { DayButton } from '@/components/staff/forms/DayButton';
import { SheetButton } from '@/components/staff/forms/SheetButton';
import { DeliveryDaySheet } from '@/components/staff/order/DeliveryDaySheet';
import { StaleNotice } from '@/components/staff/StaleNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/navigation/routes';
import { serverNow } from '@/services/serverClock';
import { useDeliveries } from '@/services/staff';

function Stop({ stop, onOpen }: { stop: Round['stops'][number]; onOpen: () => void }) {
  const { t } = useTranslation('staffOrder');
  const { order } = stop;
  return (
    <Card gap="xs" testID="delivery-stop">
      <ListRow
        title={`${stop.number} · ${stop.name}`}
        detail={stop.phones.join(' · ')}
        onPress={onOpen}
      />
      <AppText>{stop.address}</AppText>
      {stop.pieces.map((piece, index) => (
        <Hint key={index}>{piece}</Hint>
      ))}
      {stop.remarks.map((remark) => (
        <AppText key={remark} color="warning">
          {remark}
        </AppText>
      ))}
      <Row spread wrap>
        <StatusPill status={order.status} />
        <SheetButton label={t('delivery.title')} testID="plan-delivery">
          {(close) => <DeliveryDaySheet order={order} onClose={close} />}
        </SheetButton>
      </Row>
    </Card>
  );
}

export function DeliveriesScreen({ route, navigation }: ScreenProps<'Deliveries'>) {
  const { t } = useTranslation('deliveries');
  const dates = useDates();
  const days = deliveryDays(serverNow());
  const unplanned = route.params?.day === 'none';
  const day = calendarDay.safeParse(route.params?.day).data ?? days.earliest;
  const shown = unplanned ? 'none' : day;
  const query = useDeliveries(shown);
  const rounds = useRounds(query.data ?? [], day);
  const show = (another: string) => navigation.setParams({ day: another });
  const tabs = { [days.earliest]: t('today'), [addDays(days.earliest, 1)]: t('tomorrow') };
  const heading = unplanned ? t('unplanned') : t('titleOn', { day: dates.day(day) });

  const stops = rounds.flatMap(({ name, stops }) =>
    stops.map((stop, at) => ({ stop, opensRound: at === 0 ? name : undefined })),
  );
  const empty = unplanned ? (
    <EmptyState icon={Truck} title={t('allPlanned')} />
  ) : (
    <EmptyState
      icon={Truck}
      title={t('none')}
      action={{ label: t('toUnplanned'), onPress: () => show('none') }}
    />
  );
  const header = (
    <Stack gap="sm">
      <FilterTabs
        label={t('day')}
        options={[...Object.keys(tabs), 'none']}
        labelOf={(tab) => tabs[tab] ?? t('unplanned')}
        value={shown}
        onChange={show}
      />
      {!unplanned && <DayButton {...days} label={t('day')} value={day} onChange={show} />}
      <StaleNotice query={query} />
    </Stack>
  );
  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={rounds.length > 0 && <PrintRounds title={heading} rounds={rounds} />}
    >
      <CardList
        {...usePullToRefresh(query.refetch)}
        data={stops}
        keyExtractor={({ stop }) => stop.order.id}
        renderItem={({ item: { stop, opensRound } }) => (
          <Stack gap="ms">
            {!!opensRound && <SectionHeading title={opensRound} />}
            <Stop
              stop={stop}
              onOpen={() => navigation.navigate('StaffOrder', { orderId: stop.order.id })}
            />
          </Stack>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      />
    </Screen>
  );
}
