import { Platform } from 'react-native';

const useNativeDriver = Platform.OS !== 'web';

export const motion = {
  press: { damping: 15, stiffness: 320, mass: 0.6, useNativeDriver },
  slide: { duration: 220, useNativeDriver },
  // A list draws its next rows only between interactions, and a pulse never ends.
  pulse: { duration: 800, useNativeDriver, isInteraction: false },
} as const;

export const FAINTEST_PULSE = 0.5;

export const pressedLook = { opacity: 0.8, scale: 0.97 };
