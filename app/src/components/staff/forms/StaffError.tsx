import { useTranslation } from 'react-i18next';

import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { failedWith } from '@/services/api';

/** A stale screen is no fault: two people were working on one order. */
export function StaffError({ error }: { error: unknown }) {
  const { t } = useTranslation('staff');
  if (failedWith(error, 'price_changed')) {
    return <Notice tone="warning" text={t('figuresChanged')} testID="figures-changed" />;
  }
  if (!failedWith(error, 'wrong_status')) return <InlineError error={error} />;
  return (
    <Notice tone="warning" title={t('overtaken')} text={t('overtakenText')} testID="overtaken" />
  );
}
