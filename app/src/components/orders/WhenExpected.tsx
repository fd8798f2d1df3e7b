import type { Order } from '@showroom/domain/api/orders';
import { isBeforePreparing } from '@showroom/domain/orderSteps';
import { useTranslation } from 'react-i18next';

import { useDaysText } from '@/components/shop/useDaysText';
import { Hint } from '@/components/ui/Hint';
import { useGovernorates } from '@/services/shop';

/** The day that the shop has set, or until then the usual days for the governorate. */
export function WhenExpected({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const daysText = useDaysText();
  const governorate = useGovernorates().data?.find(({ id }) => id === order.address?.governorateId);
  const days = governorate && daysText(governorate);
  const waiting = isBeforePreparing(order.status) || order.status === 'preparing';
  return waiting && !!days && <Hint>{t('when.usual', { days })}</Hint>;
}
