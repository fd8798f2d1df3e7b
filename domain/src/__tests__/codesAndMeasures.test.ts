import { expect, it } from 'vitest';
import { comparableCode, suggestSkus } from '../codes';
import { parseCentimetres, parseCount } from '../measures';

it('takes a code for one code whatever its case or digits', () => {
  expect(comparableCode('\u200fsof-٠١ ')).toBe(comparableCode('SOF-01'));
});

it('suggests SKUs that are free', () => {
  expect(suggestSkus('SOF', [], 2)).toEqual(['SOF-01', 'SOF-02']);
  expect(suggestSkus('SOF', ['sof-07', 'OTHER'], 1)).toEqual(['SOF-08']);
});

it.each([
  ['160', 160],
  ['١٦٠ سم', 160],
  ['160cm', 160],
  ['3 م', 300],
  ['2.35 M', 235],
  ['١٫٦ متر', 160],
  ['1600 مم', 160],
])('reads %s as %i cm', (typed, value) => {
  expect(parseCentimetres(typed)).toEqual({ value });
});

it('reads a count with its word', () => {
  expect(parseCount('٥ قطع')).toEqual({ value: 5 });
});

it('does not guess at other measures', () => {
  for (const typed of ['60 in', '140/190', '45.5', '$160', 'سم']) {
    expect(parseCentimetres(typed)).toEqual({ problem: 'notWhole' });
  }
  expect(parseCount('1.600')).toEqual({ problem: 'ambiguous' });
});
