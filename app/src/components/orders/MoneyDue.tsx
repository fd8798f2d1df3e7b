import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import { hasPendingProof } from '@showroom/domain/books';
import { proofsExhausted } from '@showroom/domain/orderActions';
import { isUnpaid } from '@showroom/domain/orderSteps';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Countdown } from '@/components/ui/Countdown';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { Quoted } from '@/components/ui/Quoted';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { money } from '@/utils/format';

import { whyDue } from './progress';
import { expiryOf, useAllowed } from './useAllowed';

/** What the buyer still has to transfer, in any status, and the way to do it. */
export function MoneyDue({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const navigation = useNavigation();
  const allowed = useAllowed(order);
  const expiry = expiryOf(order);
  const { id: orderId, dueCents, lateProofDeadline } = order;
  const openPayment = () => navigation.navigate('Payment', { orderId });

  if (allowed('late_proof') && lateProofDeadline) {
    if (order.paidCents >= order.totalCents) {
      return <Button variant="link" label={t('anotherTransfer')} onPress={openPayment} />;
    }
    return (
      <Stack gap="xs">
        <Button small variant="secondary" label={t('lateProof')} onPress={openPayment} />
        <Hint>{t('lateProofUntil', { date: dateTime(lateProofDeadline) })}</Hint>
      </Stack>
    );
  }
  if (dueCents === 0) return null;

  const checking = hasPendingProof(order);
  return (
    <>
      {!isUnpaid(order.status) && (
        <Notice
          tone={checking ? 'info' : 'warning'}
          title={t('balance', { amount: money(dueCents) })}
          text={checking ? t('list.checking') : undefined}
          testID="balance-due"
        >
          {!checking && <Quoted label={t('reason')} text={whyDue(order)} />}
        </Notice>
      )}
      {!checking && proofsExhausted(order) && <Notice tone="warning" text={t('callToPay')} />}
      {!!expiry && (
        <Row spread wrap>
          <AppText color="quiet">{t('timeToPay')}</AppText>
          <Countdown endsAt={expiry} variant="lead" color="warning" />
        </Row>
      )}
      {allowed('pay') && <Button label={t('payNow')} onPress={openPayment} />}
    </>
  );
}
