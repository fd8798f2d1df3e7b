import { groupDays } from '../weekHours';

test('joins neighbouring days from Saturday, keeping split shifts and closed days apart', () => {
  const day = [{ open: '09:00', close: '21:00' }];
  const split = [
    { open: '09:00', close: '14:00' },
    { open: '17:00', close: '01:00' },
  ];
  expect(groupDays({ sat: day, sun: day, mon: day, wed: day, thu: split, fri: [] })).toEqual([
    { first: 'sat', last: 'mon', shifts: ['09:00–21:00'] },
    { first: 'tue', last: 'tue', shifts: [] },
    { first: 'wed', last: 'wed', shifts: ['09:00–21:00'] },
    { first: 'thu', last: 'thu', shifts: ['09:00–14:00', '17:00–01:00'] },
    { first: 'fri', last: 'fri', shifts: [] },
  ]);
});
