/** The one shape in which catalogue pictures are shown, whatever their own. */
export const FRAME_RATIO = 4 / 3;

export const PICTURE_WIDTHS = [200, 400, 800, 1200, 1600] as const;

/** Both sides round alike, so one picture has few addresses and caches well. */
export function nearestPictureWidth(wanted: number): number {
  return PICTURE_WIDTHS.reduce((best, width) =>
    Math.abs(width - wanted) <= Math.abs(best - wanted) ? width : best,
  );
}
