import { hexesNamed } from '@showroom/domain/colours';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';

/** A dot of a catalogue colour. Draws nothing for a colour that has no swatch. */
export function Swatch({ colour, size = 12 }: { colour: string; size?: number }) {
  const backgroundColor = hexesNamed(colour)[0];
  if (!backgroundColor) return null;
  return <View style={[styles.dot, { width: size, height: size, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.round, borderWidth: 1, borderColor: colors.outline },
});
