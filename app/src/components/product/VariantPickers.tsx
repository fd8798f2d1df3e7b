import type { Product, Swatch, Variant } from '@showroom/domain/api/catalogue';
import {
  differences,
  isSparse,
  landingOf,
  pickersFor,
  type Axis,
  type Option,
} from '@showroom/domain/variantChoice';
import { hasSwatch } from '@showroom/domain/values';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Hint';
import { Stack } from '@/components/ui/Stack';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useLatest } from '@/hooks/useLatest';
import { longestPriceNote } from './optionLayout';
import { Picker } from './Picker';
import { useOptionWords } from './useOptionWords';

/** How the buyer came to a variant. */
export interface Tap {
  axis: Axis;
  from: Variant;
  to: Variant;
}

/** The choices that a tap changed besides the one tapped. */
export const sideEffectsOf = (tap: Tap | undefined) =>
  tap ? differences(tap.from, tap.to).filter((trait) => trait !== tap.axis) : [];

/** A fabric that is known only from photos is shown in the colour that a tap on it would give. */
function swatchOf({ swatches }: Product, axis: Axis, { value, target }: Option<Variant>) {
  if (!value || !swatches || !Object.hasOwn(swatches, value)) return undefined;
  const swatch: Swatch | undefined = hasSwatch(axis) ? swatches[value] : undefined;
  const own = axis === 'fabric' && !target.borrowedPhoto && target.imageKeys[0];
  return swatch?.cropped && own ? { ...swatch, imageKey: own } : swatch;
}

interface Props {
  product: Product;
  variant: Variant;
  onChange: (variant: Variant, tap: Tap) => void;
  /** The room that the pickers have. A screen's column, if left out. */
  width?: number;
}

/** A picker for each choice that the product offers. Every option leads to a variant that exists. */
export function VariantPickers({ product, variant, onChange, width }: Props) {
  const { t } = useTranslation('product');
  const { variants } = product;
  const { describe, nameOf, sizeOf } = useOptionWords();
  const column = useColumnWidth();
  const [lastTap, setLastTap] = useState<Tap>();
  const tap = lastTap?.to.id === variant.id ? lastTap : undefined;

  // One function for good, so that a tap draws again only the options whose look it changes.
  const latest = useLatest({ variants, variant, tap, onChange });
  const pick = useCallback(
    (axis: Axis, value: string | null) => {
      const { variants, variant: from, tap, onChange } = latest();
      const to = landingOf(variants, from, { axis, value, held: tap?.axis });
      if (to.id === from.id) return;
      setLastTap({ axis, from, to });
      onChange(to, { axis, from, to });
    },
    [latest],
  );

  // The captions under the options may follow a frame later: nothing is bought by them.
  const captioned = useDeferredValue(variant);
  const held = useDeferredValue(tap?.axis);
  const pickers = useMemo(() => {
    const from = variants.find(({ id }) => id === captioned.id) ?? captioned;
    return pickersFor(variants, from, held).map(({ axis, options }) => ({
      axis,
      options: options.map((option) => ({
        ...describe(axis, option, from.priceCents),
        ...swatchOf(product, axis, option),
      })),
    }));
  }, [product, variants, captioned, held, describe]);
  const { sparse, noteLength } = useMemo(
    () => ({ sparse: isSparse(variants), noteLength: longestPriceNote(variants) }),
    [variants],
  );
  if (pickers.length === 0) return null;

  const changed: Axis[] = sideEffectsOf(tap);
  return (
    <Stack gap="sm">
      {pickers.map(({ axis, options }) => (
        <Picker
          key={axis}
          {...{ axis, options }}
          chosen={variant[axis]}
          chosenName={nameOf(axis, variant[axis])}
          detail={axis === 'sizeLabel' ? sizeOf(variant, variant.sizeLabel) : ''}
          was={tap && changed.includes(axis) ? nameOf(axis, tap.from[axis]) : ''}
          noteLength={noteLength[axis]}
          width={width ?? column}
          onPick={pick}
        />
      ))}
      {sparse && <Hint>{t('dashedHint')}</Hint>}
    </Stack>
  );
}
