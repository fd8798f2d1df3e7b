import Slider from '@react-native-community/slider';
import { POINTS_STEP } from '@showroom/domain/points';
import type { Totals } from '@showroom/domain/totals';
import { useTranslation } from 'react-i18next';
import { I18nManager, Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { DirectionView } from '@/i18n/DirectionView';
import { useDirection } from '@/i18n/language';
import { colors, layout } from '@/theme';
import { money } from '@/utils/format';

interface Props {
  totals: Totals;
  onChange: (points: number) => void;
}

// iOS turns its slider by the system's language for the app, whatever the layout around it says.
const startsFromRight = Platform.OS === 'ios' && I18nManager.isRTL;

function PointsSlider({ totals: { pointsUsed, maxPoints }, onChange }: Props) {
  const { t } = useTranslation('checkout');
  const direction = useDirection();
  const rightwards = direction === 'rtl' ? -POINTS_STEP : POINTS_STEP;
  const moves: Record<string, number> = {
    ArrowUp: POINTS_STEP,
    ArrowDown: -POINTS_STEP,
    ArrowRight: rightwards,
    ArrowLeft: -rightwards,
  };
  // The web slider has no keyboard control of its own.
  const keyboard = {
    tabIndex: 0 as const,
    onKeyDown: (event: { key: string; preventDefault: () => void }) => {
      const move = moves[event.key];
      if (!move) return;
      event.preventDefault();
      onChange(Math.max(0, Math.min(maxPoints, pointsUsed + move)));
    },
  };
  return (
    // On the web `inverted` turns only the touches, and the direction turns the drawing.
    <DirectionView direction={Platform.OS === 'web' ? direction : 'ltr'}>
      <Slider
        {...keyboard}
        inverted={(direction === 'rtl') !== startsFromRight}
        tapToSeek
        maximumValue={maxPoints}
        step={POINTS_STEP}
        value={pointsUsed}
        onValueChange={onChange}
        aria-label={t('points.slider')}
        aria-valuemin={0}
        aria-valuemax={maxPoints}
        aria-valuenow={pointsUsed}
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.action}
        hitSlop={layout.touch / 4}
        style={styles.slider}
        testID="points-slider"
      />
    </DirectionView>
  );
}

export function PointsSection({ balance, ...props }: Props & { balance: number }) {
  const { t } = useTranslation('checkout');
  const { pointsUsed, pointsDiscountCents, maxPoints } = props.totals;
  const usesAll = pointsUsed === maxPoints;
  return (
    <Section title={t('points.title')}>
      <Card gap="xs">
        <Row spread wrap>
          <AppText strong>{t('points.balance', { balance })}</AppText>
          {maxPoints > 0 && (
            <Button
              variant="link"
              label={t(usesAll ? 'points.useNone' : 'points.useAll')}
              onPress={() => props.onChange(usesAll ? 0 : maxPoints)}
            />
          )}
        </Row>
        {maxPoints > 0 && (
          <>
            <PointsSlider {...props} />
            <AppText color={pointsUsed > 0 ? 'good' : 'text'} testID="points-chosen">
              {pointsUsed > 0
                ? t('points.chosen', { points: pointsUsed, amount: money(pointsDiscountCents) })
                : t('points.none')}
            </AppText>
          </>
        )}
        <Hint>
          {maxPoints > 0
            ? t('points.most', { points: maxPoints, amount: money(maxPoints) })
            : t('points.unusable')}
        </Hint>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ slider: { height: layout.touch } });
