import { Strip } from '@/components/catalogue/Strip';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';

import { useIsDesk } from './useIsDesk';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  countOf?: (option: Value) => number | undefined;
  value: Value;
  onChange: (option: Value) => void;
}

/** A phone slides them sideways. A mouse cannot, so at a desk they wrap. */
export function FilterTabs<Value>(props: Props<Value>) {
  const { label, options, labelOf, countOf, value, onChange } = props;
  const isDesk = useIsDesk();
  const tabs = (
    <Row wrap={isDesk} gap={isDesk ? 'xs' : 'sm'} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          count={countOf?.(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
  return isDesk ? tabs : <Strip>{tabs}</Strip>;
}
