import { takeNews, useSeenNotices } from '../seenNotices';
import { endSession, startSession } from '../session';

const page = (...ids) => ids.map((id) => ({ id, kind: 'order', byBuyer: id.startsWith('own') }));
const newsIn = (...ids) => takeNews(page(...ids)).map(({ id }) => id);

test('each notification is news once, and neither history nor what the buyer did is', () => {
  expect(newsIn('old')).toEqual([]);
  expect(newsIn('b', 'own', 'a', 'old')).toEqual(['a', 'b']);
  expect(newsIn('b', 'own', 'a', 'old')).toEqual([]);
  expect(useSeenNotices.getState().unreadIds).toEqual(['a', 'b']);

  startSession({ token: 'token', user: { id: 'me' } });
  expect(newsIn('b', 'last year')).toEqual([]);
  expect(newsIn('c', 'b', 'last year')).toEqual(['c']);

  endSession();
  expect(useSeenNotices.getState().unreadIds).toEqual([]);
});
