import type { Colour, Spec } from '../../variant';
import { surface } from '../engine/surface';
import { padded } from '../kit/boxes';
import { disc, flood, painted, shade, type Point } from '../kit/canvas';
import { centres, CORNERS, range } from '../kit/lists';
import { cloth, DYES } from '../kit/materials';
import { Model, type Triple } from '../kit/model';
import { embroidery } from '../kit/ornament';
import { noise, seededRandom } from '../kit/random';
import { ball, bentRod, flatRing, lathe, rod, sheet } from '../kit/shapes';
import { pillow } from '../kit/soft';

/** Stands on its lower edge. */
export function embroideredCushion({ colour, width }: Spec): Model {
  const [silk, highlight] = colour === 'ivory' ? ['#c0923f', '#e2bf74'] : ['#dcb565', '#f5ead0'];
  const cover = surface({ map: embroidery(DYES[colour], silk, highlight), sheen: 0.2 });
  const cushion = pillow([width, width], cover, 40);
  for (const [x, y] of CORNERS) {
    const corner: Triple = [(x * width) / 2, (y * width) / 2, 0];
    cushion.part(ball(0.009), cloth(silk), corner);
    for (const splay of centres(7, 0.03)) {
      const tip: Triple = [
        corner[0] + x * 0.028 + splay,
        y > 0 ? corner[1] - 0.04 : corner[1] - 0.002,
        0.02 + Math.abs(splay),
      ];
      cushion.part(rod(corner, tip, 0.0028), cloth(silk));
    }
  }
  return new Model().place(cushion, [0, width / 2, 0], [-0.16, 0, 0]);
}

export function floorCushion({ colour, width, height }: Spec): Model {
  const cover = cloth(colour === 'green' ? '#4d6e50' : DYES[colour], 'linen', { mapScale: 2 });
  const buttons = centres(3, width * 0.72).flatMap((x) =>
    centres(3, width * 0.72).map((z): Point => [x, z]),
  );
  const wall = height * 0.72;
  const top = sheet(
    [64, 64],
    (u, v) => {
      const [x, z] = [(u - 0.5) * (width - 0.02), (0.5 - v) * (width - 0.02)];
      const nearest = Math.min(...buttons.map(([bx, bz]) => Math.hypot(x - bx, z - bz)));
      const dome = (16 * u * (1 - u) * v * (1 - v)) ** 0.33;
      return [
        x,
        wall -
          0.01 +
          dome * (0.062 - 0.042 * Math.exp(-nearest / 0.04) + 0.004 * noise(x * 16, z * 16)),
        z,
      ];
    },
    [width, width],
  );
  const cushion = new Model()
    .place(
      padded([width, wall, width], cover, {
        radius: 0.025,
        puff: [0.016, 0, 0.016],
        wrinkle: 0.004,
        piping: 'y',
      }),
      [0, wall / 2, 0],
    )
    .part(top, cover)
    .part(
      bentRod(
        [
          [-0.08, 0.055, 0],
          [-0.05, 0.05, 0.03],
          [0.05, 0.05, 0.03],
          [0.08, 0.055, 0],
        ],
        0.009,
      ),
      cloth(DYES.brown, 'leather'),
      [0, 0, width / 2 + 0.008],
    );
  for (const [x, z] of buttons)
    cushion.part(ball(0.013).scale(1, 0.5, 1), cover, [x, wall + 0.018, z]);
  return cushion;
}

function blownGlass(colour: Colour) {
  return painted(`glass ${colour}`, [768, 512], (pen) => {
    const random = seededRandom(6);
    flood(pen, colour === 'blue' ? '#004f9e' : '#006b3c');
    shade(
      pen,
      (x, y) => 0.78 + (1 - y / 512) * 0.35 + 0.12 * Math.sin((x / 768) * Math.PI * 16 + y / 16),
    );
    range(260).forEach(() =>
      disc(pen, [random() * 768, random() * 512], 0.6 + random() * 1.4, '#ffffff70'),
    );
  });
}

export function glassVase({ colour, width, height }: Spec): Model {
  const glass = surface({
    map: blownGlass(colour),
    gloss: 1,
    glow: 0.2,
    opacity: 0.42,
    twoSided: true,
  });
  const outline: Point[] = [
    [0, 0.004],
    [0.55, 0.012],
    [0.9, 0.14],
    [1, 0.32],
    [0.78, 0.52],
    [0.36, 0.7],
    [0.28, 0.85],
    [0.46, 1],
  ];
  const profile = outline.map(([radius, y]): Point => [(radius * width) / 2, y * height]);
  return new Model()
    .part(lathe(profile, 64), glass, [0, 0, 0], [0, Math.PI, 0])
    .part(flatRing(width * 0.23, 0.003), glass, [0, height, 0])
    .part(flatRing(width * 0.165, 0.0028), glass, [0, height * 0.73, 0]);
}
