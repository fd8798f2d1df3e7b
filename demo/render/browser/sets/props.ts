import { BoxGeometry, CatmullRomCurve3, SphereGeometry, Vector3 } from 'three';
import { surface } from '../engine/surface';
import { board } from '../kit/boxes';
import { flood, painted, stamp } from '../kit/canvas';
import { cycle, range, SIDES } from '../kit/lists';
import { ACCENTS, lacquer, matte, TIMBERS, wood } from '../kit/materials';
import { Model, turned, type Triple } from '../kit/model';
import { seededRandom } from '../kit/random';
import { bentRod, lathe, panel } from '../kit/shapes';
import { velvetNap } from '../kit/textures';

const BOOK_CLOTHS = ['#efe5d1', '#a85c3c', '#46566b', '#cbb48f', '#6f7d66', '#e2d6c0', '#7b3b34'];

/** An earthenware jar of the given height. */
export function jar(height: number, colour = '#b98e6c'): Model {
  const body = lathe(
    [
      [0.22, 0],
      [0.38, 0.3],
      [0.4, 0.62],
      [0.26, 0.92],
      [0.29, 1],
    ],
    28,
  );
  return new Model()
    .part(body, surface({ colour, map: velvetNap(), twoSided: true }))
    .resized(height);
}

/** Leafy olive branches that fan out from the origin. */
export function branches(count: number, height: number, leafLength: number): Model {
  const random = seededRandom(count);
  const leaf = new SphereGeometry(leafLength / 2, 4, 3)
    .scale(0.36, 1, 0.06)
    .translate(0, leafLength / 2, 0);
  const model = new Model();
  for (const branch of range(count)) {
    const [spread, top] = [height * (0.1 + random() * 0.17), height * (0.6 + random() * 0.4)];
    const [x, z] = [Math.cos(branch * 2.4) * spread, Math.sin(branch * 2.4) * spread * 0.7];
    const path: Triple[] = [
      [0, 0, 0],
      [x * 0.05, top * 0.35, 0],
      [x * 0.35, top * 0.68, z * 0.35],
      [x, top, z],
    ];
    const curve = new CatmullRomCurve3(path.map((point) => new Vector3(...point)));
    model.part(bentRod(path, height * 0.003), matte('#5a4a38'));
    for (const index of range(count > 8 ? 30 : 16)) {
      const green = matte(cycle(['#4c5e3a', '#65774b', '#7d8b62'], index));
      model.part(leaf, green, curve.getPoint(0.58 + random() * 0.42).toArray(), [
        0.5 + random(),
        random() * 6.3,
        0,
      ]);
    }
  }
  return model;
}

export const oliveTree = () =>
  new Model().place(jar(0.44)).place(branches(18, 1.45, 0.1), [0, 0.3, 0]);

export const sprigsInJar = () =>
  new Model().place(jar(0.17, '#f3ebdc')).place(branches(5, 0.42, 0.055), [0, 0.04, 0]);

export function bookStack(count = 3): Model {
  const stack = new Model();
  for (const index of range(count)) {
    const [width, depth] = [0.25 - index * 0.02, 0.18 - index * 0.01];
    const book = new Model()
      .part(board(width, 0.028, depth), matte(cycle(BOOK_CLOTHS, index + 1)))
      .part(new BoxGeometry(width + 0.001, 0.019, depth - 0.008), matte('#f4eddd'), [0, 0, -0.004]);
    stack.place(book, [0, 0.014 + index * 0.028, 0], turned(index * 0.14));
  }
  return stack;
}

export function fruitBowl(): Model {
  const bowl = new Model().part(
    lathe([
      [0, 0.004],
      [0.06, 0.004],
      [0.12, 0.035],
      [0.15, 0.075],
    ]),
    surface({ colour: '#efe5d1', twoSided: true }),
  );
  for (const index of range(5)) {
    const reach = index ? 0.066 : 0;
    bowl.part(new SphereGeometry(0.038, 14, 10), lacquer('#e08a2c'), [
      Math.cos(index * 1.57) * reach,
      index ? 0.06 : 0.1,
      Math.sin(index * 1.57) * reach,
    ]);
  }
  return bowl;
}

/** A row of books at one end of a shelf and an ornament at the other. */
export function shelfDressing(width: number, level: number): Model {
  const random = seededRandom(level + 3);
  const side = cycle(SIDES, level);
  const shelf = new Model();
  for (const index of range(8 + (level % 3) * 2)) {
    const height = 0.2 + random() * 0.07;
    shelf.part(new BoxGeometry(0.03, height, 0.17), matte(cycle(BOOK_CLOTHS, random() * 7)), [
      side * (width / 2 - 0.02 - index * 0.033),
      height / 2,
      random() * 0.015,
    ]);
  }
  const ornament =
    level % 2 ? bookStack() : jar(0.16 + level * 0.02, level === 2 ? ACCENTS.rust : ACCENTS.cream);
  return shelf.place(ornament, [-side * width * 0.28, 0, 0]);
}

/** A framed print of nested arches, centred on the origin. */
export function archPrint(edition: number): Model {
  const inks = cycle(
    [
      ['#b0684a', '#dcc19a', '#39463f'],
      ['#77826e', '#e5d8bf', '#b0684a'],
      ['#cc9a4a', '#efe0c2', '#46566b'],
    ],
    edition,
  );
  const map = painted(`print ${edition}`, [260, 340], (pen) => {
    flood(pen, '#f6f0e3');
    inks.forEach((ink, ring) => {
      const half = 90 - ring * 30;
      pen.fillStyle = ink;
      stamp(pen, [130, 165], 0, 1, () =>
        pen.fill(
          new Path2D(
            `M${-half} 125V0Q${-half} ${-half * 0.8} 0 ${-half * 1.3}Q${half} ${-half * 0.8} ${half} 0V125`,
          ),
        ),
      );
    });
  });
  return new Model()
    .part(board(0.56, 0.72, 0.03), wood(TIMBERS.walnut))
    .part(panel(0.52, 0.68), surface({ map }), [0, 0, 0.016]);
}

export function printPair(): Model {
  return new Model().place(archPrint(0), [-0.33, 0, 0]).place(archPrint(1), [0.33, 0, 0]);
}

export function toyBlocks(): Model {
  const blocks = new Model();
  const spots: Triple[] = [
    [0, 0.04, 0],
    [0.09, 0.04, 0.01],
    [0.045, 0.12, 0],
    [0.26, 0.04, 0.14],
  ];
  spots.forEach((at, index) =>
    blocks.part(
      board(0.08, 0.08, 0.08),
      lacquer(cycle(['#d9573f', '#ecbb45', '#5581b0', '#6d9c63'], index)),
      at,
      turned(index * 0.3),
    ),
  );
  return blocks;
}

/** A daylit window, centred on the origin. */
export function casementWindow(width: number, height: number): Model {
  const view = painted('daylight', [4, 128], (pen) => {
    const sky = pen.createLinearGradient(0, 0, 0, 128);
    sky.addColorStop(0, '#bcd8ee');
    sky.addColorStop(0.65, '#f2f3ec');
    sky.addColorStop(1, '#a9bd92');
    flood(pen, sky);
  });
  const paint = lacquer('#f7f3ea');
  const frame = new Model()
    .part(panel(width, height), surface({ map: view, glow: 0.45, shadowless: true }), [0, 0, 0.004])
    .part(board(width + 0.16, 0.04, 0.1), paint, [0, -height / 2 - 0.02, 0.04]);
  for (const step of [-1, 0, 1])
    frame.part(board(0.055, height, 0.04), paint, [(step * width) / 2, 0, 0.02]);
  for (const step of [-0.48, -0.16, 0.16, 0.5])
    frame.part(board(width, 0.04, 0.036), paint, [0, step * height, 0.018]);
  return frame;
}
