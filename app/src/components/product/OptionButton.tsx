import { hexesNamed } from '@showroom/domain/colours';
import type { Axis } from '@showroom/domain/variantChoice';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, layout, radius, space } from '@/theme';
import { onFingerLift } from './onFingerLift';

export interface WordedOption {
  value: string | null;
  name: string;
  /** In centimetres; empty when the name says it. */
  size: string;
  /** What it does to the price, or that it is sold out. */
  effect: string;
  spoken: string;
  soldOut: boolean;
  changesOthers: boolean;
}

interface Props extends WordedOption {
  axis: Axis;
  selected: boolean;
  /** Fixed, so that no option moves when the words under it change. */
  width: number;
  onPick: (axis: Axis, value: string | null) => void;
}

type Look = Pick<Props, 'selected' | 'soldOut' | 'changesOthers'>;

const edgeOf = ({ selected, changesOthers }: Look) =>
  selected ? styles.selected : changesOthers && styles.dashed;

const Swatch = memo(function Swatch({ colour, ...look }: Look & { colour: string | null }) {
  return (
    <View style={[styles.ring, edgeOf(look)]}>
      <View
        style={[styles.dot, { backgroundColor: hexesNamed(colour ?? '')[0] ?? colors.raised }]}
      />
      {look.soldOut && <View style={styles.slash} />}
      {/* Hidden rather than left out: building the drawing would delay the tap. */}
      <View style={look.selected ? styles.tick : styles.hidden}>
        <Icon icon={Check} size={12} color="onAction" />
      </View>
    </View>
  );
});

/** A round swatch for a colour, a tile for anything else. Dashed: it changes another choice. */
export const OptionButton = memo(function OptionButton(props: Props) {
  const { axis, value, name, size, effect, selected, soldOut, changesOthers, width } = props;
  const round = axis === 'colour';
  const inverted = selected && !round;
  const faint = inverted ? 'onAction' : 'quiet';
  const pick = () => props.onPick(axis, value);

  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={props.spoken}
      onPress={pick}
      {...onFingerLift(pick)}
      style={[
        styles.option,
        { width },
        !round && [
          styles.tile,
          soldOut && styles.emptyTile,
          edgeOf(props),
          inverted && styles.inverted,
        ],
      ]}
    >
      {round && <Swatch colour={value} {...{ selected, soldOut, changesOthers }} />}
      <AppText
        variant={round ? 'caption' : 'body'}
        strong
        align="center"
        color={soldOut || inverted ? faint : 'text'}
        style={soldOut && styles.struck}
      >
        {name}
      </AppText>
      {!!size && (
        <AppText variant="caption" align="center" color={faint} {...oneLine}>
          {size}
        </AppText>
      )}
      <AppText
        variant="caption"
        align="center"
        color={soldOut && !inverted ? 'error' : faint}
        {...oneLine}
      >
        {effect}
      </AppText>
    </Tappable>
  );
});

const oneLine = { numberOfLines: 1, adjustsFontSizeToFit: true };
const RING = layout.touch + space.xs;
const EDGE = 2;

const styles = StyleSheet.create({
  option: { alignItems: 'center', minHeight: layout.touch },
  tile: {
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: EDGE,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  emptyTile: { backgroundColor: colors.clear },
  inverted: { backgroundColor: colors.text },
  dashed: { borderStyle: 'dashed', borderColor: colors.quiet },
  selected: { borderColor: colors.text },
  struck: { textDecorationLine: 'line-through' },
  ring: {
    width: RING,
    height: RING,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: EDGE,
    borderColor: colors.clear,
  },
  dot: { flex: 1, borderRadius: radius.round, borderWidth: 1, borderColor: colors.outline },
  slash: {
    position: 'absolute',
    top: 0,
    height: '100%',
    alignSelf: 'center',
    width: 6,
    borderWidth: EDGE,
    borderColor: colors.page,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  hidden: { display: 'none' },
  tick: {
    position: 'absolute',
    bottom: -EDGE,
    end: -EDGE,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
