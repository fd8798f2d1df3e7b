import { zodResolver } from '@hookform/resolvers/zod';
import { type PaymentRecord, paymentRecord, type ReferenceUse } from '@showroom/domain/api/books';
import type { Order } from '@showroom/domain/api/orders';
import { expectedOn, withPayment } from '@showroom/domain/desk';
import { plainAmount } from '@showroom/domain/money';
import type { PaymentMethod } from '@showroom/domain/orderSteps';
import { parseReference } from '@showroom/domain/typed';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MethodChoice } from '@/components/payment/MethodChoice';
import { useSettled } from '@/hooks/useSettled';
import { fetchReferenceUses, useReferenceUses } from '@/services/staff';
import { useRecordPayment } from '@/services/staffActions';
import { money } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

import { ActionField, ActionSheet } from '../forms/ActionSheet';
import { AMOUNT_FIELD, typedTransfer, useFarAmountDoubt } from '../forms/amounts';
import { Outcome } from '../forms/Outcome';
import { ReuseNotice } from './ReuseNotice';

const typedRecord = paymentRecord.extend({ amountCents: typedTransfer });

interface Props {
  order: Order;
  /** The statement that the cashier is reading. */
  method?: PaymentMethod;
  onDone?: () => void;
  onClose: () => void;
}

/** Money that came with no proof. */
export function RecordPaymentSheet({ order, method: statement, ...sheet }: Props) {
  const { t } = useTranslation('staff');
  const farAmountDoubt = useFarAmountDoubt();
  const form = useForm({
    resolver: zodResolver(typedRecord),
    defaultValues: {
      reference: '',
      amountCents: order.dueCents > 0 ? plainAmount(order.dueCents) : '',
      method: statement ?? order.paymentMethod,
      senderName: '',
    },
  });
  const { control } = form;
  const method = useController({ control, name: 'method' }).field;
  const cents = typedTransfer.safeParse(useWatch({ control, name: 'amountCents' })).data;
  const reference = parseReference(useSettled(useWatch({ control, name: 'reference' })));
  const elsewhere = (uses: ReferenceUse[] = []) => uses.filter((use) => use.orderId !== order.id);
  const uses = elsewhere(useReferenceUses(reference).data);
  const itsProof = order.proofs.find(
    (proof) => proof.result === 'pending' && reference && proof.reference === reference,
  );

  // Asked afresh, so that a quick Enter cannot outrun the flag.
  async function doubtOf(record: PaymentRecord) {
    const numbers = elsewhere(await fetchReferenceUses(record.reference))
      .map(({ orderNumber }) => ltr(orderNumber))
      .join(' · ');
    const doubts = [
      numbers && t('record.reused', { numbers }),
      farAmountDoubt(record.amountCents, expectedOn(order)),
    ];
    return doubts.filter(Boolean).join(' ') || undefined;
  }

  return (
    <ActionSheet
      {...sheet}
      form={form}
      action={useRecordPayment(order.id)}
      doubtOf={doubtOf}
      title={t('record.title')}
      text={t('record.text', {
        number: ltr(order.number),
        name: isolate(order.contactName),
        amount: money(order.dueCents),
      })}
      outcome={
        <Outcome
          order={order}
          after={cents ? withPayment(order, cents, itsProof?.id) : undefined}
        />
      }
      doneText={t('proof.approved', { number: ltr(order.number), amount: money(cents ?? 0) })}
    >
      <ActionField
        control={control}
        name="reference"
        label={t('proof.reference')}
        hint={t('record.referenceHint')}
        ltr
        autoFocus
        autoComplete="off"
        autoCapitalize="characters"
        testID="payment-reference"
      />
      <ReuseNotice uses={uses} />
      <ActionField
        {...AMOUNT_FIELD}
        control={control}
        name="amountCents"
        label={t('proof.received')}
        testID="payment-amount"
      />
      <MethodChoice label={t('proof.arrivedBy')} value={method.value} onChange={method.onChange} />
      <ActionField control={control} name="senderName" label={t('proof.sender')} optional />
    </ActionSheet>
  );
}
