import type { Order } from '@showroom/domain/api/orders';
import { feeKept, pointsOnKept, settle, valueKept } from '@showroom/domain/books';
import { sum } from '@showroom/domain/money';
import { mayNameRefundAccount } from '@showroom/domain/orderActions';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsSummary } from '@/components/checkout/TotalsSummary';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useReasonText } from '@/i18n/presets';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { useMayChooseAccount } from './RefundAccountField';
import { RefundAccountSheet } from './RefundAccountSheet';
import { RefundRow } from './RefundRow';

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
  if (proof?.result === 'rejected') {
    const text = proof.rejectReason ? reasonText(proof.rejectReason) : t('noteHidden');
    return <Notice tone="warning" title={t('money.notFound')} text={text} />;
  }
  return order.paidCents === 0 && <AppText>{t('money.nothingPaid')}</AppText>;
}

/** What has come off the total since the order was placed, and what that leaves. */
function Deductions({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const goodsKept = sum(order.lines, valueKept) - pointsOnKept(order);
  const rows = (
    [
      ['returned', order.subtotalCents - order.pointsUsed - goodsKept],
      ['feeRefunded', order.deliveryFeeCents - feeKept(order)],
      ['allowance', order.allowanceCents],
    ] as const
  ).filter(([, cents]) => cents > 0);
  if (rows.length === 0 || order.status === 'cancelled') return null;
  return (
    <>
      {rows.map(([name, cents]) => (
        <ValueRow
          key={name}
          label={t(`money.${name}`)}
          value={money(-cents)}
          color="good"
          testID={name}
        />
      ))}
      <ValueRow
        total
        label={t('money.owed')}
        value={money(settle(order).owedCents)}
        testID="owed"
      />
    </>
  );
}

function RefundAccountButton({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const [open, setOpen] = useState(false);
  if (!useMayChooseAccount(order) || !mayNameRefundAccount(order)) return null;
  return (
    <>
      <Button
        small
        variant="secondary"
        label={t('refundTo.change')}
        onPress={() => setOpen(true)}
        testID="refund-account"
      />
      {open && <RefundAccountSheet order={order} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The buyer's statement: from the price of the pieces to the last refund. */
export function MoneyCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { status, pointsUsed, dueCents, creditInCents, creditOutCents } = order;
  return (
    <Section title={t('money.title')}>
      <Stack testID="money">
        <TotalsSummary totals={order}>
          <Deductions order={order} />
          <Divider />
          {creditInCents > 0 && (
            <ValueRow label={t('money.creditIn')} value={money(creditInCents)} testID="credit-in" />
          )}
          <ValueRow
            label={t('money.paid')}
            value={money(order.paidCents - creditInCents)}
            testID="paid"
          />
          {creditOutCents > 0 && (
            <ValueRow
              label={t('money.creditOut')}
              value={money(-creditOutCents)}
              testID="credit-out"
            />
          )}
          {dueCents > 0 && (
            <ValueRow total label={t('money.due')} value={money(dueCents)} testID="left-to-pay" />
          )}
          {status === 'cancelled' && pointsUsed > 0 && (
            <ValueRow label={t('money.points')} value={String(pointsUsed)} color="good" />
          )}
          <UncountedTransfer order={order} />
          {order.refunds.map((refund) => (
            <Fragment key={refund.id}>
              <Divider />
              <RefundRow refund={refund} />
            </Fragment>
          ))}
          <RefundAccountButton order={order} />
        </TotalsSummary>
      </Stack>
    </Section>
  );
}
