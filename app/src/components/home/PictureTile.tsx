import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/catalogue/Picture';
import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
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

/** A door into part of the catalogue: a room scene over its name. */
export function PictureTile({ picture, title, detail, width, height, ...props }: Props) {
  return (
    <Tappable {...props} role="link" style={[styles.tile, { width }]}>
      <Picture
        imageKey={picture.imageKey}
        blurhash={picture.blurhash}
        width={width}
        height={height}
        contentFit="cover"
      />
      <View style={styles.band}>
        <AppText variant="subheading" align="center">
          {title}
        </AppText>
        <Hint align="center">{detail}</Hint>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  band: { paddingHorizontal: space.sm, paddingVertical: space.sm },
});
