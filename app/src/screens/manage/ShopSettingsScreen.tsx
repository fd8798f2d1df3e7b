import { zodResolver } from '@hookform/resolvers/zod';
import { shopPatch } from '@showroom/domain/api/shop';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import truncate from 'lodash/truncate';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { onlyEdited } from '@/components/manage/edits';
import { FormSheet } from '@/components/manage/FormSheet';
import { TermsLink } from '@/components/shop/TermsLink';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { saveShopSettings, type ShopSettings, useShop, useShopTerms } from '@/services/shop';
import { phoneText } from '@/utils/format';
import { isolate } from '@/utils/ltr';

const PHONE = { input: { ltr: true, inputMode: 'tel' }, shown: phoneText } as const;
const WORDS = { input: {}, shown: (text: string) => isolate(truncate(text, { length: 80 })) };
const TERMS = { ...WORDS, input: { multiline: true } };

const GROUPS = [
  { name: 'name', icon: Store, fields: ['nameAr', 'nameEn'], ...WORDS },
  { name: 'line', icon: Phone, fields: ['managementPhone'], ...PHONE },
  { name: 'whatsapp', icon: MessageCircle, fields: ['whatsappPhone'], ...PHONE },
  { name: 'returns', icon: Undo2, fields: ['returnTermsAr', 'returnTermsEn'], ...TERMS },
  { name: 'privacy', icon: ShieldCheck, fields: ['privacyTermsAr', 'privacyTermsEn'], ...TERMS },
] as const;

interface GroupProps {
  group: (typeof GROUPS)[number];
  settings: ShopSettings;
}

function GroupForm({ group, settings, onClose }: GroupProps & { onClose: () => void }) {
  const { t } = useTranslation('shop');
  const form = useForm<z.input<typeof shopPatch>, unknown, z.output<typeof shopPatch>>({
    resolver: zodResolver(shopPatch),
    defaultValues: Object.fromEntries(group.fields.map((name) => [name, settings[name] ?? ''])),
  });
  return (
    <FormSheet
      title={t(`settings.${group.name}.title`)}
      form={form}
      save={(send, values, edited) => saveShopSettings(send, onlyEdited(values, edited))}
      onClose={onClose}
    >
      <AppText color="quiet">{t(`settings.${group.name}.hint`)}</AppText>
      {group.fields.map((name) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`settings.fields.${name}`)}
          {...group.input}
        />
      ))}
    </FormSheet>
  );
}

function GroupRow({ group, settings }: GroupProps) {
  const { t } = useTranslation('shop');
  const [editing, setEditing] = useState(false);
  const value = group.fields.map((name) => settings[name]).find(Boolean);
  return (
    <>
      <ListRow
        icon={group.icon}
        title={t(`settings.${group.name}.title`)}
        detail={value ? group.shown(value) : t('settings.notSet')}
        onPress={() => setEditing(true)}
      />
      {editing && <GroupForm group={group} settings={settings} onClose={() => setEditing(false)} />}
    </>
  );
}

export function ShopSettingsScreen() {
  const { t } = useTranslation('shop');
  const infoQuery = useShop();
  const termsQuery = useShopTerms();
  return (
    <Screen title={t('settings.title')}>
      <QueryView query={infoQuery}>
        {(info) => (
          <QueryView query={termsQuery}>
            {(terms) => (
              <Card gap="xs">
                {GROUPS.map((group) => (
                  <GroupRow key={group.name} group={group} settings={{ ...info, ...terms }} />
                ))}
              </Card>
            )}
          </QueryView>
        )}
      </QueryView>
      <TermsLink label={t('settings.preview')} />
    </Screen>
  );
}
