import { board, padded } from '../kit/boxes';
import { taperedLegs } from '../kit/legs';
import { QUARTER_TURN, SIDES } from '../kit/lists';
import { ACCENTS, cloth, TIMBERS, wood } from '../kit/materials';
import { Model, turned } from '../kit/model';
import { bunkBed } from '../products/beds';
import { roundMirror } from '../products/wallDecor';
import { playTown } from '../rugs/modern';
import { isfahan } from '../rugs/persian';
import { patternedRug } from '../rugs/rug';
import { hamaKilim } from '../rugs/tribal';
import { companions } from './companions';
import { archPrint, bookStack, oliveTree, printPair, sprigsInJar, toyBlocks } from './props';
import { Room, WALLS } from './room';
import type { Staging } from './staging';

export const bedroom: Staging = (bed, { colour, width, length, height }) => {
  const room = new Room(colour === 'grey' ? WALLS.chalk : width > 1.3 ? WALLS.sage : WALLS.clay)
    .place(companions.rug(isfahan, 'ivory'), [0, 0, 1.75])
    .place(bed, [0, 0.015, length / 2 + 0.16])
    .place(printPair().resized(0.75), [0, Math.max(height, 0.9) + 0.35, 0.02]);
  for (const side of SIDES)
    room.place(companions.litNightstand(), [side * (width / 2 + 0.42), 0, 0.25]);
  return room.seenFrom({ target: [0.05, 0.68, 1.1], span: 2.2 + width * 0.75, angle: [22, 14] });
};

export const mattressOnBase: Staging = (mattress, spec) => {
  const oak = wood(TIMBERS.oak);
  const base = new Model()
    .place(taperedLegs([spec.width - 0.1, spec.length - 0.2], 0.18, oak, 0.035))
    .part(board(spec.width + 0.1, 0.08, spec.length + 0.08), oak, [0, 0.21, 0])
    .part(board(spec.width + 0.1, 0.75, 0.04), oak, [0, 0.56, -spec.length / 2 - 0.04]);
  return bedroom(base.place(mattress, [0, 0.25, 0]), spec);
};

const childrensRoom = (bed: Model, rug: Model, wall: string) =>
  new Room(wall)
    .place(bed, [0, 0, 0.56], turned(-QUARTER_TURN))
    .place(rug, [0, 0, 1.85])
    .place(toyBlocks(), [1.02, 0, 1.5])
    .place(companions.litNightstand(), [1.35, 0, 0.3])
    .place(archPrint(2).resized(0.8), [-1.62, 1.25, 0.02]);

export const bunkBedRoom: Staging = (bed, { colour }) => {
  const rug = patternedRug(playTown, { colour: 'blue', width: 1.2, length: 1.8 }, 'bound');
  return childrensRoom(bed, rug, colour === 'white' ? WALLS.mist : WALLS.sand).seenFrom({
    target: [0, 0.72, 0.9],
    span: 3.5,
    angle: [14, 12],
  });
};

export const playRugRoom: Staging = (rug) => {
  const bed = bunkBed({ colour: 'white', fabric: 'linen', width: 0.9, length: 1.9, height: 1.65 });
  return childrensRoom(bed, rug, WALLS.sand).seenFrom({
    target: [0.08, 0.15, 1.55],
    span: 2.7,
    angle: [8, 33],
  });
};

export const wardrobeRoom: Staging = (wardrobe, { colour, width, length }) =>
  new Room(colour === 'white' ? WALLS.sage : WALLS.chalk)
    .place(wardrobe, [0, 0, length / 2 + 0.03])
    .place(companions.rug(hamaKilim, 'beige', 1.8), [0, 0, 1.5])
    .place(companions.armchair('green'), [width / 2 + 0.58, 0, 0.75], turned(-0.4))
    .place(archPrint(0), [width / 2 + 0.6, 1.5, 0.02])
    .place(oliveTree(), [-width / 2 - 0.45, 0, 0.5])
    .seenFrom({ target: [0.1, 1.08, 0.6], span: 4, angle: [12, 5] });

const bedside = (nightstand: Model) =>
  new Room(WALLS.sage)
    .place(companions.bed(), [-1.22, 0, 1.16])
    .place(companions.rug(isfahan, 'ivory'), [-0.7, 0, 1.65])
    .place(nightstand, [0, 0, 0.26]);

export const nightstandRoom: Staging = (nightstand, { height }) =>
  bedside(nightstand)
    .place(companions.tableLamp(), [0.09, height, 0.22])
    .place(bookStack(2).resized(0.7), [-0.13, height, 0.33])
    .seenFrom({ target: [-0.08, 0.5, 0.3], span: 1.6, angle: [20, 12] });

export const bedsideLamp: Staging = (lamp) =>
  bedside(companions.nightstand())
    .place(lamp, [0.04, 0.52, 0.24])
    .seenFrom({
      target: [-0.06, 0.71, 0.25],
      span: 1,
      angle: [18, 9],
      bulb: { at: [0.04, 0.87, 0.24], power: 0.08 },
    });

export const dressingRoom: Staging = (table, { height }) => {
  const stool = new Model()
    .place(taperedLegs([0.26, 0.24], 0.34, wood(TIMBERS.beech), 0.02))
    .place(
      padded([0.4, 0.11, 0.36], cloth(ACCENTS.rust, 'velvet'), { puff: [0, 0.02, 0] }),
      [0, 0.39, 0],
    );
  return new Room(WALLS.sage)
    .place(table, [0, 0, 0.27])
    .place(stool, [0, 0, 0.62])
    .place(roundMirror({ colour: 'gold', width: 0.62 }), [0, 1.22, 0.02])
    .place(sprigsInJar(), [-0.45, height, 0.25])
    .place(companions.tableLamp().resized(0.85), [0.46, height, 0.22])
    .place(companions.rug(hamaKilim, 'beige', 1.8), [0, 0, 1.5])
    .seenFrom({ target: [0, 0.78, 0.3], span: 2.45, angle: [14, 8] });
};
