import type { DeliveryAddress } from '@showroom/domain/api/account';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineError } from '@/components/ui/ErrorState';
import { FormField, FormSelect } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Stack';
import { useLocalName } from '@/i18n/language';
import { useGovernorates } from '@/services/shop';
import { money } from '@/utils/format';

import { PhoneField } from './PhoneField';

export const blankAddress = { governorateId: '', city: '', street: '', details: '', phone: '' };

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Where the address lies in the form, such as `address.`. */
  prefix?: string;
  withPhone?: boolean;
}

export function AddressFields<Values extends FieldValues, Output>({
  control,
  prefix = '',
  withPhone = false,
}: Props<Values, Output>) {
  const { t } = useTranslation(['account', 'checkout']);
  const localName = useLocalName();
  const { data: governorates, error, refetch } = useGovernorates();
  const field = (name: keyof DeliveryAddress) => ({
    control,
    name: `${prefix}${name}` as FieldPath<Values>,
    label: t(`address.${name}`),
    testID: `address-${name}`,
  });
  const chosenId: string = useWatch(field('governorateId'));
  const notServed = !!chosenId && governorates?.every(({ id }) => id !== chosenId);
  const options = (governorates ?? []).map((governorate) => ({
    value: governorate.id,
    label: localName(governorate),
    detail: t('address.fee', { amount: money(governorate.deliveryFeeCents) }),
  }));

  return (
    <Stack>
      {!governorates && <InlineError error={error} onRetry={() => void refetch()} />}
      <FormSelect
        {...field('governorateId')}
        options={options}
        error={notServed ? t('checkout:chooseServed') : undefined}
      />
      <FormField {...field('city')} />
      <FormField {...field('street')} autoComplete="street-address" />
      <FormField {...field('details')} optional placeholder={t('address.detailsExample')} />
      {withPhone && <PhoneField {...field('phone')} optional />}
    </Stack>
  );
}
