import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import type { Navigation } from './routes';

export function NotFoundScreen() {
  const { t } = useTranslation('frame');
  const navigation = useNavigation<Navigation>();
  return (
    <Screen title={t('shopName')}>
      <EmptyState
        icon={Compass}
        title={t('titles.NotFound')}
        text={t('notFound')}
        action={{ label: t('goHome'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
      />
    </Screen>
  );
}
