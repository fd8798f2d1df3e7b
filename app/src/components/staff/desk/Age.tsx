import { DAY, HOUR, MINUTE } from '@showroom/domain/time';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/hooks/useServerTime';

import { Cell } from './Table';

const UNITS = [
  ['days', DAY],
  ['hours', HOUR],
] as const;

/** How long something has waited, in its largest unit. */
export function Age({ since }: { since: string }) {
  const { t } = useTranslation('staff');
  const waited = useServerTime(
    (now) => Math.max(0, Math.floor((now - Date.parse(since)) / MINUTE)) * MINUTE,
  );
  const [unit, length] = UNITS.find(([, length]) => waited >= length) ?? ['minutes', MINUTE];
  return (
    <Cell variant="caption" color={unit === 'days' ? 'warning' : 'quiet'}>
      {waited === 0 ? t('age.now') : t(`age.${unit}`, { value: Math.floor(waited / length) })}
    </Cell>
  );
}
