import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const COMMAND = fileURLToPath(new URL('../../bin/showroom.js', import.meta.url));
const movableClock = new URL('./movable-clock.js', import.meta.url).href;

export interface ServerOptions {
  /** The command line, without `--port`. */
  args?: string[];
  env?: Record<string, string>;
}

/** The real `showroom` command in a child process, on a free port. */
export class ShopServer {
  url = '';
  private child?: ChildProcess;
  private aheadMs = 0;

  constructor(private readonly options: ServerOptions = {}) {}

  async start(): Promise<void> {
    const { args = ['demo', '--memory'], env } = this.options;
    // A restart keeps the port, so that open pages and their storage stay valid.
    const port = this.url ? new URL(this.url).port : '0';
    const { DATABASE_URL, ...inherited } = process.env;
    const child = spawn(
      process.execPath,
      ['--import', movableClock, COMMAND, ...args, '--port', port],
      {
        env: { ...inherited, TRUST_PROXY: '1', CLOCK_AHEAD_MS: String(this.aheadMs), ...env },
        stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
      },
    );
    this.child = child;
    this.url = await printedAddress(child);
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    const { child } = this;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  async restart(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    await this.stop(signal);
    await this.start();
  }

  now(): number {
    return Date.now() + this.aheadMs;
  }

  async advanceClock({ hours = 0, minutes = 0, seconds = 0 }): Promise<void> {
    if (!this.child) throw new Error('The server has not started.');
    this.aheadMs += ((hours * 60 + minutes) * 60 + seconds) * 1000;
    this.child.send({ aheadMs: this.aheadMs });
    await once(this.child, 'message');
  }
}

function printedAddress(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    let address: string | undefined;
    const read = (chunk: Buffer) => {
      if (address) return;
      output += chunk.toString();
      address = /(http:\/\/[\w.]+:\d+)\D/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    child.once('error', reject);
    child.once('exit', (code, signal) =>
      reject(new Error(`The server exited with ${code ?? signal}:\n${output}`)),
    );
  });
}
