import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '@/theme';
import { STAR_BAND_HEIGHT } from '@/theme/measures';

/** The outline of two overlaid squares: the eight-point star of Damascene inlay. */
export function starPath(centreX: number, centreY: number, reach: number): string {
  const notch = (reach * Math.cos(Math.PI / 4)) / Math.cos(Math.PI / 8);
  const corners = Array.from({ length: 16 }, (_, corner) => {
    const distance = corner % 2 ? notch : reach;
    const angle = (corner * Math.PI) / 8;
    return [centreX + distance * Math.cos(angle), centreY + distance * Math.sin(angle)]
      .map((coordinate) => coordinate.toFixed(2))
      .join(' ');
  });
  return `M${corners.join('L')}Z`;
}

/** A strip of stars, point to point, as wide as its parent. */
export function StarBand({
  height = STAR_BAND_HEIGHT,
  opacity = 0.55,
}: {
  height?: number;
  opacity?: number;
}) {
  const id = useId().replace(/\W/g, '');
  const half = height / 2;
  return (
    <View aria-hidden style={{ height, opacity, alignSelf: 'stretch' }}>
      <Svg width="100%" height={height}>
        <Defs>
          <Pattern id={id} width={height} height={height} patternUnits="userSpaceOnUse">
            <Path d={starPath(half, half, half - 0.5)} fill="none" stroke={colors.action} />
            <Path d={starPath(half, half, half / 3)} fill={colors.warning} />
          </Pattern>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
