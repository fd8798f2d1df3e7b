import { PAYMENT_METHODS, type PaymentMethod } from '@showroom/domain/orderSteps';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row, Stack } from '@/components/ui/Stack';

interface Props {
  label: string;
  value: PaymentMethod | undefined;
  onChange: (method: PaymentMethod) => void;
}

export function MethodChoice({ label, value, onChange }: Props) {
  const { t } = useTranslation('payment');
  return (
    <Stack gap="xs">
      <AppText strong>{label}</AppText>
      <Row wrap role="radiogroup" aria-label={label}>
        {PAYMENT_METHODS.map((method) => (
          <Chip
            key={method}
            role="radio"
            label={t(`methods.${method}`)}
            selected={method === value}
            onPress={() => onChange(method)}
          />
        ))}
      </Row>
    </Stack>
  );
}
