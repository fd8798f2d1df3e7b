import { zodResolver } from '@hookform/resolvers/zod';
import * as field from '@showroom/domain/api/fields';
import { deliveryDays, type StaffGovernorate } from '@showroom/domain/api/shop';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { onlyEdited } from '@/components/manage/edits';
import { AmountField, CountField, FormSwitch } from '@/components/manage/fields';
import { amountText, typedWhole } from '@/components/manage/forms';
import { FormSheet } from '@/components/manage/FormSheet';
import { SideBySide } from '@/components/manage/SideBySide';
import { useDaysText } from '@/components/shop/useDaysText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLocalName } from '@/i18n/language';
import { useAllGovernorates } from '@/services/manage/queries';
import { saveGovernorate } from '@/services/shop';
import { money } from '@/utils/format';

const days = field.optional(typedWhole.pipe(deliveryDays));

const governorateForm = z.object({
  deliveryFeeCents: field.typedAmount.pipe(field.feeCents),
  minDays: days,
  maxDays: days,
  active: z.boolean(),
});

function FeeSheet({
  governorate,
  onClose,
}: {
  governorate: StaffGovernorate;
  onClose: () => void;
}) {
  const { t } = useTranslation(['manage', 'shop']);
  const nameOf = useLocalName();
  const { id, deliveryFeeCents: fee, minDays, maxDays, active } = governorate;
  const form = useForm({
    resolver: zodResolver(governorateForm),
    defaultValues: {
      deliveryFeeCents: amountText(fee),
      minDays: String(minDays ?? ''),
      maxDays: String(maxDays ?? ''),
      active: active || fee === null,
    },
  });
  return (
    <FormSheet
      title={nameOf(governorate)}
      form={form}
      save={(send, values, edited) => saveGovernorate(send, id, onlyEdited(values, edited))}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="deliveryFeeCents"
        label={t('fees.fee')}
        hint={t('fees.feeHint')}
      />
      <SideBySide>
        <CountField control={form.control} name="minDays" label={t('shop:settings.minDays')} />
        <CountField control={form.control} name="maxDays" label={t('shop:settings.maxDays')} />
      </SideBySide>
      <Hint>{t('shop:settings.daysHint')}</Hint>
      <FormSwitch control={form.control} name="active" title={t('fees.active')} />
    </FormSheet>
  );
}

export function GovernoratesScreen() {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const daysText = useDaysText();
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
                detail={governorate.active ? daysText(governorate) : undefined}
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
