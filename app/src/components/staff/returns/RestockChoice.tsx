import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';

interface Props {
  /** How many units came back. */
  qty: number;
  /** How many go back on sale. Nothing is assumed: only a look at the piece can tell. */
  value: number | undefined;
  error?: string;
  onChange: (restockQty: number) => void;
}

export function RestockChoice({ qty, value, error, onChange }: Props) {
  const { t } = useTranslation('staff');
  const label = t('return.restock.question');
  const some = value !== undefined && value > 0 && value < qty;
  const choice = (name: 'all' | 'some' | 'none', selected: boolean, restockQty: number) => (
    <Chip
      role="radio"
      label={t(`return.restock.${name}`)}
      selected={selected}
      onPress={() => onChange(restockQty)}
      testID={`restock-${name}`}
    />
  );
  return (
    <FieldFrame label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {choice('all', value === qty, qty)}
        {choice('none', value === 0, 0)}
        {qty > 1 && choice('some', some, qty - 1)}
      </Row>
      {some && (
        <FieldFrame label={t('return.restock.count', { qty })}>
          <Stepper label={label} value={value} max={qty - 1} onChange={onChange} />
        </FieldFrame>
      )}
    </FieldFrame>
  );
}
