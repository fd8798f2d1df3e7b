import type { Notification } from '@showroom/domain/api/notifications';

import { isWanted, type Notice, toNotice } from './notice';
import { showSystemNotice } from './systemNotices';

/** Hands the wanted news to the system, and returns it. */
export async function announce(news: Notification[]): Promise<Notice[]> {
  const notices = news.filter(isWanted).map(toNotice);
  // The system may refuse (Chrome on Android does); the inbox and the order page still tell.
  await Promise.allSettled(notices.map(showSystemNotice));
  return notices;
}
