import type { Variant } from '@showroom/domain/api/catalogue';
import { hexesNamed } from '@showroom/domain/colours';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { DirectionView } from '@/i18n/DirectionView';
import { colors } from '@/theme';
import { useFace } from '@/theme/fonts';

export const SOFA = { width: 220, depth: 90 };
export const PERSON = { width: 50, height: 170 };

// Both are drawn in centimetres: the sofa from above, the person from the front.
const SOFA_PATH =
  'M8 0H212Q220 0 220 8V82Q220 90 212 90H8Q0 90 0 82V8Q0 0 8 0Z M18 90V22H202V90 M79 22V90 M141 22V90';
const PERSON_PATH =
  'M25 0a11 12 0 1 0 .1 0Z M13 28H37Q50 28 50 42V90Q46 96 42 90V52H39V170H28V98H22V170H11V52H8V90Q4 96 0 90V42Q0 28 13 28Z';
/** How much of the sofa stands on the rug, and how far the person stands from a piece. */
const OVERLAP_CM = 20;
const APART_CM = 30;

const HEIGHT = 200;
/** Room for the rulers, in points. */
const MARGIN = { side: 44, below: 30, above: 4 };
const RULER_GAP = 9;

/** A rug lies with its long side along the sofa; anything else is seen from the front. */
function outlineOf(variant: Variant, rug: boolean) {
  const [widthCm, lengthCm, heightCm] = [
    variant.widthCm ?? 0,
    variant.lengthCm ?? 0,
    variant.heightCm,
  ];
  return rug
    ? { across: Math.max(widthCm, lengthCm), up: Math.min(widthCm, lengthCm) }
    : { across: widthCm, up: heightCm ?? lengthCm };
}

interface Props {
  variant: Variant;
  /** The largest of them sets the scale, so a change of size shows as one. */
  variants: Variant[];
  rug: boolean;
  width: number;
  label: string;
}

export const ScaleDrawing = memo(function ScaleDrawing(props: Props) {
  const { variant, variants, rug, width, label } = props;
  const { fontFamily } = useFace('strong');
  const outlines = variants.map((other) => outlineOf(other, rug));
  const widest = Math.max(...outlines.map(({ across }) => across));
  const tallest = Math.max(...outlines.map(({ up }) => up));
  const scene = rug
    ? { across: Math.max(widest, SOFA.width), up: tallest + SOFA.depth - OVERLAP_CM }
    : { across: widest + APART_CM + PERSON.width, up: Math.max(tallest, PERSON.height) };
  const floor = HEIGHT - MARGIN.below;
  const scale = Math.min((width - MARGIN.side) / scene.across, (floor - MARGIN.above) / scene.up);

  const { across, up } = outlineOf(variant, rug);
  const [w, h] = [across * scale, up * scale];
  const sceneLeft = (width - MARGIN.side - scene.across * scale) / 2;
  const sceneTop = floor - scene.up * scale;
  const x = sceneLeft + (rug ? (scene.across - across) / 2 : PERSON.width + APART_CM) * scale;
  const y = rug ? sceneTop + (SOFA.depth - OVERLAP_CM) * scale : floor - h;
  const companion = rug
    ? [sceneLeft + ((scene.across - SOFA.width) / 2) * scale, sceneTop]
    : [sceneLeft, floor - PERSON.height * scale];
  const [rulerX, rulerY] = [x + w + RULER_GAP, y + h + RULER_GAP];
  const rulers = `M${x} ${rulerY - 3}v6m0 -3h${w}m0 -3v6 M${rulerX - 3} ${y}h6m-3 0v${h}m-3 0h6`;

  return (
    <DirectionView direction="ltr" accessible role="img" aria-label={label} style={styles.sheet}>
      <Svg width={width} height={HEIGHT}>
        <Rect
          {...{ x, y, width: w, height: h }}
          rx={rug ? 1 : 4}
          fill={hexesNamed(variant.colour ?? '')[0] ?? colors.raised}
          stroke={colors.quiet}
          testID="drawn-size"
        />
        <Path
          d={rug ? SOFA_PATH : PERSON_PATH}
          transform={`translate(${companion.join(' ')}) scale(${scale})`}
          fill={colors.raised}
          fillOpacity={0.85}
          stroke={colors.quiet}
          strokeWidth={1 / scale}
        />
        <Path d={rulers} stroke={colors.action} fill="none" />
        <G fill={colors.text} fontFamily={fontFamily} fontSize={13}>
          <Text x={x + w / 2} y={rulerY + 17} textAnchor="middle">
            {String(across)}
          </Text>
          <Text x={rulerX + 7} y={y + h / 2 + 4}>
            {String(up)}
          </Text>
        </G>
      </Svg>
    </DirectionView>
  );
});

const styles = StyleSheet.create({ sheet: { alignSelf: 'center' } });
