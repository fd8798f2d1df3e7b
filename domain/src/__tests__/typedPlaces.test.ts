import { expect, it } from 'vitest';
import { parseMapPlace } from '../mapPlace';
import { parseShifts, shiftsText } from '../typedHours';

it.each([
  ['9-5', '09:00-17:00'],
  ['9:30 - 5:30', '09:30-17:30'],
  ['10-10', '10:00-22:00'],
  ['9-12', '09:00-12:00'],
  ['12-8', '12:00-20:00'],
  ['4-12', '16:00-00:00'],
  ['9-2, 4-9', '09:00-14:00, 16:00-21:00'],
  ['9-1، 7-11', '09:00-13:00, 19:00-23:00'],
  ['16:00-21:00, 10:00-14:00', '16:00-21:00, 10:00-14:00'],
  ['من ١٠ صباحاً إلى ٩ مساءً', '10:00-21:00'],
  ['9am to 5 PM', '09:00-17:00'],
  ['٩-١٤، 16.30 – 24', '09:00-14:00, 16:30-00:00'],
  ['20-2', '20:00-02:00'],
  ['10:00-02:00', '10:00-02:00'],
  ['00:00-00:00', '00:00-00:00'],
  ['مغلق', ''],
  [' ', ''],
])('reads the hours %s as %s, and those as themselves', (typed, hours) => {
  expect(shiftsText(parseShifts(typed))).toBe(hours);
  expect(shiftsText(parseShifts(hours))).toBe(hours);
});

it.each(['9', '9-25', '9-12-14', '09:00-05:00', '4 م - 12 م', 'طوال اليوم'])(
  'does not guess at %s',
  (typed) => {
    expect(parseShifts(typed)).toBeNull();
  },
);

it.each([
  '33.5138, 36.2765',
  '(33.5138°,36.2765°)',
  '33.5138° N, 36.2765° E',
  '٣٣٫٥١٣٨، ٣٦٫٢٧٦٥',
  `33°30'49.68"N 36°16'35.4"E`,
  'geo:33.5138,36.2765',
  'https://maps.example/place/@33.5138,36.2765,17z',
  'https://maps.example/place/Shop/@33.49,36.21,13z/data=!4m6!3m5!8m2!3d33.5138!4d36.2765!16s',
  'https://maps.example/?sll=30.1,31.2&q=33.5138%2C+36.2765',
  'https://maps.example/#map=17/33.5138/36.2765',
])('reads the place in %s', (typed) => {
  expect(parseMapPlace(typed)).toEqual({ lat: 33.5138, lng: 36.2765 });
});

it.each(['', 'المزة', '33.5138', '133.5, 36.2', 'https://maps.example/Ab3xYz'])(
  'finds no place in "%s"',
  (typed) => {
    expect(parseMapPlace(typed)).toBeNull();
  },
);
