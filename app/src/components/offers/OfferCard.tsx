import type { Offer } from '@showroom/domain/api/catalogue';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CornerBadge } from '@/components/catalogue/CornerBadge';
import { Picture } from '@/components/catalogue/Picture';
import { PriceNews } from '@/components/catalogue/PriceNews';
import { AppText } from '@/components/ui/AppText';
import { Countdown } from '@/components/ui/Countdown';
import { Hint } from '@/components/ui/Hint';
import { Price } from '@/components/ui/Price';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useOpenProduct } from '@/hooks/useOpenProduct';
import { useLocalName, useOptionsText } from '@/i18n/language';
import { colors, radius, space } from '@/theme';

export const OFFER_HEIGHT = 128;
const PICTURE_SHARE = 0.42;
/** Any narrower, for the size of its text, and the picture goes above the words. */
const ROOM_FOR_BOTH = 240;

export function OfferCard({ offer, width }: { offer: Offer; width: number }) {
  const { t } = useTranslation('browse');
  const nameOf = useLocalName();
  const optionsText = useOptionsText();
  const openProduct = useOpenProduct();
  const sideBySide = width / useWindowDimensions().fontScale >= ROOM_FOR_BOTH;
  return (
    <Tappable
      role="link"
      onPress={() => openProduct(offer.productId, offer.variantId)}
      style={[styles.card, sideBySide && styles.sideBySide, { width }]}
      testID={`offer-${offer.sku}`}
    >
      <Picture
        imageKey={offer.imageKey}
        blurhash={offer.blurhash}
        width={sideBySide ? Math.round(width * PICTURE_SHARE) : width}
        style={sideBySide && styles.picture}
      />
      <View style={styles.details}>
        <AppText strong numberOfLines={2}>
          {nameOf(offer)}
        </AppText>
        <Hint numberOfLines={1}>{optionsText(offer)}</Hint>
        <Price cents={offer.priceCents} compareAtCents={offer.compareAtCents} variant="lead" />
        <PriceNews variantId={offer.variantId} priceCents={offer.priceCents} />
        {offer.endsAt && (
          <Row wrap gap="xs">
            <AppText variant="caption" color="warning">
              {t('offers.endsIn')}
            </AppText>
            <Countdown endsAt={offer.endsAt} color="warning" />
          </Row>
        )}
      </View>
      <CornerBadge item={offer} inStock={offer.stock > 0} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: OFFER_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  sideBySide: { flexDirection: 'row' },
  picture: { alignSelf: 'center', marginStart: space.sm, borderRadius: radius.button },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
  },
});
