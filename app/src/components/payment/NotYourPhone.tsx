import { zodResolver } from '@hookform/resolvers/zod';
import * as field from '@showroom/domain/api/fields';
import type { Order } from '@showroom/domain/api/orders';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { PhoneField } from '@/components/account/PhoneField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Row, Stack } from '@/components/ui/Stack';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useChangeOrder } from '@/services/orders';
import { phoneText } from '@/utils/format';

const correction = z.object({ contactPhone: field.mobile });

function CorrectionForm({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation('payment');
  const correct = useChangeOrder(order.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(correction),
    defaultValues: { contactPhone: '' },
  });
  const save = handleSubmit((values) =>
    correct.mutate(values, {
      onSuccess: () => {
        showToast(t('phone.saved'), { tone: 'good' });
        onClose();
      },
    }),
  );
  const footer = (
    <>
      <InlineError error={correct.error} />
      <Button
        label={t('phone.save')}
        busy={correct.isPending}
        onPress={() => void save()}
        testID="save-phone"
      />
    </>
  );
  return (
    <Sheet visible title={t('phone.title')} onClose={onClose} footer={footer}>
      <AppText>{t('phone.once', { phone: phoneText(order.contactPhone) })}</AppText>
      <PhoneField
        control={control}
        name="contactPhone"
        label={t('phone.field')}
        autoFocus
        testID="right-phone"
      />
    </Sheet>
  );
}

/** A guest's phone was never checked, and it is their only way to a refund or a return. */
export function NotYourPhone({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  const [open, setOpen] = useState(false);
  return (
    <Row testID="own-phone">
      <Stack grow>
        <AppText color="quiet">
          {t('phone.yours', { phone: phoneText(order.contactPhone) })}
        </AppText>
      </Stack>
      {order.phoneCorrectable && (
        <Button
          variant="link"
          label={t('phone.notYours')}
          onPress={() => setOpen(true)}
          testID="not-your-phone"
        />
      )}
      {open && <CorrectionForm order={order} onClose={() => setOpen(false)} />}
    </Row>
  );
}
