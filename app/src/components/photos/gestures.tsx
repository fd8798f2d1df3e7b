import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Pager, type PagerProps } from './Pager';

export { PhotoViewer } from './PhotoViewer';

export const SwipedPhotos = (props: PagerProps) => (
  <GestureHandlerRootView>
    <Pager {...props} />
  </GestureHandlerRootView>
);
