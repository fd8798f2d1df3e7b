import { sum } from '@showroom/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Stars } from '@/components/ui/Stars';
import { space } from '@/theme';

/** `starCounts` says how many gave one star, two, and so on. */
export function RatingSummary({ starCounts }: { starCounts: number[] }) {
  const { t } = useTranslation(['product', 'common']);
  const bars = starCounts.map((count, at) => ({ stars: at + 1, count })).reverse();
  const total = sum(bars, ({ count }) => count);
  const average = sum(bars, ({ stars, count }) => stars * count) / total;
  return (
    <Card testID="rating-summary">
      <Row gap="lg">
        <Stack gap="none" style={styles.average}>
          <AppText variant="amount">{average.toFixed(1)}</AppText>
          <Stars value={average} />
          <Hint>{t('reviews.count', { count: total })}</Hint>
        </Stack>
        <Stack gap="none" grow>
          {bars.map(({ stars, count }) => (
            <Row key={stars}>
              <AppText variant="caption" align="center" style={styles.figure}>
                {stars}
              </AppText>
              <Stack grow>
                <ProgressBar
                  value={count / total}
                  color="warning"
                  label={t('common:rating', { value: stars })}
                />
              </Stack>
              <Hint align="center" style={styles.figure}>
                {count}
              </Hint>
            </Row>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { alignItems: 'center' },
  figure: { minWidth: space.md },
});
