import type { Variant } from '@showroom/domain/api/catalogue';
import { pickersFor, TRAITS, type Axis } from '@showroom/domain/variantChoice';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { space } from '@/theme';
import { useChoice } from './Choice';
import { OptionButton, type WordedOption } from './OptionButton';
import { useOptionWords } from './useOptionWords';

const NARROWEST = { swatch: 74, tile: 100 };
const WIDEST = { swatch: 80, tile: 180 };

/** Whether some combination of the options does not exist. */
const isSparse = (variants: Variant[]) =>
  variants.length <
  TRAITS.reduce((all, trait) => all * new Set(variants.map((one) => one[trait])).size, 1);

function useOptionWidth(axis: Axis, count: number) {
  const room = useColumnWidth() + space.sm;
  const { fontScale } = useWindowDimensions();
  const kind = axis === 'colour' ? 'swatch' : 'tile';
  const fitting = Math.floor(room / (NARROWEST[kind] * fontScale + space.sm));
  const columns = Math.max(1, Math.min(count, fitting));
  return Math.min(Math.floor(room / columns) - space.sm, WIDEST[kind] * fontScale);
}

interface PickerProps {
  axis: Axis;
  options: WordedOption[];
  chosen: string | null;
  /** What was chosen here, if a tap in another picker has just changed it. */
  was: string | null | undefined;
  onPick: (axis: Axis, value: string | null) => void;
}

const Picker = memo(function Picker({ axis, options, chosen, was, onPick }: PickerProps) {
  const { t } = useTranslation('product');
  const { nameOf } = useOptionWords();
  const width = useOptionWidth(axis, options.length);
  const title = t(`axes.${axis}`);
  return (
    <Stack gap="xs">
      <Row>
        <AppText color="quiet">{title}</AppText>
        <AppText strong numberOfLines={1} style={styles.shrink}>
          {nameOf(axis, chosen)}
        </AppText>
        {was !== undefined && (
          <AppText variant="caption" color="warning" numberOfLines={1} style={styles.shrink}>
            {t('was', { value: nameOf(axis, was) })}
          </AppText>
        )}
      </Row>
      <Row wrap role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <OptionButton
            key={option.value ?? ''}
            {...option}
            {...{ axis, width, onPick }}
            selected={option.value === chosen}
          />
        ))}
      </Row>
    </Stack>
  );
});

/** The tick moves with the tap; the words under every option trail it. */
export function Pickers() {
  const { t } = useTranslation('product');
  const { variant, pick, sideEffects } = useChoice();
  const { product, variant: from, held } = useChoice('trailing');
  const { variants } = product;
  const { describe } = useOptionWords();

  const sparse = useMemo(() => isSparse(variants), [variants]);
  const pickers = useMemo(
    () =>
      pickersFor(variants, from, held).map(({ axis, options }) => ({
        axis,
        options: options.map((option) => ({
          ...describe(axis, option, from),
          value: option.value,
          soldOut: option.target.stock === 0,
          changesOthers: option.alsoChanges.length > 0,
        })),
      })),
    [variants, from, held, describe],
  );
  if (pickers.length === 0) return null;

  return (
    <Stack gap="ms">
      {pickers.map(({ axis, options }) => (
        <Picker
          key={axis}
          {...{ axis, options }}
          chosen={variant[axis]}
          was={sideEffects.find(({ trait }) => trait === axis)?.was}
          onPick={pick}
        />
      ))}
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
