import type { AddressCopy } from '@showroom/domain/api/orders';

import { useLanguage } from '@/i18n/language';
import { isolate } from '@/utils/ltr';

/** A saved address, or an order's copy of one, on one line. */
export function useAddressText(): (address: AddressCopy) => string {
  const arabic = useLanguage() === 'ar';
  return ({ governorateAr, governorateEn, city, street, details }) =>
    [arabic ? governorateAr : governorateEn, city, street, details]
      .flatMap((part) => (part ? isolate(part) : []))
      .join(arabic ? '، ' : ', ');
}
