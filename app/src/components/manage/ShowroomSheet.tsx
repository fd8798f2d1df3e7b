import { zodResolver } from '@hookform/resolvers/zod';
import type { Showroom } from '@showroom/domain/api/shop';
import { type Weekday, WEEKDAYS } from '@showroom/domain/hours';
import { parseShifts, shiftsText } from '@showroom/domain/typedHours';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { useDates } from '@/hooks/useDates';
import { addShowroom, changeShowroom } from '@/services/manage/catalogue';
import { ltr } from '@/utils/ltr';
import { WEEK } from '@/utils/weekHours';

import { onlyEdited } from './edits';
import { CodeField, FormSwitch } from './fields';
import { showroomForm } from './forms';
import { FormSheet } from './FormSheet';

const USUAL_HOURS = '10:00-21:00';

function typedValues(showroom?: Showroom) {
  const usualOn = (day: Weekday) => (day === 'fri' ? '' : USUAL_HOURS);
  const hours = WEEKDAYS.map((day) => [
    day,
    showroom ? shiftsText(showroom.hours[day]) : usualOn(day),
  ]);
  return {
    nameAr: showroom?.nameAr ?? '',
    nameEn: showroom?.nameEn ?? '',
    addressAr: showroom?.addressAr ?? '',
    addressEn: showroom?.addressEn ?? '',
    phone: showroom?.phone ?? '',
    location: showroom ? `${showroom.lat.toFixed(6)}, ${showroom.lng.toFixed(6)}` : '',
    hours: Object.fromEntries(hours) as Record<Weekday, string>,
    active: showroom?.active ?? true,
  };
}

/** Edits `showroom`, or adds a new one. */
export function ShowroomSheet({ showroom, onClose }: { showroom?: Showroom; onClose: () => void }) {
  const { t } = useTranslation('manage');
  const dates = useDates();
  const form = useForm({
    resolver: zodResolver(showroomForm),
    defaultValues: typedValues(showroom),
  });
  const { control } = form;

  const typedHours = useWatch({ control, name: 'hours' });

  /** How a day's hours will be saved, when that is not how they were typed. */
  function readingOf(day: Weekday) {
    const hours = shiftsText(parseShifts(typedHours[day]) ?? []);
    return hours && hours !== typedHours[day]
      ? t('showrooms.readAs', { hours: ltr(hours) })
      : undefined;
  }

  function copySaturday() {
    const saturday = form.getValues('hours.sat');
    for (const day of WEEK.filter((other) => other !== 'fri')) {
      form.setValue(`hours.${day}`, saturday, { shouldDirty: true });
    }
  }

  return (
    <FormSheet
      title={t(showroom ? 'showrooms.edit' : 'showrooms.add')}
      form={form}
      onClose={onClose}
      save={(send, values, edited) => {
        if (!showroom) return addShowroom(send, values);
        const { hours, lat, lng, ...others } = values;
        return changeShowroom(send, showroom.id, {
          ...onlyEdited(others, edited),
          ...(edited.has('location') && { lat, lng }),
          dayHours: onlyEdited(hours, edited, 'hours.'),
        });
      }}
    >
      <FormField control={control} name="nameAr" label={t('nameAr')} />
      <FormField control={control} name="addressAr" label={t('showrooms.addressAr')} />
      <FormField control={control} name="phone" label={t('showrooms.phone')} ltr inputMode="tel" />
      <CodeField
        control={control}
        name="location"
        label={t('showrooms.location')}
        hint={t('showrooms.locationHint', { example: ltr('33.5138, 36.2765') })}
      />
      <FormField control={control} name="nameEn" label={t('nameEn')} optional ltr />
      <FormField control={control} name="addressEn" label={t('showrooms.addressEn')} optional ltr />
      <FormSwitch control={control} name="active" title={t('showrooms.active')} />
      <Section title={t('showrooms.hours')}>
        <AppText color="quiet">
          {t('showrooms.hoursHint', { example: ltr('09:00-14:00, 16:00-21:00') })}
        </AppText>
        {WEEK.map((day) => (
          <CodeField
            key={day}
            control={control}
            name={`hours.${day}`}
            label={dates.weekday(WEEKDAYS.indexOf(day))}
            hint={readingOf(day)}
            placeholder={t('showrooms.closed')}
          />
        ))}
        <Button variant="link" label={t('showrooms.copySaturday')} onPress={copySaturday} />
      </Section>
    </FormSheet>
  );
}
