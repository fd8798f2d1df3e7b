import { zodResolver } from '@hookform/resolvers/zod';
import { type QueuedReturn, returnApproval, returnReceipt } from '@showroom/domain/api/staff';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReasonField } from '@/components/ui/ReasonField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { dropFromQueue } from '@/services/staff';
import { money } from '@/utils/format';

import { ActionSheet } from './ActionSheet';
import { RefusalSheet } from './RefusalSheet';
import { RestockSwitch } from './RestockSwitch';

interface Props {
  request: QueuedReturn;
  onClose: () => void;
}

const actionOn = ({ request, onClose }: Props, action: string) => ({
  orderId: request.orderId,
  path: `/staff/returns/${request.id}/${action}`,
  onClose,
});

function ApproveSheet(props: Props) {
  const { t } = useTranslation('staff');
  const form = useForm({ resolver: zodResolver(returnApproval), defaultValues: { note: '' } });
  return (
    <ActionSheet
      {...actionOn(props, 'approve')}
      title={t('return.approveTitle')}
      doneText={t('return.approved')}
      handleSubmit={form.handleSubmit}
    >
      <ReasonField
        control={form.control}
        name="note"
        label={t('return.instructions')}
        optional
        presets={t('return.presets', { returnObjects: true })}
      />
    </ActionSheet>
  );
}

function RejectSheet(props: Props) {
  const { t } = useTranslation('staff');
  return (
    <RefusalSheet
      {...actionOn(props, 'reject')}
      title={t('return.rejectTitle')}
      doneText={t('return.rejected')}
      presets={t('return.reasons', { returnObjects: true })}
      onDone={() => dropFromQueue('returns', props.request.id)}
    />
  );
}

function ReceiveSheet(props: Props) {
  const { t } = useTranslation('staff');
  const { id, refundCents, refundableFeeCents } = props.request;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(returnReceipt),
    defaultValues: { restock: true, refundDeliveryFee: false },
  });
  const restock = useController({ control, name: 'restock' }).field;
  const fee = useController({ control, name: 'refundDeliveryFee' }).field;
  return (
    <ActionSheet
      {...actionOn(props, 'receive')}
      title={t('return.receive')}
      text={t('return.receiveText')}
      doneText={t('return.received')}
      handleSubmit={handleSubmit}
      onDone={() => dropFromQueue('returns', id)}
    >
      <RestockSwitch value={restock.value} onChange={restock.onChange} />
      {refundableFeeCents > 0 && (
        <SwitchRow
          title={t('return.refundFee', { amount: money(refundableFeeCents) })}
          value={!!fee.value}
          onChange={fee.onChange}
        />
      )}
      <ValueRow
        total
        label={t('return.refundDue')}
        value={money(refundCents + (fee.value ? refundableFeeCents : 0))}
        testID="refund-due"
      />
    </ActionSheet>
  );
}

export const RETURN_SHEETS = { approve: ApproveSheet, reject: RejectSheet, receive: ReceiveSheet };
