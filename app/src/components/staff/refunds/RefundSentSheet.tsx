import { zodResolver } from '@hookform/resolvers/zod';
import { type QueuedRefund, refundSending } from '@showroom/domain/api/staff';
import { plainAmount } from '@showroom/domain/money';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MethodChoice } from '@/components/payment/MethodChoice';
import { Notice } from '@/components/ui/Notice';
import { useRecordRefund } from '@/services/staffActions';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { ActionField, ActionSheet } from '../forms/ActionSheet';
import { AMOUNT_FIELD, typedTransfer, useFarAmountDoubt } from '../forms/amounts';

const typedSending = refundSending.extend({ amountCents: typedTransfer });

interface Props {
  refund: QueuedRefund;
  /** It left the queue while this was open. */
  gone: boolean;
  onDone: () => void;
  onClose: () => void;
}

export function RefundSentSheet({ refund, gone, ...sheet }: Props) {
  const { t } = useTranslation('staff');
  const doubtOf = useFarAmountDoubt();
  const destination = refund.refundTo ?? refund.proofs.at(-1)?.account;
  const form = useForm({
    resolver: zodResolver(typedSending),
    defaultValues: {
      reference: '',
      amountCents: plainAmount(refund.amountCents),
      method: destination?.method,
    },
  });
  const { control } = form;
  const method = useController({ control, name: 'method' }).field;
  return (
    <ActionSheet
      {...sheet}
      form={form}
      action={useRecordRefund(refund)}
      doubtOf={({ amountCents }) => doubtOf(amountCents, refund.amountCents)}
      title={t('refund.sentTitle')}
      text={t('refund.sentText', {
        amount: money(refund.amountCents),
        number: ltr(refund.orderNumber),
      })}
      doneText={t('refund.sent')}
    >
      {gone && <Notice tone="warning" title={t('refund.gone')} text={t('refund.goneText')} />}
      <ActionField
        control={control}
        name="reference"
        label={t('refund.reference')}
        ltr
        autoFocus
        autoComplete="off"
        autoCapitalize="characters"
        testID="refund-reference"
      />
      <ActionField
        {...AMOUNT_FIELD}
        control={control}
        name="amountCents"
        label={t('refund.sentAmount')}
        testID="refund-sent-amount"
      />
      <MethodChoice label={t('refund.method')} value={method.value} onChange={method.onChange} />
    </ActionSheet>
  );
}
