import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';

/** The width between a padded screen's gutters. */
export function useColumnWidth(column: 'column' | 'wideColumn' = 'column'): number {
  return Math.min(useWindowDimensions().width, layout[column]) - 2 * layout.gridGutter;
}
