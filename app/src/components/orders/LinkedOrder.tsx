import { useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { staffPaths } from '@/navigation/paths';
import type { Navigation } from '@/navigation/routes';
import { ltr } from '@/utils/ltr';

interface Props {
  /** `origin` is the order that was exchanged from; `exchange`, the one made for it. */
  kind: 'origin' | 'exchange';
  orderId: string | null;
  number: string | null;
  detail?: string;
}

/** Opens the other order of an exchange, on the side of the shop that the reader is on. */
export function LinkedOrder({ kind, orderId, number, detail }: Props) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation<Navigation>();
  const screen = useRoute().name in staffPaths ? 'StaffOrder' : 'Order';
  if (!orderId || !number) return null;
  return (
    <ListRow
      icon={ArrowLeftRight}
      title={t(`linked.${kind}`, { number: ltr(number) })}
      detail={detail}
      onPress={() => navigation.push(screen, { orderId })}
      testID={`${kind}-order`}
    />
  );
}
