import { PAYMENT_METHODS, type PaymentMethod } from '@showroom/domain/orderSteps';
import { useTranslation } from 'react-i18next';

import { ChipChoice } from '@/components/ui/ChipChoice';

interface Props {
  label: string;
  value: PaymentMethod | undefined;
  onChange: (method: PaymentMethod) => void;
}

export function MethodChoice(props: Props) {
  const { t } = useTranslation('payment');
  return (
    <ChipChoice {...props} options={PAYMENT_METHODS} labelOf={(method) => t(`methods.${method}`)} />
  );
}
