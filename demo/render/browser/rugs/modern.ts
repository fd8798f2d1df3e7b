import {
  diamond,
  disc,
  flood,
  line,
  polygon,
  rectangle,
  stamp,
  type Pen,
  type Point,
} from '../kit/canvas';
import { centres, cycle, QUARTER_TURN, range, SIDES } from '../kit/lists';
import { seededRandom } from '../kit/random';
import { leaf, palmette, rosette, scalloped, scroll } from '../kit/flowers';
import { bordered, type Design } from './layout';

export const trellisRunner: Design = (pen, half, colour) => {
  const [ground, deep] = colour === 'grey' ? ['#8f9094', '#55575c'] : ['#c9b08a', '#93764f'];
  const cream = '#f1e9d8';
  const bands = [
    { width: 2, colour: deep },
    {
      width: 5,
      colour: cream,
      repeat: { step: 5, draw: () => diamond(pen, [0, 0], [1.8, 1.6], deep) },
    },
    { width: 1.5, colour: deep },
  ];
  bordered(pen, half, ground, bands, ([length, width]) => {
    for (const x of centres(9, length * 2)) {
      for (const y of centres(3, width * 3)) {
        diamond(pen, [x, y], [length / 9, width / 2], cream);
        diamond(pen, [x, y], [length / 9 - 2, width / 2 - 2], ground);
        stamp(pen, [x, y], 0, 2, () => rosette(pen, deep, cream));
        diamond(pen, [x + length / 9, y + width / 2], [3, 3], cream);
      }
    }
  });
};

/** The niche points along +x. */
export const prayerNiche: Design = (pen, half, colour) => {
  const [ground, deep] = colour === 'green' ? ['#256148', '#143829'] : ['#2c5088', '#172847'];
  const [gold, cream] = ['#cfa757', '#eee1c0'];
  const flower = (index: number) =>
    index % 2
      ? stamp(pen, [-1.8, 0.6], -0.4, 0.85, () => leaf(pen, gold))
      : stamp(pen, [0, 0], 0, 1.1, () => rosette(pen, cream, gold));
  const bands = [
    { width: 1.2, colour: ground },
    { width: 0.6, colour: gold },
    { width: 6.5, colour: deep, repeat: { step: 4.4, draw: flower } },
    { width: 0.8, colour: gold },
  ];
  bordered(pen, half, deep, bands, ([length, width]) => {
    for (const x of centres(9, length * 2)) {
      for (const y of centres(5, width * 2)) {
        stamp(pen, [x, y], y, 0.55, () => scroll(pen, gold, [cream, gold], seededRandom(3)));
      }
    }
    const arch = (reach: number, tip: number): Point[] => {
      const shoulder = range(31).map((step): Point => {
        const rise = step / 30;
        return [8 + (tip - 8) * rise, reach * (Math.cos(rise * Math.PI) * 0.5 + 0.5) ** 0.7];
      });
      return [
        [-length, reach],
        ...shoulder,
        ...shoulder.toReversed().map(([x, y]): Point => [x, -y]),
        [-length, -reach],
      ];
    };
    polygon(pen, arch(width - 2, length - 1), cream, gold, 1);
    polygon(pen, arch(width - 4.5, length - 6), ground, gold, 0.8);
    for (const side of SIDES) {
      centres(13, 54).forEach((x) => diamond(pen, [x - 20, side * (width - 7.5)], [2, 1.3], gold));
    }
    line(
      pen,
      [
        [length - 8, 0],
        [16, 0],
      ],
      gold,
      0.5,
    );
    stamp(pen, [14, 0], -QUARTER_TURN, 1.3, () => palmette(pen, gold, cream, deep));
    stamp(pen, [-20, 0], 0, 1, () => {
      polygon(pen, scalloped([16, 11], 16, 0.15), deep, gold, 0.7);
      stamp(pen, [0, 0], 0, 2.4, () => rosette(pen, gold, cream));
    });
  });
};

function house(pen: Pen, walls: string, roof: string) {
  rectangle(pen, [-7, -4], [14, 11], walls);
  polygon(
    pen,
    [
      [-9, -4],
      [0, -11],
      [9, -4],
    ],
    roof,
  );
  rectangle(pen, [-1.5, 1.5], [3, 5.5], '#6b4630');
  for (const x of [-5.5, 2.7]) rectangle(pen, [x, -1.5], [2.8, 2.8], '#2f5b8d');
}

function tree(pen: Pen) {
  rectangle(pen, [-0.8, 0], [1.6, 7], '#6b4630');
  for (const centre of [
    [-2.4, 0],
    [2.4, 0],
    [0, -3.4],
  ] as const)
    disc(pen, centre, 3.4, '#3f8a4f');
}

function car(pen: Pen, paint: string) {
  rectangle(pen, [-4.5, -2.2], [9, 4.4], paint);
  for (const x of [-3, 1]) rectangle(pen, [x, -1.7], [1.5, 3.4], '#e3f0f6');
}

export const playTown: Design = (pen, [length, width]) => {
  const paints = ['#e2533f', '#f4c542', '#fbf3df', '#ef9446'];
  flood(pen, '#27548c');
  rectangle(pen, [3 - length, 3 - width], [length * 2 - 6, width * 2 - 6], '#74afd8');
  const roads = new Path2D('M-25-44V44M25-44V44M-74 0H-25M25 0H74');
  roads.roundRect(-74, -44, 148, 88, 16);
  for (const [colour, thickness, dashes] of [
    ['#f5efe0', 14.5, []],
    ['#565b66', 12.5, []],
    ['#fff', 0.8, [4, 3]],
  ] as const) {
    Object.assign(pen, { strokeStyle: colour, lineWidth: thickness }).setLineDash([...dashes]);
    pen.stroke(roads);
  }
  pen.setLineDash([]);
  [-49, 49].forEach((x, column) =>
    [-22, 22].forEach((y, row) => {
      const index = column * 2 + row;
      stamp(pen, [x - 5, y + 3], 0, 1.15, () =>
        house(pen, cycle(paints, index + 1), index === 3 ? '#27548c' : '#c5402f'),
      );
      stamp(pen, [x + 10.5, y + 4], 0, 1, () => tree(pen));
      stamp(pen, [x - y / 2, y * 2 + 2.5], 0, 1, () => car(pen, cycle(paints, index)));
      centres(5, 11).forEach((offset) =>
        rectangle(pen, [x / 2 + offset - 0.7, y - 3], [1.4, 6], '#fff'),
      );
    }),
  );
  polygon(
    pen,
    scalloped([16, 17], 40, 0).map(([x, y]): Point => [x, y + 18]),
    '#9ccb7a',
  );
  disc(pen, [0, 22], 8, '#3478bd', '#fff');
  for (const side of SIDES) stamp(pen, [side * 8, 7], 0, 1, () => tree(pen));
  stamp(pen, [0, -16], 0, 1.6, () => house(pen, '#fbf3df', '#ef9446'));
};
