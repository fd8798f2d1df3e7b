import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tints, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  /** Filled with the tone itself, to stand out on a picture. */
  solid?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const Badge = memo(function Badge(props: Props) {
  const { label, tone = 'quiet', icon, solid = false, style, testID } = props;
  const ink = solid ? 'onAction' : tone;
  const backgroundColor = solid ? colors[tone] : tints[tone];
  return (
    // The outer row keeps the pill as narrow as its text, whatever its parent stretches.
    <Row style={style}>
      <Row gap="xs" style={[styles.pill, { backgroundColor }]} testID={testID}>
        {icon && <Icon icon={icon} size={14} color={ink} />}
        <AppText variant="caption" strong color={ink} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
