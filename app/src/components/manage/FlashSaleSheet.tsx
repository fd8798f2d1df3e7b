import { zodResolver } from '@hookform/resolvers/zod';
import type { StaffVariant } from '@showroom/domain/api/manage-catalogue';
import { damascusClock, damascusDay, DAY } from '@showroom/domain/time';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { FormSelect } from '@/components/ui/FormField';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useOptionsText } from '@/i18n/language';
import { addFlashSale } from '@/services/manage/catalogue';
import { serverNow } from '@/services/serverClock';
import { money } from '@/utils/format';

import { AmountField, CodeField, FormSwitch } from './fields';
import { flashSaleForm } from './forms';
import { FormSheet } from './FormSheet';

const DAYS_OFFERED = 60;

interface Props {
  name: string;
  variant: StaffVariant;
  onClose: () => void;
}

export function FlashSaleSheet({ name, variant, onClose }: Props) {
  const { t } = useTranslation('manage');
  const dates = useDates();
  const optionsText = useOptionsText();
  // Fixed for the sheet's life, so that a retry is the same request and makes one sale.
  const [openedAt] = useState(serverNow);
  const form = useForm({
    resolver: zodResolver(flashSaleForm),
    defaultValues: {
      salePriceCents: '',
      startsNow: true,
      startDay: damascusDay(openedAt + DAY),
      startsAt: '10:00',
      endDay: damascusDay(openedAt + DAY),
      endsAt: '22:00',
    },
  });
  const { control } = form;
  const startsNow = useWatch({ control, name: 'startsNow' });
  const days = Array.from({ length: DAYS_OFFERED }, (_, ahead) => {
    const at = openedAt + ahead * DAY;
    const weekday = dates.weekday(damascusClock(at).getUTCDay());
    return { value: damascusDay(at), label: `${weekday} ${dates.date(at)}` };
  });

  return (
    <FormSheet
      title={t('sales.add')}
      form={form}
      onClose={onClose}
      save={(send, { startsAt = new Date(openedAt).toISOString(), ...sale }) =>
        addFlashSale(send, { ...sale, startsAt, variantId: variant.id })
      }
    >
      <Row>
        <Caption strong title={name} detail={optionsText(variant)} />
      </Row>
      <AmountField
        control={control}
        name="salePriceCents"
        label={t('sales.price')}
        hint={t('sales.priceHint', { price: money(variant.priceCents) })}
      />
      <FormSwitch control={control} name="startsNow" title={t('sales.startsNow')} />
      {!startsNow && (
        <>
          <FormSelect
            control={control}
            name="startDay"
            label={t('sales.startDay')}
            options={days}
          />
          <CodeField control={control} name="startsAt" label={t('sales.startTime')} />
        </>
      )}
      <FormSelect control={control} name="endDay" label={t('sales.endDay')} options={days} />
      <CodeField control={control} name="endsAt" label={t('sales.endTime')} />
      <Hint>{t('sales.damascusTime')}</Hint>
    </FormSheet>
  );
}
