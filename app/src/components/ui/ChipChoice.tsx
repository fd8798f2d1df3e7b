import { AppText } from './AppText';
import { Chip } from './Chip';
import { Row, Stack } from './Stack';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | null | undefined;
  onChange: (option: Value) => void;
}

/** One of a few values, all in view under a label. */
export function ChipChoice<Value extends string>(props: Props<Value>) {
  const { label, options, labelOf, value, onChange } = props;
  return (
    <Stack gap="xs">
      <AppText strong>{label}</AppText>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Stack>
  );
}
