import type { QueuedRefund } from '@showroom/domain/api/staff';
import { plainAmount } from '@showroom/domain/money';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/orders/Hint';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Row } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { money } from '@/utils/format';

import { OrderLink } from './OrderLink';
import { ProofFacts } from './ProofFacts';

export function RefundCard({ refund, onSent }: { refund: QueuedRefund; onSent: () => void }) {
  const { t } = useTranslation(['staff', 'orders', 'payment']);
  const { date } = useDates();
  const { amountCents, refundTo } = refund;
  return (
    <Card testID="queued-refund">
      <OrderLink item={refund} />
      <Row spread wrap>
        <Badge tone="warning" label={t(`orders:money.cause.${refund.cause}`)} />
        <Hint>{date(refund.createdAt)}</Hint>
      </Row>
      <CopyRow
        label={t('refund.amount')}
        value={money(amountCents)}
        copyValue={plainAmount(amountCents)}
        testID="refund-amount"
      />
      {refundTo ? (
        <>
          <AppText strong color="info">
            {`${t('refund.toAccount')}: ${t(`payment:methods.${refundTo.method}`)}`}
          </AppText>
          <CopyRow words label={t('orders:refundTo.holder')} value={refundTo.holder} />
          <CopyRow label={t('orders:refundTo.accountNumber')} value={refundTo.accountNumber} />
        </>
      ) : (
        <AppText strong color="info">
          {t('refund.toPayer')}
        </AppText>
      )}
      <Divider />
      {refund.proofs.map((proof) => (
        <ProofFacts key={proof.id} proof={proof}>
          <Hint>{t('refund.original')}</Hint>
          <AppText strong>{money(proof.receivedCents ?? 0)}</AppText>
        </ProofFacts>
      ))}
      <Button label={t('refund.markSent')} onPress={onSent} />
    </Card>
  );
}
