import type { Spec } from '../../variant';
import { surface, type Surface } from '../engine/surface';
import { board, padded } from '../kit/boxes';
import { taperedLegs } from '../kit/legs';
import { centres, CORNERS, range, SIDES } from '../kit/lists';
import { ACCENTS, casework, cloth, TIMBERS, wood } from '../kit/materials';
import { Model } from '../kit/model';
import { ball, sheet } from '../kit/shapes';
import { drape, pillow } from '../kit/soft';
import { scatterCushion, upholstery } from './sofas';

const cotton = (colour: string) => surface({ colour, twoSided: true });

/** Mattress, quilt and pillows, with the mattress top at y = 0 and the head towards -z. */
function bedding(width: number, length: number, quilt: string, drop: number): Model {
  const sheets = cotton('#f8f5ee');
  const head = -length / 2;
  const made = new Model()
    .place(padded([width - 0.03, 0.18, length - 0.02], sheets, { radius: 0.05 }), [0, -0.09, 0])
    .part(drape([width + 0.02, length - 0.58], drop, drop), cotton(quilt), [0, 0.035, head + 0.6])
    .part(drape([width + 0.05, 0.28], drop), sheets, [0, 0.049, head + 0.56]);
  const pillows = width > 1.3 ? 2 : 1;
  for (const x of centres(pillows, width - 0.1)) {
    made.place(
      pillow([0.72, 0.46], sheets),
      [x, pillows > 1 ? 0.19 : 0.12, head + 0.22],
      [pillows > 1 ? -0.65 : -1.1, 0, 0],
    );
  }
  return made;
}

export function upholsteredBed(spec: Spec): Model {
  const { width, length, height } = spec;
  const cover = upholstery(spec);
  const channels = Math.round(width / 0.2);
  const runner = cloth(spec.colour === 'grey' ? ACCENTS.ochre : ACCENTS.rust, 'linen', {
    twoSided: true,
  });
  const bed = new Model()
    .place(taperedLegs([width - 0.06, length - 0.08], 0.08, wood(TIMBERS.walnut), 0.035))
    .place(
      padded([width + 0.14, 0.3, length + 0.12], cover, { radius: 0.03, piping: 'y' }),
      [0, 0.22, 0],
    )
    .place(bedding(width, length, '#f3eee3', 0.19), [0, 0.52, 0])
    .part(drape([width + 0.07, 0.5], 0.24, 0, length - 1.28), runner, [
      0,
      0.566,
      length / 2 - 0.68,
    ]);
  for (const x of centres(channels, width + 0.2)) {
    const channel = padded([(width + 0.2) / channels, height - 0.08, 0.11], cover, {
      puff: [0, 0, 0.02],
      seed: x,
    });
    bed.place(channel, [x, height / 2 + 0.04, -length / 2 - 0.07]);
  }
  for (const side of SIDES) {
    bed.place(
      scatterCushion(ACCENTS.sage, 0.4),
      [side * 0.3, 0.71, 0.44 - length / 2],
      [-0.55, -side * 0.12, 0],
    );
  }
  return bed;
}

/** A slatted head or foot between the heights given. */
function slattedEnd(width: number, bottom: number, top: number, finish: Surface): Model {
  const end = new Model();
  for (const y of [bottom, top]) end.part(board(width, 0.07, 0.028), finish, [0, y, 0]);
  for (const x of centres(7, width - 0.08))
    end.part(board(0.05, top - bottom, 0.016), finish, [x, (top + bottom) / 2, 0]);
  return end;
}

export function singleBed({ colour, width, length, height }: Spec): Model {
  const finish = casework(colour, TIMBERS.pine);
  const bed = new Model().place(
    bedding(width - 0.04, length - 0.1, ACCENTS.sage, 0.14),
    [0, 0.47, 0],
  );
  const endHeight = (end: number) => (end < 0 ? height : 0.62);
  for (const [side, end] of CORNERS) {
    const [x, z, tall] = [side * (width / 2 + 0.02), end * (length / 2 + 0.02), endHeight(end)];
    bed
      .part(board(0.055, tall - 0.04, 0.055), finish, [x, tall / 2 - 0.02, z])
      .part(ball(0.03), wood(TIMBERS.pine), [x, tall - 0.02, z]);
  }
  for (const side of SIDES) {
    bed
      .part(board(0.026, 0.13, length), finish, [side * (width / 2 + 0.02), 0.27, 0])
      .place(slattedEnd(width, 0.26, endHeight(side) - 0.1, finish), [
        0,
        0,
        side * (length / 2 + 0.02),
      ]);
  }
  return bed;
}

/** The ladder is on the +x side. */
export function bunkBed({ colour, width, length, height }: Spec): Model {
  const finish = casework(colour, TIMBERS.pine);
  const pine = wood(TIMBERS.pine);
  const [right, foot, upper] = [width / 2 + 0.03, length / 2 + 0.03, height - 0.5];
  const bed = new Model();
  for (const [side, end] of CORNERS)
    bed.part(board(0.06, height, 0.06), finish, [side * right, height / 2, end * foot]);
  for (const [y, quilt] of [
    [0.24, '#e0a94e'],
    [upper, '#d1785a'],
  ] as const) {
    bed.place(bedding(width - 0.06, length - 0.08, quilt, 0.1), [0, y + 0.15, 0]);
    for (const side of SIDES) {
      bed
        .part(board(0.028, 0.14, length), finish, [side * right, y, 0])
        .place(slattedEnd(width, y - 0.03, y + 0.43, finish), [0, 0, side * foot]);
    }
  }
  const [ladderFrom, ladderTo] = [foot - 0.52, foot - 0.12];
  for (const y of [upper + 0.27, upper + 0.43]) {
    bed
      .part(board(0.024, 0.07, length), finish, [-right, y, 0])
      .part(board(0.024, 0.07, foot + ladderFrom), finish, [right, y, (ladderFrom - foot) / 2]);
  }
  for (const z of [ladderFrom, ladderTo])
    bed.part(board(0.06, height - 0.03, 0.035), pine, [right + 0.045, height / 2 - 0.015, z]);
  for (const step of range(4)) {
    bed.part(board(0.06, 0.03, ladderTo - ladderFrom), pine, [
      right + 0.045,
      0.3 + step * 0.28,
      (ladderFrom + ladderTo) / 2,
    ]);
  }
  return bed;
}

export function mattress({ width, length, height }: Spec): Model {
  const ticking = surface({ colour: '#fbfaf7', sheen: 0.1 });
  const [columns, rows] = [Math.round(width / 0.2), Math.round(length / 0.25)];
  const quilting = sheet([columns * 10, rows * 10], (u, v) => {
    const [across, along] = [u * columns * Math.PI, v * rows * Math.PI];
    const puff = Math.abs(Math.sin(across + along) * Math.sin(across - along)) ** 0.5;
    const margin = Math.min(1, 24 * Math.min(u, 1 - u, v, 1 - v));
    return [
      (u - 0.5) * (width - 0.05),
      margin * (0.004 + 0.018 * puff),
      (0.5 - v) * (length - 0.05),
    ];
  });
  const model = new Model()
    .place(padded([width, height - 0.01, length], ticking, { radius: 0.035, piping: 'y' }), [
      0,
      height / 2 - 0.005,
      0,
    ])
    .place(
      padded([width + 0.008, height * 0.5, length + 0.008], cloth('#b9bec6'), {
        radius: 0.03,
        piping: 'y',
      }),
      [0, height * 0.42, 0],
    )
    .part(quilting, ticking, [0, height - 0.012, 0])
    .part(board(0.2, 0.07, 0.004), cloth('#2f4468'), [0, height * 0.42, length / 2 + 0.005]);
  for (const z of centres(2, length))
    model.part(board(0.012, 0.035, 0.22), ticking, [width / 2 + 0.008, height * 0.42, z]);
  return model;
}
