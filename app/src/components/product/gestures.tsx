import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Pager, type PagerProps } from '@/components/photos/Pager';

export { PhotoViewer } from '@/components/photos/PhotoViewer';

export const SwipedPhotos = (props: PagerProps) => (
  <GestureHandlerRootView>
    <Pager {...props} />
  </GestureHandlerRootView>
);
