import type { Order } from '@showroom/domain/api/orders';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { AmountDue } from '@/components/payment/AmountDue';
import { Instructions } from '@/components/payment/Instructions';
import { Outcome } from '@/components/payment/Outcome';
import { PaymentNews, Rejection } from '@/components/payment/PaymentNews';
import { hasStartedProof, ProofForm } from '@/components/payment/ProofForm';
import { type PaymentStage, stageOf } from '@/components/payment/stage';
import { Step } from '@/components/payment/Step';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDates } from '@/hooks/useDates';
import { useHasPassed } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/routes';
import { useOrder } from '@/services/orders';
import { useShop } from '@/services/shop';

function Pay({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  const demo = useShop().data?.demo;
  return (
    <>
      {demo && <Notice tone="warning" text={t('demo')} testID="demo-warning" />}
      <PaymentNews order={order} />
      <AmountDue order={order} />
      <Instructions order={order} />
      <Step number={order.payment.active ? 3 : undefined} title={t('proofStep')}>
        <ProofForm orderId={order.id} />
      </Step>
    </>
  );
}

function LateProof({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  const { dateTime } = useDates();
  const at = order.lateProofDeadline ? dateTime(order.lateProofDeadline) : '';
  return (
    <>
      <Notice tone="warning" title={t('late.title')} text={t('late.text', { at })} />
      <Rejection order={order} />
      <Step title={t('proofStep')}>
        <ProofForm orderId={order.id} />
      </Step>
    </>
  );
}

function Payment({ order, stage }: { order: Order; stage: PaymentStage }) {
  if (stage === 'pay') return <Pay order={order} />;
  return stage === 'late' ? <LateProof order={order} /> : <Outcome order={order} stage={stage} />;
}

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation('payment');
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const deadlinePassed = useHasPassed(query.data?.paymentDeadline);
  const stage = query.data && stageOf(query.data, deadlinePassed);
  const hasForm = stage === 'pay' || stage === 'late';

  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (stage === 'pay' && hasStartedProof(orderId))
      scroll.current?.scrollToEnd({ animated: false });
  }, [stage, orderId]);

  const orderButton = (
    <Button
      variant={hasForm ? 'link' : 'primary'}
      label={t(hasForm ? 'orderDetails' : 'openOrder')}
      onPress={() => navigation.popTo('Order', { orderId })}
      testID="open-order"
    />
  );

  return (
    <Screen
      // Each stage starts at its top.
      key={`${orderId} ${stage}`}
      title={t(stage === 'late' ? 'lateTitle' : 'title')}
      actions={stage === 'pay' && orderButton}
      footer={stage && !hasForm && orderButton}
      scrollRef={scroll}
      onRefresh={query.refetch}
      testID="payment-screen"
    >
      <QueryView query={query}>
        {(order) => <Payment order={order} stage={stageOf(order, deadlinePassed)} />}
      </QueryView>
    </Screen>
  );
}
