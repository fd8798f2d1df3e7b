import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type ColorName } from '@/theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'action' }: Props) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
});
