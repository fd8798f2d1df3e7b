import { CylinderGeometry, OctahedronGeometry, TorusGeometry } from 'three';
import type { Spec } from '../../variant';
import { surface } from '../engine/surface';
import type { Point } from '../kit/canvas';
import { angles, QUARTER_TURN, range, TURN } from '../kit/lists';
import { brass, glaze, metalwork } from '../kit/materials';
import { Model, turned, type Triple } from '../kit/model';
import { piercedPattern } from '../kit/ornament';
import { ball, bentRod, circlePoints, flatRing, lathe, rod } from '../kit/shapes';
import { linenWeave } from '../kit/textures';

const litShade = (top: number, bottom: number, height: number) =>
  new Model()
    .part(
      new CylinderGeometry(top, bottom, height, 48, 1, true),
      surface({ colour: '#f6dcae', map: linenWeave(), mapScale: 1.2, glow: 0.36, twoSided: true }),
    )
    .part(flatRing(top, 0.003), surface({ colour: '#cdb48a' }), [0, height / 2, 0])
    .part(flatRing(bottom, 0.003), surface({ colour: '#cdb48a' }), [0, -height / 2, 0]);

/** Rises from y = 0. */
export function chain(length: number): Model {
  const links = new Model();
  for (const link of range(Math.ceil(length / 0.03))) {
    links.part(
      new TorusGeometry(0.011, 0.003, 5, 10).scale(1, 1.7, 1),
      brass(),
      [0, 0.012 + link * 0.03, 0],
      turned(link * QUARTER_TURN + 0.5),
    );
  }
  return links;
}

function piercedShell(profile: readonly Point[], [around, up]: Point): Model {
  const shell = lathe(profile, 48);
  const uv = shell.getAttribute('uv');
  for (const index of range(uv.count))
    uv.setXY(index, uv.getX(index) * around, uv.getY(index) * up);
  return new Model().part(
    shell,
    surface({ colour: '#bd8c3e', map: piercedPattern(), piercing: 1.5, metal: 0.85, gloss: 0.7 }),
  );
}

export function piercedChandelier({ width, height }: Pick<Spec, 'width' | 'height'>): Model {
  const radius = width / 2;
  const lamp = new Model()
    .place(
      piercedShell(
        [
          [0.02, 0.1],
          [radius * 0.45, 0.135],
          [radius * 0.78, 0.2],
          [radius * 0.94, 0.28],
        ],
        [16, 3],
      ),
    )
    .place(
      piercedShell(
        [
          [radius * 0.95, 0.28],
          [radius * 0.95, 0.37],
        ],
        [20, 1],
      ),
    )
    .place(
      piercedShell(
        [
          [radius * 0.94, 0.37],
          [radius * 0.78, 0.46],
          [radius * 0.42, 0.54],
          [0.05, 0.62],
        ],
        [16, 3],
      ),
    )
    .part(
      lathe([
        [0, 0],
        [0.012, 0.03],
        [0.028, 0.055],
        [0.012, 0.08],
        [0.05, 0.112],
      ]),
      brass(),
    )
    .part(
      lathe([
        [0.062, 0.605],
        [0.03, 0.635],
        [0.04, 0.66],
        [0.006, 0.69],
      ]),
      brass(),
    )
    .place(chain(height - 0.68), [0, 0.68, 0]);
  for (const y of [0.28, 0.37]) lamp.part(flatRing(radius * 0.96, 0.009), brass(), [0, y, 0]);
  for (const [x, y, z] of circlePoints(20, radius * 0.97, 0.275)) {
    lamp
      .part(rod([x, y, z], [x, y - 0.06, z], 0.0016), brass())
      .part(ball(0.009, 8).scale(1, 2, 1), brass(), [x, y - 0.07, z])
      .part(new OctahedronGeometry(0.014).scale(1, 1.8, 1), brass(), [x, 0.395, z]);
  }
  return lamp;
}

export function crystalChandelier({ width, height }: Spec): Model {
  const radius = width / 2 - 0.04;
  const crystal = surface({
    colour: '#f2f6fb',
    metal: 1,
    gloss: 1,
    glow: 0.16,
    opacity: 0.62,
    twoSided: true,
  });
  const drop = (size: number) => new OctahedronGeometry(size).scale(0.8, 1.9, 0.8);
  const stem = lathe(
    [
      [0, 0.07],
      [0.03, 0.1],
      [0.065, 0.16],
      [0.018, 0.21],
      [0.042, 0.29],
      [0.014, 0.37],
      [0.03, 0.45],
      [0.012, 0.5],
      [0.045, 0.54],
      [0.004, 0.56],
    ],
    12,
  );
  const lamp = new Model()
    .part(stem, crystal)
    .part(drop(0.022), crystal, [0, 0.035, 0])
    .place(chain(height - 0.56), [0, 0.55, 0]);
  for (const angle of angles(8)) {
    const arm = new Model()
      .part(
        bentRod(
          [
            [0.04, 0.18, 0],
            [0.11, 0.22, 0],
            [radius * 0.62, 0.14, 0],
            [radius * 0.94, 0.16, 0],
            [radius, 0.25, 0],
          ],
          0.0065,
        ),
        brass(),
      )
      .part(
        bentRod(
          [
            [0.01, 0.47, 0],
            [0.05, 0.55, 0],
            [0.11, 0.53, 0],
          ],
          0.004,
        ),
        brass(),
      )
      .part(
        lathe(
          [
            [0, 0],
            [0.03, 0.006],
            [0.045, 0.02],
            [0, 0.016],
          ],
          10,
        ),
        crystal,
        [radius, 0.245, 0],
      )
      .part(rod([radius, 0.26, 0], [radius, 0.35, 0], 0.01), surface({ colour: '#fbf5e6' }))
      .part(ball(0.014).scale(1, 2, 1), surface({ colour: '#ffcf7d', glow: 2.2 }), [
        radius,
        0.375,
        0,
      ]);
    const hangers: Triple[] = [
      ...circlePoints(4, 0.04, 0.215).map(([x, y, z]): Triple => [radius + x, y, z]),
      [radius * 0.66, 0.095, 0],
      [0.1, 0.13, 0],
      [0.11, 0.49, 0],
    ];
    for (const at of hangers) arm.part(drop(0.015), crystal, at, turned(angle));
    for (const bead of range(20)) {
      const along = bead / 19;
      const sag = Math.sin(along * Math.PI);
      const across = (along * TURN) / 8;
      arm
        .part(
          new OctahedronGeometry(0.009),
          crystal,
          [0.11 + (radius - 0.14) * along, 0.52 - 0.26 * along - 0.085 * sag, 0],
          [bead, bead, 0],
        )
        .part(
          new OctahedronGeometry(0.008),
          crystal,
          [Math.cos(across) * radius, 0.24 - 0.11 * sag, Math.sin(across) * radius],
          [bead, 0, bead],
        );
    }
    lamp.place(arm, [0, 0, 0], turned(angle + 0.15));
  }
  return lamp;
}

/** The arm arcs towards -x. */
export function arcFloorLamp({
  colour,
  width,
  height,
}: Pick<Spec, 'colour' | 'width' | 'height'>): Model {
  const metal = metalwork(colour);
  const reach = 0.36;
  const arc = range(7).map((step): Triple => {
    const angle = (step / 6) * Math.PI;
    return [((Math.cos(angle) - 1) * reach) / 2, height - 0.17 + Math.sin(angle) * 0.16, 0];
  });
  return new Model()
    .part(rod([0, 0, 0], [0, 0.028, 0], width * 0.38), metal)
    .part(rod([0, 0, 0], [0, height - 0.17, 0], 0.012), metal)
    .part(rod([0, 0.8, 0], [0, 0.86, 0], 0.017), metal)
    .part(bentRod(arc, 0.011), metal)
    .place(litShade(width * 0.3, width * 0.48, 0.25), [-reach, height - 0.29, 0]);
}

export function ceramicLamp({
  colour,
  width,
  height,
}: Pick<Spec, 'colour' | 'width' | 'height'>): Model {
  const body = lathe(
    [
      [0.045, 0.01],
      [0.078, 0.05],
      [0.09, 0.11],
      [0.07, 0.175],
      [0.03, 0.215],
      [0.024, 0.24],
    ],
    120,
  );
  const position = body.getAttribute('position');
  for (const index of range(position.count)) {
    const [x, z] = [position.getX(index), position.getZ(index)];
    const flute = 1 + 0.022 * Math.cos(Math.atan2(x, z) * 20);
    position.setXYZ(index, x * flute, position.getY(index), z * flute);
  }
  body.computeVertexNormals();
  return new Model()
    .part(body, glaze(colour === 'blue' ? '#27599a' : '#f6f4ee'), [0, 0, 0], turned(Math.PI))
    .part(rod([0, 0, 0], [0, 0.012, 0], 0.052), brass())
    .part(rod([0, 0.235, 0], [0, 0.3, 0], 0.012), brass())
    .place(litShade(width * 0.36, width / 2, 0.185), [0, height - 0.0925, 0]);
}
