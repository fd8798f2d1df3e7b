import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { money } from '@/utils/format';

import { Hint } from '@/components/ui/Hint';
import { OrderAgain } from './OrderAgain';
import { situationOf } from './progress';
import { Quoted } from '@/components/ui/Quoted';
import { StageTrack } from './StageTrack';
import { StatusLine } from './StatusLine';
import { useAllowed } from './useAllowed';
import { useRefundRemark } from './useRefundRemark';

/** Where the order stands and what happens next. */
export function NextStepCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const navigation = useNavigation();
  const allowed = useAllowed(order);
  const refundRemark = useRefundRemark()(order);
  const paidInFull = order.paidCents >= order.totalCents;
  const { sentence, note } = situationOf(order);
  const { id: orderId, status, lateProofDeadline } = order;
  const openPayment = () => navigation.navigate('Payment', { orderId });

  return (
    <Card testID="next-step">
      <StatusLine order={order} />
      <AppText variant="lead" strong aria-live="polite">
        {t(`now.${sentence}`, { amount: money(order.dueCents) })}
      </AppText>
      <StageTrack order={order} />
      {note && <Quoted label={t(note.label)} text={note.text} />}
      {!!refundRemark && <Notice icon={HandCoins} title={refundRemark} />}

      {allowed('pay') && (
        <>
          <Row spread wrap>
            <AppText color="quiet">{t('timeToPay')}</AppText>
            <Countdown endsAt={order.paymentDeadline} variant="lead" color="warning" />
          </Row>
          <Button label={t('payNow')} onPress={openPayment} />
        </>
      )}

      {allowed('late_proof') && !paidInFull && lateProofDeadline && (
        <Stack gap="xs">
          <Button small variant="secondary" label={t('lateProof')} onPress={openPayment} />
          <Hint>{t('lateProofUntil', { date: dateTime(lateProofDeadline) })}</Hint>
        </Stack>
      )}
      {status === 'cancelled' && <OrderAgain lines={order.lines} />}
      {allowed('late_proof') && paidInFull && (
        <Button variant="link" label={t('anotherTransfer')} onPress={openPayment} />
      )}
    </Card>
  );
}
