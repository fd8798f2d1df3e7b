import { SORTS } from '@showroom/domain/listing';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Strip } from '@/components/catalogue/Strip';
import { Hint } from '@/components/ui/Hint';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/Select';
import { Row, Stack } from '@/components/ui/Stack';
import type { ListingParams } from '@/navigation/routes';
import { layout, space } from '@/theme';
import { CategoryChips } from './CategoryChips';
import { change, chosen, cleared, type Facets } from './filters';
import { FilterSheet } from './FilterSheet';
import { useActiveFilters } from './useActiveFilters';

interface Props {
  filters: ListingParams;
  total: number | undefined;
  facets: Facets | undefined;
  onChange: (filters: ListingParams) => void;
}

/** The filter and sort buttons, the count, the categories, and a chip for each filter in force. */
export function ListingBar({ filters, total, facets, onChange }: Props) {
  const { t } = useTranslation(['browse', 'common']);
  const [sheet, setSheet] = useState<'filter' | 'sort'>();
  const close = () => setSheet(undefined);
  const active = useActiveFilters(filters, facets);
  const categories = facets?.category ?? [];
  const [category, ...more] = chosen(filters, 'category');
  const lit =
    categories.length > 1 &&
    more.length === 0 &&
    categories.some(({ value }) => value === category);
  const removable = active.filter(({ key }) => !lit || key !== `category ${category}`);
  const sorts = [filters.q ? 'best' : 'inStockFirst', ...SORTS] as const;
  const sort = sorts.find((known) => known === filters.sort) ?? sorts[0];
  const sortName = t(`listing.sorts.${sort}`);

  return (
    <Stack gap="xs" style={styles.bar}>
      <Row wrap>
        <Button
          small
          variant="secondary"
          icon={SlidersHorizontal}
          label={
            active.length ? t('listing.filterCount', { n: active.length }) : t('listing.filter')
          }
          onPress={() => setSheet('filter')}
          testID="open-filters"
        />
        <Button
          small
          variant="secondary"
          icon={ArrowUpDown}
          label={sortName}
          aria-label={`${t('listing.sortBy')}: ${sortName}`}
          onPress={() => setSheet('sort')}
          testID="open-sort"
        />
        <Hint role="status" align="end" style={styles.total} testID="result-count">
          {total ? t('common:items', { count: total }) : ''}
        </Hint>
      </Row>
      {categories.length > 1 && <CategoryChips {...{ filters, categories, onChange }} />}
      {removable.length > 0 && (
        <Strip gap="sm">
          {removable.map(({ key, label, without }) => (
            <Chip key={key} removable label={label} onPress={() => onChange(without)} />
          ))}
          {active.length > 1 && !!total && (
            <Button
              variant="link"
              label={t('listing.clear')}
              onPress={() => onChange(cleared(filters))}
            />
          )}
        </Strip>
      )}
      {sheet === 'filter' && (
        <FilterSheet
          filters={filters}
          onClose={close}
          onApply={(next) => {
            close();
            onChange(next);
          }}
        />
      )}
      <OptionSheet
        visible={sheet === 'sort'}
        title={t('listing.sortBy')}
        value={sort}
        options={sorts.map((value) => ({ value, label: t(`listing.sorts.${value}`) }))}
        onChange={(value) => onChange(change(filters, { sort: value }))}
        onClose={close}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: layout.gridGutter, paddingBottom: space.xs },
  total: { flexGrow: 1 },
});
