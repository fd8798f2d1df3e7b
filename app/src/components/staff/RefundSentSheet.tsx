import { zodResolver } from '@hookform/resolvers/zod';
import { type QueuedRefund, refundSending } from '@showroom/domain/api/staff';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MethodChoice } from '@/components/payment/MethodChoice';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { dropFromQueue } from '@/services/staff';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { ActionSheet } from './ActionSheet';

interface Props {
  refund: QueuedRefund;
  /** It left the queue while this was open. */
  gone: boolean;
  onClose: () => void;
}

export function RefundSentSheet({ refund, gone, onClose }: Props) {
  const { t } = useTranslation('staff');
  const destination = refund.refundTo ?? refund.proofs.at(-1)?.account;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(refundSending),
    defaultValues: { reference: '', method: destination?.method },
  });
  const method = useController({ control, name: 'method' }).field;
  return (
    <ActionSheet
      orderId={refund.orderId}
      path={`/staff/refunds/${refund.id}/sent`}
      title={t('refund.sentTitle')}
      text={t('refund.sentText', {
        amount: money(refund.amountCents),
        number: ltr(refund.orderNumber),
      })}
      doneText={t('refund.sent')}
      handleSubmit={handleSubmit}
      onDone={() => dropFromQueue('refunds', refund.id)}
      onClose={onClose}
    >
      {gone && <Notice tone="error" title={t('refund.gone')} text={t('refund.goneText')} />}
      <FormField
        control={control}
        name="reference"
        label={t('refund.reference')}
        ltr
        autoCapitalize="characters"
        testID="refund-reference"
      />
      <MethodChoice label={t('refund.method')} value={method.value} onChange={method.onChange} />
    </ActionSheet>
  );
}
