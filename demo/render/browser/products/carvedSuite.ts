import type { Spec } from '../../variant';
import type { Surface } from '../engine/surface';
import { board, padded } from '../kit/boxes';
import { angles, centres, CORNERS, range, SIDES } from '../kit/lists';
import { TIMBERS, wood } from '../kit/materials';
import { Model, turned, type Triple } from '../kit/model';
import { ball, bentRod, lathe, sheet } from '../kit/shapes';
import { upholstery } from './sofas';

const SEAT_HEIGHT = 0.42;

/** A carved shell between two volutes, facing +z. */
function crest(timber: Surface): Model {
  const carving = new Model().part(ball(0.024, 8), timber, [0, 0, 0.02]);
  for (const lean of centres(7, 3)) {
    carving.part(
      ball(0.018, 6).scale(1, 2.6, 1).translate(0, 0.045, 0),
      timber,
      [0, 0, 0.005],
      [0, 0, lean],
    );
  }
  for (const side of SIDES) {
    const volute = angles(7).map((angle): Triple => {
      const radius = 0.045 - angle * 0.006;
      return [
        side * (0.13 + Math.sin(angle * 1.3) * radius * 1.4),
        0.015 - Math.cos(angle * 1.3) * radius,
        0.01,
      ];
    });
    carving.part(bentRod(volute, 0.012), timber);
  }
  return carving;
}

function buttonedBack(width: number, height: number, cover: Surface, timber: Surface): Model {
  const top = (u: number) =>
    height -
    0.19 +
    0.12 * Math.sin(u * Math.PI) ** 0.8 +
    0.018 * Math.cos(u * Math.PI * (width > 1 ? 8 : 4));
  const pointAt = (u: number, v: number): Triple => [
    (u - 0.5) * width * (0.96 + 0.06 * v),
    SEAT_HEIGHT - 0.06 + (top(u) - SEAT_HEIGHT + 0.06) * v,
    -0.1 * v,
  ];
  const buttons = Math.round(width / 0.17);
  const tufted = sheet(
    [buttons * 8, 32],
    (u, v) => {
      const [x, y, z] = pointAt(u, v);
      const [across, up] = [u * buttons * Math.PI, v * 2.5 * Math.PI];
      const tuft = Math.abs(Math.sin(across + up)) ** 0.7 + Math.abs(Math.sin(across - up)) ** 0.7;
      const fullness = Math.min(1, 10 * Math.min(u * width, (1 - u) * width, (1 - v) * 0.6)) ** 0.5;
      return [x, y, z + fullness * (0.025 + 0.02 * tuft)];
    },
    [width, 0.6],
  );
  const outline = [
    pointAt(0, 0),
    pointAt(0, 0.6),
    ...range(25).map((step) => pointAt(step / 24, 1)),
    pointAt(1, 0.6),
    pointAt(1, 0),
  ];
  const back = new Model()
    .part(tufted, cover)
    .part(
      sheet([24, 1], (u, v) => pointAt(1 - u, v)),
      cover,
      [0, 0, -0.01],
    )
    .part(bentRod(outline, 0.028), timber)
    .place(crest(timber), [0, top(0.5), -0.09]);
  if (width > 1) {
    for (const u of [0.24, 0.76])
      back.place(crest(timber).resized(0.7), [(u - 0.5) * width, top(u) + 0.01, -0.085]);
  }
  return back;
}

export function carvedSeat(spec: Spec, width = spec.width): Model {
  const cover = upholstery(spec);
  const timber = wood(TIMBERS.walnut);
  const depth = spec.length - 0.2;
  const [right, front] = [width / 2 - 0.05, depth / 2];
  const leg = lathe(
    [
      [0.012, 0],
      [0.025, 0.02],
      [0.016, 0.05],
      [0.028, 0.13],
      [0.046, 0.19],
      [0.03, 0.24],
    ],
    12,
  );
  const seat = new Model()
    .part(board(width - 0.04, 0.08, depth), timber, [0, 0.27, 0])
    .place(
      padded([width - 0.1, 0.15, depth], cover, {
        radius: 0.05,
        puff: [0, 0.04, 0.01],
        piping: 'y',
      }),
      [0, 0.375, 0],
    )
    .place(buttonedBack(width - 0.08, spec.height, cover, timber), [0, 0, 0.04 - front]);
  for (const [x, z] of CORNERS) seat.part(leg, timber, [x * (right - 0.01), 0, z * (front - 0.04)]);
  for (const x of centres(width > 1 ? 5 : 1, width - 0.1)) {
    seat.place(crest(timber).resized(0.9), [x, 0.27, front], [0, 0, Math.PI]);
  }
  for (const side of SIDES) {
    const x = side * right;
    const arm: Triple[] = [
      [x, 0.7, -front],
      [x, 0.63, -0.1],
      [x + side * 0.03, 0.63, front - 0.1],
      [x + side * 0.03, 0.55, front - 0.05],
      [x, 0.44, front - 0.13],
      [x, 0.28, front - 0.06],
    ];
    seat
      .part(bentRod(arm, 0.027), timber)
      .part(ball(0.042), timber, [x + side * 0.03, 0.605, front - 0.06])
      .place(padded([0.08, 0.34, depth - 0.2], cover, { radius: 0.035, puff: [0.015, 0.01, 0] }), [
        x,
        0.47,
        -0.07,
      ]);
  }
  return seat;
}

/** The sofa with an armchair at each side. */
export function carvedSuite(spec: Spec): Model {
  const suite = new Model().place(carvedSeat(spec));
  for (const side of SIDES) {
    suite.place(
      carvedSeat(spec, 0.78),
      [side * (spec.width / 2 + 0.17), 0, 1.05],
      turned(-side * 0.6),
    );
  }
  return suite;
}
