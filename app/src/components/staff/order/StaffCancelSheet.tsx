import { zodResolver } from '@hookform/resolvers/zod';
import { statusChange } from '@showroom/domain/api/staff';
import { hasPendingProof } from '@showroom/domain/books';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetStatus } from '@/services/staffActions';

import { ActionSheet } from '../forms/ActionSheet';
import { Outcome } from '../forms/Outcome';
import { StaffReason } from '../forms/ReasonSheet';
import type { OrderSheetProps } from './StandingSheets';

export function StaffCancelSheet({ order, onClose }: OrderSheetProps) {
  const { t } = useTranslation('staffOrder');
  const form = useForm({
    resolver: zodResolver(statusChange),
    defaultValues: { status: 'cancelled', note: '', restock: true, revision: order.revision },
  });
  const restock = useController({ control: form.control, name: 'restock' }).field;
  return (
    <ActionSheet
      danger
      form={form}
      action={useSetStatus(order.id)}
      title={t('cancel.title')}
      outcome={<Outcome order={order} after={{ ...order, status: 'cancelled' }} />}
      doneText={t('cancel.done')}
      onClose={onClose}
    >
      {hasPendingProof(order) && <Notice text={t('cancel.pending')} />}
      <SwitchRow
        title={t('cancel.restock')}
        detail={t('cancel.restockDetail')}
        value={!!restock.value}
        onChange={restock.onChange}
      />
      <StaffReason control={form.control} name="note" presets="cancel" />
    </ActionSheet>
  );
}
