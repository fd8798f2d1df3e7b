import type { Cashbook } from '@showroom/domain/api/staff';
import { damascusDay, DAY } from '@showroom/domain/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDates } from '@/hooks/useDates';
import type { ScreenProps } from '@/navigation/routes';
import { useCashbook } from '@/services/manage/queries';
import { serverNow } from '@/services/serverClock';
import { money, staffNameText } from '@/utils/format';
import { ltr } from '@/utils/ltr';

export function CashbookScreen({ navigation }: ScreenProps<'Cashbook'>) {
  const { t } = useTranslation(['manage', 'payment']);
  const dates = useDates();
  const [at, setAt] = useState(serverNow);
  const query = useCashbook(damascusDay(at));

  function entryRow(entry: Cashbook['entries'][number]) {
    const { id, direction, amountCents, reference, orderId, orderNumber, staffName } = entry;
    const facts = [
      dates.time(entry.at),
      reference && ltr(reference),
      staffName && staffNameText(staffName),
    ];
    return (
      <ListRow
        key={id}
        title={ltr(orderNumber)}
        detail={facts.filter(Boolean).join(' · ')}
        trailing={
          <AppText strong color={direction === 'in' ? 'good' : 'error'}>
            {money(direction === 'in' ? amountCents : -amountCents)}
          </AppText>
        }
        onPress={() => navigation.navigate('StaffOrder', { orderId })}
      />
    );
  }

  function methodSections({ totals, entries }: Cashbook) {
    if (entries.length === 0) {
      return <EmptyState icon={Wallet} title={t('cashbook.empty')} text={t('cashbook.hint')} />;
    }
    return totals.map(({ method, inCents, outCents }) => {
      const own = entries.filter((entry) => entry.method === method);
      return (
        <Section key={method} title={t(`payment:methods.${method}`)}>
          <Card gap="xs">
            <ValueRow label={t('cashbook.in')} value={money(inCents)} testID={`in-${method}`} />
            <ValueRow label={t('cashbook.out')} value={money(outCents)} testID={`out-${method}`} />
            <ValueRow label={t('cashbook.net')} value={money(inCents - outCents)} total />
            {own.length > 0 && <Divider />}
            {own.map(entryRow)}
          </Card>
        </Section>
      );
    });
  }

  return (
    <Screen title={t('cashbook.title')} onRefresh={query.refetch}>
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          mirror
          ground="raised"
          label={t('cashbook.dayBefore')}
          onPress={() => setAt(at - DAY)}
        />
        <AppText variant="lead" strong aria-live="polite">
          {dates.date(at)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          mirror
          ground="raised"
          label={t('cashbook.dayAfter')}
          disabled={damascusDay(at) >= damascusDay(serverNow())}
          onPress={() => setAt(at + DAY)}
        />
      </Row>
      <QueryView query={query}>{methodSections}</QueryView>
    </Screen>
  );
}
