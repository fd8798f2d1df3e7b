import type { Point } from './zoom';

export interface DesktopInput {
  /** Returns whether the key meant something. */
  onKey: (key: string) => boolean;
  onWheel: (factor: number, at: Point) => void;
}

/** Keys and the wheel, which only a browser has. */
export const useDesktopInput: (input: DesktopInput) => void = () => undefined;
