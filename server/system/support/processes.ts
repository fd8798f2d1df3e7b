import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, vi } from 'vitest';

const running = new Set();
const scratch = mkdtempSync(join(tmpdir(), 'showroom-system-'));

// Registered first, so it runs after the hooks of the file that imports this.
afterAll(async () => {
  await Promise.all([...running].map((program) => program.stop('SIGKILL')));
  rmSync(scratch, { recursive: true });
});

export const newFolder = () => mkdtempSync(join(scratch, 'folder-'));

export const until = (check) => vi.waitUntil(check, { timeout: 120_000, interval: 50 });

export async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a program that ends with the test file at the latest. `output` is both of its streams. */
export function launch(command, args, options = {}) {
  const child = spawn(command, args, { cwd: scratch, ...options });
  const program = {
    child,
    output: '',
    /** Its exit code, or the signal that ended it. */
    ended: once(child, 'close')
      .then(([code, signal]) => code ?? signal)
      .finally(() => running.delete(program)),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return program.ended;
    },
    printed: (pattern) =>
      until(() => {
        const match = pattern.exec(program.output);
        if (match || running.has(program)) return match;
        throw new Error(`${command} ended before printing ${pattern}:\n${program.output}`);
      }),
  };
  running.add(program);
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (program.output += text));
  }
  return program;
}
