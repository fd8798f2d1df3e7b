import type { Spec } from '../../variant';
import { surface, type Surface } from '../engine/surface';
import { board, padded } from '../kit/boxes';
import type { Point } from '../kit/canvas';
import { taperedLegs } from '../kit/legs';
import { centres, cycle, range, SIDES } from '../kit/lists';
import { blackSteel, brass, casework, cloth, matte, TIMBERS, wood } from '../kit/materials';
import { Model, type Triple } from '../kit/model';
import { caneWeave } from '../kit/ornament';
import { ball, rod } from '../kit/shapes';
import { shelfDressing } from '../sets/props';

const WALL = 0.022;
const GAP = 0.006;

/** An open-fronted box standing on y = 0. */
function carcass([width, height, depth]: Triple, finish: Surface): Model {
  const box = new Model().part(board(width - 0.01, height - 0.01, 0.012), finish, [
    0,
    height / 2,
    0.008 - depth / 2,
  ]);
  for (const side of SIDES) {
    box
      .part(board(WALL, height - WALL * 2 + 0.006, depth), finish, [
        (side * (width - WALL)) / 2,
        height / 2,
        0,
      ])
      .part(board(width, WALL, depth), finish, [0, height / 2 + (side * (height - WALL)) / 2, 0]);
  }
  return box;
}

/** A carcass with a dark lining, which draws the gaps between its fronts. */
function closedCarcass(size: Triple, finish: Surface): Model {
  const [width, height, depth] = size;
  return carcass(size, finish).part(board(width - WALL, height - WALL, 0.01), matte('#33261c'), [
    0,
    height / 2,
    depth / 2 - 0.016,
  ]);
}

const front = ([width, height]: Point, finish: Surface, seed: number) =>
  new Model().part(board(width - GAP, height - GAP, 0.018, seed), finish, [0, 0, -0.009]);

const knob = () =>
  new Model()
    .part(rod([0, 0, 0], [0, 0, 0.02], 0.005), brass())
    .part(ball(0.013), brass(), [0, 0, 0.024]);

function pull(length: number, metal = brass()): Model {
  const handle = new Model().part(
    rod([-length / 2, 0, 0.022], [length / 2, 0, 0.022], 0.0055),
    metal,
  );
  for (const x of centres(2, length * 1.5))
    handle.part(rod([x, 0, 0], [x, 0, 0.022], 0.004), metal);
  return handle;
}

function drawerChest(size: Triple, drawers: number, finish: Surface): Model {
  const [width, height, depth] = size;
  const chest = closedCarcass(size, finish);
  const inner = height - WALL * 2;
  for (const y of centres(drawers, inner)) {
    chest.place(front([width - WALL * 2, inner / drawers], finish, y * 5).place(knob()), [
      0,
      height / 2 + y,
      depth / 2,
    ]);
  }
  return chest;
}

export function sideboard({ colour, width, length: depth, height }: Spec): Model {
  const finish = casework(colour, TIMBERS.oak);
  const [legs, drawer, inner] = [0.18, 0.16, width - WALL * 2];
  const door = height - legs - drawer - WALL * 2;
  const cane = surface({ map: caneWeave(), mapScale: 60 });
  const model = new Model()
    .place(taperedLegs([width - 0.24, depth - 0.14], legs, wood(TIMBERS.oak)))
    .place(closedCarcass([width, height - legs, depth], finish), [0, legs, 0]);
  for (const x of centres(2, inner)) {
    model.place(front([inner / 2, drawer], finish, x).place(pull(0.2)), [
      x,
      height - WALL - drawer / 2,
      depth / 2,
    ]);
  }
  centres(4, inner).forEach((x, index) => {
    const leaf = front([inner / 4, door], finish, x)
      .part(board(inner / 4 - 0.12, door - 0.11, 0.004), cane)
      .place(knob(), [(index % 2 ? -1 : 1) * (inner / 8 - 0.03), 0.08, 0]);
    model.place(leaf, [x, legs + WALL + door / 2, depth / 2]);
  });
  return model;
}

export function nightstand({ colour, width, length: depth, height }: Spec): Model {
  const finish = casework(colour, '#80532f');
  return new Model()
    .place(taperedLegs([width - 0.12, depth - 0.12], 0.17, finish, 0.02))
    .place(drawerChest([width, height - 0.17, depth], 2, finish), [0, 0.17, 0]);
}

export function dressingTable({ colour, width, length: depth, height }: Spec): Model {
  const finish = casework(colour, TIMBERS.oak);
  const [pedestal, drop] = [0.34, 0.34];
  const table = new Model()
    .part(board(width + 0.02, 0.02, depth + 0.02), finish, [0, height - 0.01, 0])
    .place(drawerChest([width - pedestal * 2, 0.14, depth], 1, finish), [0, height - 0.16, 0])
    .place(taperedLegs([width - 0.14, depth - 0.12], height - drop, finish));
  for (const side of SIDES) {
    table.place(drawerChest([pedestal, drop, depth], 2, finish), [
      (side * (width - pedestal)) / 2,
      height - drop - 0.02,
      0,
    ]);
  }
  return table;
}

function hangingClothes(width: number): Model {
  const rail = new Model().part(rod([-width / 2, 0, 0], [width / 2, 0, 0], 0.012), brass());
  centres(8, width - 0.08).forEach((x, index) => {
    const drop = cycle([0.8, 1.05, 0.72], index);
    const fabric = cloth(cycle(['#efe5d1', '#b2623a', '#52637a', '#d2bd9e', '#77826e'], index));
    rail
      .part(rod([x, 0, 0], [x, -0.08, 0], 0.003), brass())
      .place(
        padded([0.05, drop, 0.42], fabric, { radius: 0.024, wrinkle: 0.012, seed: x }),
        [x, -0.07 - drop / 2, 0],
        [0, -0.25, 0],
      );
  });
  return rail;
}

/** The first door is slid half open, to show the lit inside. */
export function slidingWardrobe({ colour, width, length: depth, height }: Spec): Model {
  const finish = casework(colour, '#80532f');
  const doors = Math.round(width / 0.8);
  const [door, tall] = [(width - WALL * 2) / doors, height - WALL * 2];
  const bay = door / 2 - width / 2 + WALL;
  const lining = surface({ colour: '#e2c59a', glow: 0.45 });
  const wardrobe = carcass([width, height, depth], finish)
    .part(board(door, tall, 0.01), lining, [bay, height / 2, 0.03 - depth / 2])
    .part(board(0.004, tall, depth - 0.1), lining, [bay - door / 2 + 0.002, height / 2, -0.03])
    .part(board(door, 0.012, 0.02), surface({ colour: '#ffe9c0', glow: 1.5 }), [
      bay,
      1.82,
      depth / 2 - 0.1,
    ])
    .place(hangingClothes(door), [bay, 1.74, -0.02]);
  for (const y of [0.4, 1.84]) {
    wardrobe.part(board(door, WALL, depth - 0.1), finish, [bay, y, -0.04]);
    for (const layer of range(3)) {
      const folded = padded(
        [0.32, 0.06, 0.34],
        cloth(cycle(['#d2bd9e', '#efe5d1', '#8a977c'], layer)),
        { radius: 0.028 },
      );
      wardrobe.place(folded, [bay - 0.16, (y < 1 ? 0.055 : y + 0.04) + layer * 0.06, 0.04]);
    }
  }
  centres(doors, door * doors).forEach((x, index) => {
    const leaf = front([door, tall], finish, x).part(board(0.014, 0.7, 0.02), brass(), [
      0.05 - door / 2,
      -0.05,
      0.006,
    ]);
    for (const side of SIDES) {
      leaf
        .part(board(0.008, tall, 0.006), matte('#8d8172'), [side * (door / 2 - 0.004), 0, 0])
        .part(board(door - 0.01, 0.008, 0.004), brass(), [0, side * tall * 0.24, 0]);
    }
    wardrobe.place(leaf, [
      index === 0 ? x + door * 0.62 : x,
      height / 2,
      depth / 2 - (index === 0 ? 0.04 : 0),
    ]);
  });
  return wardrobe;
}

/** The middle flap is tipped open. */
export function shoeCabinet({ colour, width, length: depth, height }: Spec): Model {
  const finish = casework(colour, TIMBERS.oak);
  const oak = wood(TIMBERS.oak);
  const [legs, inner] = [0.1, width - WALL * 2];
  const flap = (height - legs - 0.02 - WALL * 2) / 3;
  const cabinet = new Model()
    .place(taperedLegs([width - 0.12, depth - 0.08], legs, oak, 0.02))
    .place(closedCarcass([width, height - legs - 0.02, depth], finish), [0, legs, 0])
    .part(board(width + 0.02, 0.022, depth + 0.02), oak, [0, height - 0.011, 0]);
  for (const tier of range(3)) {
    const hinged = new Model().place(
      front([inner, flap], finish, tier).place(pull(0.2, blackSteel()), [0, flap * 0.34, 0]),
      [0, flap / 2, 0],
    );
    if (tier === 1) {
      for (const side of SIDES)
        hinged.part(board(0.012, flap * 0.8, 0.19), oak, [
          side * (inner / 2 - 0.02),
          flap * 0.42,
          -0.11,
        ]);
      centres(6, inner - 0.08).forEach((x, index) => {
        const leather = cloth(cycle(['#8a4f2b', '#2f3542', '#c9a77c'], index / 2), 'leather');
        hinged.part(ball(0.05).scale(0.95, 2.9, 0.8), leather, [x, flap * 0.66, -0.075]);
      });
    }
    cabinet.place(hinged, [0, legs + WALL + tier * flap, depth / 2], [tier === 1 ? 0.55 : 0, 0, 0]);
  }
  return cabinet;
}

export function bookcase({ colour, width, length: depth, height }: Spec): Model {
  const finish = casework(colour, TIMBERS.oak);
  const plinth = 0.06;
  const tier = (height - plinth - WALL) / 5;
  const model = new Model()
    .part(board(width - 0.04, plinth, depth - 0.04), finish, [0, plinth / 2, 0])
    .place(carcass([width, height - plinth, depth], finish), [0, plinth, 0]);
  for (const level of range(5)) {
    const y = plinth + level * tier;
    if (level > 0)
      model.part(board(width - WALL, WALL, depth - 0.01), finish, [0, y + WALL / 2, 0]);
    model.place(shelfDressing(width - 0.08, level), [0, y + WALL, 0.04]);
  }
  return model;
}
