import type { Product, Variant } from '@showroom/domain/api/catalogue';
import { openingVariant } from '@showroom/domain/variantChoice';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useLatest } from '@/hooks/useLatest';
import { useSettled } from '@/hooks/useSettled';
import type { Tap } from './VariantPickers';

interface Selection {
  variantId?: string;
  /** The tap that led here, if one did. */
  tap?: Tap;
}

interface Choice {
  product: Product;
  variant: Variant;
  /** The link named a variant that is not sold, and `variant` stands in for it. */
  substitute: boolean;
  tap?: Tap;
  pick: (variant: Variant, tap: Tap) => void;
  /** Settles on a variant: the link follows at once, and the last tap is forgotten. */
  show: (variantId: string) => void;
}

const ChoiceContext = createContext<Choice | null>(null);
const LatestChoice = createContext<() => Choice | undefined>(() => undefined);

function provided(choice: Choice | null | undefined): Choice {
  if (!choice) throw new Error('The choice needs a ChoiceProvider above it');
  return choice;
}

export const useChoice = () => provided(use(ChoiceContext));

/** Gives a handler the choice that is on screen, without drawing its button again on every tap. */
export function useChosenOnPress(): () => Choice {
  const latest = use(LatestChoice);
  return () => provided(latest());
}

interface Props {
  product: Product;
  linkedId: string | undefined;
  onLink: (variantId: string) => void;
  children: ReactNode;
}

/** Holds the variant on screen. All that names it or acts on it reads it here, in one render. */
export function ChoiceProvider({ product, linkedId, onLink, children }: Props) {
  const opening = () => ({ variantId: linkedId ?? openingVariant(product.variants)?.id });
  const [selection, setSelection] = useState<Selection>(opening);

  // The link waits for the buyer to pause, since its change draws the whole navigator again.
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

  const choice = useMemo((): Choice | undefined => {
    const chosen = product.variants.find(({ id }) => id === selection.variantId);
    const variant = chosen ?? openingVariant(product.variants);
    return (
      variant && {
        product,
        variant,
        substitute: !chosen,
        tap: chosen && selection.tap,
        pick: ({ id }, tap) => setSelection({ variantId: id, tap }),
        show(variantId) {
          setSelection({ variantId });
          onLink(variantId);
        },
      }
    );
  }, [product, selection, onLink]);

  const latest = useLatest(choice);

  return (
    choice && (
      <LatestChoice value={latest}>
        <ChoiceContext value={choice}>{children}</ChoiceContext>
      </LatestChoice>
    )
  );
}
