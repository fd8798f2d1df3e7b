import { BoxGeometry, Vector3 } from 'three';
import { cameraSpanning, type Angle } from '../engine/camera';
import type { Setup } from '../engine/expose';
import { surface } from '../engine/surface';
import { QUARTER_TURN, SIDES } from '../kit/lists';
import { Model, type Triple } from '../kit/model';
import { sheet } from '../kit/shapes';
import { floorboards, plaster } from '../kit/textures';

export const WALLS = {
  chalk: '#e9e1d5',
  sand: '#e2cfb6',
  sage: '#b9c0ad',
  clay: '#d3ab90',
  mist: '#c5d0d4',
  forest: '#66766a',
};

interface View {
  target: Triple;
  /** Metres across the picture at the target. */
  span: number;
  angle: Angle;
  bulb?: { at: Triple; power: number; pierced?: boolean };
}

const EXTENT = 20;

/** A floor, and a back wall at z = 0. Furniture goes at positive z. */
export class Room extends Model {
  constructor(private readonly wallColour: string) {
    super();
    const floor = sheet([1, 1], (u, v) => [(u - 0.5) * EXTENT, 0, (1 - v) * EXTENT], [
      EXTENT,
      EXTENT,
    ]);
    const wall = sheet([1, 1], (u, v) => [(u - 0.5) * EXTENT, v * 6, 0], [EXTENT, 6]);
    this.part(
      floor,
      surface({ colour: '#cfad85', map: floorboards(), mapScale: 0.4, shadowless: true }),
    )
      .part(wall, surface({ colour: wallColour, map: plaster(), mapScale: 0.6, shadowless: true }))
      .part(
        new BoxGeometry(EXTENT, 0.11, 0.03),
        surface({ colour: '#f3eee4', shadowless: true }),
        [0, 0.055, 0],
      );
  }

  /** Adds wall mouldings: a wide panel in the middle and narrower ones beside it. */
  panelled(): this {
    const paint = surface({ colour: this.wallColour, shadowless: true });
    // Set on edge, a square bar shows one lit and one shaded face.
    const bar = (length: number) => new BoxGeometry(length, 0.026, 0.026).rotateX(Math.PI / 4);
    const panels = [
      [0, 2.3],
      [-2, 1.3],
      [2, 1.3],
      [-3.5, 1.3],
      [3.5, 1.3],
    ] as const;
    for (const [x, width] of panels) {
      for (const side of SIDES) {
        this.part(bar(2.2), paint, [x + (side * width) / 2, 1.4, 0], [0, 0, QUARTER_TURN]);
        this.part(bar(width), paint, [x, 1.4 + side * 1.1, 0]);
      }
    }
    return this;
  }

  seenFrom({ target, span, angle, bulb }: View): Setup {
    const centre = new Vector3(...target);
    const sunPatch = {
      centre: centre.clone().add(new Vector3(span * 0.04, span * 0.03, -0.2)),
      size: span * 0.2,
    };
    return {
      model: this,
      camera: cameraSpanning(centre, span, angle),
      lighting: {
        sky: bulb?.pierced ? 0.62 : 1.02,
        key: bulb?.pierced ? 0.2 : 0.4,
        sunPatch: bulb?.pierced ? undefined : sunPatch,
        bulb: bulb && {
          position: new Vector3(...bulb.at),
          power: bulb.power,
          pierced: bulb.pierced,
        },
      },
    };
  }
}
