import { expect, test } from 'vitest';
import { reference } from '../api/fields';
import { nextCheckAt } from '../paying';
import { damascusInstant } from '../time';

test.each([
  ['184627893 184627894', 'twoReferences'],
  ['١٨٤٦٢٧٨٩٣\n١٨٤٦٢٧٨٩٤', 'twoReferences'],
  ['TX-184627 و TX-184628', 'twoReferences'],
  ['184627893/184627894', 'twoReferences'],
  ['1234,5678', 'twoReferences'],
  ['1234، 5678', 'twoReferences'],
  ['12!4', 'reference'],
  ['1846 2789 3184 6278', '1846278931846278'],
  ['REF 184627893', 'REF184627893'],
  ['1234567 12345678', '123456712345678'],
  ['550e8400-e29b-41d4-a716-446655440000', '550E8400E29B41D4A716446655440000'],
])('the reference %j reads as %s', (typed, expected) => {
  const { data, error } = reference.safeParse(typed);
  expect(data ?? error.issues.map(({ message }) => message).join()).toBe(expected);
});

test('a proof is checked now, or when the first showroom next opens', () => {
  const hours = [
    {
      wed: [
        { open: '09:00', close: '14:00' },
        { open: '16:00', close: '01:00' },
      ],
    },
    { sat: [{ open: '10:00', close: '18:00' }] },
  ];
  const at = (day, time) => damascusInstant(`2027-01-${day}`, time);
  expect(nextCheckAt(hours, at('07', '00:30'))).toBe(at('07', '00:30'));
  expect(nextCheckAt(hours, at('06', '14:00'))).toBe(at('06', '16:00'));
  expect(nextCheckAt(hours, at('07', '01:00'))).toBe(at('09', '10:00'));
  expect(nextCheckAt(hours.slice(1), at('09', '18:00'))).toBe(at('16', '10:00'));
  expect(nextCheckAt([{}], at('06', '12:00'))).toBeNull();
});
