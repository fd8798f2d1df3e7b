import { zodResolver } from '@hookform/resolvers/zod';
import { paymentCorrection } from '@showroom/domain/api/books';
import { typedAmount } from '@showroom/domain/api/fields';
import type { Proof } from '@showroom/domain/api/payments';
import { expectedOn, withPayment } from '@showroom/domain/desk';
import { plainAmount } from '@showroom/domain/money';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MethodChoice } from '@/components/payment/MethodChoice';
import { useCorrectPayment } from '@/services/staffActions';
import { money } from '@/utils/format';

import { ActionField, ActionSheet } from '../forms/ActionSheet';
import { AMOUNT_FIELD, useFarAmountDoubt } from '../forms/amounts';
import { Outcome } from '../forms/Outcome';
import { StaffReason } from '../forms/ReasonSheet';
import type { OrderSheetProps } from './StandingSheets';

const receivedCents = typedAmount.pipe(paymentCorrection.shape.receivedCents);
const typedCorrection = paymentCorrection.extend({ receivedCents });

interface Props extends OrderSheetProps {
  proof: Proof;
  /** Corrects it to 0, and asks only why. */
  takeBack?: boolean;
}

export function CorrectSheet({ order, proof, takeBack = false, onClose }: Props) {
  const { t } = useTranslation(['staffOrder', 'staff']);
  const doubtOf = useFarAmountDoubt();
  const countedCents = proof.receivedCents ?? 0;
  const form = useForm({
    resolver: zodResolver(typedCorrection),
    defaultValues: {
      receivedCents: plainAmount(takeBack ? 0 : countedCents),
      method: proof.account.method,
      reason: '',
    },
  });
  const { control } = form;
  const method = useController({ control, name: 'method' }).field;
  const cents = receivedCents.safeParse(useWatch({ control, name: 'receivedCents' })).data;
  const without = withPayment(order, -countedCents);
  const kind = takeBack ? 'takeBack' : 'correct';
  const after = cents === undefined ? undefined : withPayment(without, cents);
  return (
    <ActionSheet
      danger={takeBack}
      form={form}
      action={useCorrectPayment({ id: proof.id, orderId: order.id })}
      doubtOf={(body) =>
        body.receivedCents > 0 && body.receivedCents !== countedCents
          ? doubtOf(body.receivedCents, expectedOn(without))
          : undefined
      }
      title={t(`${kind}.title`)}
      text={t(`${kind}.text`, { amount: money(countedCents) })}
      outcome={<Outcome order={order} after={after} />}
      doneText={t(`${kind}.done`)}
      onClose={onClose}
    >
      {!takeBack && (
        <>
          <ActionField
            {...AMOUNT_FIELD}
            control={control}
            name="receivedCents"
            label={t('staff:proof.received')}
            testID="corrected-amount"
          />
          <MethodChoice
            label={t('staff:proof.arrivedBy')}
            value={method.value}
            onChange={method.onChange}
          />
        </>
      )}
      <StaffReason control={control} name="reason" presets={kind} />
    </ActionSheet>
  );
}
