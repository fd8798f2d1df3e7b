import type { Order } from '@showroom/domain/api/orders';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Quoted } from '@/components/ui/Quoted';
import { money } from '@/utils/format';

import { LinkedOrder } from './LinkedOrder';
import { MoneyDue } from './MoneyDue';
import { OrderAgain } from './OrderAgain';
import { situationOf } from './progress';
import { StageTrack } from './StageTrack';
import { StatusLine } from './StatusLine';
import { useRefundRemark } from './useRefundRemark';
import { WhenExpected } from './WhenExpected';

/** Where the order stands and what happens next. */
export function NextStepCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const refundRemark = useRefundRemark()(order);
  const { sentence, note } = situationOf(order);
  const exchange = order.returns.filter(({ exchangeOrderId }) => exchangeOrderId).at(-1);

  return (
    <Card testID="next-step">
      <StatusLine order={order} />
      <AppText variant="lead" strong aria-live="polite">
        {t(`now.${sentence}`, { amount: money(order.dueCents) })}
      </AppText>
      {note && <Quoted label={t(note.label)} text={note.text} />}
      <StageTrack order={order} />
      <WhenExpected order={order} />
      {!!refundRemark && <Notice icon={HandCoins} title={refundRemark} />}
      <MoneyDue order={order} />
      {order.status === 'cancelled' && <OrderAgain lines={order.lines} />}
      <LinkedOrder
        kind="origin"
        orderId={order.exchangeOfOrderId}
        number={order.exchangeOfOrderNumber}
      />
      {exchange && (
        <LinkedOrder
          kind="exchange"
          orderId={exchange.exchangeOrderId}
          number={exchange.exchangeOrderNumber}
          detail={
            exchange.dueCents > 0
              ? t('linked.difference', { amount: money(exchange.dueCents) })
              : undefined
          }
        />
      )}
    </Card>
  );
}
