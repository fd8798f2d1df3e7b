import { useState, type KeyboardEvent, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { colors } from '@/theme';
import { motion } from '@/theme/motion';
import { tick } from '@/utils/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed: it gives under the finger and ticks. */
export function Tappable({ onPress, role = 'button', disabled, style, ...props }: TappableProps) {
  const still = useReducedMotion();
  const [depth] = useState(() => new Animated.Value(0));
  const springTo = (toValue: number) =>
    Animated.spring(depth, { ...motion.press, toValue }).start();
  // Made once: Animated rebuilds its graph whenever it is handed new nodes.
  const [pressed] = useState(() => {
    const from1To = (end: number) =>
      depth.interpolate({ inputRange: [0, 1], outputRange: [1, end] });
    return { faded: { opacity: from1To(0.8) }, shrunk: { transform: [{ scale: from1To(0.97) }] } };
  });

  // In a browser, Pressable answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <AnimatedPressable
      {...props}
      {...(role !== 'button' && role !== 'link' && { onKeyDown })}
      role={role}
      disabled={disabled}
      onPress={() => {
        tick();
        onPress();
      }}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[
        styles.focusRing,
        style,
        disabled ? styles.disabled : pressed.faded,
        !still && pressed.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  focusRing: { outlineColor: colors.info, outlineOffset: 2 },
  disabled: { opacity: 0.45 },
});
