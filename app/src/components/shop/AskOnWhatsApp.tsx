import { stripMarks } from '@showroom/domain/typed';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { openWhatsApp } from '@/services/deviceLinks';
import { useShop } from '@/services/shop';

type Subject = { product: string; link: string } | { orderNumber: string };

interface Props extends Pick<ButtonProps, 'small' | 'style'> {
  /** A function is asked when the button is pressed. */
  about?: Subject | (() => Subject);
}

/** Draws nothing until the shop has set its WhatsApp number. */
export function AskOnWhatsApp({ about, ...look }: Props) {
  const { t } = useTranslation('shop');
  const phone = useShop().data?.whatsappPhone;
  if (!phone) return null;
  function message() {
    const subject = typeof about === 'function' ? about() : about;
    if (!subject) return t('whatsapp.hello');
    return 'link' in subject ? t('whatsapp.product', subject) : t('whatsapp.order', subject);
  }
  return (
    <Button
      {...look}
      role="link"
      variant="secondary"
      icon={MessageCircle}
      label={t('whatsapp.ask')}
      onPress={() => void openWhatsApp(phone, stripMarks(message()))}
      testID="ask-on-whatsapp"
    />
  );
}
