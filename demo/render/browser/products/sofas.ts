import type { Spec } from '../../variant';
import { board, padded } from '../kit/boxes';
import { taperedLegs } from '../kit/legs';
import { centres, QUARTER_TURN, SIDES } from '../kit/lists';
import { ACCENTS, cloth, DYES, TIMBERS, wood } from '../kit/materials';
import { Model } from '../kit/model';
import { noise } from '../kit/random';
import { rod } from '../kit/shapes';
import { pillow } from '../kit/soft';
import type { Surface } from '../engine/surface';

export const upholstery = ({ colour, fabric }: Spec) => cloth(DYES[colour], fabric);

export const scatterCushion = (colour: string, size = 0.44) =>
  pillow([size, size], cloth(colour, 'linen', { mapScale: 0.6 }));

export const seatCushion = (width: number, depth: number, cover: Surface, seed = 0) =>
  padded([width, 0.14, depth], cover, {
    radius: 0.035,
    puff: [0, 0.034, 0.014],
    wrinkle: 0.004,
    piping: 'y',
    seed,
  });

const backCushion = (width: number, height: number, cover: Surface, seed: number) =>
  padded([width, height, 0.15], cover, {
    radius: 0.045,
    puff: [0, 0.012, 0.07],
    wrinkle: 0.008,
    piping: 'z',
    seed,
  });

export function plinthSofa(spec: Spec): Model {
  const { width, length: depth, height } = spec;
  const cover = upholstery(spec);
  const timber = wood(TIMBERS.walnut);
  const seats = width > 1.9 ? 3 : 2;
  const inner = width - 0.3;
  const sofa = new Model()
    .place(taperedLegs([width - 0.24, depth - 0.2], 0.16, timber))
    .part(board(width - 0.02, 0.04, depth - 0.05), timber, [0, 0.17, 0])
    .place(padded([inner + 0.02, 0.12, depth - 0.05], cover, { radius: 0.02 }), [0, 0.25, 0])
    .place(padded([inner + 0.04, 0.55, 0.13], cover), [0, 0.47, 0.08 - depth / 2]);
  for (const side of SIDES) {
    const arm = padded([0.15, 0.44, depth - 0.02], cover, {
      puff: [0.012, 0.008, 0.004],
      piping: 'x',
    });
    sofa
      .place(arm, [side * (width / 2 - 0.075), 0.41, 0])
      .place(
        scatterCushion(side < 0 ? ACCENTS.rust : ACCENTS.cream),
        [side * (width / 2 - 0.37), 0.655, 0.02],
        [-0.38, -side * 0.5, -side * 0.1],
      );
  }
  for (const x of centres(seats, inner)) {
    sofa
      .place(seatCushion(inner / seats, depth - 0.22, cover, x), [x, 0.38, 0.11])
      .place(
        backCushion(inner / seats, 0.42, cover, x),
        [x, height - 0.19, -0.22],
        [-0.2 + 0.07 * noise(x * 3, 0.3), 0, 0],
      );
  }
  return sofa;
}

export function cornerSofa(spec: Spec): Model {
  const { width, length, height } = spec;
  const cover = upholstery(spec);
  const [depth, arm] = [0.95, 0.2];
  const [back, left] = [-length / 2, -width / 2];
  const seat = (width - arm * 2) / 3;
  const wing = length - depth;
  const feet = wood(TIMBERS.black);
  const wingX = left + (arm + seat) / 2;
  const sofa = new Model()
    .place(taperedLegs([width - 0.16, depth - 0.16], 0.08, feet, 0.035), [0, 0, back + depth / 2])
    .place(taperedLegs([seat, wing - 0.16], 0.08, feet, 0.035), [wingX, 0, back + depth + wing / 2])
    .place(padded([width - 0.04, 0.23, depth - 0.02], cover), [0, 0.185, back + depth / 2])
    .place(padded([arm + seat - 0.02, 0.23, wing + 0.1], cover), [
      wingX,
      0.185,
      back + depth + wing / 2 - 0.06,
    ])
    .place(padded([width, 0.62, arm], cover, { piping: 'z' }), [0, 0.38, back + arm / 2])
    .place(padded([arm, 0.62, length - arm], cover, { piping: 'x' }), [
      left + arm / 2,
      0.38,
      arm / 2,
    ])
    .place(padded([arm, 0.52, depth - arm], cover, { piping: 'x' }), [
      -left - arm / 2,
      0.33,
      back + (depth + arm) / 2,
    ])
    .place(seatCushion(seat, wing, cover, 5), [
      left + arm + seat / 2,
      0.37,
      back + depth + wing / 2,
    ])
    .place(scatterCushion(ACCENTS.ochre, 0.48), [left + 0.58, 0.66, back + 0.56], [-0.3, 0.75, 0])
    .place(scatterCushion(ACCENTS.cream), [left + 0.98, 0.64, back + 0.5], [-0.4, 0.1, 0.06])
    .place(scatterCushion(ACCENTS.cream), [-left - 0.44, 0.64, back + 0.52], [-0.38, -0.5, -0.08]);
  for (const x of centres(3, seat * 3)) {
    sofa
      .place(seatCushion(seat, depth - arm, cover, x), [x, 0.37, back + (depth + arm) / 2])
      .place(backCushion(seat, 0.42, cover, x), [x, height - 0.19, back + 0.29], [-0.17, 0, 0]);
  }
  for (const z of centres(2, length - 0.38)) {
    const cushion = backCushion((length - 0.38) / 2, 0.42, cover, z);
    sofa.place(cushion, [left + 0.29, height - 0.19, z + 0.17], [-0.17, QUARTER_TURN, 0]);
  }
  return sofa;
}

/** A low couch with a channelled back and bolsters, on slim legs. */
export function channelledCouch(spec: Spec): Model {
  const { width, length: depth, height } = spec;
  const cover = upholstery(spec);
  const timber = wood(TIMBERS.walnut);
  const inner = width - 0.2;
  const couch = new Model()
    .place(taperedLegs([width - 0.22, depth - 0.18], 0.23, timber, 0.02))
    .part(board(width - 0.1, 0.03, depth - 0.1), timber, [0, 0.225, 0])
    .place(padded([width - 0.04, 0.09, depth - 0.03], cover, { radius: 0.02 }), [0, 0.28, 0])
    .place(padded([width - 0.04, height - 0.27, 0.09], cover, { radius: 0.03 }), [
      0,
      height / 2 + 0.11,
      0.05 - depth / 2,
    ]);
  for (const x of centres(12, inner)) {
    const channel = padded([inner / 12, 0.37, 0.12], cover, { puff: [0, 0.004, 0.018], seed: x });
    couch.place(channel, [x, height - 0.18, 0.16 - depth / 2], [-0.16, 0, 0]);
  }
  for (const x of centres(3, inner)) {
    couch.place(seatCushion(inner / 3, depth - 0.18, cover, x), [x, 0.375, 0.09]);
  }
  for (const side of SIDES) {
    const arm = padded([0.1, 0.39, depth], cover, {
      radius: 0.03,
      puff: [0.012, 0, 0],
      piping: 'x',
    });
    const x = side * (inner / 2 - 0.09);
    couch
      .place(arm, [side * (width / 2 - 0.05), 0.43, 0], [0, 0, -side * 0.06])
      .part(rod([x, 0.53, -0.2], [x, 0.53, 0.33], 0.085), cover);
  }
  return couch;
}
