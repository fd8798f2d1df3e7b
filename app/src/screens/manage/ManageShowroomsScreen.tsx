import type { Showroom } from '@showroom/domain/api/shop';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowroomSheet } from '@/components/manage/ShowroomSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLocalName } from '@/i18n/language';
import { useAllShowrooms } from '@/services/manage/queries';

export function ManageShowroomsScreen() {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const query = useAllShowrooms();
  const [opened, setOpened] = useState<{ showroom?: Showroom }>();
  return (
    <Screen
      title={t('showrooms.title')}
      onRefresh={query.refetch}
      footer={<Button icon={Plus} label={t('showrooms.add')} onPress={() => setOpened({})} />}
    >
      <QueryView query={query}>
        {(showrooms) =>
          showrooms.length === 0 ? (
            <EmptyState icon={Store} title={t('showrooms.empty')} text={t('showrooms.emptyHint')} />
          ) : (
            <Card>
              {showrooms.map((showroom) => (
                <ListRow
                  key={showroom.id}
                  icon={Store}
                  title={nameOf(showroom)}
                  detail={nameOf({ nameAr: showroom.addressAr, nameEn: showroom.addressEn })}
                  trailing={!showroom.active && <Badge tone="quiet" label={t('hidden')} />}
                  onPress={() => setOpened({ showroom })}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
      {opened && <ShowroomSheet {...opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
