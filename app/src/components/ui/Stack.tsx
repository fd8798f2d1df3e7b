import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its row leaves. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', grow, style, ...props }: Props) {
  return (
    <View {...props} style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} />
  );
}

/** Children side by side, in reading order. `spread` pushes them to the two ends. */
export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
