/**
 * A backup brings back whoever was staff when it was taken. So the data folder, which can outlive
 * its database, keeps the present role of everyone who has been staff, a line for each account.
 */
import type { Sql } from '../database';
import type { FileStore, Storage } from '../storage';
import { isMember, users } from './tables';
import { setRole } from './users';

const FILE = 'staff-roles.txt';

async function storedRoles(db: Sql) {
  const rows = await db.select().from(users).where(isMember).orderBy(users.id);
  return rows.map(({ id, owner }) => [id, owner ? 'owner' : 'staff'] as const);
}

async function recordedRoles(files: FileStore) {
  const lines = String((await files.read(FILE)) ?? '').matchAll(/^(\S+) (\w+)/gm);
  return new Map([...lines].map(([, id, role]) => [id, role]));
}

const lastRecorded = new WeakMap<FileStore, string>();

/** As timed work, it sees a change from the app, from the command and from a deleted account alike. */
export async function recordRoles({ db, files }: Storage): Promise<void> {
  const present = await storedRoles(db.sql);
  if (present.join() === lastRecorded.get(files)) return;
  const former = [...(await recordedRoles(files)).keys()].map((id) => [id, 'customer'] as const);
  const lines = [...new Map<unknown, string>([...former, ...present])].map(
    ([id, role]) => `${id} ${role}\n`,
  );
  if (lines.length > 0) await files.write(FILE, Buffer.from(lines.join('')));
  await files.flush();
  lastRecorded.set(files, present.join());
}

/** For a restored database. The record only takes rights away, and never gives any. */
export async function withdrawLostRoles(tx: Sql, files: FileStore): Promise<void> {
  const recorded = await recordedRoles(files);
  for (const [id] of await storedRoles(tx)) {
    const role = recorded.get(id);
    if (role === 'customer' || role === 'staff') await setRole(tx, id, role);
  }
}
