import { Platform } from 'react-native';

const useNativeDriver = Platform.OS !== 'web';

export const motion = {
  press: { damping: 15, stiffness: 320, mass: 0.6, useNativeDriver },
  slide: { duration: 220, useNativeDriver },
  pulse: { duration: 800, useNativeDriver },
} as const;
