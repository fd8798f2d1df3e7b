import { BoxGeometry, Vector3 } from 'three';
import type { Surface } from '../engine/surface';
import { angles, SIDES } from './lists';
import { Model, type Triple } from './model';
import { noise } from './random';
import { bentRod } from './shapes';

export const AXES = { x: 0, y: 1, z: 2 };

interface Padding {
  radius?: number;
  /** How far the middle of the faces bulges along each axis. */
  puff?: Triple;
  wrinkle?: number;
  /** Bends the two ends forwards. */
  curve?: number;
  /** Sews piping round the two faces that look along this axis. */
  piping?: keyof typeof AXES;
  seed?: number;
}

/** Maps a point on a sharp box to the rounded, stuffed one. */
function rounding(
  half: Vector3,
  { radius = 0.04, puff = [0, 0, 0], wrinkle = 0, curve = 0, seed = 0 }: Padding,
) {
  const core = half.clone().subScalar(radius);
  return (sharp: Vector3) => {
    const inner = sharp.clone().clamp(core.clone().negate(), core);
    const normal = sharp.clone().sub(inner).normalize();
    const { x, y, z } = sharp.clone().divide(half);
    const [flatX, flatY, flatZ] = [1 - x * x, 1 - y * y, 1 - z * z];
    const bulge = new Vector3(x * flatY * flatZ, y * flatX * flatZ, z * flatX * flatY);
    const crease = wrinkle * noise(sharp.x * 10 + seed * 7.3, sharp.y * 6, sharp.z * 6);
    const point = inner.addScaledVector(normal, radius + crease);
    point.z += curve * sharp.x ** 2;
    return { point: point.add(bulge.multiply(new Vector3(...puff))), normal };
  };
}

function roundedBox(size: Triple, padding: Padding, cornerSteps: number, faceSteps: number) {
  const { radius = 0.04, seed = size[0] * 7 + size[1] * 3 } = padding;
  const steps = faceSteps + cornerSteps * 2;
  const half = new Vector3(...size).divideScalar(2);
  const round = rounding(half, padding);
  // Spends the outer grid lines on the corners, whatever the box's size.
  const spread = (step: number, extent: number) => {
    const beyond = Math.abs(step) - faceSteps / 2;
    return beyond > 0
      ? Math.sign(step) * (extent - radius + (radius * beyond) / cornerSteps)
      : ((extent - radius) * step * 2) / faceSteps;
  };

  const geometry = new BoxGeometry(steps, steps, steps, steps, steps, steps);
  const position = geometry.getAttribute('position');
  const normals = geometry.getAttribute('normal');
  const curvedNormals = new Map<number, Vector3>();
  for (let index = 0; index < position.count; index++) {
    const grid = new Vector3().fromBufferAttribute(position, index);
    const sharp = new Vector3(
      spread(grid.x, half.x),
      spread(grid.y, half.y),
      spread(grid.z, half.z),
    );
    const { point, normal } = round(sharp);
    position.setXYZ(index, point.x, point.y, point.z);
    const onSeam = grid.toArray().filter((step) => Math.abs(step) === steps / 2).length > 1;
    if (onSeam || faceSteps === 1) curvedNormals.set(index, normal);

    // UVs are in metres, with the grain along each face's longer side.
    const [along = 0, across = 0] = Object.values(AXES)
      .filter((axis) => normals.getComponent(index, axis) === 0)
      .sort((a, b) => half.getComponent(b) - half.getComponent(a))
      .map((axis) => sharp.getComponent(axis));
    geometry.getAttribute('uv').setXY(index, along + 0.5 + seed, across + 0.5 + seed * 0.37);
  }
  geometry.computeVertexNormals();
  curvedNormals.forEach(({ x, y, z }, index) => normals.setXYZ(index, x, y, z));
  return geometry;
}

/** A plank or slab with eased edges. The seed picks a different stretch of grain. */
export function board(width: number, height: number, depth: number, seed?: number) {
  const radius = Math.min(0.005, width / 3, height / 3, depth / 3);
  return roundedBox(
    [width, height, depth],
    { radius, ...(seed === undefined ? {} : { seed }) },
    1,
    1,
  );
}

/** A stuffed, upholstered block. */
export function padded(size: Triple, material: Surface, padding: Padding = {}): Model {
  const model = new Model().part(roundedBox(size, padding, 2, 8), material);
  if (!padding.piping) return model;

  const axis = AXES[padding.piping];
  const half = new Vector3(...size).divideScalar(2);
  const round = rounding(half, padding);
  for (const side of SIDES) {
    const seam = angles(64).map((angle) => {
      const reach = Math.max(Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle)));
      const onEdge = new Vector3()
        .setComponent(axis, side)
        .setComponent((axis + 1) % 3, Math.cos(angle) / reach)
        .setComponent((axis + 2) % 3, Math.sin(angle) / reach);
      return round(onEdge.multiply(half)).point.toArray();
    });
    model.part(bentRod(seam, 0.005, true), material);
  }
  return model;
}
