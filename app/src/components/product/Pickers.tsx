import type { Variant } from '@showroom/domain/api/catalogue';
import { pickersFor, TRAITS, type Axis } from '@showroom/domain/variantChoice';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { space } from '@/theme';
import { useChoice } from './Choice';
import { OptionButton } from './OptionButton';
import { useOptionWords } from './useOptionWords';

const NARROWEST = { swatch: 74, tile: 100 };
const WIDEST = { swatch: 80, tile: 180 };

/** Whether some combination of the options does not exist. */
const isSparse = (variants: Variant[]) =>
  variants.length <
  TRAITS.reduce((all, trait) => all * new Set(variants.map((one) => one[trait])).size, 1);

function useOptionWidth() {
  const room = useColumnWidth() + space.sm;
  const { fontScale } = useWindowDimensions();
  return (axis: Axis, count: number) => {
    const kind = axis === 'colour' ? 'swatch' : 'tile';
    const fitting = Math.floor(room / (NARROWEST[kind] * fontScale + space.sm));
    const columns = Math.max(1, Math.min(count, fitting));
    return Math.min(Math.floor(room / columns) - space.sm, WIDEST[kind] * fontScale);
  };
}

export function Pickers() {
  const { t } = useTranslation('product');
  const { product, variant, held, pick, sideEffects } = useChoice();
  const { variants } = product;
  const { nameOf, describe } = useOptionWords();
  const widthOf = useOptionWidth();

  // The tick moves with the tap. The words under every other option follow a frame behind.
  const from = useDeferredValue(variant);
  const fromHeld = useDeferredValue(held);
  const among = useDeferredValue(variants);
  const sparse = useMemo(() => isSparse(variants), [variants]);
  const pickers = useMemo(
    () =>
      pickersFor(among, from, fromHeld).map(({ axis, options }) => ({
        axis,
        options: options.map((option) => ({
          ...describe(axis, option, from),
          value: option.value,
          soldOut: option.target.stock === 0,
          changesOthers: option.alsoChanges.length > 0,
        })),
      })),
    [among, from, fromHeld, describe],
  );
  if (pickers.length === 0) return null;

  return (
    <Stack gap="ms">
      {pickers.map(({ axis, options }) => {
        const changed = sideEffects.find(({ trait }) => trait === axis);
        return (
          <Stack key={axis} gap="xs">
            <Row>
              <AppText color="quiet">{t(`axes.${axis}`)}</AppText>
              <AppText strong numberOfLines={1} style={styles.shrink}>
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
                  {...option}
                  axis={axis}
                  selected={option.value === variant[axis]}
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
