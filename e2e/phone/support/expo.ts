import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP = fileURLToPath(new URL('../../../app/', import.meta.url));
const cli = createRequire(APP).resolve('expo/bin/cli');

/** Runs Expo's command, with no call to Expo's servers. Resolves to all that it printed. */
export async function expo(args, cwd = APP) {
  const { NODE_ENV, ...inherited } = process.env;
  const env = { ...inherited, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  const run = promisify(execFile);
  const { stdout, stderr } = await run(process.execPath, [cli, ...args], { cwd, env });
  return stdout + stderr;
}

export async function inTemporaryFolder(work) {
  const folder = await mkdtemp(path.join(tmpdir(), 'showroom-phone-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** A release bundle, as Hermes bytecode unless the flags say otherwise. */
export const exportBundle = (platform, ...flags) =>
  inTemporaryFolder(async (folder) => {
    await expo(['export', '--platform', platform, '--output-dir', folder, ...flags]);
    const scripts = path.join(folder, '_expo/static/js', platform);
    const [bundle] = await readdir(scripts);
    return readFile(path.join(scripts, bundle));
  });
