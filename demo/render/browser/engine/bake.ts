import { BufferGeometry, Mesh, type Object3D } from 'three';
import { mergeGeometries, mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Surface } from './surface';

export type Part = Mesh<BufferGeometry, Surface>;

const isPart = (object: Object3D): object is Part => object instanceof Mesh;

/** Flattens a model into one world-space mesh for each material. */
export function bake(model: Object3D): Part[] {
  const bySurface = new Map<Surface, BufferGeometry[]>();
  model.updateMatrixWorld(true);
  model.traverse((object) => {
    if (!isPart(object)) return;
    const indexed = object.geometry.index ? object.geometry : mergeVertices(object.geometry);
    const geometries = bySurface.get(object.material) ?? [];
    geometries.push(new BufferGeometry().copy(indexed).applyMatrix4(object.matrixWorld));
    bySurface.set(object.material, geometries);
  });
  return [...bySurface].map(([material, parts]) => new Mesh(mergeGeometries(parts), material));
}
