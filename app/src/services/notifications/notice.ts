import type { Notification } from '@showroom/domain/api/notifications';

import { i18n } from '@/i18n';
import { currentLanguage, localName, optionsText } from '@/i18n/language';
import { navigationRef } from '@/navigation/navigationRef';
import { usePreferences } from '@/stores/preferences';
import { dateFormats } from '@/utils/dates';
import { money } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

export type NoticeTarget = Pick<Notification, 'orderId' | 'productId' | 'variantId'>;

/** A notification in the reader's language. */
export interface Notice {
  id: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

export type NoticePermission = 'granted' | 'denied' | 'undetermined';

export function toNotice(notification: Notification): Notice {
  const { id, kind, step, orderId, productId, variantId, nameAr = '', nameEn } = notification;
  const t = i18n.getFixedT(null, 'account');
  const amount = money(notification.amountCents ?? 0);
  const day = notification.day ? dateFormats(currentLanguage()).day(notification.day) : '';
  const subject = kind === 'order' || kind === 'order_update' ? (step ?? 'updated') : kind;
  const piece = [
    isolate(localName({ nameAr, nameEn }, currentLanguage())),
    optionsText(notification.options ?? {}),
  ];
  const named = productId ? piece.filter(Boolean).join(' · ') : t('notices.toStaff');
  return {
    id,
    title: notification.orderNumber
      ? t('notices.order', { number: ltr(notification.orderNumber) })
      : named,
    body: t(`notices.about.${subject}`, { amount, day }),
    target: { orderId, productId, variantId },
  };
}

export function isWanted({ orderId, productId }: Notification): boolean {
  const { orderNotices, favouriteNotices } = usePreferences.getState();
  return orderId ? orderNotices : favouriteNotices || !productId;
}

/** Whether the page in front belongs to the order that a notice is about. */
export function isOnScreen({ orderId }: NoticeTarget): boolean {
  const params = navigationRef.isReady() && navigationRef.getCurrentRoute()?.params;
  return !!orderId && !!params && 'orderId' in params && params.orderId === orderId;
}

export function openNotice(target: NoticeTarget): void {
  const { orderId, productId, variantId } = target;
  // A tap on a notice may be what launched the app.
  if (!navigationRef.isReady()) navigationRef.addListener('ready', () => openNotice(target));
  else if (orderId) navigationRef.navigate('Order', { orderId });
  else if (productId) navigationRef.navigate('Product', { productId, variantId });
}
