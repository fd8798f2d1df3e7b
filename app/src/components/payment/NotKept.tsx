import type { Order } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useOrderTokensUnsaved } from '@/stores/session';
import { ltr } from '@/utils/ltr';

/** Tells a guest whose phone could not store the order's token how to find the order again. */
export function NotKept({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  if (!useOrderTokensUnsaved() || !order.placedAsGuest) return null;
  const text = t('notKept', { number: ltr(order.number) });
  return <Notice tone="warning" text={text} testID="not-kept" />;
}
