import type { Swatch as SwatchFacts } from '@showroom/domain/api/catalogue';
import { FRAME_RATIO } from '@showroom/domain/pictures';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';
import { pictureUrl } from './Picture';
import { PlainPhoto } from './PlainPhoto';

/** A crop shows this much of the photo's width. */
const CROP = 1 / 7;
/** The photo as a phone's gallery asks for it, so that one download serves both. */
const CROPPED_FROM = 360;

function Texture({
  imageKey,
  cropped,
  size,
}: {
  imageKey: string;
  cropped?: boolean;
  size: number;
}) {
  const width = size / CROP;
  return (
    <View style={cropped ? { width, height: width / FRAME_RATIO } : StyleSheet.absoluteFill}>
      <PlainPhoto url={pictureUrl(imageKey, cropped ? CROPPED_FROM : size, !!cropped)} label="" />
    </View>
  );
}

interface Props extends SwatchFacts {
  size?: number;
  /** For a fabric; a colour is round. */
  square?: boolean;
}

/** A colour, the stripes of a two-tone, or a texture. */
export const Swatch = memo(function Swatch(props: Props) {
  const { colours = [], imageKey, cropped, size = 14, square } = props;
  return (
    <View
      aria-hidden
      style={[styles.swatch, square && styles.square, { width: size, height: size }]}
      testID="swatch"
    >
      {colours.length > 0 && (
        <View style={[styles.stripes, colours.length > 1 && styles.slanted]}>
          {colours.map((backgroundColor, at) => (
            <View key={at} style={[styles.stripe, { backgroundColor }]} />
          ))}
        </View>
      )}
      {!!imageKey && <Texture {...{ imageKey, cropped, size }} />}
    </View>
  );
});

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    // A browser drops a tap whose target is replaced, as a texture is.
    pointerEvents: 'none',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  square: { borderRadius: radius.button },
  stripes: { position: 'absolute', inset: 0, flexDirection: 'row' },
  slanted: { transform: [{ rotate: '45deg' }, { scale: 1.42 }] },
  stripe: { flex: 1 },
});
