import type { Order } from '@showroom/domain/api/orders';
import { allowsStep } from '@showroom/domain/orderSteps';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallShopButton } from '@/components/account/CallShopButton';
import { CancelSheet } from '@/components/orders/CancelSheet';
import { useAllowed } from '@/components/orders/useAllowed';
import { WithdrawReturn } from '@/components/returns/WithdrawReturn';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useDates } from '@/hooks/useDates';
import { space } from '@/theme';

import { OptionsSheet } from './OptionsSheet';

const onlyStaffMayCancel = (order: Order) =>
  allowsStep(order, 'cancelled_by_staff') && !allowsStep(order, 'cancelled_by_buyer');

/** Until when the buyer can act alone, or else why they must call. Nothing once all is over. */
function useEntryText(order: Order): string | undefined {
  const { t } = useTranslation(['changes', 'orders']);
  const { dateTime } = useDates();
  const allowed = useAllowed(order);
  const date = order.returnDeadline ? dateTime(order.returnDeadline) : '';
  if (allowed('change')) return t('entry.untilPreparing');
  if (allowed('cancel')) return t('entry.cancelUntilPreparing');
  if (allowed('return')) return t('orders:return.until', { date });
  if (allowed('withdraw_return')) return t('entry.returnOpen');
  if (onlyStaffMayCancel(order)) return t('entry.byPhone');
  return order.status === 'delivered' ? t('orders:return.closed', { date }) : undefined;
}

/** The order page's one way to change, cancel or return. */
export function ChangeEntry({ order }: { order: Order }) {
  const { t } = useTranslation(['changes', 'orders']);
  const [sheet, setSheet] = useState<'options' | 'cancel' | 'withdraw'>();
  const allowed = useAllowed(order);
  const text = useEntryText(order);
  const close = () => setSheet(undefined);
  // What was asked for may be done or overtaken while its sheet is open.
  if (sheet === 'withdraw' && !allowed('withdraw_return')) close();
  if (sheet === 'cancel' && order.status === 'cancelled') close();
  if (!text) return null;

  if (sheet === 'cancel' && onlyStaffMayCancel(order)) {
    return (
      <Notice
        tone="warning"
        title={t('orders:cancel.tooLate')}
        text={t('orders:cancel.tooLateText')}
        testID="cancel-too-late"
      >
        <CallShopButton />
      </Notice>
    );
  }
  return (
    <Card gap="none" style={styles.entry}>
      <ListRow
        icon={PencilLine}
        title={t('entry.title')}
        detail={text}
        onPress={() => setSheet('options')}
        testID="change-entry"
      />
      {sheet === 'options' && (
        <OptionsSheet order={order} text={text} onAsk={setSheet} onClose={close} />
      )}
      {sheet === 'cancel' && <CancelSheet order={order} onClose={close} />}
      {sheet === 'withdraw' && <WithdrawReturn order={order} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: space.xs } });
