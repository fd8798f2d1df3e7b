// Opening hours as people type them: `9-5`, `10 ص - 9 م`, `09:00-14:00, 16:00-21:00`.

import type { Shift } from './hours';
import { foldText } from './spelling';

const HOUR = 60;
const HALF_DAY = 12 * HOUR;
const DAY = 24 * HOUR;
/** No showroom opens before this, so a bare `4` is the afternoon. */
const EARLIEST_OPENING = 7 * HOUR;
/** A shift this long that ends after this hour is a slip, such as `09:00-05:00`. */
const ALL_NIGHT = { longerThan: 16 * HOUR, endingFrom: 4 * HOUR };

interface Time {
  minutes: number;
  /** Else it may be twelve hours later. */
  certain: boolean;
}

const TIME =
  /^(\d{1,2})(?:[:.٫]([0-5]\d))? ?(?:(ص|صباحا?|a\.?m\.?)|(م|مساا?|ظهرا?|عصرا?|p\.?m\.?))?$/;

function parseTime(typed: string): Time | null {
  const [, digits, minute = '0', morning, evening] = TIME.exec(foldText(typed)) ?? [];
  const hour = Number(digits);
  if (!digits || hour > 24 || (morning && hour > 12)) return null;
  const hours = morning || evening ? (hour % 12) + (evening ? 12 : 0) : hour % 24;
  const certain = !!(morning ?? evening) || hour > 12 || digits.startsWith('0');
  return { minutes: hours * HOUR + Number(minute), certain };
}

const clockText = (minutes: number) =>
  [Math.floor((minutes % DAY) / HOUR), minutes % HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

function opening(open: Time, close: Time, lastClose: number): number {
  const { minutes, certain } = open;
  const endsBefore =
    close.certain && close.minutes > minutes && close.minutes <= minutes + HALF_DAY;
  if (certain || endsBefore || minutes >= 10 * HOUR) return minutes;
  return minutes < Math.max(EARLIEST_OPENING, lastClose) ? minutes + HALF_DAY : minutes;
}

/**
 * A day's shifts on the 24-hour clock, or null. A bare closing hour is the first after opening. The
 * API's own clock has 24 hours, so there one before 4 is past midnight.
 */
export function readShifts(typed: readonly Shift[], source: 'person' | 'api'): Shift[] | null {
  const shifts: Shift[] = [];
  let lastClose = 0;
  for (const shift of typed) {
    const [open, close] = [parseTime(shift.open), parseTime(shift.close)];
    if (!open || !close) return null;
    const from = opening(open, close, lastClose);
    const atNight = source === 'api' && close.minutes < ALL_NIGHT.endingFrom;
    const round = close.certain || atNight ? DAY : HALF_DAY;
    const length = (close.minutes - from + DAY) % round || round;
    lastClose = from + length;
    if (length > ALL_NIGHT.longerThan && length < DAY && lastClose >= DAY + ALL_NIGHT.endingFrom)
      return null;
    shifts.push({ open: clockText(from), close: clockText(lastClose) });
  }
  return shifts;
}

/** A day's shifts from one line of text. An empty line is a closed day. */
export function parseShifts(typed: string): Shift[] | null {
  const line = foldText(typed);
  if (/^(?:مغلق|عطله|closed|-)?$/.test(line)) return [];
  const pairs = line
    .split(/[,،;؛]| و| and /)
    .filter((shift) => shift.trim())
    .map((shift) => shift.replace(/^\s*(?:من|from)/, '').split(/[-–—]|الي|حتي|to/));
  if (pairs.some(({ length }) => length !== 2)) return null;
  return readShifts(
    pairs.map(([open = '', close = '']) => ({ open, close })),
    'person',
  );
}

export const shiftsText = (shifts: readonly Shift[] = []) =>
  shifts.map(({ open, close }) => `${open}-${close}`).join(', ');
