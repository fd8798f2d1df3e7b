import type { Order } from '@showroom/domain/api/orders';
import { byGovernorate } from '@showroom/domain/deliveries';
import { useTranslation } from 'react-i18next';

import { useAddressText } from '@/components/account/addressText';
import { useLineName } from '@/components/orders/LineRow';
import { useDates } from '@/hooks/useDates';
import { useLocalName, useOptionsText } from '@/i18n/language';
import { money, phoneText } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

import { useOrderFlag } from '../order/useOrderFlag';

/** The day's list in words, for the screen and for paper: a round for each governorate. */
export function useRounds(orders: Order[], day: string | undefined) {
  const { t } = useTranslation(['deliveries', 'orders']);
  const { date } = useDates();
  const addressText = useAddressText();
  const localName = useLocalName();
  const lineName = useLineName();
  const optionsText = useOptionsText();
  const flagOf = useOrderFlag();

  return byGovernorate(orders).map(({ address, stops }) => ({
    id: address.governorateId,
    name: localName({ nameAr: address.governorateAr, nameEn: address.governorateEn }),
    stops: stops.map(({ order, address }) => {
      const { delivery, dueCents } = order;
      const remarks = [
        dueCents > 0 && t('due', { amount: money(dueCents) }),
        flagOf(order),
        delivery && delivery.day !== day && t('late', { day: date(delivery.day) }),
        delivery?.note && isolate(delivery.note),
      ];
      return {
        order,
        number: ltr(order.number),
        name: isolate(order.contactName),
        address: addressText(address),
        phones: [...new Set([order.contactPhone, address.phone ?? order.contactPhone])].map(
          phoneText,
        ),
        pieces: order.lines.map((line) =>
          [`${line.qty} × ${lineName(line)}`, optionsText(line), ltr(line.sku)]
            .filter(Boolean)
            .join(' · '),
        ),
        remarks: remarks.filter((remark) => typeof remark === 'string'),
      };
    }),
  }));
}

export type Round = ReturnType<typeof useRounds>[number];
