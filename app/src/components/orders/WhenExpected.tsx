import type { Order } from '@showroom/domain/api/orders';
import { allowsStep, isBeforePreparing } from '@showroom/domain/orderSteps';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { useDaysText } from '@/components/shop/useDaysText';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { useDates } from '@/hooks/useDates';
import { useGovernorates } from '@/services/shop';
import { isolate } from '@/utils/ltr';

/** The day that the shop has set, or until then the usual days for the governorate. */
export function WhenExpected({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { day } = useDates();
  const daysText = useDaysText();
  const governorate = useGovernorates().data?.find(({ id }) => id === order.address?.governorateId);
  const { delivery } = order;
  if (delivery && allowsStep(order, 'delivery_planned')) {
    return (
      <Notice
        tone="good"
        icon={CalendarClock}
        title={t('when.day', { day: day(delivery.day) })}
        text={delivery.note ? isolate(delivery.note) : undefined}
        testID="delivery-day"
      />
    );
  }
  const days = governorate && daysText(governorate);
  const waiting = isBeforePreparing(order.status) || order.status === 'preparing';
  return waiting && !!days && <Hint>{t('when.usual', { days })}</Hint>;
}
