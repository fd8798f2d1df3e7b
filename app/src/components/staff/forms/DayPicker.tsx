import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import chunk from 'lodash/chunk';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useDates } from '@/hooks/useDates';
import { colors, layout, radius } from '@/theme';

const DAY_FORMAT = 'YYYY-MM-DD';
/** From Saturday, as Syria's week runs. */
const WEEK = [6, 0, 1, 2, 3, 4, 5];

const firstOfMonth = (day: string, monthsOn = 0) =>
  moment.utc(day).startOf('month').add(monthsOn, 'months').format(DAY_FORMAT);

function weeksOf(first: string) {
  const start = moment.utc(first);
  const days = Array.from({ length: start.daysInMonth() }, (_, index) =>
    start.clone().add(index, 'days').format(DAY_FORMAT),
  );
  return chunk([...Array<undefined>(WEEK.indexOf(start.day())), ...days], WEEK.length);
}

export interface DayPickerProps {
  /** Days are Damascus days, such as `2027-01-06`. */
  value: string | null;
  earliest: string;
  latest: string;
  onChange: (day: string) => void;
}

/** A month of days. React Native's own picker has no web twin, and follows the phone's calendar. */
export function DayPicker({ value, earliest, latest, onChange }: DayPickerProps) {
  const { t } = useTranslation('staff');
  const dates = useDates();
  const [month, setMonth] = useState(() => firstOfMonth(value ?? earliest));
  const initials = t('calendar.weekdays', { returnObjects: true });

  const dayButton = (day: string) => (
    <Tappable
      key={day}
      role="radio"
      aria-label={dates.day(day)}
      aria-checked={day === value}
      disabled={day < earliest || day > latest}
      onPress={() => onChange(day)}
      style={[styles.day, day === value && styles.chosen]}
      testID={`day-${day}`}
    >
      <AppText color={day === value ? 'onAction' : 'text'} maxFontSizeMultiplier={1.4}>
        {Number(day.slice(-2))}
      </AppText>
    </Tappable>
  );

  return (
    <Stack gap="none">
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          mirror
          label={t('calendar.monthBefore')}
          disabled={month <= earliest}
          onPress={() => setMonth(firstOfMonth(month, -1))}
        />
        <AppText strong aria-live="polite">
          {dates.month(month)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          mirror
          label={t('calendar.monthAfter')}
          disabled={firstOfMonth(month, 1) > latest}
          onPress={() => setMonth(firstOfMonth(month, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {Object.values(initials).map((name) => (
          <Hint key={name} align="center" numberOfLines={1} style={styles.share}>
            {name}
          </Hint>
        ))}
      </Row>
      <View role="radiogroup" aria-label={dates.month(month)}>
        {weeksOf(month).map((week) => (
          <Row key={week.join()} gap="none">
            {WEEK.map((_, at) => {
              const day = week[at];
              return day ? dayButton(day) : <View key={at} style={styles.share} />;
            })}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.touch,
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: colors.action },
});
