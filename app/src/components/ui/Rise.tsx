import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { space } from '@/theme';
import { motion } from '@/theme/motion';

/** Slides up into place when it appears. */
export function Rise({ style, ...props }: ViewProps) {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : space.xxl));
  useEffect(() => {
    const slide = Animated.timing(translateY, { ...motion.slide, toValue: 0 });
    slide.start();
    return () => slide.stop();
  }, [translateY]);
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}
