import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { OFFER_HEIGHT, OfferCard } from '@/components/offers/OfferCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { endlessProps } from '@/components/ui/endlessProps';
import { QueryView } from '@/components/ui/QueryView';
import { pageContent, Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/Section';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Row, Stack } from '@/components/ui/Stack';
import { GRID_GAP, useGrid } from '@/hooks/useGrid';
import { useLiveOffers } from '@/hooks/useLiveOffers';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useOffers } from '@/services/offers';
import { space } from '@/theme';

const CARD_WIDTH = 330;

export function OffersScreen() {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const query = useOffers();
  const offers = useLiveOffers(query.data ?? []);
  const refresh = usePullToRefresh(query.refetch);
  const { columns, width } = useGrid(CARD_WIDTH);
  useRefetchOnReturn(query.refetch);

  const sections = [
    {
      key: 'flash',
      title: t('offers.flash'),
      data: chunk(
        offers.filter((offer) => offer.endsAt),
        columns,
      ),
    },
    {
      key: 'reduced',
      title: t('offers.reduced'),
      data: chunk(
        offers.filter((offer) => !offer.endsAt),
        columns,
      ),
    },
  ].filter(({ data }) => data.length > 0);

  const skeleton = (
    <Stack style={pageContent}>
      <ListSkeleton height={OFFER_HEIGHT} />
    </Stack>
  );

  return (
    <Screen title={t('offers.title')} cart wide scroll={false} testID="offers-screen">
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <SectionList
            {...refresh}
            {...endlessProps(query)}
            sections={sections}
            stickySectionHeadersEnabled={false}
            keyExtractor={(row) => row.map((offer) => offer.variantId).join()}
            renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
            renderSectionFooter={() => <View style={styles.sectionEnd} />}
            renderItem={({ item: row }) => (
              <Row style={styles.row}>
                {row.map((offer) => (
                  <OfferCard key={offer.variantId} offer={offer} width={width} />
                ))}
              </Row>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Tag}
                title={t('offers.none')}
                text={t('offers.noneText')}
                action={{
                  label: t('search.browse'),
                  onPress: () => navigation.navigate('Listing'),
                }}
              />
            }
            contentContainerStyle={pageContent}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionEnd: { height: space.md },
  row: { alignItems: 'stretch', gap: GRID_GAP, marginVertical: GRID_GAP / 2 },
});
