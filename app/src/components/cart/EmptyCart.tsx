import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Navigation } from '@/navigation/routes';

export function EmptyCart() {
  const { t } = useTranslation('cart');
  const navigation = useNavigation<Navigation>();
  return (
    <EmptyState
      icon={ShoppingBag}
      title={t('empty.title')}
      text={t('empty.text')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
