import type { StaffValue } from '@showroom/domain/api/values';
import { spellingKey } from '@showroom/domain/spelling';
import { swatchFor } from '@showroom/domain/swatches';
import { hasSwatch, VALUE_KINDS, type ValueKind } from '@showroom/domain/values';
import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Strip } from '@/components/catalogue/Strip';
import { Swatch } from '@/components/catalogue/Swatch';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FirstFew } from '@/components/ui/FirstFew';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { MergeSheet } from '@/components/values/MergeSheet';
import { ValueSheet } from '@/components/values/ValueSheet';
import { useStaffValues } from '@/services/manage/values';
import { isolate, keepSizesInOrder } from '@/utils/ltr';

const FIRST_VALUES = 40;

function ListedValue({ value, onPress }: { value: StaffValue; onPress: () => void }) {
  const { t } = useTranslation(['values', 'common']);
  const swatch = hasSwatch(value.kind) ? swatchFor(value.name, value) : undefined;
  const facts = [
    t('common:items', { count: value.productCount }),
    value.nameEn && isolate(value.nameEn),
  ];
  return (
    <ListRow
      leading={swatch && <Swatch {...swatch} size={32} square={value.kind === 'fabric'} />}
      title={keepSizesInOrder(value.name)}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={hasSwatch(value.kind) && !swatch && <Badge label={t('noSwatch')} />}
      onPress={onPress}
    />
  );
}

export function ValuesScreen() {
  const { t } = useTranslation('values');
  const [kind, setKind] = useState<ValueKind>('colour');
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<{ value: StaffValue; merging?: boolean }>();
  const query = useStaffValues(kind);
  const close = () => setOpened(undefined);
  const others = query.data?.filter(({ id }) => id !== opened?.value.id) ?? [];
  const matches = ({ name, nameEn }: StaffValue) =>
    spellingKey(`${name} ${nameEn ?? ''}`).includes(spellingKey(typed));

  return (
    <Screen title={t('title')} onRefresh={query.refetch} testID="values-screen">
      <Strip>
        <Row role="radiogroup" aria-label={t('list')}>
          {VALUE_KINDS.map((one) => (
            <Chip
              key={one}
              role="radio"
              label={t(`kinds.${one}`)}
              selected={one === kind}
              onPress={() => setKind(one)}
            />
          ))}
        </Row>
      </Strip>
      <TextField label={t('find')} value={typed} onChangeText={setTyped} />
      <QueryView query={query}>
        {(values) => {
          const found = values.filter(matches);
          if (found.length === 0)
            return <EmptyState icon={Palette} title={t('empty')} text={t('emptyText')} />;
          return (
            <Card gap="xs">
              <FirstFew key={kind} items={found} first={FIRST_VALUES}>
                {(value) => (
                  <ListedValue key={value.id} value={value} onPress={() => setOpened({ value })} />
                )}
              </FirstFew>
            </Card>
          );
        }}
      </QueryView>
      {opened?.merging && <MergeSheet value={opened.value} others={others} onClose={close} />}
      {opened && !opened.merging && (
        <ValueSheet
          value={opened.value}
          onMerge={others.length > 0 ? () => setOpened({ ...opened, merging: true }) : undefined}
          onClose={close}
        />
      )}
    </Screen>
  );
}
