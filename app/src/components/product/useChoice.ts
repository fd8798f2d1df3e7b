import type { Variant } from '@showroom/domain/api/catalogue';
import { differences, pickersFor, type Axis, type Trait } from '@showroom/domain/variantChoice';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';

interface Tap {
  axis: Axis;
  from: Variant;
  toId: string;
}

/** A choice that the last tap changed besides the one tapped. */
export interface SideEffect {
  trait: Trait;
  was: string | null;
}

/** The pickers around the variant on screen, and what the last tap did to the other choices. */
export function useChoice(variants: Variant[], variant: Variant, show: (id: string) => void) {
  const [lastTap, setLastTap] = useState<Tap>();
  const tap = lastTap?.toId === variant.id ? lastTap : undefined;
  const held = tap?.axis;
  const pickers = useMemo(() => pickersFor(variants, variant, held), [variants, variant, held]);

  // `pick` never changes, so a tap draws again only the options whose look it alters.
  const latest = useRef({ variant, pickers, show });
  useLayoutEffect(() => {
    latest.current = { variant, pickers, show };
  });
  const pick = useCallback((axis: Axis, value: string | null) => {
    const { variant: from, pickers: open, show: showVariant } = latest.current;
    const options = open.find((picker) => picker.axis === axis)?.options;
    const target = options?.find((option) => option.value === value)?.target ?? from;
    setLastTap({ axis, from, toId: target.id });
    showVariant(target.id);
  }, []);

  const sideEffects: SideEffect[] = tap
    ? differences(tap.from, variant)
        .filter((trait) => trait !== tap.axis)
        .map((trait) => ({ trait, was: tap.from[trait] }))
    : [];

  /** The buyer has taken the variant as it is, so its changes need no more telling. */
  const accept = () => setLastTap(undefined);

  return { pickers, pick, sideEffects, accept };
}
