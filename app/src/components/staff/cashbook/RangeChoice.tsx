import { CASHBOOK_DAYS } from '@showroom/domain/desk';
import { addDays, damascusDay } from '@showroom/domain/time';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Stack';
import { serverNow } from '@/services/serverClock';
import type { DayRange } from '@/services/staff';

import { FilterTabs } from '../desk/FilterTabs';
import { DayButton } from '../forms/DayButton';

const FIRST_DAY = '2020-01-01';
const PRESETS = ['today', 'yesterday', 'week', 'month', 'lastMonth'] as const;

function presetsOn(today: string): Record<(typeof PRESETS)[number], DayRange> {
  const firstOfMonth = (day: string) => `${day.slice(0, -2)}01`;
  const [yesterday, endOfLastMonth] = [addDays(today, -1), addDays(firstOfMonth(today), -1)];
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: addDays(today, -6), to: today },
    month: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
  };
}

export function RangeChoice(props: DayRange & { onChange: (range: DayRange) => void }) {
  const { from, to, onChange } = props;
  const { t } = useTranslation('cashbook');
  const today = damascusDay(serverNow());
  const presets = presetsOn(today);
  const longest = addDays(from, CASHBOOK_DAYS - 1);
  return (
    <>
      <FilterTabs<(typeof PRESETS)[number] | undefined>
        label={t('period')}
        options={PRESETS}
        labelOf={(name) => t(`presets.${name ?? 'today'}`)}
        value={PRESETS.find((name) => presets[name].from === from && presets[name].to === to)}
        onChange={(name) => name && onChange(presets[name])}
      />
      <Row wrap>
        <DayButton
          label={t('from')}
          value={from}
          earliest={FIRST_DAY}
          latest={today}
          // One day is the usual question; choosing the end makes it a range.
          onChange={(day) => onChange({ from: day, to: day })}
          testID="cashbook-from"
        />
        <DayButton
          label={t('to')}
          value={to}
          earliest={from}
          latest={longest < today ? longest : today}
          onChange={(day) => onChange({ from, to: day })}
          testID="cashbook-to"
        />
      </Row>
    </>
  );
}
