import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { motion, pressedLook } from '@/theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable that gives under the finger. */
export function PressSurface({ style, ...props }: PressSurfaceProps) {
  const still = useReducedMotion();
  const [depth] = useState(() => new Animated.Value(0));
  const springTo = (toValue: number) =>
    Animated.spring(depth, { ...motion.press, toValue }).start();
  // Made once: Animated rebuilds its graph whenever it is handed new nodes.
  const [{ faded, shrunk }] = useState(() => {
    const from1To = (end: number) =>
      depth.interpolate({ inputRange: [0, 1], outputRange: [1, end] });
    return {
      faded: { opacity: from1To(pressedLook.opacity) },
      shrunk: { transform: [{ scale: from1To(pressedLook.scale) }] },
    };
  });

  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, !props.disabled && faded, !still && shrunk]}
    />
  );
}
