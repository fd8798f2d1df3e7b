import { type OpeningHours, type Weekday, WEEKDAYS } from '@showroom/domain/hours';

/** The Syrian week begins on Saturday. */
export const WEEK: Weekday[] = ['sat', ...WEEKDAYS.filter((day) => day !== 'sat')];

export interface DaysAlike {
  first: Weekday;
  last: Weekday;
  /** Such as `09:00–14:00`. None on a closed day. */
  shifts: string[];
}

/** Joins neighbouring days that keep the same hours. */
export function groupDays(hours: OpeningHours): DaysAlike[] {
  const groups: DaysAlike[] = [];
  for (const day of WEEK) {
    const shifts = (hours[day] ?? []).map(({ open, close }) => `${open}–${close}`);
    const previous = groups.at(-1);
    if (previous?.shifts.join() === shifts.join()) previous.last = day;
    else groups.push({ first: day, last: day, shifts });
  }
  return groups;
}
