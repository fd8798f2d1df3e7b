import { typedAmount } from '@showroom/domain/api/fields';
import { transferCents } from '@showroom/domain/api/payments';
import { isFarFrom } from '@showroom/domain/desk';
import { useTranslation } from 'react-i18next';

import { money } from '@/utils/format';

import { selectOnFocus } from './selectOnFocus';

export const typedTransfer = typedAmount.pipe(transferCents);

/** The props of a field that takes dollars. */
export const AMOUNT_FIELD = { ltr: true, inputMode: 'decimal', ...selectOnFocus } as const;

/** The question to ask about an amount that is far from the expected one, if it is. */
export function useFarAmountDoubt() {
  const { t } = useTranslation('staff');
  return (cents: number, expectedCents: number) =>
    isFarFrom(cents, expectedCents)
      ? t('farAmount', { amount: money(cents), expected: money(expectedCents) })
      : undefined;
}
