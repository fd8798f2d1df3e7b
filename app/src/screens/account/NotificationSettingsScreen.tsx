import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreferences } from '@/stores/preferences';

export function NotificationSettingsScreen() {
  const { t } = useTranslation(['account', 'frame']);
  const preferences = usePreferences();
  const switchFor = (name: 'orderNotices' | 'favouriteNotices') => (
    <SwitchRow
      title={t(`settings.${name}`)}
      detail={t(`settings.${name}Detail`)}
      value={preferences[name]}
      onChange={(on) => usePreferences.setState({ [name]: on })}
    />
  );
  return (
    <Screen title={t('frame:titles.NotificationSettings')}>
      <PermissionBanner />
      <Card>
        {switchFor('orderNotices')}
        <Divider />
        {switchFor('favouriteNotices')}
      </Card>
      <AppText color="quiet">{t('settings.note')}</AppText>
    </Screen>
  );
}
