import type { Order, OrderLine } from '@showroom/domain/api/orders';
import type { OrderReturn, ReturnedLine } from '@showroom/domain/api/returns';
import { reasonOfLines } from '@showroom/domain/returns';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useOptionsText } from '@/i18n/language';
import type { Tone } from '@/theme';
import { money } from '@/utils/format';

import { Hint } from '@/components/ui/Hint';
import { LinkedOrder } from '@/components/orders/LinkedOrder';
import { LinePicture, LineRow } from '@/components/orders/LineRow';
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

function ReturnedPiece({
  line,
  part: { qty, reason, exchange },
}: {
  line: OrderLine;
  part: ReturnedLine;
}) {
  const { t } = useTranslation(['orders', 'changes']);
  const optionsText = useOptionsText();
  const wanted = exchange && { ...line, ...exchange };
  return (
    <Stack gap="sm" testID="returned-piece">
      <LineRow line={line} qty={qty} />
      <Quoted label={t('reason')} text={reason ?? null} />
      {wanted && (
        <ListRow
          leading={<LinePicture line={wanted} width={56} />}
          title={t('return.inItsPlace')}
          detail={
            wanted.variantId === line.variantId ? t('changes:swap.same') : optionsText(wanted)
          }
          trailing={<AppText>{money(qty * wanted.unitPriceCents)}</AppText>}
          testID="in-its-place"
        />
      )}
    </Stack>
  );
}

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
      {request.lines.map((part, index) => {
        const line = order.lines.find(({ id }) => id === part.lineId);
        return line && <ReturnedPiece key={index} line={line} part={part} />;
      })}
      {request.reason !== reasonOfLines(request.lines) && (
        <Quoted label={t('reason')} text={request.reason} />
      )}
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
      {order.detailsHidden &&
        !request.staffNote &&
        (status === 'approved' || status === 'rejected') && <Hint>{t('noteHidden')}</Hint>}
      {status !== 'rejected' && status !== 'withdrawn' && (
        <ReturnSumRows sums={request} feeCents={request.feeRefunded ? order.deliveryFeeCents : 0} />
      )}
      <LinkedOrder
        kind="exchange"
        orderId={request.exchangeOrderId}
        number={request.exchangeOrderNumber}
      />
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
