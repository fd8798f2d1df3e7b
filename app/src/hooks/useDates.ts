import { useLanguage } from '@/i18n/language';
import { dateFormats } from '@/utils/dates';

export const useDates = () => dateFormats(useLanguage());
