import { ImprovedNoise } from 'three/addons/math/ImprovedNoise.js';

export type Random = () => number;

/** Seeded, so that a picture comes out the same however many were rendered before it. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(Math.round(seed * 1000) + 1, 2654435761);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

const perlin = new ImprovedNoise();

export const noise = (x: number, y: number, z = 0.5) => perlin.noise(x, y, z);
