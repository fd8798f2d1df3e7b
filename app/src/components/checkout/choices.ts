import type { Address } from '@showroom/domain/api/account';
import type { Governorate, Showroom } from '@showroom/domain/api/shop';
import type { PaymentMethod } from '@showroom/domain/orderSteps';

import type { CheckoutDraft } from '@/stores/checkoutDraft';

/** What the shop offers this buyer now. */
export interface Offered {
  paymentMethods: PaymentMethod[];
  showrooms: Showroom[];
  governorates: Governorate[];
  addresses: Address[];
}

export const governorateIn = ({ governorates }: Offered, governorateId: string | undefined) =>
  governorates.find(({ id }) => id === governorateId);

/**
 * The likeliest answer to each question on the screen that the draft has none for. It goes into
 * the draft once shown, so that nothing that happens later can move it.
 */
export function defaultsFor(draft: CheckoutDraft, offered: Offered): CheckoutDraft {
  const served = offered.addresses.filter((saved) => governorateIn(offered, saved.governorateId));
  const hasTyped = !!(draft.typed?.address.city || draft.typed?.address.street);
  const likeliest = hasTyped ? undefined : (served.find(({ isDefault }) => isDefault) ?? served[0]);
  const [showroom] = offered.showrooms;
  const { fulfilment = likeliest || !showroom ? 'delivery' : 'pickup' } = draft;

  const defaults: CheckoutDraft = {};
  if (!draft.fulfilment) defaults.fulfilment = fulfilment;
  if (!draft.paymentMethod) defaults.paymentMethod = offered.paymentMethods[0];
  if (fulfilment === 'pickup' && !draft.showroomId && showroom) defaults.showroomId = showroom.id;
  if (fulfilment === 'delivery' && draft.addressId === undefined)
    defaults.addressId = likeliest?.id ?? null;
  return defaults;
}

/** A choice that is no longer offered. Nothing takes its place until the buyer chooses again. */
export type Withdrawn = 'pickup' | 'delivery' | 'showroom' | 'address' | 'governorate' | 'method';

export function choicesOf(chosen: CheckoutDraft, offered: Offered) {
  const draft = { ...chosen, ...defaultsFor(chosen, offered) };
  const { fulfilment = 'pickup', addressId } = draft;
  const delivered = fulfilment === 'delivery';
  const typesAddress = delivered && !addressId;
  const showroom = offered.showrooms.find(({ id }) => !delivered && id === draft.showroomId);
  const saved = offered.addresses.find(({ id }) => delivered && id === addressId);
  const governorateId = typesAddress ? draft.typed?.address.governorateId : saved?.governorateId;
  const governorate = governorateIn(offered, governorateId);
  const paymentMethod = offered.paymentMethods.find((method) => method === draft.paymentMethod);

  const withdrawn: Withdrawn[] = [];
  if (offered[delivered ? 'governorates' : 'showrooms'].length === 0) withdrawn.push(fulfilment);
  else if (!delivered && !showroom) withdrawn.push('showroom');
  else if (delivered && addressId && !saved) withdrawn.push('address');
  else if (governorateId && !governorate) withdrawn.push('governorate');
  if (!paymentMethod) withdrawn.push('method');

  return {
    ...{ fulfilment, showroom, saved, typesAddress, governorate, paymentMethod, withdrawn },
    saveAddress: draft.saveAddress ?? true,
  };
}

export type Choices = ReturnType<typeof choicesOf>;
