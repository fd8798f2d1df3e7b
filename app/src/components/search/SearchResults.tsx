import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components/catalogue/Picture';
import { PriceNews } from '@/components/catalogue/PriceNews';
import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Price } from '@/components/ui/Price';
import { QueryView } from '@/components/ui/QueryView';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useOpenProduct } from '@/hooks/useOpenProduct';
import { useLocalName } from '@/i18n/language';
import { useListing } from '@/services/listing';
import { rememberSearch } from '@/stores/recentSearches';
import { radius, space } from '@/theme';
import { isolate } from '@/utils/ltr';

const SHOWN = 6;
const THUMBNAIL = { width: 100, height: 75 };

interface Props {
  q: string;
  /** The field already holds other words. */
  outdated: boolean;
  onSeeAll: () => void;
}

export function SearchResults({ q, outdated, onSeeAll }: Props) {
  const { t } = useTranslation(['browse', 'common']);
  const navigation = useNavigation();
  const nameOf = useLocalName();
  const openProduct = useOpenProduct();
  const query = useListing({ q });
  const skeleton = <ListSkeleton height={THUMBNAIL.height} />;

  // An earlier search's answer must not be shown under these words.
  if (outdated || query.isPlaceholderData) return skeleton;

  const nothing = (
    <EmptyState
      icon={SearchX}
      title={t('search.nothing', { q: isolate(q) })}
      text={t('search.nothingText')}
      action={{ label: t('search.browse'), onPress: () => navigation.navigate('Listing') }}
    />
  );

  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ cards, total }) =>
        total === 0 ? (
          nothing
        ) : (
          <Stack gap="ms">
            <Hint role="status">{t('common:items', { count: total })}</Hint>
            {cards.slice(0, SHOWN).map((card) => (
              <Tappable
                key={card.id}
                role="link"
                style={styles.result}
                testID={`search-result-${card.code}`}
                onPress={() => {
                  rememberSearch(q);
                  openProduct(card.id, card.variantId);
                }}
              >
                <Picture
                  imageKey={card.imageKey}
                  blurhash={card.blurhash}
                  width={THUMBNAIL.width}
                  style={styles.picture}
                />
                <Stack gap="none" style={styles.words}>
                  <AppText strong numberOfLines={2}>
                    {nameOf(card)}
                  </AppText>
                  <Price
                    cents={card.priceCents}
                    compareAtCents={card.compareAtCents}
                    from={card.pricesVary}
                    variant="body"
                  />
                  <PriceNews variantId={card.variantId} priceCents={card.priceCents} />
                  {!card.inStock && <Badge label={t('common:soldOut')} />}
                </Stack>
              </Tappable>
            ))}
            <Button variant="secondary" label={t('search.seeAll', { total })} onPress={onSeeAll} />
          </Stack>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: 120 },
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.ms },
  picture: { borderRadius: radius.button },
});
