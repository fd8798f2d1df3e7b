import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { call } from '@/services/deviceLinks';
import { useShop } from '@/services/shop';

/** Draws nothing until the shop has set its management line. */
export function CallShopButton(look: Pick<ButtonProps, 'small' | 'style'>) {
  const { t } = useTranslation('account');
  const phone = useShop().data?.managementPhone;
  if (!phone) return null;
  return (
    <Button
      {...look}
      variant="secondary"
      icon={Phone}
      label={t('callShop')}
      onPress={() => void call(phone)}
    />
  );
}
