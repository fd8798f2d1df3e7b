import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@showroom/domain/time';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { logFailure } from '../log';
import { shippedPath } from '../paths';
import { CommandRefusal } from '../refusal';
import { ChangeFeed } from './changes';
import type { Database, Sql, Transact } from './database';
import { DatabaseDown, DEADLOCK, LOCK_TIMEOUT, sqlState } from './failures';
import { BEGIN_BRIEF, connectionTo, DROP_WHEN_SILENT, ignore, openPools, SILENCE } from './pools';
import { ChangeRelay } from './relay';
import { drizzleOptions } from './schema';
import { runWork, sendAhead } from './transaction';

const DEADLOCK_TRIES = 3;
const LOCK_PATIENCE = 5 * SECOND;

function down(cause: unknown): never {
  throw sqlState(cause) ? cause : new DatabaseDown('The database cannot be reached', { cause });
}

async function migrateOnce(connection: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(connection).on('error', ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new CommandRefusal(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
    if (rows[0]?.server_encoding !== 'UTF8') {
      throw new CommandRefusal('The database must be UTF8: createdb -E UTF8 -T template0 NAME');
    }
    await client.query(`${DROP_WHEN_SILENT}; set idle_session_timeout = ${SILENCE}`);
    // Held until this connection ends, so servers that start together migrate in turn.
    await client.query(`select pg_advisory_lock(hashtext('showroom migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: shippedPath('server/migrations') });
  } finally {
    await client.end();
  }
}

/** Most of a long wait for a lock is spent here, with no connection held. */
async function insist<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const giveUpAt = performance.now() + LOCK_PATIENCE;
  for (let deadlocks = 0; ;) {
    try {
      return await attempt();
    } catch (error) {
      const state = sqlState(error);
      if (state === LOCK_TIMEOUT && performance.now() < giveUpAt)
        await sleep(Math.random() * SECOND);
      else if (state !== DEADLOCK || ++deadlocks === DEADLOCK_TRIES) throw error;
    }
  }
}

export async function openPostgres(url: string): Promise<Database> {
  const connection = connectionTo(url);
  await migrateOnce(connection);

  const pools = openPools(connection);
  const feed = new ChangeFeed(logFailure);
  const relay = new ChangeRelay(connection, feed);
  await relay.listen();

  // One handle for each connection, so that its prepared statements are built once.
  const handles = new WeakMap<pg.PoolClient, Sql>();

  async function commit<Result>(pool: pg.Pool, work: (tx: Sql) => Promise<Result>) {
    const isLong = pool === pools.long;
    const client = await pool.connect().catch(down);
    const tx = handles.get(client) ?? drizzle(client, drizzleOptions);
    handles.set(client, tx);
    // Long work may be busy with files; only a frozen process may look silent to the database.
    const pulse = isLong
      ? setInterval(() => client.query('').catch(ignore), SILENCE / 5)
      : undefined;
    let broken = false;
    try {
      const outcome = await runWork(tx, async () => {
        sendAhead(tx, client.query(isLong ? 'begin' : BEGIN_BRIEF).catch(down));
        return work(tx);
      });
      await client.query(`${relay.statementsFor(outcome.changes)}commit`).catch((error) => {
        relay.hearUnconfirmed(outcome.changes);
        down(error);
      });
      return outcome;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      clearInterval(pulse);
      client.release(broken);
    }
  }

  const transactOn =
    (pool: pg.Pool): Transact =>
    async (work) => {
      const { result, changes } = await insist(() => commit(pool, work));
      await feed.deliver(changes);
      return result;
    };

  // Outside a transaction, `query` is all that drizzle calls.
  const eitherPool = {
    query: (statement: pg.QueryConfig, values: unknown[]) =>
      (statement.name ? pools.prepared : pools.plain).query(statement, values),
  } as pg.Pool;

  return {
    sql: drizzle({ client: eitherPool, ...drizzleOptions }),
    changes: feed,
    transaction: transactOn(pools.prepared),
    longTransaction: transactOn(pools.long),
    async close() {
      await relay.close();
      await Promise.all(Object.values(pools).map((pool) => pool.end()));
    },
  };
}
