import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useShop } from '../../__tests__/harness';
import { shippedMigrations } from '../../database';
import { showrooms } from '../tables';

const shop = useShop();

/** What version 1 stored, and what was meant. */
const DAYS = [
  ['09:00-05:00', '09:00-17:00'],
  ['10:00-09:30', '10:00-21:30'],
  ['10:00-10:00', '10:00-22:00'],
  ['12:00-12:00', '12:00-00:00'],
  ['09:00-03:00', '09:00-15:00'],
  ['14:00-10:00', '14:00-22:00'],
  ['04:00-09:00', '16:00-21:00'],
  ['06:00-10:00', '18:00-22:00'],
  ['05:00-12:30', '17:00-00:30'],
  ['10:00-02:00, 04:00-09:00', '10:00-14:00, 16:00-21:00'],
  ['09:00-01:00, 07:00-10:00', '09:00-13:00, 19:00-22:00'],
  ...['', '00:00-00:00', '11:00-00:30', '18:00-02:00', '06:00-22:00', '09:00-12:00'].map(same),
  ...['09:00-14:00, 16:00-21:00', '16:00-21:00, 09:00-12:00', '09:00-14:00, 17:00-01:00'].map(same),
];

function same(day) {
  return [day, day];
}

const shiftsOf = (day) =>
  [...day.matchAll(/(\d\d:\d\d)-(\d\d:\d\d)/g)].map(([, open, close]) => ({ open, close }));

it('reads the hours that a released shop typed on the 12-hour clock', async () => {
  const [{ id, seq, ...place }] = await shop.db.sql.delete(showrooms).returning();
  const weekOf = (day) => ({ sun: shiftsOf(day), mon: shiftsOf(day), fri: [] });
  await shop.db.sql
    .insert(showrooms)
    .values(DAYS.map(([day]) => ({ ...place, hours: weekOf(day) })));
  const { statements } = shippedMigrations().find(({ name }) => name.endsWith('afternoon_hours'));
  for (const statement of statements) await shop.db.sql.execute(sql.raw(statement));

  const { items } = await shop.anyone.get('/showrooms');
  expect(items.map(({ hours }) => hours)).toEqual(DAYS.map(([, day]) => weekOf(day)));
});
