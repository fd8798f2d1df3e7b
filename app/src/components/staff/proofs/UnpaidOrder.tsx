import type { Order } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { StatusLine } from '@/components/orders/StatusLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { money } from '@/utils/format';

import { OrderLink } from '../OrderLink';
import { AccountsShown } from './AccountsShown';

/** An order that the search found in place of a proof: its money may have come without one. */
export function UnpaidOrder({ order, onRecord }: { order: Order; onRecord: () => void }) {
  const { t } = useTranslation(['staff', 'payment']);
  return (
    <Card gap="sm" testID="unpaid-order">
      <StatusLine order={order} />
      <OrderLink item={{ ...order, orderId: order.id, orderNumber: order.number }} />
      <ValueRow label={t('columns.method')} value={t(`payment:methods.${order.paymentMethod}`)} />
      <ValueRow total label={t('proof.due')} value={money(order.dueCents)} />
      <AccountsShown accounts={order.accountsShown} />
      <Button label={t('record.title')} onPress={onRecord} testID="record-payment" />
    </Card>
  );
}
