import { StyleSheet, type TextStyle } from 'react-native';
import type { Face } from '@/theme';
import { fetchFontFiles } from './fontFiles';

const faces = StyleSheet.create({
  heading: { fontFamily: 'shop-heading, system-ui, sans-serif' },
  body: { fontFamily: 'shop-body, system-ui, sans-serif' },
  strong: { fontFamily: 'shop-strong, system-ui, sans-serif' },
});

/** Declares the fonts. The browser swaps each one in when it arrives, however late. */
export function loadFonts(): void {
  // The promise rejects after 12 seconds on a slow line, while the download carries on.
  fetchFontFiles().catch(() => undefined);
}

export const useFace = (face: Face): TextStyle => faces[face];
