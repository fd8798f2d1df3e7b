import { useNavigation } from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Stack';
import { useUser } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';

/** The two ways to an order that this device does not hold. */
export function FindOrderLinks() {
  const { t } = useTranslation(['orders', 'tracking']);
  const navigation = useNavigation();
  return (
    <Row gap="lg" wrap>
      {!useUser() && (
        <Button variant="link" label={t('list.signIn')} onPress={() => void requireSignIn()} />
      )}
      <Button
        variant="link"
        label={t('tracking:title')}
        onPress={() => navigation.navigate('Track')}
      />
    </Row>
  );
}

export function OrderMissing() {
  const { t } = useTranslation('orders');
  return (
    <EmptyState icon={PackageSearch} title={t('notYours')} text={t('notYoursText')}>
      <FindOrderLinks />
    </EmptyState>
  );
}
