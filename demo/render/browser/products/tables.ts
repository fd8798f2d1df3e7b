import {
  CircleGeometry,
  CylinderGeometry,
  LatheGeometry,
  Shape,
  ShapeGeometry,
  Vector2,
} from 'three';
import type { Spec } from '../../variant';
import { surface } from '../engine/surface';
import { board } from '../kit/boxes';
import { taperedLegs } from '../kit/legs';
import { angles, centres, CORNERS, QUARTER_TURN, range, SIDES } from '../kit/lists';
import { brass, TIMBERS, wood } from '../kit/materials';
import { Model, turned } from '../kit/model';
import { inlaySunburst, inlayTile } from '../kit/ornament';
import { rod, sheet } from '../kit/shapes';
import { marbleVeins } from '../kit/textures';

/** A disc with a bullnose edge, its top at y = 0 and its grain running straight across. */
function roundTop(radius: number, thickness: number) {
  const edge = range(7).map((step) => {
    const angle = (step / 6) * Math.PI;
    return new Vector2(
      radius + ((Math.sin(angle) - 1) * thickness) / 2,
      ((-Math.cos(angle) - 1) * thickness) / 2,
    );
  });
  const top = new LatheGeometry(
    [new Vector2(0, -thickness), ...edge, new Vector2(radius - thickness, 0), new Vector2(0, 0)],
    72,
  );
  const position = top.getAttribute('position');
  for (const index of range(position.count)) {
    top.getAttribute('uv').setXY(index, position.getX(index) + 0.5, position.getZ(index) + 0.5);
  }
  return top;
}

export function roundCoffeeTable({ width, height }: Pick<Spec, 'width' | 'height'>): Model {
  const walnut = wood('#7a4d2f');
  const spread = width * 0.5;
  return new Model()
    .part(roundTop(width / 2, 0.034), walnut, [0, height, 0])
    .part(roundTop(spread * 0.75, 0.018), walnut, [0, height * 0.42, 0])
    .place(taperedLegs([spread, spread], height - 0.03, walnut, 0.027));
}

export function marbleTable({ colour, width, length, height }: Spec): Model {
  const map =
    colour === 'black' ? marbleVeins('#232225', '#d9cdb6') : marbleVeins('#f8f7f4', '#7c7b80');
  const table = new Model().part(
    board(width, 0.035, length, 0.1),
    surface({ map, mapScale: 0.8, gloss: 0.45 }),
    [0, height - 0.0175, 0],
  );
  const [right, front, bar] = [width / 2 - 0.04, length / 2 - 0.04, 0.022];
  for (const [x, z] of CORNERS)
    table.part(board(bar, height - 0.035, bar), brass(), [
      x * right,
      (height - 0.035) / 2,
      z * front,
    ]);
  for (const side of SIDES) {
    table.part(board(right * 2, bar, bar), brass(), [0, height - 0.046, side * front]);
    for (const y of [bar / 2, height - 0.046])
      table.part(board(bar, bar, front * 2), brass(), [side * right, y, 0]);
  }
  return table.part(board(right * 2, bar, bar), brass(), [0, bar / 2, 0]);
}

/** One of the eight sides: two legs joined by a pointed arch. */
function archedSide(width: number, height: number) {
  const [edge, opening, spring] = [width / 2, width * 0.27, height * 0.6];
  const outline = new Shape()
    .moveTo(-edge, 0)
    .lineTo(-opening, 0)
    .lineTo(-opening, spring)
    .bezierCurveTo(-opening * 1.6, spring + 0.05, -opening * 0.4, spring + 0.07, 0, spring + 0.11)
    .bezierCurveTo(opening * 0.4, spring + 0.07, opening * 1.6, spring + 0.05, opening, spring)
    .lineTo(opening, 0)
    .lineTo(edge, 0)
    .lineTo(edge, height)
    .lineTo(-edge, height);
  return new ShapeGeometry(outline);
}

export function mosaicTable({ width, height }: Pick<Spec, 'width' | 'height'>): Model {
  const walnut = wood('#55331c');
  const inlay = (mapScale: number) => surface({ map: inlayTile(), mapScale, gloss: 0.4 });
  const radius = width / 2;
  const apothem = radius * 0.84;
  const side = 2 * apothem * Math.tan(Math.PI / 8);
  const archHeight = height - 0.03 - side;
  const table = new Model()
    .part(new CylinderGeometry(radius, radius, 0.028, 8, 1, false, Math.PI / 8), walnut, [
      0,
      height - 0.015,
      0,
    ])
    .part(
      new CircleGeometry(radius, 8, Math.PI / 8),
      surface({ map: inlaySunburst(), gloss: 0.3 }),
      [0, height, 0],
      [-QUARTER_TURN, 0, 0],
    );
  const strip = (across: number, up: number, tiles: number) =>
    sheet([1, 1], (u, v) => [(u - 0.5) * across, v * up, 0], [tiles, 1]);
  for (const angle of angles(8)) {
    const face = new Model()
      .part(archedSide(side, archHeight), inlay(4 / side), [0, 0, apothem])
      .part(archedSide(side, archHeight), walnut, [0, 0, apothem - 0.004], turned(Math.PI))
      .part(strip(side, side, 1), inlay(1), [0, archHeight, apothem])
      .part(strip(radius * 0.765, 0.024, 7), inlay(1), [0, height - 0.027, radius * 0.926])
      .part(rod([side / 2, 0, apothem], [side / 2, height - 0.02, apothem], 0.006), walnut);
    table.place(face, [0, 0, 0], turned(angle));
  }
  return table;
}

/** Two halves that part for the leaf between them. */
export function diningTable({
  width,
  length,
  height,
}: Pick<Spec, 'width' | 'length' | 'height'>): Model {
  const oak = wood(TIMBERS.oak);
  const leaf = 0.4;
  const table = new Model()
    .part(board(leaf - 0.002, 0.04, length, 0.7), oak, [0, height - 0.02, 0])
    .part(board(width - 0.22, 0.08, length - 0.16), oak, [0, height - 0.08, 0])
    .place(taperedLegs([width - 0.26, length - 0.2], height - 0.04, oak, 0.048));
  for (const x of centres(2, width + leaf)) {
    table.part(board((width - leaf) / 2, 0.04, length, x), oak, [x, height - 0.02, 0]);
  }
  return table;
}
