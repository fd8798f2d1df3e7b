import { Color, Vector3, Vector4, type Texture } from 'three';

/** Soft light is many hard lights: each direction gets one tile of the shadow atlas. */
export const SKY_LIGHTS = 44;
export const KEY_LIGHTS = 16;
export const SUN_LIGHTS = 4;
export const LIGHT_COUNT = SKY_LIGHTS + KEY_LIGHTS + SUN_LIGHTS;
export const ATLAS_COLUMNS = 8;
export const TILE_SIZE = 640;
/** Metres covered by a tile's depth values. */
export const DEPTH_RANGE = 24;

export const KEY_DIRECTION = new Vector3(-0.5, 0.68, 0.56).normalize();
export const SUN_DIRECTION = new Vector3(-0.74, 0.4, 0.56).normalize();

export interface Lighting {
  sky: number;
  key: number;
  /** Where the patch of window light is centred, and its half width. */
  sunPatch?: { centre: Vector3; size: number };
  /** A lit bulb. A pierced shade throws spots instead of an even glow. */
  bulb?: { position: Vector3; power: number; pierced?: boolean };
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function skyDirections(): Vector3[] {
  return Array.from({ length: SKY_LIGHTS }, (_, index) => {
    const y = 0.06 + (0.94 * (index + 0.5)) / SKY_LIGHTS;
    const direction = new Vector3().setFromCylindricalCoords(
      Math.sqrt(1 - y * y),
      index * GOLDEN_ANGLE,
      y,
    );
    // Most light comes from the camera's side, as in a studio or a room with a back wall.
    return index % 3 === 0 ? direction : direction.setZ(Math.abs(direction.z));
  });
}

function cone(axis: Vector3, spread: number, count: number): Vector3[] {
  const across = new Vector3(0, 1, 0).cross(axis).normalize();
  return Array.from({ length: count }, (_, index) =>
    across
      .clone()
      .applyAxisAngle(axis, index * GOLDEN_ANGLE)
      .multiplyScalar(spread * Math.sqrt((index + 0.5) / count))
      .add(axis)
      .normalize(),
  );
}

export const LIGHT_DIRECTIONS = [
  ...skyDirections(),
  ...cone(KEY_DIRECTION, 0.21, KEY_LIGHTS),
  ...cone(SUN_DIRECTION, 0.016, SUN_LIGHTS),
];

/** Shared by every material. */
export const lightUniforms = {
  shadowAtlas: { value: null as Texture | null },
  shadowRows: { value: Array.from({ length: LIGHT_COUNT * 3 }, () => new Vector4()) },
  shadowBias: { value: 0 },
  skyLight: { value: new Color() },
  keyLight: { value: new Color() },
  sunLight: { value: new Color() },
  sunPatch: { value: new Vector4() },
  bulb: { value: new Vector4() },
  bulbPierced: { value: 0 },
};

export function applyLighting({ sky, key, sunPatch, bulb }: Lighting) {
  lightUniforms.skyLight.value.setRGB(1, 0.99, 0.975).multiplyScalar(sky);
  lightUniforms.keyLight.value.setRGB(1, 0.98, 0.95).multiplyScalar(key);
  lightUniforms.sunLight.value.setRGB(1, 0.88, 0.68).multiplyScalar(sunPatch ? 0.72 : 0);
  lightUniforms.sunPatch.value.fromArray([
    ...(sunPatch?.centre ?? new Vector3()),
    sunPatch?.size ?? 1,
  ]);
  lightUniforms.bulb.value.fromArray([...(bulb?.position ?? new Vector3()), bulb?.power ?? 0]);
  lightUniforms.bulbPierced.value = Number(bulb?.pierced ?? false);
}
