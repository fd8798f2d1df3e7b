import { expect, test } from 'vitest';
import { isOpenAt } from '../hours';
import { parseMobile } from '../phone';
import { damascusInstant } from '../time';
import { parseOrderNumber, parseReference } from '../typed';

test.each([
  '0933 123 456',
  '933123456',
  '00963933123456',
  '963933123456',
  '+963 0933 123 456',
  '(0933) 123-456',
  '٠٩٣٣١٢٣٤٥٦',
  '۰۹۳۳۱۲۳۴۵۶',
  '\u202a+963 933 123 456\u202c\u200f',
])('%s is +963933123456', (typed) => expect(parseMobile(typed)).toBe('+963933123456'));

test('a prefix that the library does not know is still a mobile', () => {
  expect(parseMobile('0900000001')).toBe('+963900000001');
});

test.each(['', '011 2233445', '093312345', '09331234567', '+961933123456', 'call 0933123456'])(
  '"%s" is not a Syrian mobile',
  (typed) => expect(parseMobile(typed)).toBeNull(),
);

test('references and order numbers have one spelling', () => {
  expect(parseReference(' #tx-١٢٣ 45 ')).toBe('TX12345');
  expect(['abc', 'A'.repeat(41), 'TX/123', 'حوالة'].map(parseReference)).toEqual([
    null,
    null,
    null,
    null,
  ]);
  expect(['a240517', 'A-٢٤٠٥١٧', 'A – 240 517'].map(parseOrderNumber)).toEqual(
    Array(3).fill('A-240517'),
  );
  expect(parseOrderNumber('240517')).toBeNull();
});

const hours = {
  wed: [
    { open: '09:00', close: '14:00' },
    { open: '16:00', close: '21:00' },
  ],
  thu: [{ open: '18:00', close: '01:00' }],
};

test.each([
  ['2027-01-06', '08:59', false],
  ['2027-01-06', '09:00', true],
  ['2027-01-06', '14:00', false],
  ['2027-01-06', '20:59', true],
  ['2027-01-07', '00:30', false],
  ['2027-01-07', '23:59', true],
  ['2027-01-08', '00:59', true],
  ['2027-01-08', '01:00', false],
  ['2027-01-08', '19:00', false],
])('on %s at %s in Damascus, open is %s', (day, time, open) => {
  expect(isOpenAt(hours, damascusInstant(day, time))).toBe(open);
});

test('Damascus is three hours ahead of UTC in winter too', () => {
  expect(damascusInstant('2027-01-06', '02:00')).toBe(Date.parse('2027-01-05T23:00:00Z'));
});
