import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ltr } from '@/utils/ltr';
import { Hint } from './Hint';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

const STEPS = [1, 2, 3, 4, 5];

interface Props {
  value: number;
  /** How many reviews the value averages. */
  count?: number;
  size?: number;
}

export function Stars({ value, count, size = 14 }: Props) {
  const { t } = useTranslation();
  const lit = Math.round(value);
  return (
    <Row gap="xs">
      <Row gap="none" accessible role="img" aria-label={t('rating', { value: +value.toFixed(1) })}>
        {STEPS.map((step) => (
          <Icon
            key={step}
            icon={Star}
            size={size}
            color={step <= lit ? 'warning' : 'outline'}
            filled={step <= lit}
          />
        ))}
      </Row>
      {count !== undefined && <Hint>{ltr(`(${count})`)}</Hint>}
    </Row>
  );
}

export function StarPicker({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (stars: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" role="radiogroup" aria-label={label}>
      {STEPS.map((step) => (
        <IconButton
          key={step}
          role="radio"
          aria-checked={step === value}
          icon={Star}
          label={t('rating', { value: step })}
          color={step <= value ? 'warning' : 'quiet'}
          filled={step <= value}
          onPress={() => onChange(step)}
        />
      ))}
    </Row>
  );
}
