import { zodResolver } from '@hookform/resolvers/zod';
import * as field from '@showroom/domain/api/fields';
import { refusal } from '@showroom/domain/api/staff';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/account/PhoneField';
import { useChangeOrder } from '@/services/orders';
import { typedPhone } from '@/utils/format';

import { ActionField, ActionSheet } from '../forms/ActionSheet';
import { StaffReason } from '../forms/ReasonSheet';
import type { OrderSheetProps } from './StandingSheets';

const typedContact = refusal.extend({ contactName: field.name, contactPhone: field.mobile });

export function ContactSheet({ order, onClose }: OrderSheetProps) {
  const { t } = useTranslation(['staffOrder', 'changes']);
  const change = useChangeOrder(order.id);
  const [seen] = useState(order);
  // Only what was edited is sent, so that a colleague's correction of the other field stays.
  const edits = typedContact.transform(({ contactName, contactPhone, reason }) => ({
    reason,
    ...(contactName !== seen.contactName && { contactName }),
    ...(contactPhone !== seen.contactPhone && { contactPhone }),
  }));
  const form = useForm({
    resolver: zodResolver(edits),
    defaultValues: {
      contactName: seen.contactName,
      contactPhone: typedPhone(seen.contactPhone),
      reason: '',
    },
  });
  const { control } = form;
  return (
    <ActionSheet
      form={form}
      action={{
        mutateAsync: async (body) =>
          (body.contactName ?? body.contactPhone) && change.mutateAsync(body),
      }}
      title={t('contact.title')}
      doneText={t('contact.done')}
      onClose={onClose}
    >
      <ActionField control={control} name="contactName" label={t('changes:contact.name')} />
      <PhoneField
        control={control}
        name="contactPhone"
        label={t('changes:contact.phone')}
        hint={order.placedAsGuest ? t('contact.moves') : undefined}
        autoComplete="off"
      />
      <StaffReason control={control} name="reason" presets="contact" />
    </ActionSheet>
  );
}
