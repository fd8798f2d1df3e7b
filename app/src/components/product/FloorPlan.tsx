import type { Outline } from '@showroom/domain/dimensions';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text, type RectProps } from 'react-native-svg';
import { DirectionView } from '@/i18n/DirectionView';
import { colors } from '@/theme';
import { useFace } from '@/theme/fonts';
import { useChoice } from './Choice';
import { INNER_LINES, SHOES, SOFA } from './planShapes';

export const FLOOR_TILE_CM = 50;

/** How much of the sofa stands on the rug, and how far the shoes are from a piece. */
const OVERLAP_CM = 20;
const APART_CM = 14;

const HEIGHT = 220;
/** Room for the rulers, in points. */
const MARGIN = { side: 48, above: 32, below: 32 };
const RULER_GAP = 9;

/** Lines a floor tile apart, one of them through `origin`. */
function linesAlong(origin: number, length: number, step: number) {
  const first = origin % step;
  return Array.from({ length: Math.ceil((length - first) / step) }, (_, at) => first + at * step);
}

/** Reads the colour for itself, so that a change of colour draws only this of the plan. */
function InChosenColour(props: RectProps) {
  const { product, variant } = useChoice();
  const fill = product.swatches?.[variant.colour ?? '']?.colours?.[0] ?? colors.outline;
  return <Rect {...props} fill={fill} />;
}

interface Props {
  /** The footprint, in centimetres. */
  across: number;
  deep: number;
  /** The product's largest, which sets the scale, so that a change of size shows as one. */
  mostAcross: number;
  mostDeep: number;
  rug: boolean;
  outline: Outline;
  width: number;
  label: string;
}

/** The floor that a piece takes up, from above and to scale. */
export function FloorPlan(props: Props) {
  const { across, deep, mostAcross, mostDeep, rug, outline, width } = props;
  const { fontFamily } = useFace('strong');
  const companion = rug ? SOFA : SHOES;
  const [behind, inFront] = rug ? [SOFA.deep - OVERLAP_CM, 0] : [0, APART_CM + SHOES.deep];
  const [top, bottom] = rug ? [RULER_GAP, MARGIN.below] : [MARGIN.above, RULER_GAP];
  const scale = Math.min(
    (width - 2 * MARGIN.side) / Math.max(mostAcross, companion.across),
    (HEIGHT - top - bottom) / (behind + mostDeep + inFront),
  );

  const [w, h] = [across * scale, deep * scale];
  const spare = HEIGHT - top - bottom - (behind + mostDeep + inFront) * scale;
  const [x, y] = [(width - w) / 2, top + spare / 2 + behind * scale];
  const companionAt = [
    (width - companion.across * scale) / 2,
    rug ? y - behind * scale : y + h + APART_CM * scale,
  ];
  const [rulerX, rulerY] = [x + w + RULER_GAP, rug ? y + h + RULER_GAP : y - RULER_GAP];
  const rulers = `M${x} ${rulerY - 3}v6m0 -3h${w}m0 -3v6 M${rulerX - 3} ${y}h6m-3 0v${h}m-3 0h6`;
  const tile = FLOOR_TILE_CM * scale;
  const floor = [
    ...linesAlong(x, width, tile).map((at) => `M${at} 0v${HEIGHT}`),
    ...linesAlong(y, HEIGHT, tile).map((at) => `M0 ${at}h${width}`),
  ];

  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={props.label}
      style={styles.sheet}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={floor.join('')} stroke={colors.line} />
        <InChosenColour
          {...{ x, y, width: w, height: h }}
          rx={outline === 'round' ? w / 2 : rug ? 1 : 5}
          stroke={colors.quiet}
          testID="drawn-size"
        />
        <Path
          d={INNER_LINES[outline](across, deep)}
          transform={`translate(${x} ${y}) scale(${scale})`}
          fill={colors.text}
          fillOpacity={0.14}
          stroke={colors.page}
          strokeOpacity={0.45}
          strokeWidth={1 / scale}
        />
        <Path
          d={companion.path}
          transform={`translate(${companionAt.join(' ')}) scale(${scale})`}
          fill={rug ? colors.raised : colors.quiet}
          fillOpacity={0.9}
          stroke={colors.quiet}
          strokeWidth={1 / scale}
        />
        <Path d={rulers} stroke={colors.action} fill="none" />
        <G fill={colors.text} fontFamily={fontFamily} fontSize={13}>
          <Text x={width / 2} y={rulerY + (rug ? 17 : -7)} textAnchor="middle">
            {String(across)}
          </Text>
          <Text x={rulerX + 7} y={y + h / 2 + 4}>
            {String(deep)}
          </Text>
        </G>
      </Svg>
    </DirectionView>
  );
}

const styles = StyleSheet.create({ sheet: { alignSelf: 'center' } });
