import { useNavigation } from '@react-navigation/native';
import type { Home } from '@showroom/domain/api/catalogue';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProductCard } from '@/components/catalogue/ProductCard';
import { Strip } from '@/components/catalogue/Strip';
import { OFFER_HEIGHT, OfferCard } from '@/components/offers/OfferCard';
import { Section } from '@/components/ui/Section';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { GRID_GAP, useProductGrid } from '@/hooks/useGrid';
import { useLiveOffers } from '@/hooks/useLiveOffers';
import { useLabel, useLocalName } from '@/i18n/language';
import type { ListingParams } from '@/navigation/routes';
import { space } from '@/theme';
import { CategoryTiles } from './CategoryTiles';
import { PictureTile } from './PictureTile';

const COLLECTION = { width: 208, height: 156 };
const CATEGORY_WIDTH = { phone: 116, desktop: 145 };
const WIDEST_OFFER = 400;
const TALLEST_TILE = 340;

function useSizes() {
  const column = useColumnWidth('wideColumn');
  const width = useProductGrid().columns > 1 ? Math.floor((column - GRID_GAP) / 2) : column;
  return {
    tile: { width, height: Math.min(TALLEST_TILE, Math.round(width * 0.75)) },
    // The next card shows its edge, which says that the row scrolls.
    offerWidth: Math.min(WIDEST_OFFER, column - space.lg),
  };
}

function useListingLink() {
  const navigation = useNavigation();
  return (params?: ListingParams) => () => navigation.navigate('Listing', params);
}

export function ShopWindow({ home }: { home: Home }) {
  const { t } = useTranslation('common');
  const label = useLabel();
  const { tile } = useSizes();
  const list = useListingLink();
  // The shelves take most of the drawing, and on a slow phone the tiles should not wait for them.
  const shelved = useDeferredValue<Home | null>(home, null);

  return (
    <>
      <Row wrap style={styles.grid}>
        {home.departments.map((department) => (
          <PictureTile
            key={department.key}
            {...tile}
            picture={department}
            title={label(department.key)}
            detail={t('items', { count: department.count })}
            onPress={list({ department: department.key })}
            testID={`department-${department.key}`}
          />
        ))}
      </Row>
      {shelved ? <Shelves home={shelved} /> : <ShelvesSkeleton />}
    </>
  );
}

function Shelves({ home }: { home: Home }) {
  const { t } = useTranslation(['browse', 'common']);
  const navigation = useNavigation();
  const label = useLabel();
  const nameOf = useLocalName();
  const { offerWidth } = useSizes();
  const grid = useProductGrid();
  const { categories = [] } = home;
  const flashSales = useLiveOffers(home.flashSales);
  const list = useListingLink();
  const seeAll = (onPress: () => void) => ({ label: t('common:seeAll'), onPress });

  return (
    <>
      {categories.length > 1 && (
        <Section title={t('search.categories')}>
          <CategoryTiles
            categories={categories}
            width={CATEGORY_WIDTH[grid.columns > 2 ? 'desktop' : 'phone']}
          />
        </Section>
      )}
      {flashSales.length > 0 && (
        <Section
          title={t('offers.flash')}
          action={seeAll(() => navigation.navigate('Tabs', { screen: 'Offers' }))}
        >
          <Strip>
            {flashSales.map((offer) => (
              <OfferCard key={offer.variantId} offer={offer} width={offerWidth} />
            ))}
          </Strip>
        </Section>
      )}
      {home.collections.length > 0 && (
        <Section title={t('home.collections')}>
          <Strip>
            {home.collections.map((collection) => (
              <PictureTile
                key={collection.id}
                {...COLLECTION}
                picture={collection}
                title={nameOf(collection)}
                detail={label(collection.department)}
                onPress={list({ department: collection.department, collection: collection.nameAr })}
              />
            ))}
          </Strip>
        </Section>
      )}
      <Section title={t('home.newest')} action={seeAll(list())}>
        <Row wrap style={styles.grid}>
          {home.newest.map((card) => (
            <ProductCard key={card.id} card={card} width={grid.width} />
          ))}
        </Row>
      </Section>
    </>
  );
}

function ShelvesSkeleton() {
  return (
    <>
      <Skeleton width="45%" height={space.xl} />
      <Skeleton height={OFFER_HEIGHT} />
    </>
  );
}

export function ShopWindowSkeleton() {
  const { tile } = useSizes();
  return (
    <Loading>
      <Row wrap style={styles.grid}>
        <Skeleton {...tile} />
        <Skeleton {...tile} />
      </Row>
      <ShelvesSkeleton />
    </Loading>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'stretch', gap: GRID_GAP } });
