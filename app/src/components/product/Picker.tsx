import type { Axis } from '@showroom/domain/variantChoice';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { ColourOption, TileOption, type ShownOption } from './OptionButton';
import { OPTION_GAP, swatchWidth, tileWidth } from './optionLayout';

interface Props {
  axis: Axis;
  options: ShownOption[];
  chosen: string | null;
  chosenName: string;
  /** Follows the name, such as a size in centimetres. */
  detail: string;
  /** What was chosen here, if a tap in another picker has just changed it. */
  was: string;
  noteLength: number;
  width: number;
  onPick: (axis: Axis, value: string | null) => void;
}

const hasLook = ({ colours, imageKey }: ShownOption) => !!(colours ?? imageKey);

/** One choice: what is chosen, in words, over its options. */
export const Picker = memo(function Picker(props: Props) {
  const { axis, options, chosen, chosenName, detail, was, noteLength, width, onPick } = props;
  const { t } = useTranslation('product');
  const { fontScale } = useWindowDimensions();
  const title = t(`axes.${axis}`);
  const isRound = (option: ShownOption) => axis === 'colour' && hasLook(option);
  const tiles = options.filter((option) => !isRound(option));
  const names = tiles.map(({ name }) => name);
  const amongSwatches = tiles.length < options.length;
  const widths = {
    round: swatchWidth(noteLength, fontScale),
    tile: tileWidth(
      { names, textured: tiles.some(hasLook), noteLength, amongSwatches },
      width,
      fontScale,
    ),
  };
  const gap = amongSwatches ? OPTION_GAP.swatch : OPTION_GAP.tile;

  return (
    <Stack gap="xs">
      <Row>
        <AppText color="quiet">{title}</AppText>
        <AppText strong numberOfLines={1} style={styles.name}>
          {chosenName}
        </AppText>
        <AppText
          variant="caption"
          color={was ? 'warning' : 'quiet'}
          numberOfLines={1}
          style={styles.detail}
        >
          {was ? t('was', { value: was }) : detail}
        </AppText>
      </Row>
      <Row wrap role="radiogroup" aria-label={title} style={[styles.options, { gap }]}>
        {options.map((option) => {
          const [Button, size] = isRound(option)
            ? [ColourOption, widths.round]
            : [TileOption, widths.tile];
          return (
            <Button
              key={option.value ?? ''}
              {...option}
              {...{ axis, onPick }}
              width={size}
              noteLength={noteLength}
              selected={option.value === chosen}
            />
          );
        })}
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  detail: { flex: 1 },
  options: { alignItems: 'stretch' },
});
