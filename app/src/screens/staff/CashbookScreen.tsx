import { cashbookQuery } from '@showroom/domain/api/desk';
import { damascusDay } from '@showroom/domain/time';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Entry } from '@/components/staff/cashbook/Entry';
import { RangeChoice } from '@/components/staff/cashbook/RangeChoice';
import { Totals } from '@/components/staff/cashbook/Totals';
import { StaleNotice } from '@/components/staff/StaleNotice';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { InlineError } from '@/components/ui/ErrorState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/navigation/routes';
import { serverNow } from '@/services/serverClock';
import { useCashbook, useCashbookExport } from '@/services/staff';

export function CashbookScreen({ route, navigation }: ScreenProps<'Cashbook'>) {
  const { t } = useTranslation('cashbook');
  const linked = cashbookQuery.safeParse(route.params).data;
  const from = linked?.from ?? damascusDay(serverNow());
  const range = { from, to: linked?.to ?? from };
  const query = useCashbook(range);
  const saving = useCashbookExport(range);
  const cashbook = query.data;

  const header = (
    <Stack gap="sm">
      <RangeChoice {...range} onChange={(days) => navigation.setParams(days)} />
      <StaleNotice query={query} />
      {!!cashbook?.entries.length && (
        <>
          <Totals cashbook={cashbook} />
          <Row>
            <Button
              small
              variant="secondary"
              icon={Download}
              label={t('export')}
              busy={saving.isPending}
              onPress={() => saving.mutate()}
              testID="export-cashbook"
            />
          </Row>
          <InlineError error={saving.error} />
        </>
      )}
    </Stack>
  );
  const empty = () => <EmptyState icon={Wallet} title={t('empty')} text={t('hint')} />;
  return (
    <Screen title={t('title')} scroll={false} wide>
      <CardList
        {...usePullToRefresh(query.refetch)}
        data={cashbook?.entries}
        renderItem={({ item }) => <Entry entry={item} dated={range.from !== range.to} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryView query={query}>{empty}</QueryView>}
      />
    </Screen>
  );
}
