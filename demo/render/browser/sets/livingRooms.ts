import { QUARTER_TURN } from '../kit/lists';
import { turned } from '../kit/model';
import { chain, piercedChandelier } from '../products/lamps';
import { roundCoffeeTable } from '../products/tables';
import { isfahan, kashan, tabriz } from '../rugs/persian';
import { anatolianKilim, bukhara, hamaKilim } from '../rugs/tribal';
import { companions } from './companions';
import { archPrint, bookStack, fruitBowl, oliveTree, printPair, sprigsInJar } from './props';
import { Room, WALLS } from './room';
import type { Staging } from './staging';

export const sofaRoom: Staging = (sofa, { width, fabric }) =>
  new Room(fabric === 'leather' ? WALLS.sage : WALLS.chalk)
    .panelled()
    .place(sofa, [0, 0, 0.55])
    .place(companions.rug(fabric === 'leather' ? kashan : tabriz, 'red'), [0, 0, 1.8])
    .place(printPair(), [0, 1.36, 0.02])
    .place(oliveTree(), [-width / 2 - 0.36, 0, 0.42])
    .place(companions.floorLamp(), [width / 2 + 0.32, 0, 0.3])
    .seenFrom({ target: [0, 0.78, 0.6], span: width + 1.2, angle: [9, 8] });

export const cornerSofaRoom: Staging = (sofa) =>
  new Room(WALLS.chalk)
    .panelled()
    .place(sofa, [0, 0, 1])
    .place(companions.shaggyRug(), [0.55, 0, 1.85])
    .place(
      roundCoffeeTable({ width: 0.8, height: 0.4 }).place(fruitBowl(), [0, 0.4, 0]),
      [0.55, 0, 1.85],
    )
    .place(printPair(), [0, 1.42, 0.02])
    .place(companions.floorLamp(), [1.68, 0, 0.3])
    .place(oliveTree(), [-1.8, 0, 0.42])
    .seenFrom({ target: [0, 0.68, 1], span: 4, angle: [16, 12] });

export const receptionRoom: Staging = (suite) =>
  new Room(WALLS.forest)
    .panelled()
    .place(suite, [0, 0, 0.6])
    .place(companions.rug(isfahan, 'ivory'), [0, 0, 1.9])
    .place(companions.sideTable().resized(0.8), [0, 0, 1.8])
    .place(piercedChandelier({ width: 0.6, height: 1.6 }), [0, 1.45, 0.9])
    .seenFrom({ target: [0, 0.85, 1.2], span: 4.1, angle: [0, 10] });

export const readingCorner: Staging = (chair, { colour }) =>
  new Room(colour === 'beige' ? WALLS.sage : WALLS.sand)
    .place(chair, [0, 0.015, 0.85], turned(colour === 'brown' ? -0.75 : -0.3))
    .place(companions.rug(colour === 'brown' ? anatolianKilim : bukhara, 'red', 2.3), [0, 0, 1.2])
    .place(companions.sideTable().place(sprigsInJar(), [0, 0.55, 0]), [-0.76, 0.015, 0.65])
    .place(companions.floorLamp().resized(0.9), [0.82, 0, 0.3])
    .seenFrom({ target: [0, 0.68, 0.8], span: 2.3, angle: [6, 11] });

export const coffeeTableRoom: Staging = (table, { colour, height }) =>
  new Room(WALLS.chalk)
    .place(companions.sofa(colour === 'white' ? 'green' : 'beige'), [0, 0, 0.55])
    .place(companions.rug(isfahan, 'ivory'), [0, 0, 1.75])
    .place(
      table
        .place(bookStack(2), [-0.17, height, 0.05])
        .place(sprigsInJar().resized(0.8), [0.17, height, -0.05]),
      [0, 0.015, 1.7],
    )
    .seenFrom({ target: [0, 0.4, 1.55], span: 2.05, angle: [16, 19] });

export const sideTableRoom: Staging = (table, { height }) =>
  new Room(WALLS.sand)
    .place(companions.sofa('green'), [-1.42, 0, 0.55])
    .place(companions.rug(tabriz, 'red'), [-0.6, 0, 1.4])
    .place(table.place(sprigsInJar().resized(0.7), [0.06, height, -0.06]), [0, 0.015, 0.85])
    .seenFrom({ target: [-0.08, 0.42, 0.85], span: 1.45, angle: [12, 17] });

export const bookcaseRoom: Staging = (bookcase) =>
  new Room(WALLS.chalk)
    .place(bookcase, [0, 0, 0.19])
    .place(companions.armchair('green'), [1.05, 0.015, 0.85], turned(-0.5))
    .place(companions.rug(bukhara, 'red', 2.3), [0.4, 0, 1.4])
    .place(archPrint(2), [1.05, 1.5, 0.02])
    .place(oliveTree(), [-1, 0, 0.42])
    .seenFrom({ target: [0.1, 0.98, 0.3], span: 3.2, angle: [10, 6] });

export const floorLampRoom: Staging = (lamp, { colour }) =>
  new Room(colour === 'gold' ? WALLS.forest : WALLS.sand)
    .place(lamp, [0.35, 0, 0.45])
    .place(companions.armchair('beige'), [-0.42, 0.015, 0.7], turned(0.3))
    .place(companions.rug(bukhara, 'red', 2.3), [-0.3, 0, 1.5])
    .place(companions.sideTable().place(bookStack(2), [0, 0.55, 0]), [0.92, 0, 0.5])
    .seenFrom({
      target: [0.1, 0.85, 0.5],
      span: 2.7,
      angle: [4, 6],
      bulb: { at: [0, 1.3, 0.45], power: 0.3 },
    });

export const lanternRoom: Staging = (lantern, { height }) =>
  new Room(WALLS.clay)
    .place(lantern.place(chain(0.6), [0, height, 0]), [0, 1.2, 0.9])
    .place(companions.sofa('green'), [0, 0, 0.55])
    .seenFrom({
      target: [0, 1.28, 0.9],
      span: 2.1,
      angle: [8, 0],
      bulb: { at: [0, 1.53, 0.9], power: 0.55, pierced: true },
    });

export const cushionOnSofa: Staging = (cushion, { colour }) =>
  new Room(WALLS.sand)
    .place(companions.sofa(colour === 'ivory' ? 'green' : 'beige'), [0, 0, 0.55])
    .place(cushion, [-0.2, 0.47, 0.62], [-0.2, 0.1, 0])
    .seenFrom({ target: [-0.3, 0.68, 0.6], span: 1.15, angle: [14, 12] });

export const floorSeating: Staging = (cushion) =>
  new Room(WALLS.sand)
    .place(companions.rug(hamaKilim, 'red', 1.8).resized(1.25), [0.1, 0, 0.95])
    .place(cushion, [-0.1, 0.02, 1], turned(0.3))
    .place(companions.sideTable().resized(0.75), [0.52, 0.02, 0.42])
    .place(bookStack(), [0.55, 0.02, 1.1], turned(-0.4))
    .seenFrom({ target: [0.08, 0.17, 0.85], span: 1.6, angle: [8, 25] });

/** The sofa is always the same size, so the rug's can be judged against it. */
export const rugRoom: Staging = (rug, { colour, width, length }) =>
  new Room(WALLS.chalk)
    .panelled()
    .place(
      companions.sofa(['ivory', 'beige', 'brown'].includes(colour) ? 'green' : 'beige'),
      [0, 0, 0.55],
    )
    .place(rug, [0, 0, 1.02 + width / 2])
    .place(oliveTree(), [-1.5, 0, 0.42])
    .place(companions.sideTable().place(companions.tableLamp(), [0, 0.55, 0]), [1.45, 0, 0.5])
    .seenFrom({ target: [0, 0.24, 0.95 + width * 0.3], span: 1.2 + length * 0.9, angle: [6, 32] });

export const prayerCorner: Staging = (rug) =>
  new Room(WALLS.sand)
    .place(rug, [0, 0, 0.85], turned(QUARTER_TURN))
    .place(companions.sideTable().resized(0.8).place(bookStack(1), [0, 0.55, 0]), [0.68, 0, 0.35])
    .place(oliveTree().resized(0.7), [-0.72, 0, 0.3])
    .seenFrom({ target: [0, 0.08, 0.75], span: 1.95, angle: [10, 40] });
