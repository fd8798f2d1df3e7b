import { useEffect } from 'react';

import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n';
import { refreshQueries } from '@/services/queryClient';
import { useOrderTokens, useSession } from '@/stores/session';

import { announce } from './announce';
import { scheduleBackgroundPoll } from './backgroundPoll';
import { currentPushToken } from './inbox';
import { isOnScreen, openNotice } from './notice';
import { pushGateway, type PushMessage } from './pushGateway';
import { onSystemNoticeTap } from './systemNotices';

async function receive({ news }: PushMessage) {
  void refreshQueries('orders', 'account');
  if (news.some(({ productId }) => productId)) void refreshQueries('catalogue');
  const newest = (await announce(news)).at(-1);
  if (!newest) return;
  if (isOnScreen(newest.target)) return showToast(newest.body, { tone: 'info' });
  showToast(`${newest.title}: ${newest.body}`, {
    tone: 'info',
    action: { label: i18n.t('account:notices.open'), onPress: () => openNotice(newest.target) },
  });
}

/** Mounted once: listens for whoever holds the device, and keeps their screens up to date. */
export function usePush(): void {
  const account = useSession((session) => session.token);
  const orders = useOrderTokens((tokens) => tokens.byOrderId);

  useEffect(() => pushGateway.onMessage((message) => void receive(message)), []);
  useEffect(() => onSystemNoticeTap(openNotice), []);
  useEffect(() => {
    const token = currentPushToken();
    if (!token) return;
    scheduleBackgroundPoll();
    return pushGateway.register(token);
  }, [account, orders]);
}
