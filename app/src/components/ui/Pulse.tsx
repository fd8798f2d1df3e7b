import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { FAINTEST_PULSE, motion } from '@/theme/motion';

/** Fades out and in for as long as it is shown. */
export function Pulse({ style, ...props }: ViewProps) {
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number) => Animated.timing(opacity, { ...motion.pulse, toValue });
    const pulse = Animated.loop(Animated.sequence([fadeTo(FAINTEST_PULSE), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return <Animated.View {...props} style={[style, { opacity }]} />;
}
