import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { colors, layout, radius, space } from '@/theme';

/** Leaves room for the price and the first picker in a short window. */
const MOST_OF_HEIGHT = 0.42;

export function usePhotoWidth() {
  const { width, height } = useWindowDimensions();
  return Math.floor(Math.min(width, layout.column, height * MOST_OF_HEIGHT * layout.pictureRatio));
}

/** The place of the photos at the top of the page: edge to edge on a phone. */
export function PhotoFrame(props: ViewProps) {
  const width = usePhotoWidth();
  const inset = width < useWindowDimensions().width;
  const size = { width, height: width / layout.pictureRatio };
  return <View {...props} style={[styles.frame, size, inset && styles.rounded]} />;
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    marginTop: -space.sm,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  rounded: { borderRadius: radius.card },
});
