import { expect, it } from 'vitest';
import { deskSearchOf, isFarFrom } from '../desk';

it.each([
  [5200, true],
  [25_999, true],
  [26_000, false],
  [104_000, false],
  [104_001, true],
])('%i cents against $520 due is far: %s', (cents, far) => {
  expect(isFarFrom(cents, 52_000)).toBe(far);
});

it.each([
  ['X-873487', ['x873487'], undefined],
  ['٨٧٣٤', ['8734'], 873_400],
  ['tx 123 45', ['tx12345'], undefined],
  ['520', [], 52_000],
  ['$1,250.50', [], 125_050],
  ['٥٢٠٫٠٠', [], 52_000],
  ['0933 123 456', ['963933123456'], undefined],
  ['00963 933 12', ['96393312'], undefined],
  ['أحمد  الخطيب', ['احمد', 'الخطيب'], undefined],
  ['على', ['علي'], undefined],
  ['a1', [], undefined],
  ['%_%_', [], undefined],
])('reads the search %s', (typed, parts, cents) => {
  expect(deskSearchOf(typed)).toEqual({ parts, cents });
});
