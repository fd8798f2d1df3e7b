import { nextCheckAt } from '@showroom/domain/paying';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDates } from '@/hooks/useDates';
import { useServerTime } from '@/hooks/useServerTime';
import { useShowrooms } from '@/services/shop';

const OPEN_NOW = -1;
const UNKNOWN = 0;

/** When a proof will be looked at, going by the showrooms' hours. */
export function AnswerTime() {
  const { t } = useTranslation('payment');
  const { dateTime } = useDates();
  const hours = (useShowrooms().data ?? []).map((showroom) => showroom.hours);
  const opening = useServerTime((now) => {
    const next = nextCheckAt(hours, now);
    return next === now ? OPEN_NOW : (next ?? UNKNOWN);
  });
  const text =
    opening > 0
      ? t('answer.closed', { at: dateTime(opening) })
      : t(opening === OPEN_NOW ? 'answer.open' : 'answer.unknown');
  return <Notice icon={Clock} text={text} testID="answer-time" />;
}
