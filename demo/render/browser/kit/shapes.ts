import {
  CatmullRomCurve3,
  CylinderGeometry,
  LatheGeometry,
  PlaneGeometry,
  Quaternion,
  SphereGeometry,
  SplineCurve,
  TorusGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
} from 'three';
import type { Point } from './canvas';
import { angles, QUARTER_TURN } from './lists';
import type { Triple } from './model';

export const ball = (radius: number, detail = 12) =>
  new SphereGeometry(radius, detail, Math.ceil(detail * 0.6));

/** A ring that faces +z. */
export const ring = (radius: number, thickness: number) =>
  new TorusGeometry(radius, thickness, radius > 0.1 ? 12 : 6, radius > 0.1 ? 72 : 24);

export const flatRing = (radius: number, thickness: number) =>
  ring(radius, thickness).rotateX(QUARTER_TURN);

/** A round bar between two points, which may taper. */
export function rod(from: Triple, to: Triple, radius: number, endRadius = radius) {
  const axis = new Vector3(...to).sub(new Vector3(...from));
  const length = axis.length();
  const geometry = new CylinderGeometry(endRadius, radius, length, radius > 0.04 ? 48 : 10);
  // Wood grain runs along U, so turn it to follow the bar.
  const uv = geometry.getAttribute('uv');
  for (let index = 0; index < uv.count; index++) {
    uv.setXY(index, uv.getY(index) * length, uv.getX(index) * radius * 6);
  }
  return geometry
    .translate(0, length / 2, 0)
    .applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize()))
    .translate(...from);
}

/** A smooth tube through the points. */
export function bentRod(points: readonly Triple[], radius: number, closed = false) {
  const curve = new CatmullRomCurve3(
    points.map((point) => new Vector3(...point)),
    closed,
  );
  const steps = Math.min(80, points.length * 6);
  return new TubeGeometry(curve, steps, radius, radius > 0.008 ? 8 : 4, closed);
}

/** A turned shape, smoothed through [radius, height] points from the bottom up. */
export function lathe(profile: readonly Point[], sides = 36) {
  const curve = new SplineCurve(profile.map((point) => new Vector2(...point)));
  return new LatheGeometry(curve.getPoints(profile.length * 4), sides);
}

/** A surface given as a function of u and v, which both run from 0 to 1. */
export function sheet(
  [columns, rows]: Point,
  pointAt: (u: number, v: number) => Triple,
  [uvWidth, uvHeight]: Point = [1, 1],
) {
  const geometry = new PlaneGeometry(1, 1, columns, rows);
  const position = geometry.getAttribute('position');
  const uv = geometry.getAttribute('uv');
  for (let index = 0; index < uv.count; index++) {
    const [u, v] = [uv.getX(index), uv.getY(index)];
    position.setXYZ(index, ...pointAt(u, v));
    uv.setXY(index, u * uvWidth, v * uvHeight);
  }
  geometry.computeVertexNormals();
  return geometry;
}

/** A flat rectangle that faces +z and shows a whole texture. */
export const panel = (width: number, height: number) => new PlaneGeometry(width, height);

export const circlePoints = (count: number, radius: number, y: number) =>
  angles(count).map((angle): Triple => [Math.sin(angle) * radius, y, Math.cos(angle) * radius]);
