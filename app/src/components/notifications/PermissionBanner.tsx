import { openSettings } from 'expo-linking';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { requestPermission, usePermission } from '@/services/notifications/usePermission';

/** Asks to send notifications or, once refused, points to the settings. */
export function PermissionBanner() {
  const { t } = useTranslation('account');
  const permission = usePermission();
  if (!permission || permission === 'granted') return null;

  if (permission === 'undetermined') {
    const action = { label: t('permission.allow'), onPress: () => void requestPermission() };
    return <Notice icon={Bell} text={t('permission.ask')} action={action} testID="permission" />;
  }
  // A page cannot open the browser's settings.
  const cure =
    Platform.OS === 'web'
      ? { text: t('permission.refusedInBrowser') }
      : {
          text: t('permission.refused'),
          action: { label: t('permission.openSettings'), onPress: () => void openSettings() },
        };
  return <Notice icon={BellOff} {...cure} testID="permission" />;
}
