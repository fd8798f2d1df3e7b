import { serializeWithinLimit, STORED_CHARACTERS } from '../queryStorage';

const query = (queryKey, dataUpdatedAt, state = {}) => ({
  queryKey,
  state: { data: 'x'.repeat(STORED_CHARACTERS * 0.3), dataUpdatedAt, ...state },
});
const stored = (...queries) =>
  JSON.parse(serializeWithinLimit({ clientState: { queries } })).clientState.queries;

test('when room runs out, old catalogue pages go before any order', () => {
  const pages = [2, 4, 3].map((at) => query(['catalogue', at], at));
  expect(stored(...pages, query(['orders'], 1)).map(({ queryKey }) => queryKey)).toEqual([
    ['orders'],
    ['catalogue', 4],
    ['catalogue', 3],
  ]);
});

test('an answer outlives a refetch that failed', () => {
  const [{ state }] = stored(query(['orders'], 1, { data: 'A-1', status: 'error', error: {} }));
  expect(state).toMatchObject({ data: 'A-1', status: 'success', error: null });
});
