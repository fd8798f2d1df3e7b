import type { ProfilePatch } from '@showroom/domain/api/account';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';

export function ProfileFields<Values extends ProfilePatch, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('account');
  const field = (name: keyof ProfilePatch) => ({
    control,
    name: name as FieldPath<Values>,
    label: t(`profile.${name}`),
    autoComplete: name,
    optional: true,
  });
  return (
    <>
      <FormField {...field('name')} />
      <FormField {...field('email')} ltr inputMode="email" />
    </>
  );
}
