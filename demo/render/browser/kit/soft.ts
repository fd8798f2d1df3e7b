import type { Surface } from '../engine/surface';
import type { Point } from './canvas';
import { SIDES } from './lists';
import { Model, turned } from './model';
import { noise } from './random';
import { sheet } from './shapes';

/** A scatter cushion, centred on the origin and facing +z. */
export function pillow([width, height]: Point, material: Surface, steps = 18): Model {
  const model = new Model();
  const fullness = Math.min(width, height) * 0.21;
  for (const side of SIDES) {
    const face = sheet([steps, steps], (u, v) => {
      // The grid tightens towards the seam, where the cloth bends most.
      const [x, y] = [-Math.cos(u * Math.PI), -Math.cos(v * Math.PI)];
      const stuffing = ((1 - x * x) * (1 - y * y)) ** 0.45;
      const puckers = x ** 4 * noise(y * 7, x) + y ** 4 * noise(x * 7, y, 4.5);
      return [
        ((x * width) / 2) * (0.93 + 0.07 * y * y),
        ((y * height) / 2) * (0.92 + 0.08 * x * x),
        stuffing * fullness * (1 + 0.14 * noise(x * 2 + 3, y * 2) + 0.22 * puckers),
      ];
    });
    const position = face.getAttribute('position');
    for (let index = 0; index < position.count; index++) {
      const [x, y] = [position.getX(index), position.getY(index)];
      face.getAttribute('uv').setXY(index, x / width + 0.5, y / height + 0.5);
    }
    model.part(face, material, [0, 0, 0], turned(side < 0 ? Math.PI : 0));
  }
  return model;
}

/** The distance across and down of a point that lies `distance` along a cloth hung over an edge. */
function overEdge(distance: number, edge: number, radius: number): Point {
  const beyond = Math.max(0, Math.abs(distance) - (edge - radius));
  const bend = Math.min(beyond / radius, Math.PI / 2);
  const across = Math.min(Math.abs(distance), edge - radius) + radius * Math.sin(bend);
  return [Math.sign(distance) * across, radius * (1 - Math.cos(bend)) + beyond - bend * radius];
}

/**
 * A cover that lies at y = 0 from z = 0 forwards, and hangs down both sides and maybe the foot.
 * One laid partway down another gives that distance as `rumpleOffset`, to follow its creases.
 */
export function drape([width, length]: Point, sideDrop: number, footDrop = 0, rumpleOffset = 0) {
  const [clothWidth, clothLength] = [width + sideDrop * 2, length + footDrop];
  return sheet(
    [56, 36],
    (u, v) => {
      const [flatX, flatZ] = [(u - 0.5) * clothWidth, (1 - v) * clothLength];
      const [x, sideFall] = overEdge(flatX, width / 2, 0.07);
      const [z, footFall] = footDrop ? overEdge(flatZ, length, 0.07) : [flatZ, 0];
      const along = flatZ + rumpleOffset;
      const rumple =
        0.014 * noise(flatX * 3 + along * 2, along * 6) + 0.006 * noise(flatX * 9, along * 7);
      return [
        x + Math.sign(x) * sideFall * (0.07 + 0.12 * noise(along * 7, 1.5)),
        rumple - Math.hypot(sideFall, footFall),
        z + footFall * (0.07 + 0.12 * noise(flatX * 7, 2.5)),
      ];
    },
    [clothWidth, clothLength],
  );
}
