import { useLanguage } from '@/i18n/language';
import { dateFormats } from '@/utils/format';

export const useDates = () => dateFormats(useLanguage());
