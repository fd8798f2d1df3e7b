import type { Order } from '@showroom/domain/api/orders';
import { isUnclaimed, settle } from '@showroom/domain/books';
import { sum } from '@showroom/domain/money';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { money } from '@/utils/format';

import { SheetButton } from '../forms/SheetButton';
import { AccountsShown } from '../proofs/AccountsShown';
import { RecordPaymentSheet } from '../proofs/RecordPaymentSheet';
import { AllowanceSheet } from './AllowanceSheet';

/** What the order costs now, what the shop holds for it, and the difference. */
export function OrderBooks({ order }: { order: Order }) {
  const { t } = useTranslation(['staffOrder', 'staff']);
  const { owedCents, dueCents, shortfallCents, refundCents } = settle(order);
  const gone = order.refunds.filter((refund) => !isUnclaimed(refund));
  const figure = (name: 'allowance' | 'creditIn' | 'creditOut' | 'refunded', cents: number) =>
    cents > 0 && <ValueRow label={t(`books.${name}`)} value={money(cents)} testID={name} />;
  const missingCents = dueCents + shortfallCents;
  return (
    <Section title={t('books.title')}>
      <Card gap="sm" testID="money">
        {figure('allowance', order.allowanceCents)}
        <ValueRow label={t('books.owed')} value={money(owedCents)} testID="owed" />
        <ValueRow
          label={t('books.paid')}
          value={money(order.paidCents - order.creditInCents)}
          testID="paid"
        />
        {figure('creditIn', order.creditInCents)}
        {figure('creditOut', order.creditOutCents)}
        {figure(
          'refunded',
          sum(gone, ({ amountCents }) => amountCents),
        )}
        <Divider />
        <ValueRow
          total
          label={t(refundCents > 0 ? 'books.toRefund' : 'books.due')}
          value={money(refundCents || missingCents)}
          color={refundCents + missingCents > 0 ? 'warning' : 'good'}
          testID="balance"
        />
        <AccountsShown accounts={order.accountsShown} />
        <Row wrap>
          <SheetButton label={t('staff:record.title')} testID="record-payment">
            {(close) => <RecordPaymentSheet order={order} onClose={close} />}
          </SheetButton>
          <SheetButton offered={owedCents > 0} label={t('allowance.give.title')} testID="allow">
            {(close) => <AllowanceSheet order={order} kind="give" onClose={close} />}
          </SheetButton>
          <SheetButton
            offered={order.allowanceCents > 0}
            label={t('allowance.withdraw.title')}
            testID="withdraw-allowance"
          >
            {(close) => <AllowanceSheet order={order} kind="withdraw" onClose={close} />}
          </SheetButton>
        </Row>
      </Card>
    </Section>
  );
}
