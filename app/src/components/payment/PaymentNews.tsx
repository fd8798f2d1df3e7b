import type { Order } from '@showroom/domain/api/orders';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useReasonText } from '@/i18n/presets';
import { changeProofDraft, proofDraftOf, useProofDrafts } from '@/stores/proofDrafts';
import { money } from '@/utils/format';

/** Whether this method showed another account earlier, which the buyer may have copied. */
function useAccountChanged({ id, payment: { method, holder, accountNumber } }: Order): boolean {
  const account = JSON.stringify([holder, accountNumber]);
  const seen = useProofDrafts(({ byOrderId }) => byOrderId[id]?.accountsSeen?.[method]);
  useEffect(() => {
    const { accountsSeen } = proofDraftOf(id);
    changeProofDraft(id, { accountsSeen: { [method]: account, ...accountsSeen } });
  }, [id, method, account]);
  return seen !== undefined && seen !== account;
}

export function Rejection({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  const reasonText = useReasonText();
  const last = order.proofs.at(-1);
  if (last?.result !== 'rejected') return null;
  return (
    <Notice
      tone="error"
      title={t('rejected.title')}
      text={t('rejected.text', { reason: reasonText(last.rejectReason ?? '') })}
      testID="proof-rejected"
    />
  );
}

/** What has happened since the buyer last looked, while money is still due. */
export function PaymentNews({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  const accountChanged = useAccountChanged(order);
  return (
    <>
      <Rejection order={order} />
      {order.paidCents > 0 && (
        <Notice
          title={t('short.title', { paid: money(order.paidCents), total: money(order.totalCents) })}
          text={t('short.text')}
          testID="short-payment"
        />
      )}
      {accountChanged && order.payment.active && (
        <Notice
          tone="warning"
          title={t('accountChanged.title')}
          text={t('accountChanged.text')}
          testID="account-changed"
        />
      )}
    </>
  );
}
