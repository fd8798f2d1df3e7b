import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FavouriteHeart } from '@/components/favourites/FavouriteHeart';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { colors, radius, space } from '@/theme';
import { useChoice } from './Choice';

interface Props {
  count: number;
  index: number;
  onEnlarge: () => void;
}

function Heart() {
  return <FavouriteHeart variantId={useChoice().variant.id} />;
}

/** What lies on the photo: the dots, the heart and the way to full screen. */
export const GalleryControls = memo(function GalleryControls(props: Props) {
  const { count, index, onEnlarge } = props;
  const { t } = useTranslation('product');
  return (
    <>
      {count > 1 && (
        <Row
          gap="xs"
          accessible
          role="img"
          aria-label={t('photos.position', { number: index + 1, total: count })}
          style={styles.dots}
        >
          {Array.from({ length: count }, (_, page) => (
            <View key={page} style={[styles.dot, page === index && styles.litDot]} />
          ))}
        </Row>
      )}
      <View style={[styles.corner, { top: space.sm }]}>
        <Heart />
      </View>
      {count > 0 && (
        <View style={[styles.corner, { bottom: space.sm }]}>
          <IconButton
            icon={Maximize}
            label={t('photos.enlarge')}
            ground="scrim"
            onPress={onEnlarge}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', end: space.sm },
  dots: {
    position: 'absolute',
    bottom: space.ms,
    alignSelf: 'center',
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.quiet },
  litDot: { width: space.md, backgroundColor: colors.text },
});
