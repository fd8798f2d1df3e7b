import { useIsFocused } from '@react-navigation/native';
import type { Variant } from '@showroom/domain/api/catalogue';
import { pickersFor, type Axis } from '@showroom/domain/variantChoice';
import { photosOf } from '@showroom/domain/variantPhotos';
import { useEffect } from 'react';
import { pictureUrl } from '@/components/catalogue/Picture';
import { useOnline } from '@/hooks/useOnline';
import { useHasCheckout } from './laterParts';
import { prefetchPhoto } from './prefetchPhoto';

/** Lets the photo in view have the line to itself first. */
const DELAY_MS = 400;
const MOST_AHEAD = 24;

const fetched = new Set<string>();

export const isOnDevice = (url: string) => fetched.has(url);

/** A photo that nobody has asked for must not take the line from checkout. */
export const useLineIsFree = () => [useOnline(), useIsFocused(), useHasCheckout()].every(Boolean);

/** Fetches, one by one, the first photos of the variants a tap away from `variant`. */
export function usePrefetchedPhotos(
  variants: Variant[],
  variant: Variant,
  held: Axis | undefined,
  width: number,
) {
  const lineIsFree = useLineIsFree();

  useEffect(() => {
    if (!lineIsFree) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const neighbours = pickersFor(variants, variant, held).flatMap(({ options }) => options);
      const keys = neighbours.flatMap(({ target }) => photosOf(target).slice(0, 1));
      for (const key of [...new Set(keys)].slice(0, MOST_AHEAD)) {
        const url = pictureUrl(key, width);
        if (wanted && !fetched.has(url) && (await prefetchPhoto(url))) fetched.add(url);
      }
    }, DELAY_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [variants, variant, held, width, lineIsFree]);
}
