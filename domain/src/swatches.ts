import type { Swatch } from './api/catalogue';
import { hexesNamed } from './colours';
import { SWATCH_KINDS, type SwatchKind } from './values';

/** What staff set for a value. */
export interface SetSwatch {
  colours: string[];
  imageKey: string | null;
}

type Pictured = Record<SwatchKind, string | null> & { imageKeys: string[] };

export function swatchSetIn({ colours, imageKey }: SetSwatch): Swatch | undefined {
  if (!imageKey && colours.length === 0) return undefined;
  return { colours: colours.length > 0 ? colours : undefined, imageKey: imageKey ?? undefined };
}

/**
 * What staff set; else the colours that the name says; else a crop of `photo`. With none of these
 * there is no swatch, and the name stands alone.
 */
export function swatchFor(name: string, set?: SetSwatch, photo?: string): Swatch | undefined {
  const own = set && swatchSetIn(set);
  if (own) return own;
  const colours = hexesNamed(name);
  if (colours.length > 0) return { colours };
  return photo ? { imageKey: photo, cropped: true } : undefined;
}

/** The swatches of a product's colours and fabrics, by name. `variants` hold their own photos. */
export function swatchesOf(
  variants: readonly Pictured[],
  setFor: (kind: SwatchKind, name: string) => SetSwatch | undefined,
): Record<string, Swatch> {
  const swatches = new Map<string, Swatch>();
  for (const kind of SWATCH_KINDS) {
    for (const name of new Set(variants.flatMap((variant) => variant[kind] ?? []))) {
      const photosOf = (own: boolean) =>
        variants.flatMap((variant) => ((variant[kind] === name) === own ? variant.imageKeys : []));
      // A photo that stands for two colours, or two fabrics, shows at most one of them.
      const ofOthers = new Set(photosOf(false));
      const photo = photosOf(true).find((key) => !ofOthers.has(key));
      const swatch = swatches.get(name) ?? swatchFor(name, setFor(kind, name), photo);
      if (swatch) swatches.set(name, swatch);
    }
  }
  return Object.fromEntries(swatches);
}
