import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';
import { stylesOf } from '@/theme/stylesOf';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its row leaves. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', grow, style, ...props }: Props) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side, in reading order. `spread` pushes them to the two ends. */
export function Row({
  gap = 'sm',
  grow,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  const flow = [styles.row, wrap && styles.wrap, spread && styles.spread];
  return <View {...props} style={[gaps[gap], grow && styles.grow, flow, style]} />;
}

const gaps = stylesOf(space, (gap) => ({ gap }));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
