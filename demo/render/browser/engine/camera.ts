import { Box3, MathUtils, PerspectiveCamera, Vector3, type Object3D } from 'three';
import { PICTURE } from '../../variant';
import { bake } from './bake';

const ASPECT = PICTURE.width / PICTURE.height;

/** Degrees to the right of straight on, and above the horizon. */
export type Angle = readonly [yaw: number, pitch: number];

function orbit(target: Vector3, [yaw, pitch]: Angle, distance: number, fieldOfView: number) {
  const camera = new PerspectiveCamera(fieldOfView, ASPECT, distance / 4, 80);
  camera.position
    .setFromSphericalCoords(distance, MathUtils.degToRad(90 - pitch), MathUtils.degToRad(yaw))
    .add(target);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  return camera;
}

/** A camera whose picture is `span` metres wide at the target. */
export function cameraSpanning(target: Vector3, span: number, angle: Angle): PerspectiveCamera {
  const fieldOfView = 26;
  const distance = span / ASPECT / 2 / Math.tan(MathUtils.degToRad(fieldOfView / 2));
  return orbit(target, angle, distance, fieldOfView);
}

/** A camera that centres the model and lets it take the given share of the picture. */
export function cameraFitting(model: Object3D, angle: Angle, share: number): PerspectiveCamera {
  const bounds = new Box3().setFromObject(model, true);
  const distance = bounds.getSize(new Vector3()).length() * 2.4;
  const camera = orbit(bounds.getCenter(new Vector3()), angle, distance, 24);

  const seen = new Box3();
  for (const { geometry } of bake(model)) {
    geometry.applyMatrix4(camera.matrixWorldInverse).applyMatrix4(camera.projectionMatrix);
    geometry.computeBoundingBox();
    if (geometry.boundingBox) seen.union(geometry.boundingBox);
  }
  const size = seen.getSize(new Vector3());
  const centre = seen.getCenter(new Vector3());
  const crop = Math.max(size.x, size.y) / 2 / share;
  const [left, top] = [(1 + centre.x - crop) / 2, (1 - centre.y - crop) / 2];
  camera.setViewOffset(ASPECT, 1, left * ASPECT, top, crop * ASPECT, crop);
  return camera;
}
