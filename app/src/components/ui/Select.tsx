import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { FieldFrame, fieldStyles, type FieldLabels } from './FieldFrame';
import { Icon } from './Icon';
import { RadioCard, RadioGroup } from './RadioCard';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Tappable } from './Tappable';

interface Choice<Value> {
  value: Value | null | undefined;
  options: readonly { value: Value; label: string; detail?: string }[];
  onChange: (value: Value) => void;
}

export interface SelectProps<Value> extends FieldLabels, Choice<Value> {
  placeholder?: string;
  testID?: string;
}

/** A list of options in a sheet, which closes on a choice. */
export function OptionSheet<Value extends string | number>({
  value,
  options,
  onChange,
  ...sheet
}: Choice<Value> & { title: string; visible: boolean; onClose: () => void }) {
  return (
    <Sheet {...sheet}>
      <RadioGroup label={sheet.title}>
        {options.map((option) => (
          <RadioCard
            key={option.value}
            title={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RadioGroup>
    </Sheet>
  );
}

export function Select<Value extends string | number>({
  value,
  options,
  onChange,
  placeholder,
  testID,
  ...labels
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  return (
    <FieldFrame {...labels}>
      <Tappable
        aria-label={`${labels.label}: ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, !!labels.error && fieldStyles.wrong]}
        testID={testID}
      >
        <Stack grow>
          <AppText variant="lead" color={chosen ? 'text' : 'quiet'}>
            {shown}
          </AppText>
        </Stack>
        <Icon icon={ChevronDown} size={20} color="quiet" />
      </Tappable>
      <OptionSheet
        title={labels.label}
        visible={open}
        onClose={() => setOpen(false)}
        value={value}
        options={options}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
