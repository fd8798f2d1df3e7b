import type { QueuedRefund } from '@showroom/domain/api/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Age } from '@/components/staff/desk/Age';
import { useOwnerColumns } from '@/components/staff/desk/orderColumns';
import { QueueScreen } from '@/components/staff/desk/QueueScreen';
import { Cell, type Column } from '@/components/staff/desk/Table';
import { RefundCard } from '@/components/staff/refunds/RefundCard';
import { RefundSentSheet } from '@/components/staff/refunds/RefundSentSheet';
import { useRefundStanding } from '@/components/staff/refunds/useRefundStanding';
import type { ScreenProps } from '@/navigation/routes';
import { dropFromQueue, useStaffList } from '@/services/staff';
import { money } from '@/utils/format';

function useColumns(): Column<QueuedRefund>[] {
  const { t } = useTranslation('staff');
  const standingOf = useRefundStanding();
  return [
    ...useOwnerColumns(),
    {
      title: t('columns.amount'),
      share: 4,
      cell: ({ amountCents }) => <Cell>{money(amountCents)}</Cell>,
    },
    {
      title: t('orders.filter'),
      share: 7,
      cell: (refund) => (
        <Cell variant="caption" color={standingOf(refund).tone}>
          {standingOf(refund).label}
        </Cell>
      ),
    },
    { title: t('columns.age'), share: 2.5, cell: ({ createdAt }) => <Age since={createdAt} /> },
  ];
}

export function RefundsScreen({ route }: ScreenProps<'Refunds'>) {
  const { t } = useTranslation('staff');
  const query = useStaffList('refunds');
  const [sending, setSending] = useState<{ refund: QueuedRefund; openNext: () => void }>();

  return (
    <>
      <QueueScreen
        title={t('refund.title')}
        emptyTitle={t('refund.none')}
        query={query}
        columns={useColumns()}
        firstId={route.params?.refundId}
      >
        {(refund, openNext) => (
          <RefundCard refund={refund} onSent={() => setSending({ refund, openNext })} />
        )}
      </QueueScreen>
      {sending && (
        <RefundSentSheet
          refund={sending.refund}
          gone={!query.data?.some(({ id }) => id === sending.refund.id)}
          onDone={() => {
            sending.openNext();
            dropFromQueue('refunds', sending.refund.id);
          }}
          onClose={() => setSending(undefined)}
        />
      )}
    </>
  );
}
