import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { lockNames, sendAhead, sqlState, together } from '..';
import { newDatabase, POSTGRES } from '../../__tests__/harness';

const DIVISION_BY_ZERO = '22012';
let database;
beforeAll(async () => void (database = await newDatabase()));
afterAll(async () => {
  await database.db.close();
  await database.drop?.();
});

const failing = (tx) => tx.execute(sql`select 1 / 0`).execute();
const sound = (tx) => tx.execute(sql`select 1`).execute();

// A deadlock is retried, and an outage answered as one, only if its own error comes out.
test.each(
  Object.entries({
    'is sent ahead': async (tx) => {
      sendAhead(tx, failing(tx));
      await sound(tx);
    },
    'is followed by one sent ahead': async (tx) => {
      const first = failing(tx);
      sendAhead(tx, sound(tx));
      await first;
    },
    'is named after one that followed it': async (tx) => {
      const first = failing(tx);
      await together(sound(tx), first);
    },
  }),
)('a failed statement that %s gives its own error', async (_how, work) => {
  expect(await database.db.transaction(work).catch(sqlState)).toBe(DIVISION_BY_ZERO);
});

test.runIf(POSTGRES)('a transaction waits out a lock that is held past one try', async () => {
  const { db } = database;
  let tries = 0;
  let waiter;
  await db.longTransaction(async (tx) => {
    await lockNames(tx, 'one thing');
    await new Promise((secondTry) => {
      waiter = db.transaction(async (other) => {
        if (++tries === 2) secondTry();
        await lockNames(other, 'one thing');
        return 'taken';
      });
    });
  });
  expect(await waiter).toBe('taken');
});

test.runIf(POSTGRES)('long work has no statement timeout, and the ordinary planner', async () => {
  const { db } = database;
  const settings = async (tx) => {
    const names = ['statement_timeout', 'lock_timeout', 'enable_seqscan'];
    const { rows } = await tx.execute(
      sql`select current_setting(name) as value from unnest(${sql.param(names)}::text[]) as name`,
    );
    return rows.map(({ value }) => value);
  };
  expect(await db.transaction(settings)).toEqual(['7s', '1s', 'off']);
  expect(await settings(db.sql)).toEqual(['7s', '0', 'on']);
  expect(await db.longTransaction(settings)).toEqual(['0', '0', 'on']);
});
