import { centres, QUARTER_TURN, SIDES } from '../kit/lists';
import { turned, type Model } from '../kit/model';
import { chain } from '../products/lamps';
import { diningTable } from '../products/tables';
import { roundMirror } from '../products/wallDecor';
import { isfahan } from '../rugs/persian';
import { anatolianKilim } from '../rugs/tribal';
import { companions } from './companions';
import { bookStack, branches, fruitBowl, oliveTree, printPair, sprigsInJar } from './props';
import { Room, WALLS } from './room';
import type { Staging } from './staging';

const TABLE = { width: 1.8, length: 0.9, height: 0.76 };

const laid = (table: Model) =>
  table
    .place(fruitBowl(), [0.2, TABLE.height, 0])
    .place(sprigsInJar(), [-0.2, TABLE.height, -0.05]);

export const diningRoom: Staging = (table, { width, length }) => {
  const room = new Room(WALLS.chalk)
    .panelled()
    .place(companions.rug(anatolianKilim, 'blue'), [0, 0, 1.45])
    .place(laid(table), [0, 0.015, 1.4])
    .place(printPair(), [0, 1.42, 0.02])
    .place(oliveTree(), [-1.75, 0, 0.42]);
  for (const side of SIDES) {
    room.place(
      companions.diningChair(),
      [side * (width / 2 + 0.1), 0.015, 1.4],
      turned(-side * QUARTER_TURN),
    );
    for (const x of centres(width > 2 ? 3 : 2, width - 0.5)) {
      room.place(
        companions.diningChair(),
        [x, 0.015, 1.4 + (side * length) / 2],
        turned(side > 0 ? Math.PI : 0),
      );
    }
  }
  return room.seenFrom({ target: [0, 0.7, 1.3], span: 3.5, angle: [20, 15] });
};

export const chairAtTable: Staging = (chair) =>
  new Room(WALLS.sage)
    .place(companions.rug(isfahan, 'ivory'), [-0.4, 0, 1.25])
    .place(laid(diningTable(TABLE)), [-1.05, 0.015, 1])
    .place(chair.clone(), [-0.65, 0.015, 0.52])
    .place(chair, [0.15, 0.015, 1.4], turned(-0.4))
    .place(oliveTree(), [0.85, 0, 0.35])
    .seenFrom({ target: [-0.05, 0.52, 1.3], span: 1.85, angle: [8, 13] });

export const sideboardRoom: Staging = (sideboard, { colour, height }) =>
  new Room(colour === 'white' ? WALLS.sage : WALLS.chalk)
    .place(sideboard, [0, 0, 0.26])
    .place(roundMirror({ colour: 'gold', width: 0.7 }), [0, 1.38, 0.02])
    .place(companions.tableLamp(), [0.62, height, 0.25])
    .place(sprigsInJar(), [-0.62, height, 0.25])
    .place(bookStack(), [-0.28, height, 0.28])
    .place(companions.rug(anatolianKilim, 'blue', 2.3), [0, 0, 1.45])
    .place(oliveTree(), [-1.3, 0, 0.42])
    .seenFrom({ target: [-0.08, 0.87, 0.3], span: 2.8, angle: [12, 7] });

export const chandelierRoom: Staging = (chandelier, { height }) => {
  const room = new Room(WALLS.forest)
    .panelled()
    .place(laid(diningTable(TABLE)), [0, 0, 1.2])
    .place(chandelier.place(chain(0.5), [0, height, 0]), [0, 1.3, 1.2]);
  for (const x of centres(3, 1.7)) room.place(companions.diningChair(), [x, 0, 0.7]);
  return room.seenFrom({
    target: [0, 1.33, 1.2],
    span: 1.95,
    angle: [10, 4],
    bulb: { at: [0, 1.7, 1.2], power: 0.3 },
  });
};

export const vaseOnSideboard: Staging = (vase) =>
  new Room(WALLS.sand)
    .place(companions.sideboard(), [0, 0, 0.26])
    .place(vase.place(branches(4, 0.5, 0.05), [0, 0.02, 0]), [0, 0.85, 0.3])
    .place(bookStack(), [0.28, 0.85, 0.27])
    .place(fruitBowl().resized(0.8), [-0.28, 0.85, 0.27])
    .seenFrom({ target: [0, 1.08, 0.3], span: 0.92, angle: [10, 8] });

export const aboveSideboard: Staging = (piece, { colour, height }) => {
  const top = 0.85;
  const centre = top + 0.2 + height / 2;
  return new Room(colour === 'gold' ? WALLS.forest : WALLS.sand)
    .place(companions.sideboard(), [0, 0, 0.26])
    .place(piece, [0, centre, 0.022])
    .place(sprigsInJar(), [-height * 0.25 - 0.3, top, 0.27])
    .place(bookStack(2), [0.08, top, 0.3])
    .place(companions.tableLamp(), [height * 0.25 + 0.36, top, 0.25])
    .seenFrom({ target: [0, centre - 0.13, 0.1], span: 0.78 + height * 1.4, angle: [10, 4] });
};
