import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';
import type { Face } from '@/theme';
import { fontFiles } from './fontFiles';

const useFontsLoaded = create(() => false);

/** Starts loading the fonts. Nothing waits for them: the system face stands in until they come. */
export function loadFonts(): void {
  loadAsync(fontFiles).then(
    () => useFontsLoaded.setState(true),
    (error: unknown) => console.warn('The fonts did not load', error),
  );
}

export function useFace(face: Face): TextStyle {
  const loaded = useFontsLoaded();
  if (loaded) return { fontFamily: `shop-${face}` };
  return { fontWeight: face === 'body' ? '400' : '600' };
}
