import { useNavigation } from '@react-navigation/native';
import type { Cashbook } from '@showroom/domain/api/staff';
import { netOf } from '@showroom/domain/desk';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useDates } from '@/hooks/useDates';
import { useReasonText } from '@/i18n/presets';
import { money, staffNameText } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

interface Props {
  entry: Cashbook['entries'][number];
  /** In a range of days. */
  dated: boolean;
}

export function Entry({ entry, dated }: Props) {
  const { t } = useTranslation(['cashbook', 'payment']);
  const navigation = useNavigation();
  const { time, dateTime } = useDates();
  const reasonText = useReasonText();
  const { kind, reference, senderName, staffName, reason, orderId } = entry;
  const heading = [
    t(`kinds.${kind}`),
    t(`payment:methods.${entry.method}`),
    ltr(entry.orderNumber),
    reference && ltr(reference),
  ];
  const facts = [
    (dated ? dateTime : time)(entry.at),
    senderName && t('sender', { name: isolate(senderName) }),
    staffName && t('cashier', { name: staffNameText(staffName) }),
    reason && reasonText(reason),
  ];
  return (
    <ListRow
      title={heading.filter(Boolean).join(' · ')}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={
        <AppText strong color={netOf(entry) < 0 ? 'error' : 'good'}>
          {money(netOf(entry))}
        </AppText>
      }
      onPress={() => navigation.navigate('StaffOrder', { orderId })}
      testID="cashbook-entry"
    />
  );
}
