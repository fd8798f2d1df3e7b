import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect } from 'vitest';
import { clientOf, OWNER_PHONE, signInAt } from '../../src/__tests__/client';
import { counterOf, furnish } from '../../src/__tests__/realShop';
import { launch, newFolder } from './processes';

const COMMAND = fileURLToPath(new URL('../../../bin/showroom.js', import.meta.url));
const MOVABLE_CLOCK = new URL('../../../e2e/support/movable-clock.js', import.meta.url).href;

/** Settings come from the test alone, never from the shell that runs it. */
function start(args, env, cwd = newFolder()) {
  return launch(process.execPath, ['--import', MOVABLE_CLOCK, COMMAND, ...args], {
    cwd,
    env: { TRUST_PROXY: '1', CLOCK_AHEAD_MS: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
}

/** Runs a command to its end. */
export async function showroom(args, env = {}, cwd?) {
  const program = start(args, env, cwd);
  return { code: await program.ended, output: program.output };
}

/** Starts `demo` or `serve` on a free port and waits until it is open. */
export async function startServer(args, env = {}, cwd?) {
  const program = start([...args, '--port', '0'], env, cwd);
  const [, url] = await program.printed(/open at (\S+)\n/);
  return Object.assign(program, {
    url,
    anyone: clientOf(url),
    async setClockAhead(aheadMs) {
      program.child.send({ aheadMs });
      await once(program.child, 'message');
    },
  });
}

export const demoCounter = async ({ url }) => counterOf(url, await signInAt(url, OWNER_PHONE));

/** The commands of one real shop: an empty database and a media folder of its own. */
export async function realShop(cluster, smsUrl) {
  const data = newFolder();
  const env = { DATABASE_URL: await cluster.newDatabase(), SMS_URL: smsUrl };
  const shop = {
    data,
    env,
    run: (...args) => showroom([...args, '--data', data], env),
    serve: (more?) => startServer(['serve', '--data', data], { ...env, ...more }),
    /** Serves it with an owner, a showroom, an account to pay and a rug. */
    async open(codeFor) {
      const [server] = await Promise.all([
        shop.serve(),
        shop.run('staff', 'add', OWNER_PHONE, '--owner'),
      ]);
      return { server, counter: await furnish(server.url, codeFor) };
    },
  };
  return shop;
}

/** The same staff member, at another server. */
export const counterAt = ({ url }, { staff }) => counterOf(url, clientOf(url, staff.headers));

export const succeeded = (words) => ({ code: 0, output: expect.stringMatching(words) });
export const refused = (words) => ({ code: 1, output: expect.stringMatching(words) });
