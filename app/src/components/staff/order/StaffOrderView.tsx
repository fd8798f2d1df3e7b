import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import { staffMayChange } from '@showroom/domain/orderChange';
import { allowsStep } from '@showroom/domain/orderSteps';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/access/BlockSheet';
import { Destination } from '@/components/orders/Destination';
import { OrderContents } from '@/components/orders/OrderContents';
import { OrderTimeline } from '@/components/orders/Timeline';
import { OrderReturns } from '@/components/returns/ReturnDetails';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { call } from '@/services/deviceLinks';
import { useOrder } from '@/services/orders';
import { useRefreshInterval } from '@/services/staff';
import { isolate, ltr } from '@/utils/ltr';

import { SheetButton } from '../forms/SheetButton';
import { SmallButton } from '../forms/SmallButton';
import { StaleNotice } from '../StaleNotice';
import { ContactSheet } from './ContactSheet';
import { DeliveryDaySheet } from './DeliveryDaySheet';
import { OrderBooks } from './OrderBooks';
import { OrderProofs } from './OrderProofs';
import { OrderRefunds } from './OrderRefunds';
import { StaffCancelSheet } from './StaffCancelSheet';
import { StaffLog } from './StaffLog';
import { StandingCard } from './StandingCard';

function Handover({ order }: { order: Order }) {
  const { t } = useTranslation('staffOrder');
  const navigation = useNavigation();
  const { day } = useDates();
  const { id: orderId, delivery } = order;
  return (
    <Destination order={order}>
      {delivery && (
        <ListRow
          icon={CalendarDays}
          title={day(delivery.day)}
          detail={delivery.note && isolate(delivery.note)}
          testID="delivery-day"
        />
      )}
      <Row wrap>
        <SmallButton icon={Phone} label={t('call')} onPress={() => void call(order.contactPhone)} />
        <SheetButton
          offered={allowsStep(order, 'delivery_planned')}
          label={t('delivery.title')}
          testID="plan-delivery"
        >
          {(close) => <DeliveryDaySheet order={order} onClose={close} />}
        </SheetButton>
        {staffMayChange(order) && (
          <SmallButton
            label={t('change')}
            onPress={() => navigation.navigate('StaffChange', { orderId })}
            testID="staff-change"
          />
        )}
        <SheetButton label={t('contact.title')} testID="correct-contact">
          {(close) => <ContactSheet order={order} onClose={close} />}
        </SheetButton>
        {allowsStep(order, 'return_requested') && (
          <SmallButton
            label={t('openReturn')}
            onPress={() => navigation.navigate('StaffReturn', { orderId })}
            testID="staff-return"
          />
        )}
      </Row>
    </Destination>
  );
}

/** An order as staff work on it: a screen's content, or with `titled` the pane beside the list. */
export function StaffOrderView({ orderId, titled }: { orderId: string; titled?: boolean }) {
  const { t } = useTranslation(['staffOrder', 'orders']);
  const query = useOrder(orderId, useRefreshInterval());
  return (
    <QueryView query={query}>
      {(order) => (
        <>
          {titled && (
            <AppText variant="heading" level={2}>
              {t('orders:number', { number: ltr(order.number) })}
            </AppText>
          )}
          <StaleNotice query={query} />
          <StandingCard order={order} />
          <Handover order={order} />
          <OrderContents order={order} />
          <OrderBooks order={order} />
          <OrderProofs order={order} />
          <OrderRefunds order={order} />
          <OrderReturns order={order} />
          <OrderTimeline order={order} />
          <StaffLog orderId={orderId} />
          <BlockButton phone={order.contactPhone} />
          <SheetButton
            offered={allowsStep(order, 'cancelled_by_staff')}
            small={false}
            variant="danger"
            label={t('cancel.title')}
          >
            {(close) => <StaffCancelSheet order={order} onClose={close} />}
          </SheetButton>
        </>
      )}
    </QueryView>
  );
}
