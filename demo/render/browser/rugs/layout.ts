import { flood, rectangle, stamp, type Pen, type Point } from '../kit/canvas';
import { CORNERS, QUARTER_TURN, range } from '../kit/lists';
import type { Colour } from '../../variant';

/** Paints a rug in centimetres, with the origin in the middle and the length along x. */
export type Design = (pen: Pen, half: Point, colour: Colour) => void;

export interface Band {
  width: number;
  colour: string;
  /** A motif repeated along the band, about `step` apart. */
  repeat?: { step: number; draw: (index: number) => void };
}

/** Paints one quarter of the rug and reflects it into the other three. */
export function mirrored(pen: Pen, paintQuarter: () => void) {
  for (const [x, y] of CORNERS) {
    pen.save();
    pen.scale(x, y);
    pen.beginPath();
    pen.rect(-0.3, -0.3, 500, 500);
    pen.clip();
    paintQuarter();
    pen.restore();
  }
}

function paintBand(pen: Pen, [right, bottom]: Point, { width, colour, repeat }: Band) {
  rectangle(pen, [right - width, -1], [width, bottom + 1], colour);
  rectangle(pen, [-1, bottom - width], [right + 1, width], colour);
  if (!repeat) return;
  const [x, y] = [right - width / 2, bottom - width / 2];
  // An even count puts the same motif in the middle of each side and in each corner.
  const count = (length: number) => Math.max(1, Math.round(length / repeat.step / 2)) * 2;
  for (const index of range(count(x))) {
    stamp(pen, [(x * index) / count(x), y], 0, 1, () => repeat.draw(index));
  }
  for (const index of range(count(y))) {
    stamp(pen, [x, (y * index) / count(y)], -QUARTER_TURN, 1, () => repeat.draw(index));
  }
  stamp(pen, [x, y], 0, 1, () => repeat.draw(0));
}

/** Paints a field inside borders, which are listed from the outside in. */
export function bordered(
  pen: Pen,
  half: Point,
  ground: string,
  bands: Band[],
  paintField: (field: Point) => void,
) {
  const inside = (count: number): Point => {
    const inset = bands.slice(0, count).reduce((sum, band) => sum + band.width, 0);
    return [half[0] - inset, half[1] - inset];
  };
  flood(pen, ground);
  paintField(inside(bands.length));
  mirrored(pen, () => bands.forEach((band, index) => paintBand(pen, inside(index), band)));
}
