import type { DeliveryAddress } from '@showroom/domain/api/account';
import type { Fulfilment, PaymentMethod } from '@showroom/domain/orderSteps';
import type { Totals } from '@showroom/domain/totals';

import { isBuying } from './checkout';
import { deviceStore } from './deviceStore';
import { useSession } from './session';

/** What checkout showed when the buyer last changed or confirmed something. */
export interface SeenTerms {
  /** All that the buyer had chosen. While it is the same, any difference is not their doing. */
  intent: string;
  totals: Totals;
  place: string;
}

/** What the buyer last chose and typed. Anything absent takes its default. */
export interface CheckoutDraft {
  fulfilment?: Fulfilment;
  showroomId?: string;
  /** Null for an address typed on the screen. */
  addressId?: string | null;
  saveAddress?: boolean;
  paymentMethod?: PaymentMethod;
  pointsWanted?: number;
  typed?: { contactName: string; contactPhone: string; address: DeliveryAddress };
  seen?: SeenTerms;
  sessionEnded?: boolean;
}

export const useCheckoutDraft = deviceStore<CheckoutDraft>(
  {},
  {
    name: 'checkout-draft',
    afterExpiry: (draft) => (isBuying() ? { ...draft, sessionEnded: true } : {}),
  },
);

export const changeDraft = (change: CheckoutDraft) => void useCheckoutDraft.setState(change);

export const clearDraft = () => void useCheckoutDraft.setState({}, true);

useSession.subscribe(({ token }, before) => {
  if (token && before.expired) changeDraft({ sessionEnded: false });
});
