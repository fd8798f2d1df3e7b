import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';

/** Offline, the screen's own banner says as much. */
export function StaleNotice({ query }: { query: { isRefetchError: boolean } }) {
  const { t } = useTranslation('staff');
  return useOnline() && query.isRefetchError && <Notice tone="warning" text={t('stale')} />;
}
