import type { QueuedReturn } from '@showroom/domain/api/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnDetails } from '@/components/returns/ReturnDetails';
import { OrderLink } from '@/components/staff/OrderLink';
import { RETURN_SHEETS } from '@/components/staff/ReturnSheets';
import { EmptyQueue, StaffList } from '@/components/staff/StaffList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { useStaffList } from '@/services/staff';

interface Task {
  action: keyof typeof RETURN_SHEETS;
  request: QueuedReturn;
}

export function ReturnsScreen() {
  const { t } = useTranslation('staff');
  const query = useStaffList('returns');
  // Held here, so that the sheet outlives a card that a colleague takes out of the queue.
  const [task, setTask] = useState<Task>();
  const TaskSheet = task && RETURN_SHEETS[task.action];

  return (
    <Screen title={t('return.title')} scroll={false}>
      <StaffList query={query} empty={<EmptyQueue title={t('return.none')} />}>
        {(request) => {
          const action = request.status === 'requested' ? 'approve' : 'receive';
          return (
            <Card testID="queued-return">
              <OrderLink item={request} />
              <ReturnDetails order={request.order} request={request} />
              <Row gap="ms">
                <Stack grow>
                  <Button
                    label={t(`return.${action}`)}
                    onPress={() => setTask({ action, request })}
                  />
                </Stack>
                <Button
                  variant="danger"
                  label={t('return.reject')}
                  onPress={() => setTask({ action: 'reject', request })}
                />
              </Row>
            </Card>
          );
        }}
      </StaffList>
      {TaskSheet && <TaskSheet request={task.request} onClose={() => setTask(undefined)} />}
    </Screen>
  );
}
