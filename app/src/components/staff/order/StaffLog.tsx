import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Hint } from '@/components/ui/Hint';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useDates } from '@/hooks/useDates';
import { useStaffLog } from '@/services/staff';
import { staffNameText } from '@/utils/format';

function Entries({ orderId }: { orderId: string }) {
  const { t } = useTranslation(['staffOrder', 'staff']);
  const { dateTime } = useDates();
  const words: Partial<Record<string, string>> = t('log.actions', { returnObjects: true });
  return (
    <QueryView query={useStaffLog(orderId)}>
      {({ items }) => (
        <Card gap="none" testID="staff-log">
          {items.length === 0 && <Hint>{t('log.none')}</Hint>}
          {items.map(({ action, staffName, at }, index) => (
            <ListRow
              key={index}
              title={words[action.replace('/:id/', '_')] ?? t('log.other')}
              detail={`${staffName ? staffNameText(staffName) : t('staff:colleague')} · ${dateTime(at)}`}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}

/** Everything that staff did to an order, with what the timeline leaves out, such as claims. */
export function StaffLog({ orderId }: { orderId: string }) {
  const { t } = useTranslation('staffOrder');
  const [shown, setShown] = useState(false);
  if (!shown) {
    return <Button variant="link" label={t('log.title')} onPress={() => setShown(true)} />;
  }
  return (
    <Section title={t('log.title')}>
      <Entries orderId={orderId} />
    </Section>
  );
}
