import type { Order } from '@showroom/domain/api/orders';
import { isChange, staffMayChange } from '@showroom/domain/orderChange';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallShopButton } from '@/components/account/CallShopButton';
import { ChangesNotice } from '@/components/changes/ChangedNotice';
import { ChangeForm } from '@/components/changes/ChangeForm';
import { OrderQueryView } from '@/components/orders/OrderQueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { CHANGE_PARTS, type ChangePart, type ScreenProps } from '@/navigation/routes';
import { useOrder } from '@/services/orders';

interface FormProps {
  order: Order;
  opensOn: ChangePart;
  forStaff: boolean;
  onDone: () => void;
}

/**
 * When the order changes under the form, by a colleague or by a request whose reply was lost, the
 * draft is of lines that are gone. The form starts again, and says what happened.
 */
function FreshForm({ onDone, ...props }: FormProps) {
  const { t } = useTranslation(['changes', 'orders']);
  const { revision, timeline } = props.order;
  const [openedAt] = useState(revision);
  // Leaving waits a render, until the form has stopped guarding its draft.
  const [saved, setSaved] = useState(false);
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);
  const news = (
    <ChangesNotice
      title={t('justChanged')}
      entries={timeline.filter(isChange).slice(openedAt)}
      action={{ label: t('orders:return.seeOrder'), onPress: onDone }}
    />
  );
  return (
    <ChangeForm
      key={revision}
      {...props}
      news={news}
      saved={saved}
      onSaved={() => setSaved(true)}
    />
  );
}

export function ChangeScreen({ route, navigation }: ScreenProps<'Change' | 'StaffChange'>) {
  const { t } = useTranslation(['changes', 'orders']);
  const { orderId, part } = route.params;
  const forStaff = route.name === 'StaffChange';
  const query = useOrder(orderId);
  const order = query.data;
  const openOrder = () => navigation.popTo(forStaff ? 'StaffOrder' : 'Order', { orderId });

  if (order && (forStaff ? staffMayChange(order) : order.actions.includes('change'))) {
    const opensOn = CHANGE_PARTS.find((known) => known === part) ?? 'pieces';
    return <FreshForm {...{ order, opensOn, forStaff }} onDone={openOrder} />;
  }
  return (
    <Screen title={t('title')}>
      <OrderQueryView query={query}>
        {({ status }) => (
          <EmptyState
            icon={PencilOff}
            title={t('unavailable')}
            text={t('statusNow', { status: t(`orders:status.${status}`) })}
            action={{ label: t('orders:return.seeOrder'), onPress: openOrder }}
          >
            {!forStaff && <CallShopButton />}
          </EmptyState>
        )}
      </OrderQueryView>
    </Screen>
  );
}
