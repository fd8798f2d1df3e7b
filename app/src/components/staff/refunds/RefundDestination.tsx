import type { QueuedRefund } from '@showroom/domain/api/staff';
import { plainAmount } from '@showroom/domain/money';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CopyRow } from '@/components/ui/CopyRow';
import { money } from '@/utils/format';

/** What to copy into the transfer. */
export function RefundDestination({ refund: { amountCents, refundTo } }: { refund: QueuedRefund }) {
  const { t } = useTranslation(['staff', 'orders', 'payment']);
  return (
    <>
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
    </>
  );
}
