import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendAhead, sqlState, together } from '..';
import { newDatabase } from '../../__tests__/harness';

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
