import { LIMITS } from '@showroom/domain/limits';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { TextBox } from '@/components/ui/TextBox';

export function ProductSearchBox(props: { value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation('manage');
  return (
    <TextBox
      {...props}
      aria-label={t('products.search')}
      placeholder={t('products.search')}
      icon={Search}
      inputMode="search"
      autoCorrect={false}
      maxLength={LIMITS.searchLength}
    />
  );
}
