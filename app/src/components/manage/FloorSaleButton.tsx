import type { StaffVariant } from '@showroom/domain/api/manage-catalogue';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { useDates } from '@/hooks/useDates';
import { useFloorSale } from '@/services/manage/stock';

interface Props {
  variant: StaffVariant;
  disabled: boolean;
  onSold: () => void;
}

/** Takes one unit off sale. */
export function FloorSaleButton({ variant, disabled, onSold }: Props) {
  const { t } = useTranslation('manage');
  const { dateTime } = useDates();
  const { sell, unansweredAt } = useFloorSale(variant.id);

  function finish({ stock }: StaffVariant) {
    showToast(t(unansweredAt ? 'variant.soldOnce' : 'variant.sold', { stock }), { tone: 'good' });
    onSold();
  }

  return (
    <>
      <Button
        label={t('variant.floorSale')}
        variant="secondary"
        icon={Store}
        disabled={disabled || (variant.stock === 0 && !unansweredAt)}
        busy={sell.isPending}
        onPress={() => sell.mutate(undefined, { onSuccess: finish })}
      />
      <InlineError error={sell.error} />
      {!!unansweredAt && (
        <Notice
          tone="warning"
          text={t('variant.saleUnanswered', { at: dateTime(new Date(unansweredAt).toISOString()) })}
        />
      )}
    </>
  );
}
