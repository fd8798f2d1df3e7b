import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Gift from 'lucide-react-native/icons/gift';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/AccountCard';
import { CallShopButton } from '@/components/account/CallShopButton';
import { LanguageChoice } from '@/components/account/LanguageChoice';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import type { BuyerParamList, Navigation } from '@/navigation/routes';
import { useUnreadCount } from '@/stores/seenNotices';
import { useUser } from '@/stores/session';

type Destination = Exclude<
  keyof BuyerParamList,
  'Product' | 'Payment' | 'Order' | 'Change' | 'Return'
>;

export function AccountScreen() {
  const { t } = useTranslation(['account', 'frame']);
  const navigation = useNavigation<Navigation>();
  const user = useUser();
  const unread = useUnreadCount();
  const linkTo = (name: Destination) => ({
    title: t(`frame:titles.${name}`),
    onPress: () => navigation.navigate(name),
  });

  return (
    <Screen title={t('frame:titles.Account')} cart>
      <AccountCard />
      {user?.role === 'staff' && (
        <Card gap="none" tone="action">
          <ListRow
            icon={ShieldCheck}
            title={t('frame:titles.Staff')}
            detail={t('staffDetail')}
            onPress={() => navigation.navigate('StaffHome')}
          />
        </Card>
      )}
      <LanguageChoice />
      <Card gap="none">
        <ListRow icon={Package} {...linkTo('Orders')} />
        <ListRow icon={PackageSearch} {...linkTo('Track')} />
        <ListRow
          icon={Bell}
          {...linkTo('Inbox')}
          trailing={unread > 0 && <Badge solid tone="action" label={t('unread', { unread })} />}
        />
        <ListRow
          icon={Gift}
          {...linkTo('Rewards')}
          trailing={user && <Badge label={t('points', { count: user.pointsBalance })} />}
        />
        <ListRow icon={Store} {...linkTo('Showrooms')} />
      </Card>
      <Card gap="none">
        {user && <ListRow icon={IdCard} {...linkTo('Profile')} />}
        {user && <ListRow icon={MapPin} {...linkTo('Addresses')} />}
        <ListRow icon={Settings2} {...linkTo('NotificationSettings')} />
      </Card>
      <CallShopButton />
      {user && <SignOutButton />}
    </Screen>
  );
}
