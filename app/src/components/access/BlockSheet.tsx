import { zodResolver } from '@hookform/resolvers/zod';
import { blockInput, phoneParams } from '@showroom/domain/api/access';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/account/PhoneField';
import { ActionSheet } from '@/components/staff/forms/ActionSheet';
import { StaffReason } from '@/components/staff/forms/ReasonSheet';
import { SheetButton } from '@/components/staff/forms/SheetButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { useBlockPhone } from '@/services/access';
import { phoneText } from '@/utils/format';

const blockForm = blockInput.extend(phoneParams.shape);

/** Asks for the phone, unless it is given one. */
function BlockSheet({ phone, onClose }: { phone?: string; onClose: () => void }) {
  const { t } = useTranslation('access');
  const block = useBlockPhone();
  const form = useForm({
    resolver: zodResolver(blockForm),
    defaultValues: { phone: phone ?? '', reason: '' },
  });
  return (
    <ActionSheet
      title={t(phone ? 'blocked.add' : 'blocked.addAny')}
      confirmLabel={t('blocked.confirm')}
      text={t('blocked.what')}
      danger
      form={form}
      action={block}
      doneText={t('blocked.done')}
      onClose={onClose}
    >
      {phone ? (
        <ValueRow label={t('phone')} value={phoneText(phone)} />
      ) : (
        <PhoneField control={form.control} name="phone" label={t('phone')} />
      )}
      <StaffReason control={form.control} name="reason" presets="clear" />
    </ActionSheet>
  );
}

export function BlockButton({ phone }: { phone?: string }) {
  const { t } = useTranslation('access');
  return (
    <SheetButton small={false} label={t(phone ? 'blocked.add' : 'blocked.addAny')}>
      {(close) => <BlockSheet phone={phone} onClose={close} />}
    </SheetButton>
  );
}
