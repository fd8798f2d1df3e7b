import type { Address } from '@showroom/domain/api/account';
import type { Governorate, Showroom } from '@showroom/domain/api/shop';
import type { Fulfilment, PaymentMethod } from '@showroom/domain/orderSteps';

import type { CheckoutDraft } from '@/stores/checkoutDraft';

/** What the shop offers this buyer now. */
export interface Offered {
  paymentMethods: PaymentMethod[];
  showrooms: Showroom[];
  governorates: Governorate[];
  addresses: Address[];
}

export const governorateIn = ({ governorates }: Offered, governorateId: string) =>
  governorates.find(({ id }) => id === governorateId);

/** The buyer's choices where they are still offered, and the likeliest ones elsewhere. */
export function choicesOf(draft: CheckoutDraft, offered: Offered) {
  const { paymentMethods, showrooms, governorates } = offered;
  const served = offered.addresses.filter((saved) => governorateIn(offered, saved.governorateId));
  const likeliest =
    served.find(({ id }) => id === draft.addressId) ??
    served.find(({ isDefault }) => isDefault) ??
    served[0];

  let fulfilment: Fulfilment = draft.fulfilment ?? (likeliest ? 'delivery' : 'pickup');
  if (governorates.length === 0) fulfilment = 'pickup';
  if (showrooms.length === 0) fulfilment = 'delivery';

  const delivered = fulfilment === 'delivery';
  const addressId = delivered && draft.addressId !== null ? likeliest?.id : undefined;
  const showroom = showrooms.find(({ id }) => id === draft.showroomId) ?? showrooms[0];
  return {
    fulfilment,
    showroomId: delivered ? undefined : showroom?.id,
    addressId,
    typesAddress: delivered && !addressId,
    saveAddress: draft.saveAddress ?? true,
    paymentMethod:
      paymentMethods.find((method) => method === draft.paymentMethod) ?? paymentMethods[0],
  };
}

export type Choices = ReturnType<typeof choicesOf>;
