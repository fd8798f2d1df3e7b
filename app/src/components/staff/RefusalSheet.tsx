import { zodResolver } from '@hookform/resolvers/zod';
import { refusal } from '@showroom/domain/api/staff';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReasonField } from '@/components/ui/ReasonField';

import { type ActionProps, ActionSheet } from './ActionSheet';

/** Rejects a proof or a return, or takes an approval back: each needs a reason. */
export function RefusalSheet({
  presets,
  ...action
}: ActionProps & { presets: Record<string, string> }) {
  const { t } = useTranslation(['staff', 'orders']);
  const form = useForm({ resolver: zodResolver(refusal), defaultValues: { reason: '' } });
  return (
    <ActionSheet {...action} danger handleSubmit={form.handleSubmit}>
      <ReasonField
        control={form.control}
        name="reason"
        label={t('orders:reason')}
        hint={t('buyerSeesReason')}
        presets={presets}
      />
    </ActionSheet>
  );
}
