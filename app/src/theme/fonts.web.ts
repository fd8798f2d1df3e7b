import { StyleSheet, type TextStyle } from 'react-native';
import type { Face } from '@/theme';
import { fontFiles } from './fontFiles';

const faces = StyleSheet.create({
  heading: { fontFamily: 'shop-heading, system-ui, sans-serif' },
  body: { fontFamily: 'shop-body, system-ui, sans-serif' },
  strong: { fontFamily: 'shop-strong, system-ui, sans-serif' },
});

/** Declares the fonts. The browser swaps each one in when it arrives, however late. */
export function loadFonts(): void {
  for (const [family, address] of Object.entries(fontFiles)) {
    document.fonts.add(new FontFace(family, `url("${address}")`, { display: 'swap' }));
  }
}

export const useFace = (face: Face): TextStyle => faces[face];
