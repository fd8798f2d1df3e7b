import AsyncStorage from '@react-native-async-storage/async-storage';

import { currentLanguage, setLanguage } from '@/i18n/language';
import { queryClient } from '@/services/queryClient';

import { deviceStore } from '../deviceStore';
import { endSession, startSession } from '../session';

afterEach(() => queryClient.clear());

test('signing out leaves only the language and public pages', async () => {
  const useAnyStore = deviceStore({ note: '' }, { name: 'any-store' });
  startSession({ token: 'secret', user: { id: 'someone' } });
  setLanguage('en');
  useAnyStore.setState({ note: 'private', added: 'private' });
  await AsyncStorage.setItem('store-of-an-unopened-screen', 'private');
  const pages = [['shop'], ['catalogue', 'listing', { department: 'rugs' }]];
  const personal = [
    ['orders'],
    ['catalogue', 'listing', { q: 'private' }],
    ['catalogue', 'reviews', 'product', 'account'],
  ];
  for (const key of [...pages, ...personal]) queryClient.setQueryData(key, 'answer');

  endSession();
  await new Promise(setImmediate);

  expect(useAnyStore.getState()).toEqual({ note: '' });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('private');
  expect([currentLanguage(), await AsyncStorage.getItem('language')]).toEqual([
    'en',
    expect.stringContaining('"en"'),
  ]);
  const answered = queryClient.getQueriesData({}).filter(([, data]) => data);
  expect(answered.map(([key]) => key)).toEqual(pages);
});
