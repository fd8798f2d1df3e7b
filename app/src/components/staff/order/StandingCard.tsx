import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import {
  hasClaimedRefund,
  mayExtendDeadline,
  mayReopen,
  stepBackOf,
} from '@showroom/domain/orderActions';
import { useTranslation } from 'react-i18next';

import { ChangedNotice } from '@/components/changes/ChangedNotice';
import { StatusLine } from '@/components/orders/StatusLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { useDates } from '@/hooks/useDates';
import { useServerTime } from '@/hooks/useServerTime';
import type { Navigation } from '@/navigation/routes';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { SheetButton } from '../forms/SheetButton';
import { ExtendSheet, ReopenSheet, StepBackSheet } from './StandingSheets';
import { StatusControl } from './StatusControl';

function MoneyMissing({ order }: { order: Order }) {
  const { t } = useTranslation('staffOrder');
  const { dateTime } = useDates();
  const { dueCents, shortfallCents, overdue } = order;
  if (shortfallCents > 0) {
    const text = t('shortfall', { amount: money(shortfallCents) });
    return <Notice tone="error" text={text} testID="shortfall" />;
  }
  if (dueCents === 0) return null;
  return (
    <Notice
      tone={overdue ? 'error' : 'warning'}
      title={t('stillDue', { amount: money(dueCents) })}
      text={t(overdue ? 'overdueSince' : 'payBy', { date: dateTime(order.paymentDeadline) })}
      testID="still-due"
    />
  );
}

/** The order's status, whatever it is waiting for staff to do, and the ways back. */
export function StandingCard({ order }: { order: Order }) {
  const { t } = useTranslation(['staffOrder', 'staff']);
  const navigation = useNavigation<Navigation>();
  const mayStepBack = useServerTime((now) => !!stepBackOf(order, now));
  const proofId = order.proofs.find(({ result }) => result === 'pending')?.id;
  const returnId = order.status === 'return_requested' && order.returns.at(-1)?.id;
  const linked = [
    ['exchangeOf', order.exchangeOfOrderId, order.exchangeOfOrderNumber] as const,
    ...order.returns.map(
      (one) => ['exchange', one.exchangeOrderId, one.exchangeOrderNumber] as const,
    ),
  ];
  // Goes back to the queue when the order was opened from it.
  const reuse = { pop: true };
  return (
    <Card>
      <StatusLine order={order} />
      <ChangedNotice order={order} />
      <MoneyMissing order={order} />
      <StatusControl order={order} />
      {!!proofId && (
        <Button
          label={t('staff:proof.review')}
          onPress={() => navigation.navigate('Proofs', { proofId }, reuse)}
        />
      )}
      {!!returnId && (
        <Button
          variant="secondary"
          label={t('toReturns')}
          onPress={() => navigation.navigate('Returns', { returnId }, reuse)}
        />
      )}
      {linked.map(
        ([kind, orderId, number]) =>
          !!orderId && (
            <Button
              key={orderId}
              variant="link"
              label={t(kind, { number: ltr(number ?? '') })}
              onPress={() => navigation.push('StaffOrder', { orderId })}
            />
          ),
      )}
      {order.status === 'cancelled' && hasClaimedRefund(order) && (
        <Hint>{t('reopen.claimed')}</Hint>
      )}
      <SheetButton offered={mayStepBack} label={t('stepBack.button')} testID="step-back">
        {(close) => <StepBackSheet order={order} onClose={close} />}
      </SheetButton>
      <SheetButton offered={mayExtendDeadline(order)} label={t('extend.title')} testID="extend">
        {(close) => <ExtendSheet order={order} onClose={close} />}
      </SheetButton>
      <SheetButton offered={mayReopen(order)} label={t('reopen.title')} testID="reopen">
        {(close) => <ReopenSheet order={order} onClose={close} />}
      </SheetButton>
    </Card>
  );
}
