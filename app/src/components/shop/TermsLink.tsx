import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function TermsLink({ label }: { label?: string }) {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  return (
    <Button
      role="link"
      variant="link"
      label={label ?? t('terms.link')}
      onPress={() => navigation.navigate('Terms')}
      testID="terms-link"
    />
  );
}
