const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

async function launch(stored) {
  jest.resetModules();
  await jest.requireMock('@react-native-async-storage/async-storage').multiSet(stored);
  mockKeychain.set('session', 'of an earlier run');
  return jest.requireActual('../secureStorage').secureStorage;
}

test('an iPhone forgets the secrets of an app that was deleted, and keeps new ones', async () => {
  const storage = await launch([]);
  expect(await storage.getItem('session')).toBeNull();
  expect(mockKeychain.has('session')).toBe(false);
  await storage.setItem('session', 'new');
  expect(await storage.getItem('session')).toBe('new');
});

test('an update keeps them', async () => {
  const storage = await launch([['queries', '{}']]);
  expect(await storage.getItem('session')).toBe('of an earlier run');
});
