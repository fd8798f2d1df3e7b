import type { Order } from '@showroom/domain/api/orders';
import { settle } from '@showroom/domain/books';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useReasonText } from '@/i18n/presets';
import { money } from '@/utils/format';

export function Rejection({ order }: { order: Order }) {
  const { t } = useTranslation(['payment', 'orders']);
  const reasonText = useReasonText();
  const last = order.proofs.at(-1);
  if (last?.result !== 'rejected') return null;
  return (
    <Notice
      tone="error"
      title={t('rejected.title')}
      text={
        last.rejectReason
          ? t('rejected.text', { reason: reasonText(last.rejectReason) })
          : t('orders:noteHidden')
      }
      testID="proof-rejected"
    />
  );
}

/** What already counts towards the order: earlier parts, or the pieces given in exchange. */
export function PaidSoFar({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  const { heldCents, owedCents } = settle(order);
  if (heldCents <= 0) return null;
  const waits = order.status === 'pending_payment';
  return (
    <Notice
      tone="good"
      title={t('part.title', { paid: money(heldCents), total: money(owedCents) })}
      text={t(waits ? 'part.text' : 'part.goesOn')}
      testID="short-payment"
    />
  );
}
