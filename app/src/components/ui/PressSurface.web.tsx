/// <reference types="expo/types/react-native-web" />
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { pressedLook } from '@/theme/motion';
import type { PressSurfaceProps } from './PressSurface';

/** In a browser Animated draws each frame of a spring through React; CSS leaves the script free. */
export function PressSurface({ style, ...props }: PressSurfaceProps) {
  const still = useReducedMotion();
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [
        styles.springy,
        style,
        pressed && [styles.faded, !still && styles.shrunk],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  springy: {
    transitionProperty: 'transform',
    transitionDuration: '200ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.5, 0.6, 1)',
  },
  faded: { opacity: pressedLook.opacity },
  shrunk: { transform: `scale(${pressedLook.scale})` },
});
