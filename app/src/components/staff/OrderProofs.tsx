import type { Order, Proof } from '@showroom/domain/api/orders';
import { mayCorrect } from '@showroom/domain/orderActions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Quoted } from '@/components/ui/Quoted';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { money } from '@/utils/format';

import { ProofFacts } from './ProofFacts';
import { RefusalSheet } from './RefusalSheet';

const TONES = { pending: 'warning', approved: 'good', rejected: 'error' } as const;

export function OrderProofs({ order }: { order: Order }) {
  const { t } = useTranslation(['staff', 'orders']);
  const [mistaken, setMistaken] = useState<Proof>();
  if (order.proofs.length === 0) return null;
  return (
    <Section title={t('order.payments')}>
      {order.proofs.map((proof) => (
        <Card key={proof.id}>
          <ProofFacts proof={proof}>
            <Badge label={t(`proof.result.${proof.result}`)} tone={TONES[proof.result]} />
            {proof.receivedCents !== null && (
              <AppText variant="price">{money(proof.receivedCents)}</AppText>
            )}
          </ProofFacts>
          <Quoted label={t('orders:reason')} text={proof.rejectReason} />
          {proof.result === 'approved' && mayCorrect(order, proof) && (
            <Button
              small
              variant="secondary"
              label={t('takeBack.button')}
              onPress={() => setMistaken(proof)}
            />
          )}
        </Card>
      ))}
      {mistaken && (
        <RefusalSheet
          orderId={order.id}
          path={`/staff/proofs/${mistaken.id}/take-back`}
          title={t('takeBack.button')}
          text={t('takeBack.text', { amount: money(mistaken.receivedCents ?? 0) })}
          presets={t('takeBack.reasons', { returnObjects: true })}
          doneText={t('takeBack.done')}
          onClose={() => setMistaken(undefined)}
        />
      )}
    </Section>
  );
}
