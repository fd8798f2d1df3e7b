import type { Order } from '@showroom/domain/api/orders';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { failedWith } from '@/services/api';
import type { useOrder } from '@/services/orders';

import { OrderMissing } from './OrderMissing';

interface Props {
  query: ReturnType<typeof useOrder>;
  children: (order: Order) => ReactNode;
}

/** A link to an order may be opened on a device that has no right to it yet. */
export function OrderQueryView({ query, children }: Props) {
  const refused = failedWith(query.error, 'not_found', 'unauthenticated', 'invalid');
  if (refused && !query.data) return <OrderMissing />;
  return <QueryView query={query}>{children}</QueryView>;
}
