import { useNavigation } from '@react-navigation/native';
import ListX from 'lucide-react-native/icons/list-x';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useUser } from '@/stores/session';

export function AccessLinks() {
  const { t } = useTranslation('access');
  const { navigate } = useNavigation();
  return (
    <Section title={t('title')}>
      <Card gap="none">
        <ListRow icon={ListX} title={t('unpaid.title')} onPress={() => navigate('Unpaid')} />
        <ListRow icon={PhoneOff} title={t('blocked.title')} onPress={() => navigate('Blocked')} />
        {useUser()?.owner && (
          <ListRow icon={Users} title={t('members.title')} onPress={() => navigate('Members')} />
        )}
      </Card>
    </Section>
  );
}
