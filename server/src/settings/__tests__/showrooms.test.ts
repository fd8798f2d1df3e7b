import { expect, it } from 'vitest';
import { useShop } from '../../__tests__/harness';

const shop = useShop();

it('reads hours as people give them, and keeps the days that a change leaves out', async () => {
  const [{ id, hours }] = (await shop.staff.get('/staff/showrooms')).items;
  const path = `/staff/showrooms/${id}`;
  await shop.staff.patch(path, { dayHours: { fri: [{ open: '9', close: '5' }] } });
  expect((await shop.staff.patch(path, { dayHours: { sat: [] } })).hours).toEqual({
    ...hours,
    fri: [{ open: '09:00', close: '17:00' }],
    sat: [],
  });
  const allNight = await shop.staff.call('PATCH', path, {
    hours: { sun: [{ open: '09:00', close: '05:00' }] },
  });
  expect(allNight.body.error.details.fields).toHaveProperty(['hours.sun']);
  expect((await shop.staff.patch(path, { hours: { mon: [] } })).hours).toEqual({ mon: [] });
});
