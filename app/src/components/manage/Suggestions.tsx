import { KNOWN_CATEGORIES, KNOWN_COLOURS } from '@showroom/domain/labels';
import { spellingKey } from '@showroom/domain/spelling';
import type { ValueKind } from '@showroom/domain/values';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useLabel } from '@/i18n/language';
import { useStaffValues } from '@/services/manage/values';

const MOST_SUGGESTED = 7;
/** For a shop whose own lists are still short. */
const USUAL: Partial<Record<ValueKind, readonly string[]>> = {
  colour: KNOWN_COLOURS,
  category: KNOWN_CATEGORIES,
};

interface Props {
  kind: ValueKind;
  typed: string;
  except?: readonly string[];
  onPick: (name: string) => void;
}

/** The shop's values that hold what was typed, so that one colour does not get three names. */
export function Suggestions({ kind, typed, except = [], onPick }: Props) {
  const labelOf = useLabel();
  const byUse = sortBy(useStaffValues(kind).data, ({ productCount }) => -productCount);
  const names = uniqBy([...byUse.map(({ name }) => name), ...(USUAL[kind] ?? [])], spellingKey);
  const [key, taken] = [spellingKey(typed), except.map(spellingKey)];
  const offered = names.filter(
    (name) =>
      !taken.includes(spellingKey(name)) && spellingKey(`${name} ${labelOf(name)}`).includes(key),
  );
  if (offered.length === 0 || names.includes(typed)) return null;
  return (
    <Row wrap>
      {offered.slice(0, MOST_SUGGESTED).map((name) => (
        <Chip key={name} label={labelOf(name)} onPress={() => onPick(name)} />
      ))}
    </Row>
  );
}
