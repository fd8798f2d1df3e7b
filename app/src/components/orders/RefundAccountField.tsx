import type { CancelInput, Order } from '@showroom/domain/api/orders';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useFieldErrorText } from '@/i18n/errorText';
import { useHasOrderToken } from '@/stores/session';

import { Hint } from '@/components/ui/Hint';
import { MethodChoice } from '@/components/payment/MethodChoice';

import { useAccountText } from './useAccountText';

export const blankAccount = ({ paymentMethod, contactName }: Order) => ({
  method: paymentMethod,
  holder: contactName,
  accountNumber: '',
});

/** A guest's money is redirected only from the device that placed the order. */
export const useMayChooseAccount = (order: Order) =>
  useHasOrderToken(order.id) || !order.placedAsGuest;

interface Props {
  order: Order;
  /** Where the money goes if no account is named here. Null: to the one that paid. */
  otherwise?: Order['refundTo'];
}

/** The `refundTo` of the surrounding `FormProvider`. */
export function RefundAccountField({ order, otherwise = order.refundTo }: Props) {
  const { t } = useTranslation('orders');
  const { field, formState } = useController<Pick<CancelInput, 'refundTo'>, 'refundTo'>({
    name: 'refundTo',
  });
  const accountText = useAccountText();
  const errorText = useFieldErrorText();
  if (!useMayChooseAccount(order)) return <Hint>{t('refundTo.onlyPayer')}</Hint>;

  const account = field.value;
  const textField = (part: 'holder' | 'accountNumber') => ({
    label: t(`refundTo.${part}`),
    value: account?.[part],
    onChangeText: (text: string) => field.onChange({ ...account, [part]: text }),
    error: errorText(formState.errors.refundTo?.[part]),
  });
  return (
    <Stack>
      <SwitchRow
        title={t('refundTo.toggle')}
        detail={
          otherwise
            ? t('refundTo.otherwise', { account: accountText(otherwise) })
            : t('refundTo.toggleDetail')
        }
        value={!!account}
        onChange={(elsewhere) => field.onChange(elsewhere ? blankAccount(order) : null)}
      />
      {account && (
        <>
          <MethodChoice
            label={t('refundTo.method')}
            value={account.method}
            onChange={(method) => field.onChange({ ...account, method })}
          />
          <TextField {...textField('holder')} autoComplete="name" />
          <TextField {...textField('accountNumber')} ltr />
        </>
      )}
    </Stack>
  );
}
