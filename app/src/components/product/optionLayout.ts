// Options have fixed sizes, worked out from all that they may come to say, so that no tap moves one.

import type { Variant } from '@showroom/domain/api/catalogue';
import { formatCents } from '@showroom/domain/money';
import { stripMarks } from '@showroom/domain/typed';
import { isSparse, priceSpread, widestPriceStep, type Axis } from '@showroom/domain/variantChoice';
import { layout, space } from '@/theme';

export const OPTION_GAP = { swatch: 2, tile: space.sm };
export const TEXTURE = 36;
export const NOTE_HEIGHT = 18;

/** Roughly, in points. */
const LETTER = { name: 8, note: 6.6 };
const TILE = { narrowest: 84, wrapsAt: 150, widest: 176, padding: 20 };

/** `+$999.00` */
const USUAL_NOTE = 8;

/** By picker, the characters that its price differences are given room for: 0 if it has none. */
export function longestPriceNote(variants: Variant[]) {
  const lengthOf = (cents: number) => (cents > 0 ? `+${formatCents(cents)}`.length : 0);
  const prices = variants.map(({ priceCents }) => priceCents);
  const longest = lengthOf(priceSpread(prices));
  const sparse = isSparse(variants);
  function lengthFor(axis: Axis) {
    // An option that changes another choice can move the price by anything. Room for the worst
    // would take a dozen colours from two rows to four.
    const ofOthers = axis === 'colour' ? Math.min(longest, USUAL_NOTE) : longest;
    return Math.max(lengthOf(widestPriceStep(variants, axis)), sparse ? ofOthers : 0);
  }
  return {
    colour: lengthFor('colour'),
    sizeLabel: lengthFor('sizeLabel'),
    fabric: lengthFor('fabric'),
    sku: lengthFor('sku'),
  };
}

export const swatchWidth = (noteLength: number, fontScale: number) =>
  Math.max(layout.touch, Math.ceil(noteLength * LETTER.note * fontScale));

/** Equal tiles that fill their rows, as many to a row as their words allow. */
export function tileWidth(
  tiles: { names: string[]; textured: boolean; noteLength: number; amongSwatches: boolean },
  room: number,
  fontScale: number,
) {
  const longest = Math.max(...tiles.names.map((name) => stripMarks(name).length));
  const words = Math.max(longest * LETTER.name, tiles.noteLength * LETTER.note) * fontScale;
  const needed = Math.max(TILE.narrowest, words + TILE.padding + (tiles.textured ? TEXTURE : 0));
  if (tiles.amongSwatches) return Math.min(needed, room);
  const stride = room + OPTION_GAP.tile;
  // A long name takes two lines rather than a row of its own.
  const fitting = Math.floor(
    stride / (Math.min(needed, TILE.wrapsAt * fontScale) + OPTION_GAP.tile),
  );
  const columns = Math.max(1, Math.min(tiles.names.length, fitting));
  return Math.min(Math.floor(stride / columns) - OPTION_GAP.tile, Math.max(needed, TILE.widest));
}
