import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';

export function RestockSwitch(props: { value: boolean; onChange: (restock: boolean) => void }) {
  const { t } = useTranslation('staff');
  return <SwitchRow title={t('restock')} detail={t('restockDetail')} {...props} />;
}
