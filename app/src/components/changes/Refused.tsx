import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { failedWith } from '@/services/api';

/** Why a change or a return did not go through. New amounts are on the screen by then. */
export function Refused(props: ComponentProps<typeof InlineError>) {
  const { t } = useTranslation('changes');
  if (!failedWith(props.error, 'price_changed')) return <InlineError {...props} />;
  return <Notice tone="warning" text={t('repriced')} testID="repriced" />;
}
