import type { Order, Refund } from '@showroom/domain/api/orders';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDates } from '@/hooks/useDates';
import { useReasonText } from '@/i18n/presets';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { Hint } from '@/components/ui/Hint';
import { useAccountText } from './useAccountText';

function RefundRow({ refund, forStaff }: { refund: Refund; forStaff: boolean }) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const accountText = useAccountText();
  const { amountCents, cause, refundTo, reference, sentAt } = refund;
  return (
    <Stack gap="xs" testID="refund">
      <Row spread wrap>
        <AppText variant="price">{money(amountCents)}</AppText>
        <Badge
          label={t(sentAt ? 'money.refundSent' : 'money.refundDue')}
          tone={sentAt ? 'good' : 'warning'}
        />
      </Row>
      <AppText>{t(`money.cause.${cause}`)}</AppText>
      <Hint>
        {refundTo ? t('money.toAccount', { account: accountText(refundTo) }) : t('money.toPayer')}
      </Hint>
      {sentAt ? <Hint>{dateTime(sentAt)}</Hint> : !forStaff && <Hint>{t('money.willTell')}</Hint>}
      {!!reference && <CopyRow label={t('money.reference')} value={reference} />}
    </Stack>
  );
}

/** The latest transfer, when it is not, or not yet, part of what was received. */
function UncountedTransfer({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const reasonText = useReasonText();
  const proof = order.proofs.at(-1);
  const cancelled = order.status === 'cancelled';
  if (proof?.result === 'pending') {
    return (
      <Notice title={t('money.checking')} text={cancelled ? t('money.checkingCancelled') : ''}>
        {!!proof.reference && <Hint>{`${t('money.reference')}: ${ltr(proof.reference)}`}</Hint>}
      </Notice>
    );
  }
  if (!cancelled) return null;
  if (proof?.rejectReason) {
    return (
      <Notice tone="warning" title={t('money.notFound')} text={reasonText(proof.rejectReason)} />
    );
  }
  return order.paidCents === 0 && <AppText>{t('money.nothingPaid')}</AppText>;
}

export function MoneyCard({ order, forStaff = false }: { order: Order; forStaff?: boolean }) {
  const { t } = useTranslation('orders');
  const { status, pointsUsed, dueCents } = order;
  return (
    <Section title={t('money.title')}>
      <Card gap="sm" testID="money">
        <ValueRow label={t('money.total')} value={money(order.totalCents)} />
        <ValueRow label={t('money.paid')} value={money(order.paidCents)} testID="paid" />
        {status === 'pending_payment' && (
          <ValueRow total label={t('money.due')} value={money(dueCents)} testID="left-to-pay" />
        )}
        {status === 'cancelled' && pointsUsed > 0 && (
          <ValueRow label={t('money.points')} value={String(pointsUsed)} color="good" />
        )}
        {!forStaff && <UncountedTransfer order={order} />}
        {order.refunds.map((refund) => (
          <Fragment key={refund.id}>
            <Divider />
            <RefundRow refund={refund} forStaff={forStaff} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
