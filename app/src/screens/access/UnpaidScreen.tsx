import type { UnpaidOrder } from '@showroom/domain/api/access';
import { LIMITS } from '@showroom/domain/limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/staff/forms/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RadioCard } from '@/components/ui/RadioCard';
import { Screen } from '@/components/ui/Screen';
import { ShowMore } from '@/components/ui/ShowMore';
import { Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useCancelUnpaid, useUnpaidOrders } from '@/services/access';
import { money, phoneText } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

function OrderChoice(props: { order: UnpaidOrder; selected: boolean; onPress: () => void }) {
  const { order, ...choice } = props;
  const { t } = useTranslation('access');
  const { dateTime } = useDates();
  const proof = [t('unpaid.underReview'), order.reference && ltr(order.reference)];
  const lines = [
    [phoneText(order.contactPhone), money(order.totalCents)],
    [dateTime(order.createdAt)],
    ...(order.underReview ? [proof] : []),
  ];
  return (
    <RadioCard
      role="checkbox"
      title={`${ltr(order.number)} · ${isolate(order.contactName)}`}
      detail={lines.map((parts) => parts.filter(Boolean).join(' · ')).join('\n')}
      {...choice}
    />
  );
}

function CancelSheet(props: { orders: UnpaidOrder[]; onDone: () => void; onClose: () => void }) {
  const { orders, onDone, onClose } = props;
  const { t } = useTranslation('access');
  const cancel = useCancelUnpaid();
  const underReview = orders.filter((order) => order.underReview).length;
  const orderIds = orders.map(({ id }) => id);

  return (
    <ReasonSheet
      title={t('unpaid.cancel', { chosen: orders.length })}
      text={t('unpaid.what')}
      danger
      presets="clear"
      action={{ mutateAsync: ({ reason }) => cancel.mutateAsync({ orderIds, reason }) }}
      doneText={t('unpaid.done')}
      onDone={onDone}
      onClose={onClose}
    >
      {underReview > 0 && <Notice tone="warning" text={t('unpaid.withProofs', { underReview })} />}
    </ReasonSheet>
  );
}

export function UnpaidScreen() {
  const { t } = useTranslation('access');
  const query = useUnpaidOrders();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  // Fixed when the sheet opens, so that a retry sends what was confirmed.
  const [confirming, setConfirming] = useState<UnpaidOrder[]>();
  const orders = query.data ?? [];
  const chosen = orders.filter(({ id }) => chosenIds.includes(id));
  const networks = chosen.flatMap(({ network }) => network ?? []);
  const alike = orders.filter(
    (order) =>
      !chosen.includes(order) && order.network !== null && networks.includes(order.network),
  );
  const choose = (all: UnpaidOrder[]) =>
    setChosenIds(all.slice(0, LIMITS.pageSize).map(({ id }) => id));
  const toggle = (order: UnpaidOrder) =>
    choose(chosen.includes(order) ? chosen.filter((one) => one !== order) : [...chosen, order]);

  const footer = orders.length > 0 && (
    <>
      {alike.length > 0 && (
        <Button
          variant="link"
          label={t('unpaid.chooseAlike', { alike: alike.length })}
          onPress={() => choose([...chosen, ...alike])}
        />
      )}
      <Button
        variant="secondary"
        label={t('unpaid.review', { chosen: chosen.length })}
        disabled={chosen.length === 0}
        onPress={() => setConfirming(chosen)}
      />
    </>
  );

  return (
    <Screen title={t('unpaid.title')} onRefresh={query.refetch} footer={footer}>
      <QueryView query={query}>
        {() =>
          orders.length === 0 ? (
            <EmptyState icon={CircleCheck} title={t('unpaid.none')} />
          ) : (
            <Stack gap="sm">
              <Hint>{t('unpaid.hint')}</Hint>
              {orders.map((order) => (
                <OrderChoice
                  key={order.id}
                  order={order}
                  selected={chosen.includes(order)}
                  onPress={() => toggle(order)}
                />
              ))}
            </Stack>
          )
        }
      </QueryView>
      <ShowMore query={query} />
      {confirming && (
        <CancelSheet
          orders={confirming}
          onDone={() => setChosenIds([])}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </Screen>
  );
}
