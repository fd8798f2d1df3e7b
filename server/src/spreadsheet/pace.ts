import { setImmediate } from 'node:timers/promises';

/** Told how much of a job is done, from 0 to 1. */
export type Progress = (done: number) => void;

/** The progress of one stretch of a larger job. */
export const stretch =
  (progress: Progress | undefined, from: number, to: number): Progress =>
  (done) =>
    progress?.(from + (to - from) * done);

export const BATCH = 500;

/** Lets waiting requests run between the parts of a long job. */
export async function* inParts<Part>(
  whole: { length: number; slice(start: number, end: number): Part },
  progress?: Progress,
  size = BATCH,
): AsyncGenerator<Part> {
  for (let start = 0; start < whole.length; start += size) {
    yield whole.slice(start, start + size);
    progress?.(Math.min(1, (start + size) / whole.length));
    await setImmediate();
  }
}
