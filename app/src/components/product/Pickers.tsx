import type { Variant } from '@showroom/domain/api/catalogue';
import type { Axis } from '@showroom/domain/variantChoice';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { space } from '@/theme';
import { OptionButton } from './OptionButton';
import type { useChoice } from './useChoice';
import { useOptionWords } from './useOptionWords';

const NARROWEST = { swatch: 74, tile: 100 };
const WIDEST = { swatch: 80, tile: 180 };

interface Props extends ReturnType<typeof useChoice> {
  variant: Variant;
  /** Some combinations of the options do not exist. */
  sparse: boolean;
}

export function Pickers({ variant, pickers, pick, sideEffects, sparse }: Props) {
  const { t } = useTranslation('product');
  const { nameOf, describe } = useOptionWords();
  const room = useColumnWidth() + space.sm;
  const { fontScale } = useWindowDimensions();

  function widthOf(axis: Axis, count: number) {
    const kind = axis === 'colour' ? 'swatch' : 'tile';
    const fitting = Math.floor(room / (NARROWEST[kind] * fontScale + space.sm));
    const columns = Math.max(1, Math.min(count, fitting));
    return Math.min(Math.floor(room / columns) - space.sm, WIDEST[kind] * fontScale);
  }

  return (
    <Stack gap="ms">
      {pickers.map(({ axis, options }) => {
        const changed = sideEffects.find(({ trait }) => trait === axis);
        return (
          <Stack key={axis} gap="xs">
            <Row>
              <AppText color="quiet">{t(`axes.${axis}`)}</AppText>
              <AppText strong numberOfLines={1} style={styles.shrink} testID={`chosen-${axis}`}>
                {nameOf(axis, variant[axis])}
              </AppText>
              {changed && (
                <AppText variant="caption" color="warning" numberOfLines={1} style={styles.shrink}>
                  {t('was', { value: nameOf(axis, changed.was) })}
                </AppText>
              )}
            </Row>
            <Row wrap role="radiogroup" aria-label={t(`axes.${axis}`)} style={styles.options}>
              {options.map((option) => (
                <OptionButton
                  key={option.value ?? ''}
                  axis={axis}
                  value={option.value}
                  {...describe(axis, option, variant)}
                  selected={option.target === variant}
                  soldOut={option.target.stock === 0}
                  changesOthers={option.alsoChanges.length > 0}
                  width={widthOf(axis, options.length)}
                  onPick={pick}
                />
              ))}
            </Row>
          </Stack>
        );
      })}
      {sparse && (
        <AppText variant="caption" color="quiet">
          {t('dashedHint')}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  options: { alignItems: 'stretch' },
});
