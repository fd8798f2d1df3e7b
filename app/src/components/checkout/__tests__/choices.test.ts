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

const typed = (address) => ({ typed: { address } });

test.each([
  ['a newcomer picks up', {}, {}, { showroom: { id: 'damascus' }, paymentMethod: 'ersal' }],
  ['the default address leads', {}, { addresses: [work, home] }, { saved: home }],
  ['a chosen address stays', { addressId: 'work' }, { addresses: [work, home] }, { saved: work }],
  ['an address out of reach is passed over', {}, { addresses: [farm] }, { fulfilment: 'pickup' }],
  ['a new address is typed', { addressId: null }, { addresses: [home] }, { typesAddress: true }],
  [
    'a typed address outranks a saved one',
    { fulfilment: 'delivery', ...typed({ governorateId: 'homs', city: 'Homs' }) },
    { addresses: [home] },
    { typesAddress: true, governorate: { id: 'homs' } },
  ],
  [
    'pickup sends no address',
    { fulfilment: 'pickup', addressId: 'home' },
    { addresses: [home] },
    { saved: undefined },
  ],
  ['no showroom, no pickup', {}, { showrooms: [] }, { typesAddress: true }],
])('%s', (_, draft, shop, expected) => {
  expect(choicesOf(draft, { ...offered, ...shop })).toMatchObject({ ...expected, withdrawn: [] });
});

test.each([
  ['pickup', { fulfilment: 'pickup' }, { showrooms: [] }],
  ['delivery', { fulfilment: 'delivery' }, { governorates: [] }],
  ['method', { paymentMethod: 'sham_cash' }, {}],
  ['showroom', { showroomId: 'hama' }, {}],
  ['address', { fulfilment: 'delivery', addressId: 'work' }, { addresses: [home] }],
  ['governorate', { fulfilment: 'delivery', addressId: 'farm' }, { addresses: [home, farm] }],
  ['governorate', { fulfilment: 'delivery', ...typed({ governorateId: 'raqqa' }) }, {}],
])('a withdrawn %s is not replaced', (withdrawn, draft, shop) => {
  expect(choicesOf(draft, { ...offered, ...shop }).withdrawn).toEqual([withdrawn]);
});
