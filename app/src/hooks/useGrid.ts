import { space } from '@/theme';
import { useColumnWidth } from './useColumnWidth';

export const GRID_GAP = space.ms;

/** As many equal cells of at least `idealWidth` as fit a wide screen, and never fewer than `least`. */
export function useGrid(idealWidth: number, least: number) {
  const room = useColumnWidth('wideColumn') + GRID_GAP;
  const columns = Math.max(least, Math.floor(room / (idealWidth + GRID_GAP)));
  return { columns, width: Math.floor(room / columns) - GRID_GAP };
}

export const useProductGrid = () => useGrid(220, 2);
