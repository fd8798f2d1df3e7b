import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import type { Refund } from '@showroom/domain/api/payments';
import { useTranslation } from 'react-i18next';

import { useAccountText } from '@/components/orders/useAccountText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import type { Navigation } from '@/navigation/routes';
import { useUnsendRefund } from '@/services/staffActions';
import { money } from '@/utils/format';

import { Outcome } from '../forms/Outcome';
import { ReasonSheet } from '../forms/ReasonSheet';
import { SheetButton } from '../forms/SheetButton';
import { useRefundStanding } from '../refunds/useRefundStanding';
import type { OrderSheetProps } from './StandingSheets';

function UnsendSheet({ order, refund, onClose }: OrderSheetProps & { refund: Refund }) {
  const { t } = useTranslation('staffOrder');
  const refunds = order.refunds.filter(({ id }) => id !== refund.id);
  return (
    <ReasonSheet
      danger
      action={useUnsendRefund({ id: refund.id, orderId: order.id })}
      title={t('unsend.title')}
      text={t('unsend.text', { amount: money(refund.amountCents) })}
      outcome={<Outcome order={order} after={{ ...order, refunds }} />}
      presets="unsend"
      doneText={t('unsend.done')}
      onClose={onClose}
    />
  );
}

/** The account shows only once the money has gone: it is sent from the queue, under a claim. */
function OrderRefund({ order, refund }: { order: Order; refund: Refund }) {
  const { t } = useTranslation(['staffOrder', 'staff', 'orders', 'payment']);
  const navigation = useNavigation<Navigation>();
  const { dateTime } = useDates();
  const accountText = useAccountText();
  const { id: refundId, claimedAt, sentAt, sentVia, refundTo, reference } = refund;
  return (
    <Card gap="sm" testID="refund">
      <Row spread wrap>
        <AppText variant="price">{money(refund.amountCents)}</AppText>
        <Badge {...useRefundStanding()(refund)} />
      </Row>
      <AppText>{t(`orders:money.cause.${refund.cause}`)}</AppText>
      {!!claimedAt && !sentAt && !refund.claimedByMe && (
        <Notice tone="warning" text={t('claimedSince', { time: dateTime(claimedAt) })} />
      )}
      {!!sentAt && !!sentVia && (
        <Hint>{`${t(`payment:methods.${sentVia}`)} · ${dateTime(sentAt)}`}</Hint>
      )}
      {!!sentAt && refundTo?.method === sentVia && <Hint>{accountText(refundTo)}</Hint>}
      {!!reference && <CopyRow label={t('staff:refund.reference')} value={reference} />}
      {!sentAt && (
        <Button
          small
          variant="secondary"
          label={t('toRefunds')}
          onPress={() => navigation.navigate('Refunds', { refundId }, { pop: true })}
        />
      )}
      <SheetButton offered={!!sentAt} label={t('unsend.title')} testID="unsend">
        {(close) => <UnsendSheet order={order} refund={refund} onClose={close} />}
      </SheetButton>
    </Card>
  );
}

export function OrderRefunds({ order }: { order: Order }) {
  const { t } = useTranslation('staff');
  if (order.refunds.length === 0) return null;
  return (
    <Section title={t('queues.refunds')}>
      {order.refunds.map((refund) => (
        <OrderRefund key={refund.id} order={order} refund={refund} />
      ))}
    </Section>
  );
}
