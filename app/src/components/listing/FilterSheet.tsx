import type { Facet } from '@showroom/domain/listing';
import { DEPARTMENTS } from '@showroom/domain/labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { InlineError } from '@/components/ui/ErrorState';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettled } from '@/hooks/useSettled';
import { useLabel } from '@/i18n/language';
import type { ListingParams } from '@/navigation/routes';
import { useListing } from '@/services/listing';
import { FacetChips } from './FacetChips';
import { FilterGroup } from './FilterGroup';
import {
  change,
  chosen,
  cleared,
  inDepartment,
  offersRugFilters,
  rangeName,
  RUG_FACETS,
  type Range,
} from './filters';
import { RangeFields } from './RangeFields';
import { asTyped, readTyped } from './typedRanges';

interface Props {
  filters: ListingParams;
  onApply: (filters: ListingParams) => void;
  onClose: () => void;
}

/** Edits a draft of the filters, and counts what the draft would show. */
export function FilterSheet({ filters, onApply, onClose }: Props) {
  const { t } = useTranslation(['browse', 'common']);
  const label = useLabel();
  const [draft, setDraft] = useState(filters);
  const [typed, setTyped] = useState(() => asTyped(filters));
  const settled = readTyped(useSettled(typed));
  const { bounds, problems } = readTyped(typed);
  const preview = useListing(change(draft, settled.bounds));
  const facets = preview.data?.facets;
  const department = chosen(draft, 'department').join();

  const chips = (facet: Facet) => (
    <FacetChips
      key={facet}
      facet={facet}
      counts={facets?.[facet]}
      filters={draft}
      onChange={setDraft}
    />
  );
  const fields = (range: Range) => (
    <RangeFields
      range={range}
      name={t(`listing.ranges.${rangeName(range, draft, facets)}`)}
      typed={typed}
      problems={settled.problems}
      onChange={setTyped}
    />
  );

  const total = preview.data?.total;
  const counted = total
    ? t('listing.show', { items: t('common:items', { count: total }) })
    : t('listing.noMatch');
  const footer = (
    <>
      <Button
        label={total === undefined ? t('listing.apply') : counted}
        disabled={Object.keys(problems).length > 0}
        onPress={() => onApply(change(draft, bounds))}
        testID="apply-filters"
      />
      <Button
        variant="link"
        label={t('listing.clear')}
        onPress={() => {
          setDraft(cleared(draft));
          setTyped({});
        }}
      />
    </>
  );

  return (
    <Sheet visible title={t('listing.filter')} onClose={onClose} footer={footer}>
      {!facets && <InlineError error={preview.error} onRetry={() => void preview.refetch()} />}
      <FilterGroup title={t('listing.facets.department')} role="radiogroup">
        {['', ...DEPARTMENTS].map((key) => (
          <Chip
            key={key}
            role="radio"
            label={key ? label(key) : t('listing.any')}
            count={facets?.department.find(({ value }) => value === key)?.count}
            selected={key === department}
            onPress={() => {
              if (key !== department) setDraft(inDepartment(draft, key));
            }}
          />
        ))}
      </FilterGroup>
      <SwitchRow
        title={t('listing.inStockOnly')}
        value={draft.inStock === 'true'}
        onChange={(on) => setDraft(change(draft, { inStock: String(on) }))}
      />
      {offersRugFilters(draft, facets) && RUG_FACETS.map(chips)}
      {chips('category')}
      {chips('colour')}
      {fields('PriceCents')}
      {fields('WidthCm')}
      {fields('LengthCm')}
      {chips('material')}
      {chips('collection')}
    </Sheet>
  );
}
