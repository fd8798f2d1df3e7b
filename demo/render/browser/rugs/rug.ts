import { BufferGeometry, Float32BufferAttribute, PlaneGeometry } from 'three';
import type { Spec } from '../../variant';
import { surface } from '../engine/surface';
import { board } from '../kit/boxes';
import { flood, painted, shade } from '../kit/canvas';
import { centres, QUARTER_TURN, range, SIDES, TURN } from '../kit/lists';
import { Model } from '../kit/model';
import { noise, seededRandom } from '../kit/random';
import { sheet } from '../kit/shapes';
import type { Design } from './layout';

export type RugSpec = Pick<Spec, 'colour' | 'width' | 'length'>;

const TEXTURE_LENGTH = 1440;
const KNOT = 3;

function woven(design: Design, { colour, width, length }: RugSpec) {
  const size = [TEXTURE_LENGTH, Math.round((TEXTURE_LENGTH * width) / length)] as const;
  return painted(`${design.name} ${colour} ${width}`, size, (pen) => {
    const pixelsPerCentimetre = TEXTURE_LENGTH / (length * 100);
    pen.translate(size[0] / 2, size[1] / 2);
    pen.scale(pixelsPerCentimetre, pixelsPerCentimetre);
    design(pen, [length * 50, width * 50], colour);
    // Knots differ a little, and so do dye lots, which shows as faint bands across the rug.
    shade(pen, (x, y) => {
      const knot = noise(Math.floor(x / KNOT) * 7.31, Math.floor(y / KNOT) * 5.77);
      const dyeLot = 0.09 * noise(x / 60, y / 900) + 0.05 * noise(x / 3.3, y / 300);
      return 1 + 0.2 * knot + dyeLot - (x % KNOT ? 0 : 0.07);
    });
  });
}

function fringe({ width, length }: RugSpec): Model {
  const model = new Model();
  const random = seededRandom(width);
  const cotton = surface({ colour: '#dcc9a2', shadowless: true });
  for (const end of SIDES) {
    for (const z of centres(Math.round(width * 95), width - 0.01)) {
      const thread = new PlaneGeometry(0.07 + random() * 0.02, 0.0055).rotateX(-QUARTER_TURN);
      const sway = (random() - 0.5) * 0.3 + noise(z * 6, end + 0.3) * 0.5;
      model.part(
        thread,
        cotton,
        [end * (length / 2 + 0.025), 0.005 + random() * 0.002, z],
        [0, sway, 0],
      );
    }
  }
  return model;
}

/** A flat or low-pile rug, lying with its length along x. */
export function patternedRug(
  design: Design,
  spec: RugSpec,
  edge: 'fringed' | 'bound' = 'fringed',
): Model {
  const { width, length } = spec;
  const pile = sheet([36, 24], (u, v) => {
    const [x, z] = [(u - 0.5) * length, (0.5 - v) * width];
    return [
      x + 0.007 * noise(z * 2, x),
      0.016 + 0.005 * noise(x * 3, z * 2),
      z + 0.009 * noise(x * 1.6, z, 3.5),
    ];
  });
  const rug = new Model().part(pile, surface({ map: woven(design, spec) }));
  return edge === 'fringed' ? rug.place(fringe(spec)) : rug;
}

const TUFTS_PER_SQUARE_METRE = 13000;

/** Each tuft is one tapering blade, darker at the root. */
export function shaggyRug({ colour, width, length }: RugSpec): Model {
  const random = seededRandom(9);
  const positions: number[] = [];
  const normals: number[] = [];
  const uvs: number[] = [];
  range(Math.round(width * length * TUFTS_PER_SQUARE_METRE)).forEach(() => {
    const [x, z] = [(random() - 0.5) * length, (random() - 0.5) * width];
    const lean = noise(x * 9, z * 9) * TURN + (random() - 0.5) * 5;
    const [dx, dz] = [Math.cos(lean), Math.sin(lean)];
    const [reach, girth, tone] = [0.025 + random() * 0.025, 0.008, random()];
    positions.push(x + dz * girth, 0.026, z - dx * girth, x - dz * girth, 0.026, z + dx * girth);
    positions.push(x + dx * reach, 0.04 + random() * 0.015, z + dz * reach);
    range(3).forEach(() => normals.push(-dx * 0.22, 0.95, -dz * 0.22));
    uvs.push(tone * 0.5, 0, tone * 0.5, 0, 0.55 + tone * 0.45, 0);
  });
  const tufts = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setIndex(range(positions.length / 3));
  const rootToTip = painted('tuft', [64, 1], (pen) => {
    flood(pen, '#fff');
    shade(pen, (x) => 0.7 + x / 210);
  });
  const [yarn, backing] = colour === 'grey' ? ['#b0b1b5', '#646569'] : ['#fff6e2', '#c4b394'];
  return new Model()
    .part(board(length, 0.025, width), surface({ colour: backing }), [0, 0.0125, 0])
    .part(tufts, surface({ colour: yarn, map: rootToTip, shadowless: true }));
}
