import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/catalogue/Picture';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, space } from '@/theme';

interface Props {
  picture: { imageKey: string | null; blurhash: string | null };
  title: string;
  detail: string;
  width: number;
  height: number;
  onPress: () => void;
  testID?: string;
}

/** A door into part of the catalogue: a room scene with its name on a dark band. */
export function PictureTile({ picture, title, detail, width, height, ...props }: Props) {
  return (
    <Tappable {...props} role="link" style={[styles.tile, { width, minHeight: height }]}>
      <Picture
        imageKey={picture.imageKey}
        blurhash={picture.blurhash}
        width={width}
        height={height}
        style={styles.picture}
      />
      <View style={styles.band}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  picture: { position: 'absolute', top: 0 },
  band: { paddingHorizontal: space.ms, paddingVertical: space.xs, backgroundColor: colors.scrim },
  title: { fontSize: 18, lineHeight: 28 },
});
