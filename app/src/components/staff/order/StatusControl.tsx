import type { Order } from '@showroom/domain/api/orders';
import { nextFulfilmentStep } from '@showroom/domain/orderSteps';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSteady } from '@/hooks/useSteady';
import { failedWith } from '@/services/api';
import { useSetStatus } from '@/services/staffActions';
import { money } from '@/utils/format';

import { ActionSheet } from '../forms/ActionSheet';
import { StaffError } from '../forms/StaffError';

/** Handing over with money still due. It acknowledges the amount that it opened with. */
function HandOverSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation('staffOrder');
  const [{ dueCents, revision }] = useState(order);
  const form = useForm({
    defaultValues: { status: 'delivered' as const, acknowledgedDueCents: dueCents, revision },
  });
  const amount = money(dueCents);
  return (
    <ActionSheet
      danger
      form={form}
      action={useSetStatus(order.id)}
      title={t('handOver.title', { amount })}
      text={t('handOver.text')}
      confirmLabel={t('handOver.confirm', { amount })}
      doneText={t('handOver.done')}
      onClose={onClose}
    />
  );
}

/** One button: the order's next step. */
export function StatusControl({ order }: { order: Order }) {
  const { t } = useTranslation('staffOrder');
  const { revision } = order;
  const advance = useSetStatus(order.id);
  const steady = useSteady(`${order.status} ${revision}`);
  const [handingOver, setHandingOver] = useState(false);
  const status = nextFulfilmentStep(order);
  // A lost reply is no failure once the order shows the step.
  const wentThrough =
    advance.variables?.status === order.status && !failedWith(advance.error, 'wrong_status');
  const unpaid = status === 'delivered' && order.dueCents > 0;
  return (
    <>
      {!wentThrough && <StaffError error={advance.error} />}
      {status && (
        <Button
          label={t(`next.${status}`)}
          disabled={!steady}
          busy={advance.isPending}
          onPress={() => (unpaid ? setHandingOver(true) : advance.mutate({ status, revision }))}
          testID="advance"
        />
      )}
      {handingOver && <HandOverSheet order={order} onClose={() => setHandingOver(false)} />}
    </>
  );
}
