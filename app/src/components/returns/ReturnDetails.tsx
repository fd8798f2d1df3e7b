import type { Order, OrderReturn } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import type { Tone } from '@/theme';

import { Hint } from '@/components/ui/Hint';
import { LineRow } from '@/components/orders/LineRow';
import { Quoted } from '@/components/ui/Quoted';
import { ReturnSumRows } from './ReturnSumRows';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';

const TONES: Record<OrderReturn['status'], Tone> = {
  requested: 'warning',
  approved: 'info',
  rejected: 'error',
  received: 'good',
  withdrawn: 'quiet',
};

export function ReturnDetails({ order, request }: { order: Order; request: OrderReturn }) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const { status, photoKeys } = request;
  return (
    <>
      <Row spread wrap>
        <Badge label={t(`return.status.${status}`)} tone={TONES[status]} testID="return-status" />
        <Hint>{dateTime(request.requestedAt)}</Hint>
      </Row>
      {request.lines.map(({ lineId, qty }) => {
        const line = order.lines.find(({ id }) => id === lineId);
        return line && <LineRow key={lineId} line={line} qty={qty} />;
      })}
      <Quoted label={t('reason')} text={request.reason} />
      {photoKeys.length > 0 && (
        <Row wrap>
          {photoKeys.map((key, index) => (
            <ZoomablePhoto
              key={key}
              imageKey={key}
              orderId={order.id}
              label={t('return.photo', { number: index + 1 })}
              width={88}
            />
          ))}
        </Row>
      )}
      <Quoted label={t('instructions')} text={request.staffNote} />
      {status !== 'rejected' && status !== 'withdrawn' && <ReturnSumRows sums={request} />}
    </>
  );
}

/** An order's returns, the newest first. */
export function OrderReturns({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  if (order.returns.length === 0) return null;
  return (
    <Section title={t('return.heading')}>
      {[...order.returns].reverse().map((request) => (
        <Card key={request.id} testID="return">
          <ReturnDetails order={order} request={request} />
        </Card>
      ))}
    </Section>
  );
}
