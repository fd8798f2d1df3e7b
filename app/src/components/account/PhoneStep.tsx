import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequest } from '@showroom/domain/api/account';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Stack } from '@/components/ui/Stack';
import { useSendCode } from '@/services/account';
import { isTransient } from '@/services/api';
import { phoneText } from '@/utils/format';

import { PhoneField } from './PhoneField';

interface Props {
  phone: string;
  fixed: boolean;
  onSent: (phone: string) => void;
}

export function PhoneStep({ phone, fixed, onSent }: Props) {
  const { t } = useTranslation(['account', 'common', 'frame']);
  const send = useSendCode();
  const form = useForm({ resolver: zodResolver(codeRequest), defaultValues: { phone } });
  const submit = form.handleSubmit((typed) => {
    if (!send.isPending) send.mutate(typed.phone, { onSuccess: () => onSent(typed.phone) });
  });

  return (
    <Stack>
      <AppText color="quiet">
        {fixed ? t('signIn.confirmPhone', { phone: phoneText(phone) }) : t('frame:signInHow')}
      </AppText>
      {!fixed && (
        <PhoneField
          control={form.control}
          name="phone"
          label={t('signIn.phone')}
          returnKeyType="send"
          onSubmitEditing={() => void submit()}
          testID="sign-in-phone"
        />
      )}
      <InlineError error={send.error} />
      <Button
        label={t(isTransient(send.error) ? 'common:retry' : 'signIn.sendCode')}
        busy={send.isPending}
        onPress={() => void submit()}
        testID="send-code"
      />
    </Stack>
  );
}
