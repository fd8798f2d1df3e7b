import { turned } from '../kit/model';
import { poleLength } from '../products/curtains';
import { roundMirror } from '../products/wallDecor';
import { trellisRunner } from '../rugs/modern';
import { patternedRug } from '../rugs/rug';
import { companions } from './companions';
import { archPrint, bookStack, casementWindow, jar, oliveTree, sprigsInJar } from './props';
import { Room, WALLS } from './room';
import type { Staging } from './staging';

export const entranceHall: Staging = (cabinet, { height }) =>
  new Room(WALLS.clay)
    .place(cabinet, [0, 0, 0.15])
    .place(roundMirror({ colour: 'black', width: 0.5 }), [0.85, 1.25, 0.02])
    .place(sprigsInJar().resized(0.8), [-0.22, height, 0.15])
    .place(bookStack(2), [0.16, height, 0.15])
    .place(jar(0.45, '#efe5d1'), [0.8, 0, 0.25])
    .place(oliveTree().resized(0.85), [-0.85, 0, 0.35])
    .place(
      patternedRug(trellisRunner, { colour: 'beige', width: 0.8, length: 3 }, 'bound'),
      [0, 0, 1],
    )
    .seenFrom({ target: [0, 0.76, 0.2], span: 2.5, angle: [16, 10] });

export const hallway: Staging = (runner) =>
  new Room(WALLS.chalk)
    .place(runner, [0, 0, 1.08])
    .place(companions.sideboard(), [0, 0, 0.26])
    .place(sprigsInJar(), [-0.55, 0.85, 0.25])
    .place(bookStack(), [0.4, 0.85, 0.27])
    .place(oliveTree(), [-1.35, 0, 0.35])
    .seenFrom({ target: [0.1, 0.25, 0.85], span: 3.4, angle: [30, 28] });

export const windowWall: Staging = (curtains, { colour, width, length: drop }) => {
  const reach = poleLength(width) / 2;
  const isPale = colour === 'white' || colour === 'ivory';
  return new Room(isPale ? WALLS.sage : WALLS.chalk)
    .place(casementWindow(reach * 2 - 0.55, drop - 0.85), [0, drop / 2 + 0.25, 0])
    .place(curtains, [0, 0, 0.17])
    .place(
      companions.armchair(isPale ? 'green' : 'beige'),
      [Math.min(reach + 0.35, 1.55), 0, 0.95],
      turned(-0.5),
    )
    .place(oliveTree(), [-Math.min(reach + 0.45, 1.85), 0, 0.65])
    .place(archPrint(0), [reach + 0.65, 1.65, 0.02])
    .seenFrom({ target: [0, drop / 2 - 0.02, 0.3], span: drop * 1.74, angle: [7, 3] });
};
