import clamp from 'lodash/clamp';

export const MAX_SCALE = 5;

/** Points from the centre of the frame. */
export interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

/** Keeps the photo's edges from being dragged inside the frame. `ratio` is its width to height. */
export function keptInFrame({ scale, x, y }: Zoom, frame: Size, ratio: number): Zoom {
  const width = Math.min(frame.width, frame.height * ratio) * scale;
  const slackX = Math.max(0, width - frame.width) / 2;
  const slackY = Math.max(0, width / ratio - frame.height) / 2;
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}

/** Scales by `factor`, leaving the spot under `focus` where it is. */
export function scaledAbout(zoom: Zoom, factor: number, focus: Point): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const grown = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * grown,
    y: focus.y - (focus.y - zoom.y) * grown,
  };
}
