import type { Notification } from '@showroom/domain/api/notifications';

import { deviceStore } from './deviceStore';
import { currentUser } from './session';

interface SeenNotices {
  /** Whose notifications were last received: an account's id, `guest`, or nobody's yet. */
  reader: string | null;
  receivedIds: string[];
  unreadIds: string[];
}

const nothingSeen: SeenNotices = { reader: null, receivedIds: [], unreadIds: [] };

export const useSeenNotices = deviceStore(nothingSeen, { name: 'notices' });

/**
 * Records the newest page of notifications, and returns those worth announcing, oldest first.
 * A reader's first page is history, and what buyers did themselves is no news to them.
 */
export function takeNews(page: Notification[]): Notification[] {
  const seen = useSeenNotices.getState();
  const reader = currentUser()?.id ?? 'guest';
  const receivedIds = page.map(({ id }) => id);
  const isNews = ({ id, byBuyer }: Notification) => !byBuyer && !seen.receivedIds.includes(id);
  const news = reader === seen.reader ? page.filter(isNews).reverse() : [];
  const stillUnread = seen.unreadIds.filter((id) => receivedIds.includes(id));
  useSeenNotices.setState({
    reader,
    receivedIds,
    unreadIds: [...stillUnread, ...news.map(({ id }) => id)],
  });
  return news;
}

export const useUnreadCount = () => useSeenNotices((seen) => seen.unreadIds.length);

export const markNoticesRead = () => void useSeenNotices.setState({ unreadIds: [] });
