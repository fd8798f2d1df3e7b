import type { Order, Proof } from '@showroom/domain/api/orders';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PrivatePicture } from '@/components/photos/PrivatePicture';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDates } from '@/hooks/useDates';
import { space } from '@/theme';
import { ltr } from '@/utils/ltr';

const ICONS = { review: Hourglass, paid: CircleCheck, overdue: Clock, closed: CircleX };
const RECEIPT_WIDTH = 64;

function SentProof({ order, proof }: { order: Order; proof: Proof }) {
  const { t } = useTranslation('payment');
  const { dateTime } = useDates();
  const { reference, receiptKey, senderName } = proof;
  return (
    <Card gap="sm" style={styles.proof}>
      <ValueRow label={t('orderNumber')} value={ltr(order.number)} />
      {!!reference && <ValueRow label={t('reference')} value={ltr(reference)} />}
      {!!senderName && <ValueRow label={t('sender')} value={senderName} />}
      <ValueRow label={t('review.sentAt')} value={dateTime(proof.submittedAt)} />
      {!!receiptKey && (
        <Row spread>
          <AppText color="quiet">{t('receipt')}</AppText>
          <PrivatePicture
            imageKey={receiptKey}
            orderId={order.id}
            label={t('receipt')}
            width={RECEIPT_WIDTH}
          />
        </Row>
      )}
    </Card>
  );
}

/** Where the payment stands when there is nothing for the buyer to do. */
export function Outcome({ order, stage }: { order: Order; stage: keyof typeof ICONS }) {
  const { t } = useTranslation('payment');
  const pending = order.proofs.find(({ result }) => result === 'pending');
  return (
    <EmptyState
      icon={ICONS[stage]}
      title={t(`${stage}.title`)}
      text={pending && order.status === 'cancelled' ? t('review.lateText') : t(`${stage}.text`)}
      testID={pending ? 'under-review' : `payment-${stage}`}
    >
      {pending && <SentProof order={order} proof={pending} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ proof: { alignSelf: 'stretch', marginTop: space.ms } });
