import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePrivatePicture } from '@/services/photos/privatePicture';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, space } from '@/theme';

import { PrivatePicture } from './PrivatePicture';
import { useGestures } from './useGestures';

type Props = ComponentProps<typeof PrivatePicture>;

function FullSize({ imageKey, orderId, label, width, onClose }: Props & { onClose: () => void }) {
  const small = usePrivatePicture(imageKey, { orderId, pixels: width });
  const large = usePrivatePicture(imageKey, { orderId });
  const photo = { source: large.data ?? small.data, cachePolicy: 'none', label } as const;
  const gestures = useGestures();
  return gestures && <gestures.PhotoViewer photos={[photo]} onClose={onClose} />;
}

/** A receipt or a return photo that opens over the whole screen. */
export function ZoomablePhoto(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={props.label} onPress={() => setOpen(true)} testID="zoomable-photo">
        <PrivatePicture {...props} />
        <View style={styles.mark}>
          <Icon icon={ZoomIn} size={16} />
        </View>
      </Tappable>
      {open && <FullSize {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    end: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
