import type { KeyboardEvent } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/theme';
import { tick } from '@/utils/haptics';
import { PressSurface, type PressSurfaceProps } from './PressSurface';
import { shieldFinger } from './TapShield';

export interface TappableProps extends PressSurfaceProps {
  onPress: () => void;
  /** A double tap counts as one, and its second half reaches nothing else. A link's default. */
  once?: boolean;
}

/** The base of everything that can be pressed: it gives under the finger and ticks. */
export function Tappable({
  onPress,
  role = 'button',
  once = role === 'link',
  disabled,
  style,
  ...props
}: TappableProps) {
  // In a browser, Pressable answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <PressSurface
      {...props}
      {...(role !== 'button' && role !== 'link' && { onKeyDown })}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (once && !shieldFinger(event)) return;
        tick();
        onPress();
      }}
      style={[styles.focusRing, style, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  focusRing: { outlineColor: colors.info, outlineOffset: 2 },
  disabled: { opacity: 0.45 },
});
