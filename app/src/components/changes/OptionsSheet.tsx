import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { ReachShop } from '@/components/orders/ReachShop';
import { useAllowed } from '@/components/orders/useAllowed';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ChangePart } from '@/navigation/routes';

interface Props {
  order: Order;
  /** Until when these are open, or why none is. */
  text: string;
  onAsk: (sheet: 'cancel' | 'withdraw') => void;
  onClose: () => void;
}

/** Only what is possible now, and otherwise who to call. */
export function OptionsSheet({ order, text, onAsk, onClose }: Props) {
  const { t } = useTranslation(['changes', 'orders']);
  const navigation = useNavigation();
  const allowed = useAllowed(order);
  const orderId = order.id;
  const openChange = (part: ChangePart) => () => {
    onClose();
    navigation.navigate('Change', { orderId, part });
  };
  const openReturn = (wants?: 'exchange') => () => {
    onClose();
    navigation.navigate('Return', { orderId, wants });
  };

  const options = [
    allowed('change') && {
      icon: Palette,
      title: t('entry.pieces'),
      detail: t('entry.piecesDetail'),
      onPress: openChange('pieces'),
      testID: 'change-pieces',
    },
    allowed('change') && {
      icon: MapPin,
      title: t('entry.destination'),
      detail: t('entry.destinationDetail'),
      onPress: openChange('place'),
      testID: 'change-place',
    },
    allowed('change') && {
      icon: User,
      title: t('entry.contact'),
      onPress: openChange('contact'),
      testID: 'change-contact',
    },
    allowed('return') && {
      icon: ArrowLeftRight,
      title: t('entry.exchange'),
      detail: t('entry.exchangeDetail'),
      onPress: openReturn('exchange'),
      testID: 'exchange-piece',
    },
    allowed('cancel') && {
      icon: CircleX,
      title: t('orders:cancel.button'),
      detail: t('entry.cancelDetail'),
      onPress: () => onAsk('cancel'),
      testID: 'cancel-order',
    },
    allowed('return') && {
      icon: Undo2,
      title: t('entry.refund'),
      detail: t('entry.refundDetail'),
      onPress: openReturn(),
      testID: 'return-piece',
    },
    allowed('withdraw_return') && {
      icon: Undo2,
      title: t('orders:return.withdraw'),
      detail: t('orders:return.withdrawText'),
      onPress: () => onAsk('withdraw'),
      testID: 'withdraw-return',
    },
  ].filter((option) => option !== false);

  return (
    <Sheet visible title={t('entry.title')} onClose={onClose}>
      <AppText color="quiet">{text}</AppText>
      {order.detailsHidden && allowed('cancel') && <AppText>{t('entry.otherPhone')}</AppText>}
      {options.length > 0 ? (
        <Card gap="sm">
          {options.map((option) => (
            <ListRow key={option.testID} {...option} />
          ))}
        </Card>
      ) : (
        <>
          <AppText>
            {t(order.status === 'delivered' ? 'entry.callAnyway' : 'entry.afterDelivery')}
          </AppText>
          <ReachShop order={order} />
        </>
      )}
    </Sheet>
  );
}
