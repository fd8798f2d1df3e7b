import type { DeliveryAddress } from '@showroom/domain/api/account';
import type { Fulfilment, PaymentMethod } from '@showroom/domain/orderSteps';

import { deviceStore } from './deviceStore';

/** What the buyer last chose and typed. Anything absent takes its default. */
export interface CheckoutDraft {
  fulfilment?: Fulfilment;
  showroomId?: string;
  /** Null for an address typed on the screen. */
  addressId?: string | null;
  saveAddress?: boolean;
  paymentMethod?: PaymentMethod;
  typed?: { contactName: string; contactPhone: string; address: DeliveryAddress };
}

export const useCheckoutDraft = deviceStore<CheckoutDraft>({}, { name: 'checkout-draft' });

export const changeDraft = (change: CheckoutDraft) => void useCheckoutDraft.setState(change);

export const clearDraft = () => void useCheckoutDraft.setState({}, true);
