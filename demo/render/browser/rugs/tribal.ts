import {
  diamond,
  flood,
  line,
  polygon,
  rectangle,
  stamp,
  type Pen,
  type Point,
} from '../kit/canvas';
import { centres, CORNERS, cycle, range, SIDES } from '../kit/lists';
import { bordered, type Band, type Design } from './layout';

/** Nested stair-edged diamonds, the shape that a flat loom weaves. */
function steppedDiamond(pen: Pen, [x, y]: Point, [across, up]: Point, colours: readonly string[]) {
  const steps = colours.length + 1;
  colours.forEach((colour, ring) => {
    for (const stair of range(steps - ring)) {
      const width = (across * (stair + 1)) / steps;
      const height = (up * (steps - ring - stair)) / steps;
      rectangle(pen, [x - width, y - height], [width * 2, height * 2], colour);
    }
  });
}

const diamondBand = (pen: Pen, width: number, colour: string, colours: string[]): Band => ({
  width,
  colour,
  repeat: {
    step: width * 0.95,
    draw: () => steppedDiamond(pen, [0, 0], [width * 0.45, width * 0.45], colours),
  },
});

/** The quartered octagon of Turkmen rugs. */
function gul(pen: Pen, ground: string, dark: string, light: string, warm: string) {
  for (const [x, y] of CORNERS) {
    const quarter = (size: number): Point[] => [
      [0, 0],
      [8 * x * size, 0],
      [8 * x * size, 3.6 * y * size],
      [4.4 * x * size, 7.5 * y * size],
      [0, 7.5 * y * size],
    ];
    polygon(pen, quarter(1), x === y ? light : warm, dark, 0.8);
    polygon(pen, quarter(0.55), x === y ? dark : ground, dark, 0.4);
    diamond(pen, [5.7 * x, 2.2 * y], [1.1, 1.1], dark);
    diamond(pen, [2.4 * x, 5.5 * y], [1.1, 1.1], dark);
  }
  diamond(pen, [0, 0], [2, 2], light);
}

export const bukhara: Design = (pen, half, colour) => {
  const [ground, warm] = colour === 'red' ? ['#871c1e', '#b9502f'] : ['#70462a', '#b98549'];
  const [dark, light] = ['#211a20', '#e2d0ad'];
  const guard = diamondBand(pen, 3, dark, [light, ground]);
  const bands = [
    { width: 1.5, colour: dark },
    diamondBand(pen, 4, ground, [dark, warm]),
    guard,
    diamondBand(pen, 9, ground, [dark, light, warm, dark]),
    guard,
    { width: 1, colour: warm },
  ];
  bordered(pen, half, ground, bands, ([length, width]) => {
    const [columns, rows] = [Math.round(length / 11.5), Math.round(width / 14)];
    const [xs, ys] = [centres(columns, length * 2), centres(rows, width * 2)];
    xs.forEach((x) =>
      line(
        pen,
        [
          [x, -width],
          [x, width],
        ],
        dark,
        0.5,
      ),
    );
    ys.forEach((y) =>
      line(
        pen,
        [
          [-length, y],
          [length, y],
        ],
        dark,
        0.5,
      ),
    );
    for (const x of xs) {
      for (const y of ys) {
        stamp(pen, [x, y], 0, 1.05, () => gul(pen, ground, dark, light, warm));
        for (const [right, down] of CORNERS) {
          steppedDiamond(
            pen,
            [x + (right * length) / columns, y + (down * width) / rows],
            [6, 6],
            [dark, warm, dark, light],
          );
        }
      }
    }
  });
};

export const hamaKilim: Design = (pen, [length, width], colour) => {
  const [dark, ochre, cream, madder, teal] = [
    '#33272a',
    '#c98f45',
    '#eadcbd',
    '#a3342a',
    '#5d7770',
  ];
  const [ground, contrast] = colour === 'red' ? [madder, cream] : ['#d8c29c', '#9b5a3a'];
  const stripe = (x: number, thickness: number, dye: string) =>
    rectangle(pen, [x - thickness / 2, -width], [thickness, width * 2], dye);
  const panel = (length * 2) / 5;
  flood(pen, ground);
  centres(5, length * 2).forEach((x, index) => {
    for (const y of centres(index % 2 ? 4 : 3, width * 2)) {
      const dyes =
        index % 2
          ? [dark, ochre, contrast, teal, cream]
          : [contrast, dark, ochre, ground, teal, cream];
      steppedDiamond(pen, [x, y], [11, index % 2 ? 14 : 19], dyes);
    }
  });
  for (const x of centres(6, panel * 6)) {
    stripe(x, 12, contrast);
    stripe(x, 9.5, ochre);
    stripe(x, 7, colour === 'red' ? dark : '#5a4334');
    centres(18, width * 2).forEach((y, index) =>
      diamond(pen, [x, y], [2.4, 3.2], cycle([cream, ochre], index)),
    );
  }
};

export const anatolianKilim: Design = (pen, half) => {
  const [indigo, navy, cream, madder, saffron, sky] = [
    '#345a86',
    '#1e2b48',
    '#eadfc4',
    '#b25238',
    '#d3a24e',
    '#8aa9bb',
  ];
  const teeth: Band = {
    width: 4,
    colour: cream,
    repeat: {
      step: 5,
      draw: () =>
        polygon(
          pen,
          [
            [-2.5, 2],
            [0, -2],
            [2.5, 2],
          ],
          navy,
        ),
    },
  };
  const bands = [
    { width: 2, colour: navy },
    diamondBand(pen, 13, navy, [sky, madder, cream, indigo]),
    teeth,
  ];
  bordered(pen, half, indigo, bands, ([length, width]) => {
    const step = (length * 2) / 3;
    for (const x of centres(3, length * 2)) {
      const accent = Math.abs(x) < 1 ? madder : saffron;
      steppedDiamond(
        pen,
        [x, 0],
        [step / 2, width * 0.88],
        [cream, navy, sky, sky, cream, accent, accent, navy, cream, indigo, madder],
      );
    }
    for (const x of centres(4, step * 4)) {
      for (const side of SIDES) {
        steppedDiamond(pen, [x, side * width * 0.68], [13, 16], [saffron, navy, cream, madder]);
        steppedDiamond(pen, [x, side * width * 0.31], [4, 5], [cream, madder]);
      }
    }
  });
};
