import type { Language } from '@showroom/domain/labels';
import { DAMASCUS_OFFSET_MINUTES, SECOND } from '@showroom/domain/time';
import moment from 'moment';

// moment's own `ar` prints Arabic-Indic digits and Egyptian month names.
moment.defineLocale('ar-sy', {
  months: [
    'كانون الثاني',
    'شباط',
    'آذار',
    'نيسان',
    'أيار',
    'حزيران',
    'تموز',
    'آب',
    'أيلول',
    'تشرين الأول',
    'تشرين الثاني',
    'كانون الأول',
  ],
  weekdays: ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'],
  meridiem: (hour) => (hour < 12 ? 'ص' : 'م'),
});
// Defining a locale also makes it the default.
moment.locale('en');

const LOCALES = { ar: 'ar-sy', en: 'en' };

/** A day such as `2027-01-06` will do too. */
type Instant = string | number;

/** Dates and times as a clock in Damascus shows them, in Western digits. */
export function dateFormats(language: Language) {
  const inFormat = (pattern: string) => (at: Instant) =>
    moment.utc(at).utcOffset(DAMASCUS_OFFSET_MINUTES).locale(LOCALES[language]).format(pattern);
  return {
    date: inFormat('D MMMM YYYY'),
    day: inFormat('dddd D MMMM'),
    month: inFormat('MMMM YYYY'),
    time: inFormat('h:mm\u00a0A'),
    dateTime: inFormat(`D MMMM YYYY${language === 'ar' ? '،' : ','} h:mm\u00a0A`),
    /** 0 is Sunday. */
    weekday: (day: number) => moment().locale(LOCALES[language]).day(day).format('dddd'),
  };
}

/** `47:59:07`. Hours run past 24, and the last second shows until it has fully passed. */
export function formatCountdown(msLeft: number): string {
  const left = moment.duration(Math.max(0, Math.ceil(msLeft / SECOND)), 'seconds');
  return [Math.floor(left.asHours()), left.minutes(), left.seconds()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
