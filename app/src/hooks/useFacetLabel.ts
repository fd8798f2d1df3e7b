import type { Facet } from '@showroom/domain/listing';

import { useLabel, useLanguage } from '@/i18n/language';
import { useCollectionNames } from '@/services/shop';

/** As `useLabel`, except that a collection has the English name that the shop gave it. */
export function useFacetLabel(): (facet: Facet, value: string) => string {
  const label = useLabel();
  const english = useLanguage() === 'en';
  const collections = useCollectionNames(english).data;
  return (facet, value) => {
    const named = english && facet === 'collection';
    return (named && collections?.find(({ nameAr }) => nameAr === value)?.nameEn) || label(value);
  };
}
