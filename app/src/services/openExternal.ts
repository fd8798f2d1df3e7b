import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export const isAppleDevice = Platform.OS === 'ios';

/** Resolves to whether another app took the link. */
export const openExternal = (url: string): Promise<boolean> =>
  openURL(url).then(
    () => true,
    () => false,
  );
