import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { FAINTEST_PULSE, motion } from '@/theme/motion';

/** Animated would draw each frame through React, for ever at the foot of a list with more pages. */
export function Pulse({ style, ...props }: ViewProps) {
  return <View {...props} style={[style, !useReducedMotion() && styles.pulsing]} />;
}

const styles = StyleSheet.create({
  pulsing: {
    animationKeyframes: { to: { opacity: FAINTEST_PULSE } },
    animationDuration: `${motion.pulse.duration}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
