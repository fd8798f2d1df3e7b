import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import { SECOND } from '@showroom/domain/time';
import { useTranslation } from 'react-i18next';

import { AmountDue } from '@/components/payment/AmountDue';
import { AskToPay, useSharedPayToken } from '@/components/payment/AskToPay';
import { Instructions } from '@/components/payment/Instructions';
import { NotKept } from '@/components/payment/NotKept';
import { NotYourPhone } from '@/components/payment/NotYourPhone';
import { Outcome } from '@/components/payment/Outcome';
import { PaidSoFar, Rejection } from '@/components/payment/PaymentNews';
import { type Frame, ProofPage } from '@/components/payment/ProofPage';
import { ReceiptButton } from '@/components/payment/ReceiptButton';
import { SentProof } from '@/components/payment/SentProof';
import { ShopContacts } from '@/components/payment/ShopContacts';
import { billOf, stageOf } from '@/components/payment/stage';
import { useSpentDraft } from '@/components/payment/useProofForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useHasPassed } from '@/hooks/useServerTime';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { useOrder } from '@/services/orders';

/** A change of method by someone with the link is the one thing that sends no notification. */
const SHARED_REFRESH_MS = 20 * SECOND;

function Payment({ order, ...frame }: Frame & { order: Order }) {
  const { t } = useTranslation('payment');
  const { dateTime } = useDates();
  const navigation = useNavigation<Navigation>();
  const payer = { orderId: order.id };
  const bill = billOf(order);
  const stage = stageOf(bill, useHasPassed(order.paymentDeadline));
  const contacts = <ShopContacts orderNumber={order.number} />;
  const openOrder = { onPress: () => navigation.popTo('Order', payer), testID: 'open-order' };
  const page = { ...frame, payer, bill, after: contacts };

  if (stage === 'pay') {
    return (
      <ProofPage
        {...page}
        actions={<Button variant="link" label={t('orderDetails')} {...openOrder} />}
      >
        <NotKept order={order} />
        <Rejection order={order} />
        <PaidSoFar order={order} />
        <Stack gap="sm">
          <AmountDue bill={bill} />
          <AskToPay order={order} />
          <NotYourPhone order={order} />
        </Stack>
        <Instructions payer={payer} bill={bill} />
      </ProofPage>
    );
  }

  if (order.actions.includes('late_proof') && order.lateProofDeadline) {
    const at = dateTime(order.lateProofDeadline);
    return (
      <ProofPage {...page} key="late" title={t('lateTitle')}>
        <Notice tone="warning" title={t('late.title')} text={t('late.text', { at })} />
        <Rejection order={order} />
      </ProofPage>
    );
  }

  const pending = order.proofs.find(({ result }) => result === 'pending');
  const forRefund = pending && order.status === 'cancelled';
  return (
    <Screen {...frame} footer={<Button label={t('openOrder')} {...openOrder} />}>
      <Outcome stage={stage} text={forRefund ? t('review.lateText') : undefined}>
        {pending && <SentProof order={order} proof={pending} />}
        {stage === 'exhausted' && <Rejection order={order} />}
        {stage === 'paid' && <ReceiptButton order={order} />}
        <NotYourPhone order={order} />
      </Outcome>
      {contacts}
    </Screen>
  );
}

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation('payment');
  const { orderId } = route.params;
  const query = useOrder(orderId, useSharedPayToken(orderId) ? SHARED_REFRESH_MS : false);
  const order = query.data;
  const clearing = useSpentDraft({ orderId }, order?.proofs.length);
  const frame = { title: t('title'), onRefresh: query.refetch, testID: 'payment-screen' };
  // Each new proof starts the page again, from its top and with a form of its own.
  if (order && !clearing)
    return <Payment key={`${orderId} ${order.proofs.length}`} order={order} {...frame} />;
  return (
    <Screen {...frame}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
