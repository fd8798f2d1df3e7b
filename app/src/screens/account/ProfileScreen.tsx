import { zodResolver } from '@hookform/resolvers/zod';
import { profilePatch } from '@showroom/domain/api/account';
import { BONUS_POINTS } from '@showroom/domain/points';
import Gift from 'lucide-react-native/icons/gift';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { ProfileFields } from '@/components/account/ProfileFields';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { ValueRow } from '@/components/ui/ValueRow';
import { useSaveProfile } from '@/services/account';
import { useUser } from '@/stores/session';
import { phoneText } from '@/utils/format';

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'common', 'frame']);
  const user = useUser();
  const save = useSaveProfile();
  const { control, handleSubmit, formState, reset, getValues } = useForm({
    resolver: zodResolver(profilePatch),
    defaultValues: { name: user?.name ?? '', email: user?.email ?? '' },
  });

  const onSuccess = () => {
    reset(getValues());
    showToast(t('common:saved'));
  };
  const submit = handleSubmit((typed) => save.mutate(typed, { onSuccess }));

  return (
    <Screen title={t('frame:titles.Profile')}>
      <Card>
        <ValueRow label={t('signIn.phone')} value={phoneText(user?.phone ?? '')} />
      </Card>
      {user?.profileBonusOpen && (
        <Notice
          icon={Gift}
          text={t('profile.bonus', { points: t('points', { count: BONUS_POINTS.profile }) })}
        />
      )}
      <ProfileFields control={control} />
      <InlineError error={save.error} />
      <Button label={t('common:save')} busy={save.isPending} onPress={() => void submit()} />
      <Divider />
      <DeleteAccountButton />
      <UnsavedGuard unsaved={formState.isDirty} />
    </Screen>
  );
}
