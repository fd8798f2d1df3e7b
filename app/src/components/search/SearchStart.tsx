import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Row, Stack } from '@/components/ui/Stack';
import { useOnline } from '@/hooks/useOnline';
import { useLabel } from '@/i18n/language';
import { useListing } from '@/services/listing';
import { forgetSearches, useRecentSearches } from '@/stores/recentSearches';

/** What Search shows before anything is typed, and while offline. */
export function SearchStart({ onPick }: { onPick: (search: string) => void }) {
  const { t } = useTranslation('browse', { keyPrefix: 'search' });
  const { searches } = useRecentSearches();
  const online = useOnline();
  return (
    <>
      {searches.length > 0 && (
        <Section title={t('recent')} action={{ label: t('forget'), onPress: forgetSearches }}>
          <Row wrap testID="recent-searches">
            {searches.map((search) => (
              <Chip
                key={search}
                label={search}
                leading={<Icon icon={Clock} size={16} color="quiet" />}
                onPress={() => onPick(search)}
              />
            ))}
          </Row>
        </Section>
      )}
      {online ? (
        <Categories />
      ) : (
        <EmptyState icon={WifiOff} title={t('offlineTitle')} text={t('offlineText')} />
      )}
    </>
  );
}

function Categories() {
  const { t } = useTranslation(['browse', 'common']);
  const navigation = useNavigation();
  const label = useLabel();
  const query = useListing({});
  return (
    <Section title={t('search.categories')}>
      <QueryView query={query} skeleton={<ListSkeleton height={52} />}>
        {({ facets, total }) => (
          <Stack gap="xs">
            {facets?.category.map(({ value, count }) => (
              <ListRow
                key={value}
                title={label(value)}
                detail={t('common:items', { count })}
                onPress={() => navigation.navigate('Listing', { category: value })}
              />
            ))}
            <ListRow
              title={t('listing.all')}
              detail={t('common:items', { count: total })}
              onPress={() => navigation.navigate('Listing')}
            />
          </Stack>
        )}
      </QueryView>
    </Section>
  );
}
