import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 900;

/** Whether there is room for a table beside the open item. */
export const useIsDesk = () => useWindowDimensions().width >= DESK_WIDTH;
