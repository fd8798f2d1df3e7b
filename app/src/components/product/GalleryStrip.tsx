import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components/catalogue/Picture';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius } from '@/theme';

const THUMBNAIL = 84;

interface Props {
  photos: string[];
  index: number;
  onTurn: (index: number) => void;
}

/** For a mouse, which does not think of swiping. */
export function GalleryStrip({ photos, index, onTurn }: Props) {
  const { t } = useTranslation('product');
  return (
    <Row wrap>
      {photos.map((key, page) => (
        <Tappable
          key={page}
          aria-label={t('photos.position', { number: page + 1, total: photos.length })}
          onPress={() => onTurn(page)}
          style={[styles.thumbnail, page === index && styles.shown]}
        >
          <Picture imageKey={key} width={THUMBNAIL} />
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  shown: { borderColor: colors.text },
});
