import { flashSaleForm, parseLocation, parseShifts, shiftsText } from '../forms';

it.each([
  '33.5138, 36.2765',
  '(33.5138°,36.2765°)',
  '٣٣٫٥١٣٨، ٣٦٫٢٧٦٥',
  'https://maps.example/place/@33.5138,36.2765,17z',
])('reads the place in %s', (typed) => {
  expect(parseLocation(typed)).toEqual({ lat: 33.5138, lng: 36.2765 });
});

it.each(['', 'المزة', '33.5138', '133.5, 36.2'])('finds no place in "%s"', (typed) => {
  expect(parseLocation(typed)).toBeNull();
});

it('reads the shifts of a day', () => {
  expect(shiftsText(parseShifts('٩-١٤، 16.30 – 24'))).toBe('09:00-14:00, 16:30-00:00');
  expect(parseShifts(' ')).toEqual([]);
  for (const wrong of ['9', '9-25', '9-12-14', 'مغلق']) expect(parseShifts(wrong)).toBeNull();
});

it('takes the times of a sale as Damascus time', () => {
  const typed = {
    salePriceCents: '199',
    startsNow: false,
    startDay: '2027-07-01',
    startsAt: '1',
    endDay: '2027-07-02',
    endsAt: '24:00',
  };
  expect(flashSaleForm.parse(typed)).toEqual({
    salePriceCents: 19900,
    startsAt: '2027-06-30T22:00:00.000Z',
    endsAt: '2027-07-02T21:00:00.000Z',
  });
});
