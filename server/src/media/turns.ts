/**
 * Pictures are decoded two at a time. That bounds memory, and leaves the other two of Node's worker
 * threads to read files for everyone else.
 */
import PQueue from 'p-queue';
import { Refusal } from '../refusal';

/** A progressive or interlaced picture is held whole while it is read, at up to 8 bytes a pixel. */
const LARGE_PIXELS = 8_000_000;
const RETRY_SECONDS = 5;

/** How many may be waiting before one more of the kind is refused. An upload waits with its bytes. */
const LONGEST_QUEUE = { upload: 24, largeUpload: 4, resize: 200 };

const decoding = new PQueue({ concurrency: 2 });
const large = new PQueue({ concurrency: 1 });

export function tooBusy(): Refusal {
  return new Refusal('unavailable', 'The shop is busy with other pictures; try again', {
    retryAfterSeconds: RETRY_SECONDS,
  });
}

function join<Result>(queue: PQueue, longest: number, work: () => Promise<Result>, priority = 0) {
  if (queue.sizeBy({ priority }) >= longest) return Promise.reject(tooBusy());
  return queue.add(work, { priority, throwOnTimeout: true });
}

/** A `patient` one, such as an import's, is never refused. */
export function encodeInTurn<Result>(
  { pixels, patient }: { pixels: number; patient: boolean },
  work: () => Promise<Result>,
): Promise<Result> {
  if (pixels <= LARGE_PIXELS)
    return join(decoding, patient ? Infinity : LONGEST_QUEUE.upload, work);
  const inTurn = () => join(decoding, Infinity, work);
  return join(large, patient ? Infinity : LONGEST_QUEUE.largeUpload, inTurn);
}

/** Ahead of uploads: a page is waiting for it. */
export const resizeInTurn = <Result>(work: () => Promise<Result>) =>
  join(decoding, LONGEST_QUEUE.resize, work, 1);
