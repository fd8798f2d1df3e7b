import { zodResolver } from '@hookform/resolvers/zod';
import type { Order } from '@showroom/domain/api/orders';
import { statusChange } from '@showroom/domain/api/staff';
import { settle } from '@showroom/domain/books';
import { hasPendingProof } from '@showroom/domain/orderActions';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReasonField } from '@/components/ui/ReasonField';
import { Notice } from '@/components/ui/Notice';
import { money } from '@/utils/format';

import { ActionSheet } from './ActionSheet';
import { RestockSwitch } from './RestockSwitch';

export function StaffCancelSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation(['staff', 'orders']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(statusChange),
    defaultValues: { status: 'cancelled', note: '', restock: true },
  });
  const { value: restock = true, onChange } = useController({ control, name: 'restock' }).field;
  const refundCents =
    settle({ ...order, status: 'cancelled' }).refundCents - settle(order).refundCents;
  return (
    <ActionSheet
      orderId={order.id}
      path={`/staff/orders/${order.id}/status`}
      title={t('order.cancel')}
      text={
        refundCents > 0
          ? t('order.cancelRefund', { amount: money(refundCents) })
          : t('order.cancelUnpaid')
      }
      doneText={t('order.cancelled')}
      danger
      handleSubmit={handleSubmit}
      onClose={onClose}
    >
      {hasPendingProof(order) && <Notice text={t('order.cancelPending')} />}
      <RestockSwitch value={restock} onChange={onChange} />
      <ReasonField
        control={control}
        name="note"
        label={t('orders:reason')}
        hint={t('buyerSeesReason')}
        presets={t('order.reasons', { returnObjects: true })}
      />
    </ActionSheet>
  );
}
