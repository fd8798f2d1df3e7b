import { zodResolver } from '@hookform/resolvers/zod';
import { mediaKey } from '@showroom/domain/api/fields';
import { type PaymentAccount, paymentAccountInput } from '@showroom/domain/api/shop';
import type { PaymentMethod } from '@showroom/domain/orderSteps';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { savePaymentAccount } from '@/services/manage/paymentAccounts';

import { onlyEdited } from './edits';
import { CodeField, FormSwitch } from './fields';
import { FormSheet } from './FormSheet';
import { PhotosField } from './PhotosField';
import { useUploading } from './usePhotoQueue';

interface Props {
  title: string;
  method: PaymentMethod;
  account?: PaymentAccount;
  onClose: () => void;
}

const schema = paymentAccountInput.omit({ qrImageKey: true }).extend({ qr: z.array(mediaKey) });

export function PaymentAccountSheet({ method, account, ...sheet }: Props) {
  const { t } = useTranslation('manage');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      holder: account?.holder ?? '',
      accountNumber: account?.accountNumber ?? '',
      instructions: account?.instructions ?? '',
      qr: account?.qrImageKey ? [account.qrImageKey] : [],
      active: account?.active ?? true,
    },
  });
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const uploading = useUploading();

  return (
    <FormSheet
      {...sheet}
      form={form}
      waiting={uploading}
      save={(send, { qr: [key = null], ...values }, edited) => {
        // An untouched QR is left out too, so that the server drops it along with its old account.
        const qrImageKey = edited.has('qr') ? key : undefined;
        const fields = account ? onlyEdited(values, edited) : values;
        return savePaymentAccount(send, method, { ...fields, qrImageKey });
      }}
    >
      <FormField control={control} name="holder" label={t('accounts.holder')} />
      <CodeField control={control} name="accountNumber" label={t('accounts.number')} />
      {account && (dirtyFields.holder || dirtyFields.accountNumber) && (
        <Notice tone="warning" text={t('accounts.changeWarning')} />
      )}
      <FormField
        control={control}
        name="instructions"
        label={t('accounts.instructions')}
        hint={t('accounts.instructionsHint')}
        optional
        multiline
      />
      <PhotosField control={control} name="qr" label={t('accounts.qr')} most={1} kind="qr" />
      <FormSwitch control={control} name="active" title={t('accounts.active')} />
    </FormSheet>
  );
}
