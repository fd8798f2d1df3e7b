import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '@/theme';
import { Caption, type CaptionProps } from './Caption';
import { Tappable } from './Tappable';

interface Props extends CaptionProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

/** The switch is drawn here because the system's follows the phone's direction, not the app's. */
export function SwitchRow({ title, detail, value, onChange, ...props }: Props) {
  return (
    <Tappable
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Caption title={title} detail={detail} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: layout.touch },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.onAction },
});
