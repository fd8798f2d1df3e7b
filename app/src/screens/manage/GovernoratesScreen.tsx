import { zodResolver } from '@hookform/resolvers/zod';
import type { StaffGovernorate } from '@showroom/domain/api/shop';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, FormSwitch } from '@/components/manage/fields';
import { amountText, governorateForm } from '@/components/manage/forms';
import { FormSheet } from '@/components/manage/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLocalName } from '@/i18n/language';
import { useAllGovernorates } from '@/services/manage/queries';
import { money } from '@/utils/format';

function FeeSheet({
  governorate,
  onClose,
}: {
  governorate: StaffGovernorate;
  onClose: () => void;
}) {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const { id, deliveryFeeCents: fee, active } = governorate;
  const form = useForm({
    resolver: zodResolver(governorateForm),
    defaultValues: { deliveryFeeCents: amountText(fee), active: active || fee === null },
  });
  return (
    <FormSheet
      title={nameOf(governorate)}
      form={form}
      save={(send, values) => send.patch(`/staff/governorates/${id}`, values)}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="deliveryFeeCents"
        label={t('fees.fee')}
        hint={t('fees.feeHint')}
      />
      <FormSwitch control={form.control} name="active" title={t('fees.active')} />
    </FormSheet>
  );
}

export function GovernoratesScreen() {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const query = useAllGovernorates();
  const [opened, setOpened] = useState<StaffGovernorate>();
  const feeOf = ({ active, deliveryFeeCents }: StaffGovernorate) =>
    active && deliveryFeeCents !== null ? (
      <AppText strong>{money(deliveryFeeCents)}</AppText>
    ) : (
      <Badge tone="quiet" label={t('fees.none')} />
    );
  return (
    <Screen title={t('fees.title')} onRefresh={query.refetch}>
      <AppText color="quiet">{t('fees.hint')}</AppText>
      <QueryView query={query}>
        {(governorates) => (
          <Card gap="none">
            {governorates.map((governorate) => (
              <ListRow
                key={governorate.id}
                title={nameOf(governorate)}
                trailing={feeOf(governorate)}
                onPress={() => setOpened(governorate)}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {opened && <FeeSheet governorate={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
