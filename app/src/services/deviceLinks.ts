import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n';

import { isAppleDevice, openExternal } from './openExternal';

async function copyInstead(text: string, what: 'phone' | 'address' | 'invite' | 'link') {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(i18n.t(`copiedInstead.${what}`), { tone: 'info' });
  else showToast(i18n.t('copyFailed'), { tone: 'error' });
}

export async function call(phone: string): Promise<void> {
  if (!(await openExternal(`tel:${phone}`))) await copyInstead(phone, 'phone');
}

/** A plain link: it opens WhatsApp where that is installed, and WhatsApp's own page elsewhere. */
export function openWhatsApp(phone: string, message: string): Promise<void> {
  const url = `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(message)}`;
  return Linking.openURL(url).catch(() => copyInstead(phone, 'phone'));
}

export async function openDirections(place: { lat: number; lng: number; address: string }) {
  const point = `${place.lat},${place.lng}`;
  const url = isAppleDevice ? `maps://?daddr=${point}` : `geo:${point}?q=${point}`;
  if (!(await openExternal(url))) await copyInstead(place.address, 'address');
}

export async function shareText(message: string, what: 'invite' | 'link'): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser reports a closed share sheet as an abort, and one without any as a failure.
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) await copyInstead(message, what);
  }
}
