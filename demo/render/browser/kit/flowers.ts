import { disc, line, polygon, stamp, type Pen, type Point } from './canvas';
import { angles, cycle, QUARTER_TURN, range } from './lists';
import type { Random } from './random';

const OUTLINE = '#231d2c';

export function leaf(pen: Pen, colour: string) {
  polygon(
    pen,
    [
      [0, 0],
      [1.2, -0.9],
      [2.8, -1],
      [4.6, -0.4],
      [3, 0.6],
      [1.4, 0.7],
    ],
    colour,
    OUTLINE,
    0.16,
  );
}

export function rosette(pen: Pen, petals: string, heart: string) {
  for (const angle of angles(6)) {
    disc(pen, [1.3 * Math.cos(angle), 1.3 * Math.sin(angle)], 0.85, petals);
  }
  disc(pen, [0, 0], 0.75, heart, OUTLINE);
}

export function palmette(pen: Pen, outer: string, inner: string, heart: string) {
  const fan = (spreads: number[], scale: number, colour: string) => {
    for (const angle of spreads.flatMap((spread) => [-spread, spread])) {
      stamp(pen, [0, 1.6], angle - QUARTER_TURN, scale - Math.abs(angle) / 5, () =>
        leaf(pen, colour),
      );
    }
  };
  fan([1.85, 1.3, 0.85, 0.4, 0], 1.3, outer);
  fan([1.05, 0.5, 0], 0.85, inner);
  disc(pen, [0, 1.1], 1, heart, OUTLINE);
}

/** A leafy stem, ten units in radius, that winds in to a flower. */
export function scroll(pen: Pen, stem: string, colours: readonly string[], random: Random) {
  const anyColour = () => cycle(colours, random() * colours.length);
  const turnAt = (step: number) => step * 0.158;
  const spiral = range(60).map((step): Point => {
    const radius = 10 * (1 - step / 68);
    return [radius * Math.cos(turnAt(step)), radius * Math.sin(turnAt(step))];
  });
  line(pen, spiral, stem, 0.42);
  spiral.slice(0, 46).forEach((point, step) => {
    const lean = turnAt(step) + QUARTER_TURN + (step % 8 === 1 ? 0.8 : -0.8);
    if (step % 4 === 1) stamp(pen, point, lean, 0.72, () => leaf(pen, anyColour()));
    if (step % 11 === 3) stamp(pen, point, 0, 0.75, () => rosette(pen, anyColour(), stem));
  });
  stamp(pen, [0, 0], random() * 6, 0.85, () => palmette(pen, anyColour(), anyColour(), stem));
}

/** A scalloped oval. `pointed` draws it out towards a lozenge. */
export function scalloped([across, up]: Point, lobes: number, pointed: number): Point[] {
  return angles(320).map((angle) => {
    const scallop = 1 - (1.9 / lobes) * Math.abs(Math.sin((lobes * angle) / 2)) ** 0.8;
    const reach = scallop * (1 - pointed * Math.abs(Math.sin(2 * angle)));
    return [Math.cos(angle) * across * reach, Math.sin(angle) * up * reach];
  });
}

/** Repeats a motif round an oval, each one pointing outwards. */
export function wreath(
  pen: Pen,
  [across, up]: Point,
  count: number,
  scale: number,
  draw: (index: number) => void,
) {
  angles(count).forEach((angle, index) => {
    const at: Point = [across * Math.cos(angle), up * Math.sin(angle)];
    stamp(pen, at, angle + QUARTER_TURN, scale, () => draw(index));
  });
}
