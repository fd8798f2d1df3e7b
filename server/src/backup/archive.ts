import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { CommandRefusal } from '../refusal';

export type AddPart = (name: string, content: Buffer | string) => Promise<void>;

const OWNER_ONLY = 0o600;

/** A part is one picture or one batch of rows, and is the most that is ever in memory. */
const LARGEST_PART = 256 * 1024 * 1024;

/** Writes a gzipped tar that is on the disk when this resolves. Gzip's checksum covers all of it. */
export async function writeArchive<Result>(
  path: string,
  fill: (add: AddPart) => Promise<Result>,
): Promise<Result> {
  const pack = tar.pack();
  const file = createWriteStream(path, { mode: OWNER_ONLY, flush: true });
  // Most of the bytes are pictures, which a higher level would not shrink.
  const written = pipeline(pack, createGzip({ level: 1 }), file);
  const add: AddPart = (name, content) =>
    new Promise((resolve, reject) => {
      const done = (error?: Error | null) => (error ? written.catch(reject) : resolve());
      if (pack.destroying) written.catch(reject);
      else pack.entry({ name, mode: OWNER_ONLY }, content, done).on('error', done);
    });
  const filled = fill(add).then(
    (result) => (pack.finalize(), result),
    (error: Error) => (pack.destroy(error), Promise.reject(error)),
  );
  await Promise.allSettled([filled, written]);
  await written;
  return filled;
}

export function notABackup(path: string): CommandRefusal {
  return new CommandRefusal(`${path} is damaged, or is not a showroom backup.`);
}

/** The parts in order. Damage may show only after the last, so trust none before the end. */
export async function* readArchive(path: string) {
  const extract = tar.extract();
  const read = pipeline(createReadStream(path), createGunzip(), extract);
  // Its failure is met below, unless the reader leaves early.
  read.catch(() => undefined);
  try {
    for await (const part of extract) {
      const { name, size = 0 } = part.header;
      if (size > LARGEST_PART) throw notABackup(path);
      yield { name, content: await buffer(part) };
    }
    await read;
  } catch (error) {
    throw error instanceof Error && 'syscall' in error ? error : notABackup(path);
  }
}
