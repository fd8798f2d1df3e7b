import { zodResolver } from '@hookform/resolvers/zod';
import { type Collection, collectionPatch } from '@showroom/domain/api/manage-catalogue';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { onlyEdited } from '@/components/manage/edits';
import { FormSwitch } from '@/components/manage/fields';
import { FormSheet } from '@/components/manage/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLabel, useLocalName } from '@/i18n/language';
import { changeCollection } from '@/services/manage/catalogue';
import { useCollections } from '@/services/manage/queries';

function CollectionSheet({ collection, onClose }: { collection: Collection; onClose: () => void }) {
  const { t } = useTranslation('manage');
  const form = useForm({ resolver: zodResolver(collectionPatch), defaultValues: collection });
  return (
    <FormSheet
      title={collection.nameAr}
      form={form}
      save={(send, values, edited) =>
        changeCollection(send, collection.id, onlyEdited(values, edited))
      }
      onClose={onClose}
    >
      <FormSwitch control={form.control} name="featured" title={t('collections.feature')} />
      <FormField control={form.control} name="nameEn" label={t('nameEn')} ltr />
    </FormSheet>
  );
}

export function CollectionsScreen() {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const labelOf = useLabel();
  const query = useCollections();
  const [opened, setOpened] = useState<Collection>();
  return (
    <Screen title={t('collections.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(collections) =>
          collections.length === 0 ? (
            <EmptyState icon={Layers} title={t('collections.empty')} text={t('collections.hint')} />
          ) : (
            <>
              <AppText color="quiet">{t('collections.hint')}</AppText>
              <Card gap="xs">
                {collections.map((collection) => (
                  <ListRow
                    key={collection.id}
                    title={nameOf(collection)}
                    detail={labelOf(collection.department)}
                    trailing={
                      collection.featured && <Badge tone="good" label={t('collections.featured')} />
                    }
                    onPress={() => setOpened(collection)}
                  />
                ))}
              </Card>
            </>
          )
        }
      </QueryView>
      {opened && <CollectionSheet collection={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
