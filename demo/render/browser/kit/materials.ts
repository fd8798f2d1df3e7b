import type { Colour, Fabric } from '../../variant';
import { surface, type Finish } from '../engine/surface';
import { chenilleTufts, leatherHide, linenWeave, velvetNap, woodGrain } from './textures';

export const DYES: Record<Colour, string> = {
  beige: '#d2bd9e',
  grey: '#8d8e92',
  green: '#27553f',
  blue: '#35578a',
  brown: '#8a4f2b',
  black: '#272526',
  ivory: '#f3e8d0',
  gold: '#cf9f42',
  white: '#fbfaf7',
  red: '#962529',
};

export const ACCENTS = { rust: '#b2623a', cream: '#efe5d1', sage: '#8a977c', ochre: '#cc9a4a' };

export const TIMBERS = {
  walnut: '#6d452b',
  oak: '#a67a4d',
  beech: '#d5b78f',
  pine: '#dfbf8e',
  black: '#302d2c',
};

const FABRIC_FINISHES: Record<Fabric, () => Finish> = {
  linen: () => ({ map: linenWeave(), mapScale: 1.3, sheen: 0.1 }),
  velvet: () => ({ map: velvetNap(), mapScale: 1.1, sheen: 0.8 }),
  chenille: () => ({ map: chenilleTufts(), mapScale: 1.1, sheen: 0.35 }),
  leather: () => ({ map: leatherHide(), gloss: 0.62 }),
};

export const cloth = (colour: string, fabric: Fabric = 'linen', finish: Finish = {}) =>
  surface({ colour, ...FABRIC_FINISHES[fabric](), ...finish });

export const wood = (colour: string) => surface({ colour, map: woodGrain(), gloss: 0.35 });
export const lacquer = (colour: string) => surface({ colour, gloss: 0.35 });
export const matte = (colour: string) => surface({ colour });
export const glaze = (colour: string) => surface({ colour, gloss: 1, twoSided: true });
export const brass = () => surface({ colour: '#d4a95a', metal: 0.85, gloss: 0.75 });
export const blackSteel = () => surface({ colour: '#242323', gloss: 0.6 });
export const metalwork = (colour: Colour) => (colour === 'gold' ? brass() : blackSteel());

/** Cabinet finishes: brown is the bare timber, and the other colours are stains or paint. */
export function casework(colour: Colour, timber: string) {
  if (colour === 'brown') return wood(timber);
  if (colour === 'beige') return wood(TIMBERS.beech);
  if (colour === 'black') return wood(TIMBERS.black);
  return lacquer(colour === 'blue' ? '#5581b0' : DYES[colour]);
}
