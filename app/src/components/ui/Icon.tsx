import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '@/i18n/language';
import { colors, type ColorName } from '@/theme';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  /** For arrows and chevrons: name the one that is right in English. */
  mirror?: boolean;
}

export const Icon = memo(function Icon(props: Props) {
  const { icon: Drawing, size = 22, color = 'text', filled, mirror } = props;
  const rightToLeft = useDirection() === 'rtl';
  return (
    <View aria-hidden style={mirror && rightToLeft && styles.mirrored}>
      <Drawing
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
