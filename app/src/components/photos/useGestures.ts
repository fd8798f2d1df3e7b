import * as gestures from './gestures';

/** The parts that swipe and zoom. A phone has them on board; a browser shows the photo first. */
export const useGestures = (): typeof gestures | undefined => gestures;
