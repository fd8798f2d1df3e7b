import { FACETS } from '@showroom/domain/listing';
import { useTranslation } from 'react-i18next';
import { useFacetLabel } from '@/hooks/useFacetLabel';
import type { ListingParams } from '@/navigation/routes';
import { money } from '@/utils/format';
import { change, chosen, rangeName, RANGES, toggle, type Facets, type Range } from './filters';

interface ActiveFilter {
  key: string;
  label: string;
  without: ListingParams;
}

/** Each filter in force, worded for its chip. The department is the screen's title instead. */
export function useActiveFilters(filters: ListingParams, facets?: Facets): ActiveFilter[] {
  const { t } = useTranslation('browse', { keyPrefix: 'listing' });
  const label = useFacetLabel();

  function rangeFilter(range: Range): ActiveFilter[] {
    const keys = [`min${range}`, `max${range}`] as const;
    const [min, max] = keys.map((key) => {
      const value = filters[key];
      return (
        value && (range === 'PriceCents' ? money(Number(value)) : t('centimetres', { n: value }))
      );
    });
    if (!min && !max) return [];
    const oneSided = min ? 'atLeast' : 'atMost';
    const words = {
      name: t(`ranges.${rangeName(range, filters, facets)}`),
      min: min ?? '',
      max: max ?? '',
    };
    const without = change(filters, { [keys[0]]: undefined, [keys[1]]: undefined });
    return [{ key: range, label: t(min && max ? 'between' : oneSided, words), without }];
  }

  const values = FACETS.filter((facet) => facet !== 'department').flatMap((facet) =>
    chosen(filters, facet).map((value) => ({
      key: `${facet} ${value}`,
      label: label(facet, value),
      without: toggle(filters, facet, value),
    })),
  );
  const inStock = {
    key: 'inStock',
    label: t('inStockOnly'),
    without: change(filters, { inStock: undefined }),
  };
  return [...values, ...RANGES.flatMap(rangeFilter), ...(filters.inStock ? [inStock] : [])];
}
