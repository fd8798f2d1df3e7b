import { zodResolver } from '@hookform/resolvers/zod';
import { type DeliveryAddress, deliveryAddress } from '@showroom/domain/api/account';
import { checkout } from '@showroom/domain/api/checkout';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { blankAddress } from '@/components/account/AddressFields';
import { changeDraft, useCheckoutDraft } from '@/stores/checkoutDraft';
import { rememberedGovernorateId, rememberGovernorate } from '@/stores/preferences';
import { useUser } from '@/stores/session';
import { typedPhone } from '@/utils/format';

import { governorateIn, type Offered } from './choices';

const ignoredAddress = z.custom<DeliveryAddress>().transform(() => undefined);

function schemaFor(typesAddress: boolean) {
  const address: z.ZodType<z.output<typeof deliveryAddress> | undefined, DeliveryAddress> =
    typesAddress ? deliveryAddress : ignoredAddress;
  return checkout.pick({ contactName: true, contactPhone: true }).extend({ address });
}

/** From the top of the screen down. */
export const TEXT_FIELDS = [
  'address.city',
  'address.street',
  'address.details',
  'contactName',
  'contactPhone',
] as const;

const blank = { contactName: '', contactPhone: '', address: blankAddress };

/** Checkout's typed fields. They are kept on the device as they are typed. */
export function useTypedFields(offered: Offered, typesAddress: boolean) {
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(schemaFor(typesAddress)),
    // The form would go by the order in which fields first appeared, not by their order on screen.
    shouldFocusError: false,
    defaultValues: useCheckoutDraft.getState().typed ?? blank,
  });
  const { subscribe, getValues, setValue } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          changeDraft({ typed: values });
          if (name === 'address.governorateId') rememberGovernorate(values.address.governorateId);
        },
      }),
    [subscribe],
  );

  // An address that has been begun keeps its governorate.
  const [startFrom] = useState(() => governorateIn(offered, rememberedGovernorateId())?.id);
  useEffect(() => {
    const { city, street } = getValues('address');
    if (startFrom && !city && !street) setValue('address.governorateId', startFrom);
  }, [startFrom, getValues, setValue]);

  const name = user?.name;
  const phone = user?.phone;
  useEffect(() => {
    if (name && !getValues('contactName')) setValue('contactName', name);
    if (phone && !getValues('contactPhone')) setValue('contactPhone', typedPhone(phone));
  }, [name, phone, getValues, setValue]);

  return form;
}

export type TypedControl = ReturnType<typeof useTypedFields>['control'];
