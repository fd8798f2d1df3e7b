import { zodResolver } from '@hookform/resolvers/zod';
import { type QueuedReturn, returnApproval } from '@showroom/domain/api/staff';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApproveReturn, useRejectReturn } from '@/services/staffActions';

import { ActionSheet } from '../forms/ActionSheet';
import { ReasonSheet, StaffReason } from '../forms/ReasonSheet';

export interface ReturnSheetProps {
  request: QueuedReturn;
  /** The return has been closed, and leaves the queue. */
  onClosed: () => void;
  onClose: () => void;
}

export function ApproveSheet({ request, onClose }: ReturnSheetProps) {
  const { t } = useTranslation('staff');
  const form = useForm({ resolver: zodResolver(returnApproval), defaultValues: { note: '' } });
  return (
    <ActionSheet
      form={form}
      action={useApproveReturn(request)}
      title={t('return.approveTitle')}
      doneText={t('return.approved')}
      onClose={onClose}
    >
      <StaffReason
        control={form.control}
        name="note"
        label={t('return.instructions')}
        optional
        presets="returnApproved"
      />
    </ActionSheet>
  );
}

export function RejectSheet({ request, onClosed, onClose }: ReturnSheetProps) {
  const { t } = useTranslation('staff');
  return (
    <ReasonSheet
      danger
      action={useRejectReturn(request)}
      title={t('return.rejectTitle')}
      doneText={t('return.rejected')}
      presets="returnRejected"
      onDone={onClosed}
      onClose={onClose}
    />
  );
}
