import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { onSignOut } from '@/stores/session';

import type { Notice, NoticePermission, NoticeTarget } from './notice';

const CHANNEL = 'shop';

// While the app is open it shows its own notice, so the system's goes quietly to the tray.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

onSignOut(() => void Notifications.dismissAllNotificationsAsync().catch(() => undefined));

/** Android asks for permission only once a channel exists. */
async function declareChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('frame:titles.Inbox'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function readPermission(): Promise<NoticePermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function askPermission(): Promise<NoticePermission> {
  await declareChannel();
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

export async function showSystemNotice({ id, title, body, target }: Notice): Promise<void> {
  if ((await readPermission()) !== 'granted') return;
  await declareChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

/** Also reports the tap that launched the app. */
export function onSystemNoticeTap(handler: (target: NoticeTarget) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data ?? {});
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
