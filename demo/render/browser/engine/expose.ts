import { Scene, WebGLRenderer, type Object3D, type PerspectiveCamera } from 'three';
import { PICTURE } from '../../variant';
import { bake } from './bake';
import { applyLighting, type Lighting } from './lights';
import { castShadows } from './shadows';

export interface Setup {
  model: Object3D;
  camera: PerspectiveCamera;
  lighting: Lighting;
}

const renderer = new WebGLRenderer({ antialias: true, preserveDrawingBuffer: true });
renderer.setSize(PICTURE.width, PICTURE.height);
renderer.autoClear = false;

/** Renders the setup in one pass and returns it as a PNG data URL. */
export function expose({ model, camera, lighting }: Setup): string {
  const parts = bake(model);
  applyLighting(lighting);
  castShadows(renderer, parts);
  renderer.clear();
  renderer.render(new Scene().add(...parts), camera);
  parts.forEach((part) => part.geometry.dispose());
  return renderer.domElement.toDataURL();
}
