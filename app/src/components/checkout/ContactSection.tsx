import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/account/PhoneField';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { useUser } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';

import type { TypedControl } from './useTypedFields';

export function ContactSection({
  control,
  onNamed,
}: {
  control: TypedControl;
  onNamed: () => void;
}) {
  const { t } = useTranslation('checkout');
  const signIn = { label: t('signIn'), onPress: () => void requireSignIn() };
  return (
    <Section title={t('contact')} action={useUser() ? undefined : signIn}>
      <FormField
        control={control}
        name="contactName"
        label={t('name')}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={onNamed}
        testID="contact-name"
      />
      <PhoneField
        control={control}
        name="contactPhone"
        label={t('phone')}
        hint={t('phoneHint')}
        testID="contact-phone"
      />
    </Section>
  );
}
