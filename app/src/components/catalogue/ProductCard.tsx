import type { Card } from '@showroom/domain/api/catalogue';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FavouriteHeart } from '@/components/favourites/FavouriteHeart';
import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { Price } from '@/components/ui/Price';
import { Row } from '@/components/ui/Stack';
import { Stars } from '@/components/ui/Stars';
import { Tappable } from '@/components/ui/Tappable';
import { useOpenProduct } from '@/hooks/useOpenProduct';
import { useLocalName } from '@/i18n/language';
import { colors, radius, space } from '@/theme';
import { ColourDots } from './ColourDots';
import { CornerBadge } from './CornerBadge';
import { Picture } from './Picture';
import { PriceNews } from './PriceNews';

/** Cards side by side take the height of the tallest, with their prices on one line. */
export const ProductCard = memo(function ProductCard({
  card,
  width,
}: {
  card: Card;
  width: number;
}) {
  const { t } = useTranslation('browse');
  const nameOf = useLocalName();
  const openProduct = useOpenProduct();
  return (
    <View style={{ width }} testID={`product-card-${card.code}`}>
      <Tappable
        role="link"
        onPress={() => openProduct(card.id, card.variantId)}
        style={styles.card}
      >
        <Picture imageKey={card.imageKey} blurhash={card.blurhash} width={width} />
        <View style={styles.details}>
          <AppText strong numberOfLines={2}>
            {nameOf(card)}
          </AppText>
          {!!card.widthCm && <Hint>{t('card.width', { n: card.widthCm })}</Hint>}
          <Row wrap spread style={styles.traits}>
            <ColourDots colours={card.colours} swatches={card.swatches} />
            {card.ratingCount > 0 && (
              <Stars value={card.ratingAvg} count={card.ratingCount} size={12} />
            )}
          </Row>
          <Price
            cents={card.priceCents}
            compareAtCents={card.compareAtCents}
            from={card.pricesVary}
            variant="lead"
          />
          <PriceNews variantId={card.variantId} priceCents={card.priceCents} />
        </View>
        <CornerBadge item={card} inStock={card.inStock} />
      </Tappable>
      <View style={styles.heart}>
        <FavouriteHeart variantId={card.variantId} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  details: { flexGrow: 1, gap: 2, paddingHorizontal: space.ms, paddingVertical: space.sm },
  traits: { minHeight: 21, marginBottom: 'auto' },
  heart: { position: 'absolute', top: 0, end: 0 },
});
