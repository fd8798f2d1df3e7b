import type { Order } from '@showroom/domain/api/orders';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddressText } from '@/components/account/addressText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLocalName } from '@/i18n/language';
import { phoneText } from '@/utils/format';
import { isolate } from '@/utils/ltr';

export function Destination({ order, children }: { order: Order; children?: ReactNode }) {
  const { t } = useTranslation('orders');
  const addressText = useAddressText();
  const localName = useLocalName();
  const { address, showroom } = order;
  return (
    <Section title={t(`destination.${order.fulfilment}`)}>
      <Card gap="xs">
        {address && (
          <ListRow
            icon={Truck}
            title={addressText(address)}
            detail={address.phone && phoneText(address.phone)}
          />
        )}
        {showroom && (
          <ListRow
            icon={Store}
            title={localName(showroom)}
            detail={localName({ nameAr: showroom.addressAr, nameEn: showroom.addressEn })}
          />
        )}
        {order.detailsHidden ? (
          <Hint testID="details-hidden">{t('detailsHidden')}</Hint>
        ) : (
          <ListRow
            icon={User}
            title={isolate(order.contactName)}
            detail={phoneText(order.contactPhone)}
          />
        )}
        {children}
      </Card>
    </Section>
  );
}
