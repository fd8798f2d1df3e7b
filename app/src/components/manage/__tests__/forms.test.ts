import { flashSaleForm } from '../forms';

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

it('overlooks the hidden start time of a sale that starts now', () => {
  const typed = { salePriceCents: '9', startDay: '2027-07-01', endDay: '2027-07-02', endsAt: '9' };
  const read = (startsNow) => flashSaleForm.safeParse({ ...typed, startsAt: '', startsNow });
  expect(read(true).data).toEqual({ salePriceCents: 900, endsAt: '2027-07-02T06:00:00.000Z' });
  expect(read(false).error.issues).toMatchObject([{ path: ['startsAt'] }]);
});
