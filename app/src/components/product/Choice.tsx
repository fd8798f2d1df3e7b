import type { Product, Variant } from '@showroom/domain/api/catalogue';
import {
  differences,
  landingOf,
  openingVariant,
  type Axis,
  type Trait,
} from '@showroom/domain/variantChoice';
import {
  createContext,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useSettled } from '@/hooks/useSettled';

interface Selection {
  variantId?: string;
  /** The tap that led here, if one did. */
  tap?: { axis: Axis; from: Variant };
}

/** A choice that the last tap changed besides the one tapped. */
interface SideEffect {
  trait: Trait;
  was: string | null;
}

interface Choice {
  product: Product;
  variant: Variant;
  /** The link named a variant that is not sold, and `variant` stands in for it. */
  substitute: boolean;
  held?: Axis;
  sideEffects: SideEffect[];
  pick: (axis: Axis, value: string | null) => void;
  /** Settles on a variant: the link follows at once, and the last tap is forgotten. */
  show: (variantId: string) => void;
}

const contexts = {
  instant: createContext<Choice | null>(null),
  trailing: createContext<Choice | null>(null),
};

/**
 * What a buyer looks at after a tap is `instant`. What is out of view, or only read later, is
 * `trailing`: it is drawn straight afterwards, so that a slow phone shows the photo and price first.
 */
export type Pace = keyof typeof contexts;

export function useChoice(pace: Pace = 'instant'): Choice {
  const choice = use(contexts[pace]);
  if (!choice) throw new Error('useChoice needs a ChoiceProvider above it');
  return choice;
}

const variantOf = (variants: Variant[], { variantId }: Selection) =>
  variants.find(({ id }) => id === variantId) ?? openingVariant(variants);

function afterTap(variants: Variant[], before: Selection, axis: Axis, value: string | null) {
  const from = variantOf(variants, before);
  if (!from) return before;
  const target = landingOf(variants, from, { axis, value, held: before.tap?.axis });
  return { variantId: target.id, tap: { axis, from } };
}

function sideEffectsOf({ tap }: Selection, variant: Variant): SideEffect[] {
  if (!tap) return [];
  return differences(tap.from, variant)
    .filter((trait) => trait !== tap.axis)
    .map((trait) => ({ trait, was: tap.from[trait] }));
}

interface Props {
  product: Product;
  linkedId: string | undefined;
  onLink: (variantId: string) => void;
  children: ReactNode;
}

/**
 * Holds the variant on screen. A tap draws again only the parts that read it; the link, whose
 * change draws the whole navigator again, follows once the buyer pauses.
 */
export function ChoiceProvider({ product, linkedId, onLink, children }: Props) {
  const { variants } = product;
  const opening = () => ({ variantId: linkedId ?? openingVariant(variants)?.id });
  const [selection, setSelection] = useState<Selection>(opening);

  const settledId = useSettled(selection.variantId);
  const link = useEffectEvent((id: string) => id !== linkedId && onLink(id));
  useEffect(() => {
    if (settledId) link(settledId);
  }, [settledId]);

  // A notification or a link may name another variant while the page is open.
  const [followedId, setFollowedId] = useState(linkedId);
  if (linkedId !== followedId) {
    setFollowedId(linkedId);
    if (linkedId !== settledId) setSelection(opening);
  }

  const pick = useCallback(
    (axis: Axis, value: string | null) =>
      setSelection((before) => afterTap(variants, before, axis, value)),
    [variants],
  );

  const choice = useMemo(() => {
    const variant = variantOf(product.variants, selection);
    return (
      variant && {
        ...{ product, variant, pick },
        substitute: variant.id !== selection.variantId,
        held: selection.tap?.axis,
        sideEffects: sideEffectsOf(selection, variant),
        show(variantId: string) {
          setSelection({ variantId });
          onLink(variantId);
        },
      }
    );
  }, [product, selection, pick, onLink]);
  const trailing = useDeferredValue(choice);

  return (
    choice && (
      <contexts.instant value={choice}>
        <contexts.trailing value={trailing ?? choice}>{children}</contexts.trailing>
      </contexts.instant>
    )
  );
}
