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

/** The `refundTo` of the surrounding `FormProvider`: null for the account that paid. */
export function RefundAccountField({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { field, formState } = useController<Pick<CancelInput, 'refundTo'>, 'refundTo'>({
    name: 'refundTo',
  });
  const errorText = useFieldErrorText();
  const hasToken = useHasOrderToken(order.id);
  if (order.placedAsGuest && !hasToken) return <Hint>{t('refundTo.onlyPayer')}</Hint>;

  const account = field.value;
  const blank = { method: order.paymentMethod, holder: order.contactName, accountNumber: '' };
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
        detail={t('refundTo.toggleDetail')}
        value={!!account}
        onChange={(elsewhere) => field.onChange(elsewhere ? blank : null)}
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
