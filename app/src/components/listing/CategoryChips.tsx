import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/catalogue/Strip';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useLabel } from '@/i18n/language';
import type { ListingParams } from '@/navigation/routes';
import { change, chosen, type Facets } from './filters';

interface Props {
  filters: ListingParams;
  categories: Facets['category'];
  onChange: (filters: ListingParams) => void;
}

/** One tap from a department to one of its categories, and back. */
export function CategoryChips({ filters, categories, onChange }: Props) {
  const { t } = useTranslation('browse', { keyPrefix: 'listing' });
  const label = useLabel();
  const picked = chosen(filters, 'category').join();
  return (
    <Strip>
      <Row role="radiogroup" aria-label={t('facets.category')} testID="category-chips">
        {['', ...categories.map(({ value }) => value)].map((category) => (
          <Chip
            key={category}
            role="radio"
            label={category ? label(category) : t('any')}
            selected={category === picked}
            onPress={() => onChange(change(filters, { category }))}
          />
        ))}
      </Row>
    </Strip>
  );
}
