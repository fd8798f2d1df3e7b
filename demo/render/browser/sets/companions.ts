import type { Colour, Fabric, Spec } from '../../variant';
import { Model, type Triple } from '../kit/model';
import { upholsteredBed } from '../products/beds';
import { nightstand, sideboard } from '../products/cabinets';
import { diningChair, shellArmchair } from '../products/chairs';
import { arcFloorLamp, ceramicLamp } from '../products/lamps';
import { plinthSofa } from '../products/sofas';
import { mosaicTable } from '../products/tables';
import { patternedRug, shaggyRug } from '../rugs/rug';
import type { Design } from '../rugs/layout';

const spec = (colour: Colour, [width, length, height]: Triple, fabric: Fabric = 'linen'): Spec => ({
  colour,
  fabric,
  width,
  length,
  height,
});

/** Other pieces of the range, which furnish the room round the one on show. */
export const companions = {
  sofa: (colour: Colour) =>
    plinthSofa(spec(colour, [2.2, 0.9, 0.85], colour === 'green' ? 'velvet' : 'linen')),
  armchair: (colour: Colour) => shellArmchair(spec(colour, [0.78, 0.8, 0.9], 'velvet')),
  diningChair: () => diningChair(spec('beige', [0.48, 0.52, 0.88])),
  sideboard: () => sideboard(spec('brown', [1.8, 0.45, 0.85])),
  bed: () => upholsteredBed(spec('beige', [1.6, 2, 1.2])),
  nightstand: () => nightstand(spec('brown', [0.5, 0.4, 0.52])),
  sideTable: () => mosaicTable({ width: 0.45, height: 0.55 }),
  floorLamp: () => arcFloorLamp({ colour: 'gold', width: 0.4, height: 1.65 }),
  tableLamp: () => ceramicLamp({ colour: 'white', width: 0.28, height: 0.45 }),
  litNightstand: (): Model =>
    new Model().place(companions.nightstand()).place(companions.tableLamp(), [0, 0.52, 0]),
  rug: (design: Design, colour: Colour, length = 3) =>
    patternedRug(design, { colour, width: length / 1.5, length }),
  shaggyRug: () => shaggyRug({ colour: 'ivory', width: 1.6, length: 2.3 }),
};
