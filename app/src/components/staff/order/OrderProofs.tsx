import type { Order } from '@showroom/domain/api/orders';
import type { Proof } from '@showroom/domain/api/payments';
import { mayCorrect } from '@showroom/domain/orderActions';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Quoted } from '@/components/ui/Quoted';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { money, staffNameText } from '@/utils/format';

import { SheetButton } from '../forms/SheetButton';
import { ProofFacts } from '../proofs/ProofFacts';
import { CorrectSheet } from './CorrectSheet';

const TONES = { pending: 'warning', approved: 'good', rejected: 'error' } as const;

function Payment({ order, proof }: { order: Order; proof: Proof }) {
  const { t } = useTranslation(['staffOrder', 'staff', 'orders']);
  const { result, receivedCents, reviewedByName } = proof;
  const correctable = mayCorrect(order, proof);
  return (
    <Card gap="sm" testID="payment">
      <ProofFacts proof={proof}>
        <Badge label={t(`staff:proof.result.${result}`)} tone={TONES[result]} />
        {receivedCents !== null && <AppText variant="price">{money(receivedCents)}</AppText>}
      </ProofFacts>
      {!!reviewedByName && <Hint>{t('decidedBy', { name: staffNameText(reviewedByName) })}</Hint>}
      <Quoted label={t('orders:reason')} text={proof.rejectReason} />
      {receivedCents !== null && !correctable && <Hint>{t('correct.claimed')}</Hint>}
      <Row wrap>
        <SheetButton offered={correctable} label={t('correct.title')} testID="correct">
          {(close) => <CorrectSheet order={order} proof={proof} onClose={close} />}
        </SheetButton>
        <SheetButton
          offered={correctable && !!receivedCents}
          label={t('takeBack.title')}
          testID="take-back"
        >
          {(close) => <CorrectSheet order={order} proof={proof} takeBack onClose={close} />}
        </SheetButton>
      </Row>
    </Card>
  );
}

export function OrderProofs({ order }: { order: Order }) {
  const { t } = useTranslation('staffOrder');
  if (order.proofs.length === 0) return null;
  return (
    <Section title={t('payments')}>
      {order.proofs.map((proof) => (
        <Payment key={proof.id} order={order} proof={proof} />
      ))}
    </Section>
  );
}
