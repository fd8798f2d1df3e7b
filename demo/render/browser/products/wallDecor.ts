import { CircleGeometry } from 'three';
import type { Spec } from '../../variant';
import { surface } from '../engine/surface';
import { board } from '../kit/boxes';
import { flood, line, painted, polygon, rectangle, stamp } from '../kit/canvas';
import { leaf } from '../kit/flowers';
import { angles, QUARTER_TURN, range, SIDES } from '../kit/lists';
import { blackSteel, brass, metalwork, TIMBERS, wood } from '../kit/materials';
import { Model } from '../kit/model';
import { inlayTile } from '../kit/ornament';
import { ball, panel, ring, sheet } from '../kit/shapes';

// Everything here is centred on the origin and faces +z.

/** Mirror glass shows a painted, out-of-focus room. */
function mirrorGlass() {
  const map = painted('reflection', [384, 384], (pen) => {
    const wall = pen.createLinearGradient(0, 0, 384, 384);
    wall.addColorStop(0, '#dfe2df');
    wall.addColorStop(1, '#aeb2ae');
    flood(pen, wall);
    pen.filter = 'blur(3px)';
    rectangle(pen, [-20, 322], [430, 90], '#b39d80');
    rectangle(pen, [-20, 310], [430, 12], '#e6e6e1');
    for (const x of [50, 122]) {
      for (const y of [30, 110, 190]) rectangle(pen, [x, y], [64, 72], '#f6fafb');
    }
    line(
      pen,
      [
        [305, 340],
        [300, 170],
      ],
      '#6f6d5c',
      4,
    );
    for (const index of range(16)) {
      stamp(pen, [302, 165 + index * 7], index * 2.4, 12, () => leaf(pen, '#77876f'));
    }
    pen.globalAlpha = 0.22;
    polygon(
      pen,
      [
        [250, 0],
        [340, 0],
        [90, 384],
        [0, 384],
      ],
      '#fff',
    );
  });
  return surface({ colour: '#b4b4b4', map, glow: 1.15 });
}

export function inlaidMirror({ width, length: depth, height }: Spec): Model {
  const frame = 0.1;
  const walnut = wood('#55331c');
  const inlay = surface({ map: inlayTile(), gloss: 0.4 });
  const strip = (length: number) =>
    sheet([1, 1], (u, v) => [(u - 0.5) * length, (v - 0.5) * frame, depth / 2 + 0.001], [
      Math.round(length / frame),
      1,
    ]);
  const [innerWidth, innerHeight] = [width - frame * 2, height - frame * 2];
  const mirror = new Model()
    .part(board(width + 0.014, height + 0.014, depth), walnut)
    .part(panel(innerWidth, innerHeight), mirrorGlass(), [0, 0, depth / 2 + 0.001]);
  for (const side of SIDES) {
    mirror
      .part(strip(width), inlay, [0, (side * (height - frame)) / 2, 0])
      .part(strip(innerHeight), inlay, [(side * (width - frame)) / 2, 0, 0], [0, 0, QUARTER_TURN])
      .part(board(innerWidth, 0.01, 0.016), walnut, [0, (side * innerHeight) / 2, depth / 2])
      .part(board(0.01, innerHeight, 0.016), walnut, [(side * innerWidth) / 2, 0, depth / 2]);
  }
  return mirror;
}

export function roundMirror({ colour, width }: Pick<Spec, 'colour' | 'width'>): Model {
  const radius = width / 2 - 0.009;
  return new Model()
    .part(new CircleGeometry(radius, 72), mirrorGlass())
    .part(ring(radius, 0.009).scale(1, 1, 1.7), metalwork(colour));
}

function clockFace() {
  return painted('clock face', [768, 768], (pen) => {
    flood(pen, '#f7efdd');
    Object.assign(pen, { font: '84px serif', textAlign: 'center', textBaseline: 'middle' });
    angles(60).forEach((angle, minute) => {
      stamp(pen, [384, 384], angle, 1, () =>
        line(
          pen,
          [
            [0, -352],
            [0, minute % 5 ? -338 : -324],
          ],
          '#3a2c22',
          minute % 5 ? 3 : 8,
        ),
      );
    });
    pen.fillStyle = '#3a2c22';
    angles(12).forEach((angle, hour) => {
      pen.fillText(String(hour || 12), 384 + Math.sin(angle) * 262, 390 - Math.cos(angle) * 262);
    });
  });
}

export function wallClock({ width }: Spec): Model {
  const radius = width / 2 - 0.02;
  const hand = (length: number, thickness: number) =>
    board(thickness, length, 0.003).translate(0, length * 0.38, 0);
  return new Model()
    .part(ring(radius, 0.02), wood(TIMBERS.walnut))
    .part(ring(radius - 0.02, 0.0025), brass(), [0, 0, 0.004])
    .part(new CircleGeometry(radius - 0.012, 72), surface({ map: clockFace() }))
    .part(hand(0.1, 0.009), blackSteel(), [0, 0, 0.005], [0, 0, 0.97])
    .part(hand(0.145, 0.006), blackSteel(), [0, 0, 0.008], [0, 0, -1.02])
    .part(hand(0.15, 0.002), brass(), [0, 0, 0.011], [0, 0, 2.6])
    .part(ball(0.007), brass(), [0, 0, 0.011]);
}
