import type { Variant } from '@showroom/domain/api/catalogue';
import { labelOf, type Language } from '@showroom/domain/labels';
import type { Axis, Option } from '@showroom/domain/variantChoice';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { money } from '@/utils/format';
import { keepSizesInOrder, ltr } from '@/utils/ltr';

/** A label such as `200×300` or `180`, which lacks only its unit. */
const BARE_SIZE = /^\d+( ?[×x] ?\d+)*$/;

function optionWords(t: TFunction<['product', 'common']>, language: Language) {
  const label = (value: string) => keepSizesInOrder(labelOf(value, language));

  function nameOf(axis: Axis, value: string | null) {
    if (!value) return t('standard');
    if (axis === 'sku') return ltr(value);
    const bare = axis === 'sizeLabel' && BARE_SIZE.test(value);
    return bare ? t('cm', { size: ltr(value) }) : label(value);
  }

  function priceEffect({ priceCents }: Variant, current: Variant) {
    const more = priceCents - current.priceCents;
    if (more === 0) return { shown: t('samePrice'), spoken: t('samePrice') };
    const amount = money(Math.abs(more));
    return {
      shown: ltr(`${more > 0 ? '+' : '−'}${amount}`),
      spoken: t(more > 0 ? 'dearer' : 'cheaper', { amount }),
    };
  }

  function describe(axis: Axis, { value, target, alsoChanges }: Option<Variant>, current: Variant) {
    const name = nameOf(axis, value);
    const measured = axis === 'sku' || (axis === 'sizeLabel' && !BARE_SIZE.test(value ?? ''));
    const size = measured ? t('cm', { size: ltr(`${target.widthCm}×${target.lengthCm}`) }) : '';
    const price = money(target.priceCents);
    const effect =
      target === current ? { shown: price, spoken: price } : priceEffect(target, current);
    const soldOut = target.stock === 0 ? t('common:soldOut') : '';
    const changes = alsoChanges.map((trait) =>
      t(`wouldChange.${trait}`, { value: nameOf(trait, target[trait]) }),
    );
    const spoken = [name, size, effect.spoken, soldOut, ...changes].filter(Boolean);
    return { name, size, effect: soldOut || effect.shown, spoken: spoken.join(t('comma')) };
  }

  return { nameOf, describe };
}

/** Words the options of the pickers, for the eye and for a screen reader. */
export function useOptionWords() {
  const { t } = useTranslation(['product', 'common']);
  const language = useLanguage();
  return useMemo(() => optionWords(t, language), [t, language]);
}
