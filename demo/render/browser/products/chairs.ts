import type { Spec } from '../../variant';
import { surface } from '../engine/surface';
import { board, padded } from '../kit/boxes';
import { taperedLegs } from '../kit/legs';
import { centres, range, SIDES } from '../kit/lists';
import { TIMBERS, wood } from '../kit/materials';
import { Model, type Triple } from '../kit/model';
import { caneWeave } from '../kit/ornament';
import { bentRod, rod, sheet } from '../kit/shapes';
import { seatCushion, upholstery } from './sofas';

/** A shell of padded channels that sweeps down from the back into the arms. */
export function shellArmchair(spec: Spec): Model {
  const { width, length: depth, height } = spec;
  const cover = upholstery(spec);
  const chair = new Model()
    .place(taperedLegs([width - 0.28, depth - 0.3], 0.23, wood(TIMBERS.oak)))
    .place(padded([width - 0.2, 0.12, depth - 0.2], cover), [0, 0.28, 0.04])
    .place(seatCushion(width - 0.22, depth - 0.2, cover), [0, 0.4, 0.06]);
  for (const along of centres(13, 1.62)) {
    const radius = width / 2 - 0.075;
    const angle = Math.max(-Math.PI / 2, Math.min(Math.PI / 2, along / radius));
    const straight = Math.abs(along - angle * radius);
    const tall = height - 0.48 + 0.26 * Math.cos((along / 0.81) * (Math.PI / 2)) ** 1.5;
    const channel = padded([0.15, tall, 0.1], cover, {
      radius: 0.048,
      puff: [0, 0.008, 0.012],
      seed: along,
    });
    chair.place(
      channel,
      [Math.sin(angle) * (radius + 0.015), 0.22 + tall / 2, straight - Math.cos(angle) * radius],
      [-0.1, -angle, 0],
    );
  }
  return chair;
}

export function rockingChair({ width, length, height }: Spec): Model {
  const rattan = wood('#8f5a2e');
  const cane = surface({ map: caneWeave(), mapScale: 42, twoSided: true });
  const half = width / 2 - 0.06;
  const rockerHeight = (z: number) => 0.018 + z * z * 0.5;
  const back = (u: number, v: number): Triple => {
    const across = u * 2 - 1;
    const rise = (height - 0.4 - 0.12 * Math.abs(across) ** 3) * v;
    return [across * half, 0.38 + rise, -0.17 - rise * 0.4 - 0.04 * (1 - across * across)];
  };
  const seat = (u: number, v: number): Triple => [
    (u * 2 - 1) * half,
    0.43 - 0.06 * v,
    0.29 - 0.49 * v,
  ];
  const rim = (pointAt: typeof back, from: number, to: number) => [
    pointAt(0, from),
    pointAt(0, 0.5),
    ...range(11).map((step) => pointAt(step / 10, to)),
    pointAt(1, 0.5),
    pointAt(1, from),
  ];
  const chair = new Model()
    .part(sheet([12, 4], back, [0.54, 0.62]), cane)
    .part(sheet([2, 2], seat, [0.54, 0.5]), cane)
    .part(bentRod(rim(back, 0, 1), 0.018), rattan)
    .part(bentRod(rim(seat, 1, 0), 0.019), rattan)
    .part(bentRod([back(0, 0), back(0.5, 0), back(1, 0)], 0.016), rattan);
  for (const side of SIDES) {
    const x = side * (half + 0.03);
    const rocker = centres(8, length * 1.15).map((z): Triple => [x, rockerHeight(z), z - 0.04]);
    const arm: Triple[] = [
      [x, 0.27, 0.44],
      [x, 0.47, 0.37],
      [x, 0.62, 0.2],
      [x, 0.63, -0.05],
      [side * half, 0.65, -0.28],
    ];
    const curl = range(12).map((step): Triple => {
      const radius = 0.17 - step * 0.011;
      return [x, 0.21 + Math.cos(step * 0.8) * radius, 0.05 + Math.sin(step * 0.8) * radius];
    });
    chair
      .part(bentRod([...rocker, ...arm], 0.017), rattan)
      .part(bentRod(curl, 0.01), rattan)
      .part(rod([x, rockerHeight(0.28), 0.24], [side * half, 0.43, 0.26], 0.016), rattan)
      .part(rod([x, rockerHeight(0.26), -0.3], [side * half, 0.39, -0.17], 0.016), rattan);
  }
  for (const z of [-0.27, 0.24])
    chair.part(rod([-half - 0.02, 0.16, z], [half + 0.02, 0.16, z], 0.012), rattan);
  return chair;
}

export function diningChair(spec: Spec): Model {
  const { width, length: depth, height } = spec;
  const cover = upholstery(spec);
  const oak = wood(TIMBERS.oak);
  const [right, front] = [width / 2 - 0.04, depth / 2 - 0.06];
  const backrest = padded([width, 0.26, 0.045], cover, {
    radius: 0.022,
    puff: [0, 0.015, 0.012],
    curve: 1.1,
  });
  const chair = new Model()
    .part(board(width - 0.06, 0.05, depth - 0.1), oak, [0, 0.395, 0])
    .place(
      padded([width, 0.06, depth - 0.06], cover, {
        radius: 0.025,
        puff: [0, 0.016, 0],
        piping: 'y',
      }),
      [0, 0.445, 0.015],
    )
    .place(backrest, [0, height - 0.14, -front - 0.055], [-0.16, 0, 0]);
  for (const side of SIDES) {
    const x = side * right;
    chair
      .part(rod([x, 0.42, front], [x * 1.08, 0, front + 0.03], 0.021, 0.013), oak)
      .part(rod([x, 0.42, -front], [x * 1.05, 0, -front - 0.07], 0.021, 0.013), oak)
      .part(rod([x, 0.41, -front], [x * 0.92, height - 0.08, -front - 0.07], 0.021, 0.013), oak)
      .part(rod([x * 1.04, 0.2, front + 0.015], [x * 1.03, 0.2, -front - 0.035], 0.01), oak);
  }
  return chair;
}
