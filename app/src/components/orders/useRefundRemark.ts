import type { Order } from '@showroom/domain/api/orders';
import { sum } from '@showroom/domain/money';
import { hasPendingProof } from '@showroom/domain/books';
import { useTranslation } from 'react-i18next';

import { money } from '@/utils/format';

const totalOf = (refunds: Order['refunds']) => money(sum(refunds, (one) => one.amountCents));

/** One line on money that is on its way back, or may be. */
export function useRefundRemark(): (order: Order) => string | undefined {
  const { t } = useTranslation('orders');
  return (order) => {
    const due = order.refunds.filter(({ status }) => status === 'due');
    if (due.length > 0) return t('list.refundDue', { amount: totalOf(due) });
    if (order.status === 'cancelled' && hasPendingProof(order)) return t('list.checking');
    if (order.refunds.length > 0) return t('list.refundSent', { amount: totalOf(order.refunds) });
    return undefined;
  };
}
