import type { TrackedOrder } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';

import { StatusPill } from './StatusPill';

export function StatusLine({ order }: { order: TrackedOrder }) {
  const { t } = useTranslation('orders');
  const { date } = useDates();
  return (
    <Row spread wrap>
      <StatusPill status={order.status} />
      <Hint>{t('placedOn', { date: date(order.createdAt) })}</Hint>
    </Row>
  );
}
