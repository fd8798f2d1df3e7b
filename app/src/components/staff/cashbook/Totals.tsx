import type { Cashbook } from '@showroom/domain/api/staff';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { money } from '@/utils/format';

/** All methods together, then each one that money moved through. */
export function Totals({ cashbook: { total, totals, entries } }: { cashbook: Cashbook }) {
  const { t } = useTranslation(['cashbook', 'payment']);
  const used = totals.filter(({ method }) => entries.some((entry) => entry.method === method));
  return (
    <Row wrap style={styles.totals}>
      {[{ ...total, method: 'all' as const }, ...used].map(({ method, inCents, outCents }) => (
        <Card
          key={method}
          gap="none"
          tone={method === 'all' ? 'action' : undefined}
          style={styles.card}
        >
          <AppText strong level={2}>
            {method === 'all' ? t('allMethods') : t(`payment:methods.${method}`)}
          </AppText>
          <ValueRow label={t('in')} value={money(inCents)} testID={`in-${method}`} />
          <ValueRow label={t('out')} value={money(outCents)} testID={`out-${method}`} />
          <ValueRow label={t('net')} value={money(inCents - outCents)} total />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexBasis: 230 },
});
