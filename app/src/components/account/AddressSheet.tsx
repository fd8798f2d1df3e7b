import { zodResolver } from '@hookform/resolvers/zod';
import { type Address, addressInput } from '@showroom/domain/api/account';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { UnsavedNotice } from '@/components/ui/UnsavedNotice';
import { useSaveAddress } from '@/services/addresses';
import { refusedFields } from '@/services/api';

import { AddressFields, blankAddress } from './AddressFields';

/** Edits `address`, or adds a new one. */
export function AddressSheet({ address, onClose }: { address?: Address; onClose: () => void }) {
  const { t } = useTranslation(['account', 'checkout', 'common']);
  const save = useSaveAddress(address?.id);
  const [askedToClose, setAskedToClose] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(addressInput),
    defaultValues: { ...blankAddress, label: '', isDefault: false, ...address },
  });
  const { isDirty } = formState;
  const submit = handleSubmit((typed) => save.mutate(typed, { onSuccess: onClose }));

  const footer = (
    <>
      {askedToClose && <UnsavedNotice onDiscard={onClose} />}
      {refusedFields(save.error).governorateId ? (
        <Notice tone="error" text={t('checkout:chooseServed')} />
      ) : (
        <InlineError error={save.error} />
      )}
      <Button label={t('common:save')} busy={save.isPending} onPress={() => void submit()} />
    </>
  );

  return (
    <Sheet
      visible
      title={t(address ? 'address.edit' : 'address.add')}
      onClose={isDirty ? () => setAskedToClose(true) : onClose}
      footer={footer}
    >
      <AddressFields control={control} withPhone />
      <FormField
        control={control}
        name="label"
        label={t('address.label')}
        placeholder={t('address.labelExample')}
        optional
      />
      <Controller
        control={control}
        name="isDefault"
        render={({ field: { value = false, onChange } }) => (
          <SwitchRow title={t('address.makeDefault')} value={value} onChange={onChange} />
        )}
      />
    </Sheet>
  );
}
