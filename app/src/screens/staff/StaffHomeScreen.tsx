import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Palette from 'lucide-react-native/icons/palette';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sofa from 'lucide-react-native/icons/sofa';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { AccessLinks } from '@/components/access/AccessLinks';
import { QueueTiles } from '@/components/staff/QueueTiles';
import { SetupList } from '@/components/staff/SetupList';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';
import { refreshStaffHome, useQueueCounts } from '@/services/staff';

const MANAGEMENT = [
  {
    group: 'catalogue',
    links: [
      { screen: 'Products', icon: Sofa },
      { screen: 'FlashSales', icon: Zap },
      { screen: 'Collections', icon: Layers },
      { screen: 'Values', icon: Palette },
      { screen: 'Spreadsheet', icon: FileSpreadsheet },
    ],
  },
  {
    group: 'shop',
    links: [
      { screen: 'Cashbook', icon: BookOpen },
      { screen: 'PaymentAccounts', icon: Landmark },
      { screen: 'Governorates', icon: Truck },
      { screen: 'ManageShowrooms', icon: Store },
      { screen: 'ShopSettings', icon: Settings },
    ],
  },
] as const;

export function StaffHomeScreen({ navigation }: ScreenProps<'StaffHome'>) {
  const { t } = useTranslation(['staff', 'frame']);
  const overdue = useQueueCounts().data?.overdue;
  return (
    <Screen title={t('frame:titles.Staff')} onRefresh={refreshStaffHome}>
      <SetupList />
      <Section title={t('home.waiting')}>
        <QueueTiles />
      </Section>
      <Section title={t('home.orders')}>
        <Card gap="none">
          <ListRow
            icon={PackageOpen}
            title={t('home.toPrepare')}
            onPress={() => navigation.navigate('StaffOrders', { status: 'confirmed' })}
          />
          <ListRow
            icon={CalendarDays}
            title={t('home.deliveries')}
            onPress={() => navigation.navigate('Deliveries')}
          />
          <ListRow
            icon={AlarmClock}
            title={t('home.overdue')}
            trailing={!!overdue && <Badge tone="error" label={String(overdue)} />}
            onPress={() => navigation.navigate('StaffOrders', { status: 'overdue' })}
            testID="overdue"
          />
          <ListRow
            icon={Search}
            title={t('home.allOrders')}
            detail={t('home.allOrdersDetail')}
            onPress={() => navigation.navigate('StaffOrders')}
          />
        </Card>
      </Section>
      {MANAGEMENT.map(({ group, links }) => (
        <Section key={group} title={t(`home.${group}`)}>
          <Card gap="none">
            {links.map(({ screen, icon }) => (
              <ListRow
                key={screen}
                icon={icon}
                title={t(`home.links.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <AccessLinks />
    </Screen>
  );
}
