import type { Listing } from '@showroom/domain/api/catalogue';
import type { Facet } from '@showroom/domain/listing';
import { swatchFor } from '@showroom/domain/swatches';
import { useTranslation } from 'react-i18next';
import { Swatch } from '@/components/catalogue/Swatch';
import { Chip } from '@/components/ui/Chip';
import { FirstFew } from '@/components/ui/FirstFew';
import { useFacetLabel } from '@/hooks/useFacetLabel';
import type { ListingParams } from '@/navigation/routes';
import { useDescribedValues } from '@/services/values';
import { FilterGroup } from './FilterGroup';
import { chosen, toggle } from './filters';

const FIRST_VALUES = 30;

interface Props {
  facet: Facet;
  counts: Listing['facets'][Facet] | undefined;
  filters: ListingParams;
  onChange: (filters: ListingParams) => void;
}

function NamedSwatch({ colour }: { colour: string }) {
  const set = useDescribedValues()?.find(({ kind, name }) => kind === 'colour' && name === colour);
  const swatch = swatchFor(colour, set);
  return swatch && <Swatch {...swatch} size={18} />;
}

export function FacetChips({ facet, counts = [], filters, onChange }: Props) {
  const { t } = useTranslation('browse');
  const label = useFacetLabel();
  const picked = chosen(filters, facet);
  const countOf = new Map(counts.map(({ value, count }) => [value, count]));
  // A chosen value stays, to be unchosen, even when nothing has it any more.
  const values = [...new Set([...countOf.keys(), ...picked])];
  if (values.length === 0) return null;
  const first = Math.max(FIRST_VALUES, ...picked.map((value) => values.indexOf(value) + 1));

  return (
    <FilterGroup title={t(`listing.facets.${facet}`)}>
      <FirstFew items={values} first={first}>
        {(value) => (
          <Chip
            key={value}
            label={label(facet, value)}
            count={countOf.get(value) ?? 0}
            selected={picked.includes(value)}
            leading={facet === 'colour' && <NamedSwatch colour={value} />}
            onPress={() => onChange(toggle(filters, facet, value))}
          />
        )}
      </FirstFew>
    </FilterGroup>
  );
}
