import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { Sheet } from '@/components/ui/Sheet';
import { useDates } from '@/hooks/useDates';

import { DayPicker, type DayPickerProps } from './DayPicker';
import { SheetButton } from './SheetButton';

interface Props extends DayPickerProps {
  label: string;
  value: string;
  testID?: string;
}

/** Shows a day, and opens the calendar to choose another. */
export function DayButton({ label, testID, onChange, ...picker }: Props) {
  const { date } = useDates();
  return (
    <SheetButton icon={CalendarDays} label={`${label} ${date(picker.value)}`} testID={testID}>
      {(close) => (
        <Sheet visible title={label} onClose={close}>
          <DayPicker
            {...picker}
            onChange={(day) => {
              close();
              onChange(day);
            }}
          />
        </Sheet>
      )}
    </SheetButton>
  );
}
