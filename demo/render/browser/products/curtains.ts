import { MathUtils } from 'three';
import type { Spec } from '../../variant';
import { surface, type Surface } from '../engine/surface';
import { centres, QUARTER_TURN, SIDES, TURN } from '../kit/lists';
import { blackSteel, brass, cloth, DYES } from '../kit/materials';
import { Model } from '../kit/model';
import { brocade } from '../kit/ornament';
import { noise } from '../kit/random';
import { ball, flatRing, ring, rod, sheet } from '../kit/shapes';
import { linenWeave } from '../kit/textures';

interface Hanging {
  fabric: Surface;
  metal: Surface;
  tiedBack?: boolean;
}

const TIE_HEIGHT = 0.38;

/** The pole's length for a pair of panels, each gathered to a little over half its flat width. */
export const poleLength = (panelWidth: number) => panelWidth * 1.12 + 0.65;

function curtainPair({ width, length: drop }: Spec, { fabric, metal, tiedBack }: Hanging): Model {
  const reach = poleLength(width) / 2;
  const gathered = tiedBack ? reach - 0.04 : width * 0.6;
  const folds = Math.round(width / 0.2);
  const poleHeight = drop + 0.05;
  const spreadAt = (v: number) => {
    if (!tiedBack) return 1 - 0.05 * Math.sin(v * Math.PI);
    return v > TIE_HEIGHT
      ? 0.26 + 0.74 * Math.sin(((v - TIE_HEIGHT) / (1 - TIE_HEIGHT)) * QUARTER_TURN) ** 0.75
      : 0.26 + 0.2 * MathUtils.smoothstep(TIE_HEIGHT - v, -0.02, 0.25);
  };
  const pair = new Model().part(
    rod([-reach - 0.08, poleHeight, 0], [reach + 0.08, poleHeight, 0], 0.014),
    metal,
  );
  for (const side of SIDES) {
    const panel = sheet(
      [folds * 14, 40],
      (u, v) => {
        // Pleats are even at the heading and wander as they fall.
        const wander = (1 - v) * 3.4 * noise(u * folds * 0.7 + side * 9, v * 1.2);
        const pleat = Math.sin(u * folds * TURN + wander) * (0.052 - 0.02 * v);
        // Both panels run left to right, so that both face the room.
        const inwards = side < 0 ? u : 1 - u;
        return [side * (reach - inwards * gathered * spreadAt(v)), 0.015 + v * drop, pleat];
      },
      [width, drop],
    );
    pair.part(panel, fabric).part(ball(0.034), metal, [side * (reach + 0.1), poleHeight, 0]);
    for (const x of centres(folds, gathered)) {
      pair.part(
        ring(0.028, 0.004),
        metal,
        [side * (reach - gathered / 2 + x), poleHeight - 0.012, 0],
        [0, QUARTER_TURN, 0],
      );
    }
    if (tiedBack) {
      const cord = flatRing(gathered * 0.145, 0.016).scale(1, 1, 0.5);
      pair.part(
        cord,
        metal,
        [side * (reach - gathered * 0.13), drop * TIE_HEIGHT + 0.02, 0],
        [0, 0, side * 0.25],
      );
    }
  }
  return pair;
}

export const sheerCurtains = (spec: Spec) =>
  curtainPair(spec, {
    fabric: surface({
      colour: spec.colour === 'white' ? '#ffffff' : '#f5e5c3',
      map: linenWeave(),
      mapScale: 2,
      opacity: 0.66,
      glow: 0.26,
      twoSided: true,
      shadowless: true,
    }),
    metal: brass(),
  });

export const blackoutCurtains = (spec: Spec) =>
  curtainPair(spec, {
    fabric: cloth(DYES[spec.colour], spec.fabric, { twoSided: true }),
    metal: blackSteel(),
  });

export function brocadeCurtains(spec: Spec): Model {
  const map =
    spec.colour === 'gold' ? brocade('#b98a35', '#f0d794') : brocade('#861d24', '#d6a653');
  const fabric = surface({
    map,
    mapScale: 3.4,
    sheen: 0.3,
    gloss: 0.4,
    metal: 0.2,
    twoSided: true,
  });
  return curtainPair(spec, { fabric, metal: brass(), tiedBack: true });
}
