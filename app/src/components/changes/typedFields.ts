import { deliveryAddress } from '@showroom/domain/api/account';
import type { AddressCopy, Order } from '@showroom/domain/api/orders';
import * as field from '@showroom/domain/api/fields';
import { FULFILMENTS } from '@showroom/domain/orderSteps';
import * as z from 'zod';

import { blankAddress } from '@/components/account/AddressFields';
import { typedPhone } from '@/utils/format';

const place = z.discriminatedUnion('fulfilment', [
  z.object({ fulfilment: z.literal('pickup'), showroomId: field.id }),
  z.object({ fulfilment: z.literal('delivery'), address: deliveryAddress }),
]);

/** The form holds both a showroom and an address, so that switching back loses neither. */
const typedPlace = z.object({
  fulfilment: z.enum(FULFILMENTS),
  showroomId: z.string(),
  address: z.custom<typeof blankAddress>(),
});

export const changeFields = (forStaff: boolean) =>
  z.object({
    place: typedPlace.transform((typed): z.input<typeof place> => typed).pipe(place),
    contactName: field.name,
    contactPhone: field.mobile,
    reason: forStaff ? field.text() : field.optionalText,
  });

export type TypedChange = z.input<ReturnType<typeof changeFields>>;
export type CheckedChange = z.output<ReturnType<typeof changeFields>>;

export function typedAddress({ governorateId, city, street, details, phone }: AddressCopy) {
  return { governorateId, city, street, details: details ?? '', phone: typedPhone(phone) };
}

export const fieldsOf = (order: Order): TypedChange => ({
  place: {
    fulfilment: order.fulfilment,
    showroomId: order.showroom?.id ?? '',
    address: order.address ? typedAddress(order.address) : blankAddress,
  },
  contactName: order.contactName,
  contactPhone: typedPhone(order.contactPhone),
  reason: '',
});

/** Whether the form names another place than the order's, complete or not. */
export function placeDiffers(
  order: Order,
  { fulfilment, showroomId, address }: TypedChange['place'],
) {
  const saved = fieldsOf(order).place;
  if (fulfilment !== saved.fulfilment) return true;
  if (fulfilment === 'pickup') return showroomId !== saved.showroomId;
  return JSON.stringify(address) !== JSON.stringify(saved.address);
}
