import { HOUR, MINUTE, SECOND } from '@showroom/domain/time';
import { dateFormats, formatCountdown } from '../dates';
import { money, phoneText } from '../format';
import { keepSizesInOrder } from '../ltr';

it.each([
  [47 * HOUR + 59 * MINUTE + 7 * SECOND, '47:59:07'],
  [1000 * HOUR, '1000:00:00'],
  [1, '00:00:01'],
  [0, '00:00:00'],
  [-5 * SECOND, '00:00:00'],
])('counts %d ms down as %s', (ms, text) => {
  expect(formatCountdown(ms)).toBe(text);
});

it('dates by the clock in Damascus, with Syrian months and Western digits', () => {
  const lateEvening = '2027-01-05T21:30:00Z';
  expect(dateFormats('ar').dateTime(lateEvening)).toBe('6 كانون الثاني 2027، 12:30\u00a0ص');
  expect(dateFormats('en').dateTime(lateEvening)).toBe('6 January 2027, 12:30\u00a0AM');
  expect(dateFormats('ar').weekday(5)).toBe('الجمعة');
});

it('isolates the values that Arabic text would reorder', () => {
  expect(money(125000)).toBe('\u2066$1,250.00\u2069');
  expect(phoneText('+963933123456')).toBe('\u20660933 123 456\u2069');
  expect(keepSizesInOrder('140/190/240x90 cm')).toBe('\u2066140/190/240x90 cm\u2069');
  expect(keepSizesInOrder('سرير 120*190 cm مع 2 درج')).toBe('سرير \u2066120*190 cm\u2069 مع 2 درج');
  expect(keepSizesInOrder('مزدوج 160×200')).toBe('مزدوج \u2066160×200\u2069');
});
