import { useNavigation } from '@react-navigation/native';
import type { QueuedProof } from '@showroom/domain/api/staff';

import { ListRow } from '@/components/ui/ListRow';
import { phoneText } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

type OfOrder = Pick<QueuedProof, 'orderId' | 'orderNumber' | 'contactName' | 'contactPhone'>;

/** Says whose order a queue's item belongs to, and opens it. */
export function OrderLink({ item }: { item: OfOrder }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={`${ltr(item.orderNumber)} · ${isolate(item.contactName)}`}
      detail={phoneText(item.contactPhone)}
      onPress={() => navigation.navigate('StaffOrder', { orderId: item.orderId })}
    />
  );
}
