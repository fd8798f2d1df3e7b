import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TermsLink } from '@/components/shop/TermsLink';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Stack';
import { space } from '@/theme';

/** What confirming commits the shop to. */
export function TermsLine() {
  const { t } = useTranslation('checkout');
  return (
    <Row gap="xs" style={styles.row}>
      <Hint style={styles.promise}>{t('bar.promise')}</Hint>
      <TermsLink label={t('bar.terms')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', marginTop: -space.sm, marginBottom: -space.ms },
  promise: { flexShrink: 1 },
});
