import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Navigation } from '@/navigation/routes';
import { useSession } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';

export function EmptyCart() {
  const { t } = useTranslation('cart');
  const navigation = useNavigation<Navigation>();
  const expired = useSession((session) => session.expired);
  return (
    <EmptyState
      icon={ShoppingBag}
      title={t('empty.title')}
      text={t(expired ? 'empty.signedOut' : 'empty.text')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    >
      {expired && (
        <Button
          variant="secondary"
          label={t('empty.signIn')}
          onPress={() => void requireSignIn()}
        />
      )}
    </EmptyState>
  );
}
