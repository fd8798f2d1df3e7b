import type { QueuedRefund } from '@showroom/domain/api/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundCard } from '@/components/staff/RefundCard';
import { RefundSentSheet } from '@/components/staff/RefundSentSheet';
import { EmptyQueue, StaffList } from '@/components/staff/StaffList';
import { Screen } from '@/components/ui/Screen';
import { useStaffList } from '@/services/staff';

export function RefundsScreen() {
  const { t } = useTranslation('staff');
  const query = useStaffList('refunds');
  const [sending, setSending] = useState<QueuedRefund>();

  return (
    <Screen title={t('refund.title')} scroll={false}>
      <StaffList query={query} empty={<EmptyQueue title={t('refund.none')} />}>
        {(refund) => <RefundCard refund={refund} onSent={() => setSending(refund)} />}
      </StaffList>
      {sending && (
        <RefundSentSheet
          refund={sending}
          gone={!query.data?.some(({ id }) => id === sending.id)}
          onClose={() => setSending(undefined)}
        />
      )}
    </Screen>
  );
}
