import { zodResolver } from '@hookform/resolvers/zod';
import { type DeliveryAddress, deliveryAddress } from '@showroom/domain/api/account';
import { checkout } from '@showroom/domain/api/orders';
import { stripMarks } from '@showroom/domain/typed';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { blankAddress } from '@/components/account/AddressFields';
import { changeDraft, useCheckoutDraft } from '@/stores/checkoutDraft';
import { useUser } from '@/stores/session';
import { phoneText } from '@/utils/format';

const ignoredAddress = z.custom<DeliveryAddress>().transform(() => undefined);

function schemaFor(typesAddress: boolean) {
  const address: z.ZodType<z.output<typeof deliveryAddress> | undefined, DeliveryAddress> =
    typesAddress ? deliveryAddress : ignoredAddress;
  return checkout.pick({ contactName: true, contactPhone: true }).extend({ address });
}

const blank = { contactName: '', contactPhone: '', address: blankAddress };

/** Checkout's typed fields. They are kept on the device as they are typed. */
export function useTypedFields(typesAddress: boolean) {
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(schemaFor(typesAddress)),
    defaultValues: useCheckoutDraft.getState().typed ?? blank,
  });
  const { subscribe, getValues, setValue } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => changeDraft({ typed: values }),
      }),
    [subscribe],
  );

  const name = user?.name;
  const phone = user?.phone;
  useEffect(() => {
    if (name && !getValues('contactName')) setValue('contactName', name);
    if (phone && !getValues('contactPhone')) setValue('contactPhone', stripMarks(phoneText(phone)));
  }, [name, phone, getValues, setValue]);

  return form;
}

export type TypedControl = ReturnType<typeof useTypedFields>['control'];
