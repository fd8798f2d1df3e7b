import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/Hint';
import { StatusLine } from '@/components/orders/StatusLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useDates } from '@/hooks/useDates';
import type { Navigation } from '@/navigation/routes';

import { StatusControl } from './StatusControl';

/** The order's status, and whatever it is waiting for staff to do. */
export function WaitingCard({ order }: { order: Order }) {
  const { t } = useTranslation('staff');
  const { dateTime } = useDates();
  const navigation = useNavigation<Navigation>();
  const proofId = order.proofs.find(({ result }) => result === 'pending')?.id;
  // Goes back to the queue when the order was opened from it.
  const reuse = { pop: true };
  return (
    <Card>
      <StatusLine order={order} />
      {order.status === 'pending_payment' && (
        <Hint>{t('order.payBy', { date: dateTime(order.paymentDeadline) })}</Hint>
      )}
      <StatusControl order={order} />
      {!!proofId && (
        <Button
          label={t('proof.review')}
          onPress={() => navigation.navigate('Proofs', { proofId }, reuse)}
        />
      )}
      {order.status === 'return_requested' && (
        <Button
          variant="secondary"
          label={t('order.toReturns')}
          onPress={() => navigation.navigate('Returns', undefined, reuse)}
        />
      )}
      {order.refunds.some(({ status }) => status === 'due') && (
        <Button
          variant="secondary"
          label={t('order.toRefunds')}
          onPress={() => navigation.navigate('Refunds', undefined, reuse)}
        />
      )}
    </Card>
  );
}
