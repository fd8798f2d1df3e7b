import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { FavouriteCard } from '@/components/favourites/FavouriteCard';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { pageContent, Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import type { Navigation } from '@/navigation/routes';
import { useFavourites } from '@/services/favourites';
import { useUser } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';

const CARD_HEIGHT = 220;

function NothingSaved({ guest = false }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation<Navigation>();
  return (
    <EmptyState
      icon={Heart}
      title={t('favourites.empty')}
      text={t('favourites.emptyText')}
      action={{ label: t('browse'), onPress: () => navigation.navigate('Listing') }}
    >
      {guest && (
        <Button
          variant="link"
          label={t('favourites.signIn')}
          onPress={() => void requireSignIn()}
        />
      )}
    </EmptyState>
  );
}

function SavedList() {
  const query = useFavourites();
  const { refetch } = query;
  const refresh = usePullToRefresh(refetch);
  useRefetchOnReturn(refetch);

  const skeleton = (
    <Stack style={pageContent}>
      <ListSkeleton rows={3} height={CARD_HEIGHT} />
    </Stack>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(favourites) => (
        <CardList
          {...refresh}
          data={favourites}
          keyExtractor={({ variantId }) => variantId}
          renderItem={({ item }) => <FavouriteCard favourite={item} />}
          ListEmptyComponent={<NothingSaved />}
        />
      )}
    </QueryView>
  );
}

export function FavouritesScreen() {
  const { t } = useTranslation('product');
  const guest = !useUser();
  return (
    <Screen title={t('favourites.title')} cart scroll={guest} testID="favourites-screen">
      {guest ? <NothingSaved guest /> : <SavedList />}
    </Screen>
  );
}
