import {
  Box3,
  DepthTexture,
  DoubleSide,
  FloatType,
  Matrix4,
  Mesh,
  MeshBasicMaterial,
  OrthographicCamera,
  RedFormat,
  Vector3,
  WebGLRenderTarget,
  type WebGLRenderer,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Part } from './bake';
import { ATLAS_COLUMNS, DEPTH_RANGE, LIGHT_DIRECTIONS, lightUniforms, TILE_SIZE } from './lights';

const ATLAS_SIZE = ATLAS_COLUMNS * TILE_SIZE;
const atlas = new WebGLRenderTarget(ATLAS_SIZE, ATLAS_SIZE, {
  format: RedFormat,
  depthTexture: new DepthTexture(ATLAS_SIZE, ATLAS_SIZE, FloatType),
});
const depthOnly = new MeshBasicMaterial({ colorWrite: false, side: DoubleSide });
const clipToTile = new Matrix4()
  .makeScale(TILE_SIZE / 2, TILE_SIZE / 2, 0.5)
  .setPosition(TILE_SIZE / 2, TILE_SIZE / 2, 0.5);

function lightCamera(direction: Vector3, bounds: Box3): OrthographicCamera {
  const camera = new OrthographicCamera();
  const centre = bounds.getCenter(new Vector3());
  camera.position.copy(centre).addScaledVector(direction, DEPTH_RANGE / 2);
  camera.lookAt(centre);
  camera.updateMatrixWorld();
  // The margin leaves a tile's edge empty, so whatever falls outside it reads as lit.
  const seen = bounds.clone().applyMatrix4(camera.matrixWorldInverse);
  const { min, max } = seen.expandByVector(seen.getSize(new Vector3()).multiplyScalar(0.01));
  const frustum = { left: min.x, right: max.x, bottom: min.y, top: max.y };
  Object.assign(camera, frustum, { near: 0, far: DEPTH_RANGE }).updateProjectionMatrix();
  return camera;
}

/** Draws the model's depth from every light and tells the materials where to look it up. */
export function castShadows(renderer: WebGLRenderer, parts: Part[]) {
  const casters = parts.filter((part) => part.material.castsShadow);
  const silhouette = new Mesh(mergeGeometries(casters.map((part) => part.geometry)), depthOnly);
  const bounds = new Box3().setFromObject(silhouette);

  atlas.viewport.set(0, 0, ATLAS_SIZE, ATLAS_SIZE);
  renderer.setRenderTarget(atlas);
  renderer.clearDepth();
  LIGHT_DIRECTIONS.forEach((direction, light) => {
    const camera = lightCamera(direction, bounds);
    const [column, row] = [light % ATLAS_COLUMNS, Math.floor(light / ATLAS_COLUMNS)];
    atlas.viewport.set(column, row, 1, 1).multiplyScalar(TILE_SIZE);
    renderer.setRenderTarget(atlas);
    renderer.render(silhouette, camera);

    const rows = clipToTile
      .clone()
      .multiply(camera.projectionMatrix)
      .multiply(camera.matrixWorldInverse)
      .transpose().elements;
    lightUniforms.shadowRows.value
      .slice(light * 3, light * 3 + 3)
      .forEach((uniform, index) => uniform.fromArray(rows, index * 4));
  });
  renderer.setRenderTarget(null);
  silhouette.geometry.dispose();

  lightUniforms.shadowAtlas.value = atlas.depthTexture;
  lightUniforms.shadowBias.value = (1.7 * bounds.getSize(new Vector3()).length()) / TILE_SIZE;
}
