import type { Order } from '@showroom/domain/api/orders';
import type { Proof } from '@showroom/domain/api/payments';
import { useTranslation } from 'react-i18next';

import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDates } from '@/hooks/useDates';
import { money } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

const RECEIPT_WIDTH = 64;

export function SentProof({ order, proof }: { order: Order; proof: Proof }) {
  const { t } = useTranslation('payment');
  const { dateTime } = useDates();
  const { reference, receiptKey, senderName, amountCents } = proof;
  const restCents = amountCents ? order.dueCents - amountCents : 0;
  return (
    <Card gap="sm">
      <ValueRow label={t('orderNumber')} value={ltr(order.number)} />
      {!!reference && <ValueRow label={t('reference')} value={ltr(reference)} />}
      {!!amountCents && <ValueRow label={t('review.amount')} value={money(amountCents)} />}
      {!!senderName && <ValueRow label={t('sender')} value={isolate(senderName)} />}
      <ValueRow label={t('review.sentAt')} value={dateTime(proof.submittedAt)} />
      {!!receiptKey && (
        <Row spread>
          <AppText color="quiet">{t('receipt')}</AppText>
          <ZoomablePhoto
            imageKey={receiptKey}
            orderId={order.id}
            label={t('receipt')}
            width={RECEIPT_WIDTH}
          />
        </Row>
      )}
      {restCents > 0 && (
        <Hint testID="next-part">{t('review.nextPart', { rest: money(restCents) })}</Hint>
      )}
    </Card>
  );
}
