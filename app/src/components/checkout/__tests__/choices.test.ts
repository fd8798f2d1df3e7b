import { choicesOf } from '../choices';

const offered = {
  paymentMethods: ['ersal', 'bank_alsham'],
  showrooms: [{ id: 'damascus' }, { id: 'aleppo' }],
  governorates: [{ id: 'homs' }],
  addresses: [],
};
const home = { id: 'home', governorateId: 'homs', isDefault: true };
const work = { id: 'work', governorateId: 'homs', isDefault: false };
const farm = { id: 'farm', governorateId: 'raqqa', isDefault: true };

test.each([
  ['a newcomer picks up', {}, {}, { showroomId: 'damascus', paymentMethod: 'ersal' }],
  ['the default address leads', {}, { addresses: [work, home] }, { addressId: 'home' }],
  [
    'a chosen address stays',
    { addressId: 'work' },
    { addresses: [work, home] },
    { addressId: 'work' },
  ],
  ['an address out of reach is passed over', {}, { addresses: [farm] }, { fulfilment: 'pickup' }],
  ['a new address is typed', { addressId: null }, { addresses: [home] }, { typesAddress: true }],
  [
    'pickup sends no address',
    { fulfilment: 'pickup' },
    { addresses: [home] },
    { addressId: undefined },
  ],
  ['no showroom, no pickup', { fulfilment: 'pickup' }, { showrooms: [] }, { typesAddress: true }],
  [
    'no governorate, no delivery',
    { fulfilment: 'delivery' },
    { governorates: [] },
    { fulfilment: 'pickup' },
  ],
  [
    'a withdrawn method is replaced',
    { paymentMethod: 'sham_cash' },
    {},
    { paymentMethod: 'ersal' },
  ],
  ['a closed showroom is replaced', { showroomId: 'hama' }, {}, { showroomId: 'damascus' }],
])('%s', (_, draft, shop, expected) => {
  expect(choicesOf(draft, { ...offered, ...shop })).toMatchObject(expected);
});
