import { Box3, type Object3D } from 'three';
import { cameraFitting, type Angle } from '../engine/camera';
import type { Setup } from '../engine/expose';
import { surface } from '../engine/surface';
import { range } from '../kit/lists';
import { Model } from '../kit/model';
import { panel, sheet } from '../kit/shapes';

export interface Pose {
  angle: Angle;
  /** The share of the picture that the product takes. */
  share?: number;
  /** Hangs the product this far in front of a wall, instead of standing it on the floor. */
  wallGap?: number;
  /** A deeper colour, for products that would fade into the usual one. */
  backdrop?: string;
}

/** A floor that rises far behind the product but is lit as if level, so no horizon shows. */
function sweep() {
  const floor = sheet([2, 2], (u, v) => [(u - 0.5) * 80, v === 1 ? 10 : 0, (0.5 - v) * 24 - 4]);
  const normals = floor.getAttribute('normal');
  for (const index of range(normals.count)) normals.setXYZ(index, 0, 1, 0);
  return floor;
}

/** The product alone on a warm sweep. The camera is fitted to `framed`. */
export function studio(product: Object3D, framed: Object3D, pose: Pose): Setup {
  const { angle, share = 0.86, wallGap, backdrop } = pose;
  const model = new Model().place(product);
  if (wallGap === undefined) {
    const floor = surface({ colour: backdrop ?? '#eee7dd', shadowless: true });
    model.part(sweep(), floor);
  } else {
    const wall = surface({ colour: backdrop ?? '#e9e2d9', shadowless: true });
    model.part(panel(30, 30), wall, [0, 0, new Box3().setFromObject(product).min.z - wallGap]);
  }
  return { model, camera: cameraFitting(framed, angle, share), lighting: { sky: 1, key: 0.56 } };
}
