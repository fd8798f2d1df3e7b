import type { StaffVariant } from '@showroom/domain/api/manage-catalogue';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { showToast } from '@/components/ui/Toast';
import { useWrite } from '@/services/manage/writes';

interface Props {
  variant: StaffVariant;
  disabled: boolean;
  onSold: () => void;
}

/** Takes one unit off sale. */
export function FloorSaleButton({ variant, disabled, onSold }: Props) {
  const { t } = useTranslation('manage');
  const sell = useWrite((send, delta: number) =>
    send.post<StaffVariant>(`/staff/variants/${variant.id}/stock`, { delta }),
  );

  function finish({ stock }: StaffVariant) {
    showToast(t('variant.sold', { stock }), { tone: 'good' });
    onSold();
  }

  return (
    <>
      <Button
        label={t('variant.floorSale')}
        variant="secondary"
        icon={Store}
        disabled={disabled || variant.stock === 0}
        busy={sell.isPending}
        onPress={() => sell.mutate(-1, { onSuccess: finish })}
      />
      <InlineError error={sell.error} />
    </>
  );
}
