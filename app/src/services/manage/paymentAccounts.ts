import type { paymentAccountInput } from '@showroom/domain/api/shop';
import type { PaymentMethod } from '@showroom/domain/orderSteps';
import type * as z from 'zod';

import type { Writer } from './writes';

export const savePaymentAccount = (
  send: Writer,
  method: PaymentMethod,
  account: Partial<z.input<typeof paymentAccountInput>>,
) => send.put(`/staff/payment-accounts/${method}`, account);
