import type { Swatch as SwatchFacts } from '@showroom/domain/api/catalogue';
import { stripMarks } from '@showroom/domain/typed';
import type { Axis } from '@showroom/domain/variantChoice';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Swatch } from '@/components/catalogue/Swatch';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { colors, layout, radius, space } from '@/theme';
import { onFingerLift } from './onFingerLift';
import { NOTE_HEIGHT, TEXTURE } from './optionLayout';
import type { WordedOption } from './useOptionWords';

export type ShownOption = WordedOption & SwatchFacts;

interface Props extends ShownOption {
  axis: Axis;
  selected: boolean;
  /** The characters that a swatch's price difference has room for. */
  noteLength: number;
  width: number;
  onPick: (axis: Axis, value: string | null) => void;
}

/** Dashed: it changes another choice. */
const edgeOf = ({ selected, changesOthers }: Props) =>
  selected ? styles.selected : changesOthers && styles.dashed;

function Radio(props: { option: Props; style: StyleProp<ViewStyle>; children: ReactNode }) {
  const { axis, value, selected, spoken, width, onPick } = props.option;
  const pick = () => onPick(axis, value);
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={spoken}
      onPress={pick}
      {...onFingerLift(pick)}
      style={[props.style, { width }]}
    >
      {props.children}
    </Tappable>
  );
}

export const ColourOption = memo(function ColourOption(option: Props) {
  const { colours, imageKey, cropped, soldOut, noteLength, priceNote } = option;
  return (
    <Radio option={option} style={styles.colour}>
      <View style={[styles.ring, edgeOf(option)]}>
        <Swatch {...{ colours, imageKey, cropped }} size={layout.touch - 5 * EDGE} />
        {soldOut && <View style={styles.slash} />}
      </View>
      {noteLength > 0 && (
        <AppText
          variant="caption"
          color="quiet"
          align="center"
          numberOfLines={1}
          style={[styles.note, styles.small]}
        >
          {stripMarks(priceNote).length <= noteLength && priceNote}
        </AppText>
      )}
    </Radio>
  );
});

/** A size, a fabric with its texture, or a colour that has only its name. */
export const TileOption = memo(function TileOption(option: Props) {
  const { t } = useTranslation();
  const { name, size, colours, imageKey, cropped, selected, soldOut, priceNote } = option;
  const note = soldOut ? t('soldOut') : priceNote;
  const faint = selected ? 'onAction' : 'quiet';
  return (
    <Radio
      option={option}
      style={[styles.tile, soldOut && styles.empty, edgeOf(option), selected && styles.inverted]}
    >
      {!!(colours ?? imageKey) && (
        <Swatch square {...{ colours, imageKey, cropped }} size={TEXTURE} />
      )}
      <View style={[styles.words, !note && styles.noteless]}>
        <AppText
          strong
          align="center"
          color={soldOut || selected ? faint : 'text'}
          style={[styles.name, soldOut && styles.struck]}
        >
          {name}
        </AppText>
        {[size, note].filter(Boolean).map((line, at) => (
          <AppText
            key={at}
            variant="caption"
            align="center"
            color={faint}
            numberOfLines={1}
            style={styles.note}
          >
            {line}
          </AppText>
        ))}
      </View>
    </Radio>
  );
});

const EDGE = 2;

const styles = StyleSheet.create({
  colour: { alignItems: 'center' },
  ring: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: EDGE,
    borderColor: colors.clear,
  },
  slash: {
    position: 'absolute',
    height: '100%',
    width: 3 * EDGE,
    borderWidth: EDGE,
    borderColor: colors.page,
    backgroundColor: colors.text,
    transform: [{ rotate: '-45deg' }],
  },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: EDGE,
    paddingHorizontal: space.xs,
    paddingVertical: EDGE,
    borderRadius: radius.card,
    borderWidth: EDGE,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  words: { flex: 1 },
  noteless: { paddingVertical: NOTE_HEIGHT / 2 },
  name: { lineHeight: 22 },
  note: { minHeight: NOTE_HEIGHT, lineHeight: NOTE_HEIGHT },
  small: { fontSize: 12 },
  empty: { backgroundColor: colors.clear },
  inverted: { backgroundColor: colors.text },
  dashed: { borderStyle: 'dashed', borderColor: colors.quiet },
  selected: { borderColor: colors.text },
  struck: { textDecorationLine: 'line-through' },
});
