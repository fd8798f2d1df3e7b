import type { Variant } from './api/catalogue';

type Own = Pick<Variant, 'colour' | 'fabric' | 'imageKeys' | 'roomImageKeys'>;
type Shown = Pick<Variant, 'imageKeys' | 'roomImageKeys' | 'borrowedPhoto'>;

/** Studio photos first, then the room scenes. */
export const photosOf = ({ imageKeys, roomImageKeys }: Omit<Own, 'colour' | 'fabric'>) => [
  ...imageKeys,
  ...roomImageKeys,
];

function sharedPhotos({ colour, fabric }: Own, lenders: readonly Own[]) {
  const alike = lenders.filter((other) => other.colour === colour && other.fabric === fabric);
  const first = (kind: 'imageKeys' | 'roomImageKeys') =>
    alike.find((other) => other[kind].length > 0)?.[kind] ?? [];
  return { imageKeys: first('imageKeys'), roomImageKeys: first('roomImageKeys') };
}

/**
 * A variant with no photo borrows from one of the same colour and fabric, else from one of the same
 * colour, and then says which fabric it shows. It never shows another colour.
 */
export function photosShownFor(variant: Own, variants: readonly Own[]): Shown {
  const shared = sharedPhotos(variant, [variant, ...variants]);
  if (photosOf(shared).length > 0) return shared;
  const lender = variants.find(
    (other) => other.colour === variant.colour && photosOf(other).length > 0,
  );
  if (!lender) return shared;
  return { ...sharedPhotos(lender, variants), borrowedPhoto: { fabric: lender.fabric } };
}
