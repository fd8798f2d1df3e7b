import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, type ColorName } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: Glyph;
  /** Read out in place of the icon. */
  label: string;
  color?: ColorName;
  filled?: boolean;
  mirror?: boolean;
  /** A round ground: `scrim` over a picture, `raised` on a card. */
  ground?: ColorName;
}

export function IconButton({
  icon,
  label,
  color,
  filled,
  mirror,
  ground = 'clear',
  style,
  children,
  ...props
}: Props) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, style]}>
      <View style={[styles.ground, { backgroundColor: colors[ground] }]} />
      <Icon icon={icon} color={color} filled={filled} mirror={mirror} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  // Smaller than the target, so it hides less of a picture.
  ground: { position: 'absolute', inset: space.xs, borderRadius: radius.round },
});
