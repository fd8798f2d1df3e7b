import type { Surface } from '../engine/surface';
import type { Point } from './canvas';
import { CORNERS } from './lists';
import { Model } from './model';
import { rod } from './shapes';

/** Four tapered, slightly splayed legs at the corners of a rectangle. */
export function taperedLegs(
  [width, depth]: Point,
  height: number,
  material: Surface,
  radius = 0.025,
) {
  const legs = new Model();
  const splay = Math.min(height * 0.14, 0.04);
  for (const [side, end] of CORNERS) {
    const [x, z] = [(side * width) / 2, (end * depth) / 2];
    legs.part(
      rod([x, height, z], [x + side * splay, 0, z + end * splay], radius, radius * 0.55),
      material,
    );
  }
  return legs;
}
