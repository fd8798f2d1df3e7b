import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeliveryAddress } from '@showroom/domain/api/account';
import type { Fulfilment, PaymentMethod } from '@showroom/domain/orderSteps';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from './session';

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

export const useCheckoutDraft = create(
  persist<CheckoutDraft>(() => ({}), {
    name: 'checkout-draft',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const changeDraft = (change: CheckoutDraft) => void useCheckoutDraft.setState(change);

export const clearDraft = () => void useCheckoutDraft.setState({}, true);

onSignOut(clearDraft);
