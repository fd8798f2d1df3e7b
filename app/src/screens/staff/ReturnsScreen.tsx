import type { QueuedReturn } from '@showroom/domain/api/staff';
import { sum } from '@showroom/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnDetails } from '@/components/returns/ReturnDetails';
import { Age } from '@/components/staff/desk/Age';
import { useOwnerColumns } from '@/components/staff/desk/orderColumns';
import { QueueScreen } from '@/components/staff/desk/QueueScreen';
import { Cell, type Column } from '@/components/staff/desk/Table';
import { OrderLink } from '@/components/staff/OrderLink';
import { ReceiveSheet } from '@/components/staff/returns/ReceiveSheet';
import { ApproveSheet, RejectSheet } from '@/components/staff/returns/ReturnSheets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Stack';
import type { ScreenProps } from '@/navigation/routes';
import { dropFromQueue, useStaffList } from '@/services/staff';

const SHEETS = { approve: ApproveSheet, reject: RejectSheet, receive: ReceiveSheet };

interface Task {
  action: keyof typeof SHEETS;
  request: QueuedReturn;
  openNext: () => void;
}

function useColumns(): Column<QueuedReturn>[] {
  const { t } = useTranslation(['staff', 'common']);
  return [
    ...useOwnerColumns(),
    {
      title: t('columns.pieces'),
      share: 4,
      cell: ({ lines }) => (
        <Cell>{t('common:items', { count: sum(lines, ({ qty }) => qty) })}</Cell>
      ),
    },
    {
      title: t('orders.filter'),
      share: 5.5,
      cell: ({ status }) => (
        <Cell variant="caption" color={status === 'requested' ? 'warning' : 'info'}>
          {t(status === 'requested' ? 'return.toAnswer' : 'return.toReceive')}
        </Cell>
      ),
    },
    { title: t('columns.age'), share: 2.5, cell: ({ requestedAt }) => <Age since={requestedAt} /> },
  ];
}

export function ReturnsScreen({ route }: ScreenProps<'Returns'>) {
  const { t } = useTranslation('staff');
  // Held here, so that the sheet outlives a card that a colleague takes out of the queue.
  const [task, setTask] = useState<Task>();
  const TaskSheet = task && SHEETS[task.action];

  function card(request: QueuedReturn, openNext: () => void) {
    const action = request.status === 'requested' ? 'approve' : 'receive';
    return (
      <Card testID="queued-return">
        <OrderLink item={request} />
        <ReturnDetails order={request.order} request={request} />
        <Row gap="ms">
          <Stack grow>
            <Button
              label={t(`return.${action}`)}
              onPress={() => setTask({ action, request, openNext })}
            />
          </Stack>
          <Button
            variant="danger"
            label={t('return.reject')}
            onPress={() => setTask({ action: 'reject', request, openNext })}
          />
        </Row>
      </Card>
    );
  }

  return (
    <>
      <QueueScreen
        title={t('return.title')}
        emptyTitle={t('return.none')}
        query={useStaffList('returns')}
        columns={useColumns()}
        firstId={route.params?.returnId}
      >
        {card}
      </QueueScreen>
      {TaskSheet && (
        <TaskSheet
          request={task.request}
          onClosed={() => {
            task.openNext();
            dropFromQueue('returns', task.request.id);
          }}
          onClose={() => setTask(undefined)}
        />
      )}
    </>
  );
}
