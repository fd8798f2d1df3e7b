import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, type TextVariant } from '@/theme';
import { money } from '@/utils/format';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Row } from './Stack';

interface Props {
  cents: number;
  compareAtCents?: number | null;
  /** The cheapest of several prices. */
  from?: boolean;
  variant?: TextVariant;
  testID?: string;
}

export function Price({ cents, compareAtCents, from, variant = 'price', testID }: Props) {
  const { t } = useTranslation();
  const was = compareAtCents && compareAtCents > cents ? money(compareAtCents) : null;
  return (
    <Row gap="none" wrap style={styles.row}>
      {from && <Hint>{t('priceFrom')}</Hint>}
      <AppText variant={variant} strong color={was ? 'action' : 'text'} testID={testID}>
        {money(cents)}
      </AppText>
      {was && (
        <Hint role="note" aria-label={t('wasPrice', { price: was })} style={styles.struck}>
          {was}
        </Hint>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', columnGap: space.xs + 2 },
  struck: { textDecorationLine: 'line-through' },
});
