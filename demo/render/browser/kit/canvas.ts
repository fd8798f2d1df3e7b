import { CanvasTexture, MirroredRepeatWrapping, SRGBColorSpace, type Texture } from 'three';

export type Pen = CanvasRenderingContext2D;
export type Point = readonly [x: number, y: number];

const textures = new Map<string, Texture>();

/** A texture that is painted on first use and then kept under its name. */
export function painted(name: string, [width, height]: Point, paint: (pen: Pen) => void): Texture {
  const known = textures.get(name);
  if (known) return known;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('This browser has no 2D canvas.');
  paint(pen);
  const texture = new CanvasTexture(canvas);
  texture.wrapS = texture.wrapT = MirroredRepeatWrapping;
  texture.colorSpace = SRGBColorSpace;
  texture.anisotropy = 4;
  textures.set(name, texture);
  return texture;
}

/** Multiplies each pixel by a brightness. */
export function shade(pen: Pen, brightness: (x: number, y: number) => number) {
  const { width, height } = pen.canvas;
  const image = pen.getImageData(0, 0, width, height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const factor = brightness(pixel % width, Math.floor(pixel / width));
    for (let at = pixel * 4; at < pixel * 4 + 3; at++) {
      image.data[at] = (image.data[at] ?? 0) * factor;
    }
  }
  pen.putImageData(image, 0, 0);
}

export function flood(pen: Pen, colour: string | CanvasGradient) {
  rectangle(pen, [-5000, -5000], [10000, 10000], colour);
}

export function rectangle(pen: Pen, corner: Point, size: Point, colour: string | CanvasGradient) {
  pen.fillStyle = colour;
  pen.fillRect(...corner, ...size);
}

/** Draws with the origin moved, turned and scaled. */
export function stamp(pen: Pen, at: Point, angle: number, scale: number, draw: () => void) {
  pen.save();
  pen.translate(...at);
  pen.rotate(angle);
  pen.scale(scale, scale);
  draw();
  pen.restore();
}

function trace(pen: Pen, points: readonly Point[]) {
  pen.beginPath();
  for (const point of points) pen.lineTo(...point);
}

function fillPath(pen: Pen, colour: string, outline?: string, outlineWidth = 0.25) {
  pen.fillStyle = colour;
  pen.fill();
  if (!outline) return;
  pen.strokeStyle = outline;
  pen.lineWidth = outlineWidth;
  pen.stroke();
}

export function polygon(
  pen: Pen,
  points: readonly Point[],
  colour: string,
  outline?: string,
  outlineWidth?: number,
) {
  trace(pen, points);
  pen.closePath();
  fillPath(pen, colour, outline, outlineWidth);
}

export function disc(pen: Pen, centre: Point, radius: number, colour: string, outline?: string) {
  pen.beginPath();
  pen.arc(...centre, radius, 0, Math.PI * 2);
  fillPath(pen, colour, outline);
}

export function line(pen: Pen, points: readonly Point[], colour: string, width: number) {
  trace(pen, points);
  pen.strokeStyle = colour;
  pen.lineWidth = width;
  pen.stroke();
}

export function diamond(pen: Pen, [x, y]: Point, [across, up]: Point, colour: string) {
  polygon(
    pen,
    [
      [x - across, y],
      [x, y - up],
      [x + across, y],
      [x, y + up],
    ],
    colour,
  );
}
