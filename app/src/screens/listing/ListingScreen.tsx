import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { chosen, cleared, tidy } from '@/components/listing/filters';
import { ListingBar } from '@/components/listing/ListingBar';
import { ProductGrid, ProductGridSkeleton } from '@/components/listing/ProductGrid';
import { useActiveFilters } from '@/components/listing/useActiveFilters';
import { EmptyState } from '@/components/ui/EmptyState';
import { endlessProps } from '@/components/ui/endlessProps';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useLabel } from '@/i18n/language';
import type { ListingParams, ScreenProps } from '@/navigation/routes';
import { restartListing, useListing } from '@/services/listing';
import { isolate } from '@/utils/ltr';

/** The route's params are the filters, so a link or a reload shows the same list. */
export function ListingScreen({ route, navigation }: ScreenProps<'Listing'>) {
  const { t } = useTranslation('browse', { keyPrefix: 'listing' });
  const label = useLabel();
  const filters = tidy(route.params);
  const setFilters = (next: ListingParams) => navigation.replaceParams(next);
  const query = useListing(filters);
  const refresh = usePullToRefresh(() => restartListing(filters));
  const isNarrowed = useActiveFilters(filters).length > 0;
  const listing = query.isPlaceholderData ? undefined : query.data;

  const departments = chosen(filters, 'department').map(label).join(' · ');
  const place = departments || chosen(filters, 'category').map(label).join(' · ') || t('all');
  const title = filters.q ? t('resultsFor', { q: isolate(filters.q) }) : place;
  const widen = isNarrowed
    ? { label: t('clear'), onPress: () => setFilters(cleared(filters)) }
    : { label: t('all'), onPress: () => setFilters({}) };
  const showsEverything = !isNarrowed && !filters.q && !departments;

  return (
    <Screen
      title={title}
      cart
      wide
      scroll={false}
      top={
        <ListingBar
          filters={filters}
          total={listing?.total}
          facets={query.data?.facets}
          onChange={setFilters}
        />
      }
      testID="listing-screen"
    >
      <QueryView query={{ ...query, data: listing }} skeleton={<ProductGridSkeleton />}>
        {({ cards }) => (
          <ProductGrid
            // Other filters start at the top.
            key={JSON.stringify(filters)}
            {...refresh}
            {...endlessProps(query)}
            cards={cards}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('noMatch')}
                text={isNarrowed ? t('noMatchText') : undefined}
                action={showsEverything ? undefined : widen}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
