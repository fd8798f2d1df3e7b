import { Color, DataTexture, DoubleSide, FrontSide, ShaderMaterial, type Texture } from 'three';
import { lightUniforms } from './lights';
import { fragmentShader, vertexShader } from './shader';

export interface Finish {
  colour?: string;
  map?: Texture;
  /** Repeats of the map per unit of UV, which is a metre on most shapes. */
  mapScale?: number;
  gloss?: number;
  metal?: number;
  /** The bright rim of a pile fabric. */
  sheen?: number;
  glow?: number;
  /** Reads the map as holes with this much lamplight behind them. */
  piercing?: number;
  opacity?: number;
  twoSided?: boolean;
  shadowless?: boolean;
}

const blank = new DataTexture(new Uint8Array([255, 255, 255, 255]), 1, 1);
blank.needsUpdate = true;

export class Surface extends ShaderMaterial {
  readonly castsShadow: boolean;

  constructor(finish: Finish) {
    const { colour = '#fff', map = blank, mapScale = 1, opacity = 1 } = finish;
    const { gloss = 0, metal = 0, sheen = 0, glow = 0, piercing = 0 } = finish;
    const values = { map, mapScale, gloss, metal, sheen, glow, piercing, opacity };
    super({
      vertexShader,
      fragmentShader,
      uniforms: {
        ...lightUniforms,
        ...Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }])),
        colour: { value: new Color(colour) },
      },
      side: finish.twoSided ? DoubleSide : FrontSide,
      transparent: opacity < 1,
      forceSinglePass: false,
      depthWrite: opacity === 1,
    });
    this.castsShadow = !finish.shadowless;
  }
}

const surfaces = new Map<string, Surface>();

/** Equal finishes share one material, so that their parts merge into one draw call. */
export function surface(finish: Finish): Surface {
  const key = JSON.stringify({ ...finish, map: finish.map?.uuid });
  const material = surfaces.get(key) ?? new Surface(finish);
  surfaces.set(key, material);
  return material;
}
