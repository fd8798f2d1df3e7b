import { zodResolver } from '@hookform/resolvers/zod';
import { type Member, memberInput, phoneParams } from '@showroom/domain/api/access';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/account/PhoneField';
import { FormSwitch } from '@/components/manage/fields';
import { ActionSheet } from '@/components/staff/forms/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import { ValueRow } from '@/components/ui/ValueRow';
import { useRemoveMember, useSaveMember } from '@/services/access';
import { phoneText } from '@/utils/format';

const memberForm = memberInput.extend(phoneParams.shape);

/** Adds a member, or changes the one it is given. */
export function MemberSheet({ member, onClose }: { member?: Member; onClose: () => void }) {
  const { t } = useTranslation(['access', 'common']);
  const save = useSaveMember();
  const form = useForm({
    resolver: zodResolver(memberForm),
    // Left unset, so that adding the phone of an owner does not take that away.
    defaultValues: { phone: member?.phone ?? '', owner: member?.owner },
  });
  return (
    <ActionSheet
      title={t(member ? 'members.edit' : 'members.add')}
      text={member ? undefined : t('members.what')}
      confirmLabel={t('common:save')}
      form={form}
      action={save}
      doneText={t('common:saved')}
      onClose={onClose}
    >
      {member ? (
        <ValueRow label={t('phone')} value={phoneText(member.phone)} />
      ) : (
        <PhoneField control={form.control} name="phone" label={t('phone')} />
      )}
      <FormSwitch
        control={form.control}
        name="owner"
        title={t('members.owner')}
        detail={t('members.ownerDetail')}
      />
    </ActionSheet>
  );
}

export function RemoveMemberSheet({ phone, onClose }: { phone: string; onClose: () => void }) {
  const { t } = useTranslation('access');
  const remove = useRemoveMember();
  const onSuccess = () => {
    showToast(t('members.removed'));
    onClose();
  };
  return (
    <ConfirmSheet
      visible
      danger
      title={t('members.removeTitle')}
      text={t('members.removeText', { phone: phoneText(phone) })}
      confirmLabel={t('members.removeTitle')}
      busy={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate(phone, { onSuccess })}
      onClose={onClose}
    />
  );
}
