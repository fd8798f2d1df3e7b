import type { Order } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/components/orders/StatusPill';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { useOrderFlag } from '../order/useOrderFlag';
import { Age } from './Age';
import { Cell, type Column, NameCell } from './Table';

type Owned = { contactName: string } & ({ number: string } | { orderNumber: string });

/** The first two columns of an order, or of anything that belongs to one. */
export function useOwnerColumns(): Column<Owned>[] {
  const { t } = useTranslation('staff');
  return [
    {
      title: t('columns.order'),
      share: 4.5,
      cell: (item) => <Cell strong>{ltr('number' in item ? item.number : item.orderNumber)}</Cell>,
    },
    {
      title: t('columns.buyer'),
      share: 6,
      cell: ({ contactName }) => <NameCell name={contactName} />,
    },
  ];
}

export function useOrderColumns(figure: 'totalCents' | 'dueCents'): Column<Order>[] {
  const { t } = useTranslation(['staff', 'orders']);
  const flagOf = useOrderFlag();
  const standing = (order: Order) => (
    <>
      <Cell variant="caption" color={STATUS_TONES[order.status]}>
        {t(`orders:status.${order.status}`)}
      </Cell>
      {!!flagOf(order) && (
        <Cell variant="caption" strong color="warning">
          {flagOf(order)}
        </Cell>
      )}
    </>
  );
  return [
    ...useOwnerColumns(),
    {
      title: t(`columns.${figure}`),
      share: 4,
      cell: (order) => <Cell>{money(order[figure])}</Cell>,
    },
    { title: t('orders.filter'), share: 5.5, cell: standing },
    { title: t('columns.age'), share: 2.5, cell: ({ createdAt }) => <Age since={createdAt} /> },
  ];
}
