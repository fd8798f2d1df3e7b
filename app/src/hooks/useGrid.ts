import { useWindowDimensions } from 'react-native';
import { space } from '@/theme';
import { useColumnWidth } from './useColumnWidth';

export const GRID_GAP = space.ms;
const CARD_WIDTH = { phone: 128, desktop: 210 };

/** As many equal cells as fit a wide screen. Larger text needs wider cells, so it gets fewer. */
export function useGrid(leastWidth: number) {
  const { fontScale } = useWindowDimensions();
  const room = useColumnWidth('wideColumn') + GRID_GAP;
  const columns = Math.max(1, Math.floor(room / (leastWidth * Math.max(1, fontScale) + GRID_GAP)));
  return { columns, width: Math.floor(room / columns) - GRID_GAP };
}

/** Two columns on a phone, and roomier cards on anything wider. */
export function useProductGrid() {
  const third = useColumnWidth('wideColumn') / 3;
  return useGrid(Math.min(Math.max(third, CARD_WIDTH.phone), CARD_WIDTH.desktop));
}
