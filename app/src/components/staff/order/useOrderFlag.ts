import type { Order } from '@showroom/domain/api/orders';
import { changedSinceConfirmed } from '@showroom/domain/orderChange';
import { useTranslation } from 'react-i18next';

/** A word for what staff must not miss about an order in a list. */
export function useOrderFlag(): (order: Order) => string | undefined {
  const { t } = useTranslation('staff');
  return (order) => {
    const flags = [
      changedSinceConfirmed(order) && t('orders.changed'),
      order.overdue && t('orders.overdue'),
    ];
    return flags.filter(Boolean).join(' · ') || undefined;
  };
}
