import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sofa from 'lucide-react-native/icons/sofa';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/home/Hero';
import { PayNowStrip } from '@/components/home/PayNowStrip';
import { ShopWindow, ShopWindowSkeleton } from '@/components/home/ShopWindow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StarBand } from '@/components/ui/StarBand';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useHome } from '@/services/home';
import { useShopName } from '@/services/shop';
import { useSession } from '@/stores/session';

const NO_PICTURE = { imageKey: null, blurhash: null };

export function HomeScreen() {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const query = useHome();
  useRefetchOnReturn(query.refetch);

  return (
    <Screen
      title={useShopName()}
      cart
      wide
      top={<StarBand />}
      onRefresh={query.refetch}
      testID="home-screen"
    >
      <PayNowStrip />
      <Hero picture={query.data && (query.data.hero ?? NO_PICTURE)} />
      <QueryView query={query} skeleton={<ShopWindowSkeleton />}>
        {(home) => (home.newest.length > 0 ? <ShopWindow home={home} /> : <EmptyShop />)}
      </QueryView>
      <Card>
        <ListRow
          icon={MapPin}
          title={t('home.showrooms')}
          detail={t('home.showroomsDetail')}
          onPress={() => navigation.navigate('Showrooms')}
        />
      </Card>
    </Screen>
  );
}

function EmptyShop() {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const isStaff = useSession(({ user }) => user?.role === 'staff');
  const addProducts = {
    label: t('home.addProducts'),
    onPress: () => navigation.navigate('Products'),
  };
  return (
    <EmptyState
      icon={Sofa}
      title={t('home.emptyTitle')}
      text={t('home.emptyText')}
      action={isStaff ? addProducts : undefined}
    />
  );
}
