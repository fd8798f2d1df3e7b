import type { Variant } from '@showroom/domain/api/catalogue';
import type { Axis, Option } from '@showroom/domain/variantChoice';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabel } from '@/i18n/language';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

export interface WordedOption {
  value: string | null;
  name: string;
  /** In centimetres, for twins that only their codes tell apart. */
  size: string;
  /** What it does to the price. Empty if nothing. */
  priceNote: string;
  spoken: string;
  soldOut: boolean;
  changesOthers: boolean;
}

function optionWords(t: TFunction<['product', 'common']>, label: (value: string) => string) {
  function nameOf(axis: Axis, value: string | null) {
    if (!value) return t('standard');
    return axis === 'sku' ? ltr(value) : label(value);
  }

  /** Empty where the label says it already. */
  function sizeOf({ widthCm, lengthCm }: Variant, besides?: string | null) {
    if (!widthCm || !lengthCm) return '';
    const said = [widthCm, lengthCm].every((side) => besides?.includes(String(side)));
    return said ? '' : t('cm', { size: ltr(`${widthCm}×${lengthCm}`) });
  }

  function describe(axis: Axis, option: Option<Variant>, fromCents: number): WordedOption {
    const { value, target, alsoChanges } = option;
    const name = nameOf(axis, value);
    const size = axis === 'sku' || axis === 'sizeLabel' ? sizeOf(target, value) : '';
    const more = target.priceCents - fromCents;
    const amount = money(Math.abs(more));
    const soldOut = target.stock === 0;
    const spoken = [
      name,
      size,
      more !== 0 && t(more > 0 ? 'dearer' : 'cheaper', { amount }),
      soldOut && t('common:soldOut'),
      ...alsoChanges.map((trait) =>
        t(`wouldChange.${trait}`, { value: nameOf(trait, target[trait]) }),
      ),
    ];
    return {
      value,
      name,
      size: axis === 'sku' ? size : '',
      priceNote: more === 0 ? '' : ltr(`${more > 0 ? '+' : '−'}${amount}`),
      spoken: spoken.filter(Boolean).join(t('comma')),
      soldOut,
      changesOthers: alsoChanges.length > 0,
    };
  }

  return { nameOf, sizeOf, describe };
}

/** Words the options of the pickers, for the eye and for a screen reader. */
export function useOptionWords() {
  const { t } = useTranslation(['product', 'common']);
  const label = useLabel();
  return useMemo(() => optionWords(t, label), [t, label]);
}
