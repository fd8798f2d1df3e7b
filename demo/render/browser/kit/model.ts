import { Group, Mesh, type BufferGeometry, type Object3D } from 'three';
import type { Surface } from '../engine/surface';

export type Triple = readonly [x: number, y: number, z: number];

const ZERO: Triple = [0, 0, 0];

/** An assembly in metres. Furniture stands on y = 0, is centred on x and z, and faces +z. */
export class Model extends Group {
  part(geometry: BufferGeometry, material: Surface, at = ZERO, tilt = ZERO): this {
    return this.place(new Mesh(geometry, material), at, tilt);
  }

  place(object: Object3D, at = ZERO, tilt = ZERO): this {
    object.position.set(...at);
    object.rotation.set(...tilt, 'YXZ');
    return this.add(object);
  }

  resized(factor: number): this {
    this.scale.setScalar(factor);
    return this;
  }
}

/** A rotation about the vertical axis. */
export const turned = (angle: number): Triple => [0, angle, 0];
