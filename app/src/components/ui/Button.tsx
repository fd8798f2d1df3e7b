import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, radius, space, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const variants = {
  primary: { fill: 'action', edge: 'action', ink: 'onAction' },
  secondary: { fill: 'clear', edge: 'outline', ink: 'text' },
  danger: { fill: 'clear', edge: 'error', ink: 'error' },
  link: { fill: 'clear', edge: 'clear', ink: 'info' },
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  icon?: Glyph;
  /** Shows progress and ignores further presses. */
  busy?: boolean;
  small?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  small = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { fill, edge, ink } = variants[variant];
  return (
    <Tappable
      once
      {...props}
      aria-busy={busy}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[
        styles.button,
        small && styles.small,
        variant === 'link' && styles.link,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} size={20} color={ink} />}
      <AppText
        variant={small || variant === 'link' ? 'body' : 'lead'}
        strong
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    minWidth: layout.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  small: { minHeight: layout.touch, paddingHorizontal: space.ms },
  link: { minHeight: layout.touch, paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
});
