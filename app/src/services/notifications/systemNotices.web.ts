import type { Notice, NoticePermission, NoticeTarget } from './notice';

let onTap: ((target: NoticeTarget) => void) | undefined;

export async function readPermission(): Promise<NoticePermission> {
  // Safari on an iPhone has no notifications for a page in a tab.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askPermission(): Promise<NoticePermission> {
  await Notification.requestPermission();
  return readPermission();
}

export async function showSystemNotice({ id, title, body, target }: Notice): Promise<void> {
  if ((await readPermission()) !== 'granted') return;
  // The tag keeps two open tabs from showing it twice.
  const shown = new Notification(title, { body, tag: id });
  shown.onclick = () => {
    window.focus();
    shown.close();
    onTap?.(target);
  };
}

export function onSystemNoticeTap(handler: (target: NoticeTarget) => void): () => void {
  onTap = handler;
  return () => (onTap = undefined);
}
