import type { TrackedOrder } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';

import { StatusPill } from './StatusPill';

export function StatusLine({ order }: { order: TrackedOrder }) {
  const { t } = useTranslation('orders');
  const { date } = useDates();
  return (
    <Row spread wrap>
      <StatusPill status={order.status} />
      <AppText variant="caption" color="quiet">
        {t('placedOn', { date: date(order.createdAt) })}
      </AppText>
    </Row>
  );
}
