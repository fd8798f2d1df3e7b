import type { QueuedRefund } from '@showroom/domain/api/staff';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/Hint';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDates } from '@/hooks/useDates';
import { useUser } from '@/stores/session';
import { money } from '@/utils/format';

import { OrderLink } from '../OrderLink';
import { ProofFacts } from '../proofs/ProofFacts';
import { ClaimButton, ClaimNotice } from './RefundClaim';
import { RefundDestination } from './RefundDestination';

/** Where to send the money shows only to the one cashier who has claimed the refund. */
export function RefundCard({ refund, onSent }: { refund: QueuedRefund; onSent: () => void }) {
  const { t } = useTranslation(['staff', 'orders']);
  const { date } = useDates();
  const { claimedAt } = refund;
  const mine = refund.claimedBy === useUser()?.id;
  return (
    <Card testID="queued-refund">
      <OrderLink item={refund} />
      <Row spread wrap>
        <Badge tone="warning" label={t(`orders:money.cause.${refund.cause}`)} />
        <Hint>{date(refund.createdAt)}</Hint>
      </Row>
      {claimedAt && <ClaimNotice key={claimedAt} refund={refund} since={claimedAt} />}
      {mine ? (
        <RefundDestination refund={refund} />
      ) : (
        <ValueRow label={t('refund.amount')} value={money(refund.amountCents)} />
      )}
      <Divider />
      {refund.proofs.map((proof) => (
        <ProofFacts key={proof.id} proof={proof}>
          <Hint>{t('refund.original')}</Hint>
          <AppText strong>{money(proof.receivedCents ?? 0)}</AppText>
        </ProofFacts>
      ))}
      {!claimedAt && <ClaimButton refund={refund} />}
      {claimedAt && (
        <Button
          variant={mine ? 'primary' : 'secondary'}
          label={t(mine ? 'refund.markSent' : 'refund.markSentForOther')}
          onPress={onSent}
          testID="record-refund"
        />
      )}
    </Card>
  );
}
