import { zodResolver } from '@hookform/resolvers/zod';
import { shopPatch } from '@showroom/domain/api/shop';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/manage/FormSheet';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useShop } from '@/services/shop';
import { phoneText } from '@/utils/format';

function LineSheet({ phone, onClose }: { phone: string; onClose: () => void }) {
  const { t } = useTranslation('manage');
  const form = useForm({
    resolver: zodResolver(shopPatch),
    defaultValues: { managementPhone: phone },
  });
  return (
    <FormSheet
      title={t('line.title')}
      form={form}
      save={(send, values) => send.patch('/staff/shop', values)}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="managementPhone"
        label={t('line.phone')}
        hint={t('line.hint')}
        ltr
        inputMode="tel"
      />
    </FormSheet>
  );
}

export function ShopSettingsScreen() {
  const { t } = useTranslation('manage');
  const query = useShop();
  const [editing, setEditing] = useState(false);
  return (
    <Screen title={t('line.screen')}>
      <QueryView query={query}>
        {({ managementPhone: phone }) => (
          <Card>
            <ListRow
              icon={Phone}
              title={t('line.title')}
              detail={phone ? phoneText(phone) : t('line.add')}
              onPress={() => setEditing(true)}
            />
            {editing && <LineSheet phone={phone ?? ''} onClose={() => setEditing(false)} />}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
