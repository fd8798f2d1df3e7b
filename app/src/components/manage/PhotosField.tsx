import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { mediaUrl } from '@/services/api';
import { uploadPicked } from '@/services/manage/pictures';
import { colors, radius } from '@/theme';

import type { Bound } from './fields';

export const PHOTO_UPLOADS = ['staff photo'];
const THUMBNAIL = 92;

/** A form's list of picture keys. The first is the one that a product's card shows. */
export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  most,
}: Bound<Values, Output> & { label: string; most: number }) {
  const { t } = useTranslation('manage');
  const { value, onChange } = useController({ control, name }).field;
  const keys: string[] = value;
  // An upload is private until the form is saved, so it is shown from the device.
  const [localUris, setLocalUris] = useState<Record<string, string>>({});
  const replaces = most === 1;
  const room = replaces ? 1 : most - keys.length;

  const upload = useMutation({
    mutationKey: PHOTO_UPLOADS,
    // Each sent photo leaves the queue, so a retry carries on where the line dropped.
    async mutationFn(queue: ImagePickerAsset[]) {
      let kept = replaces ? [] : keys;
      for (const asset of queue.slice(0, room)) {
        const key = await uploadPicked(asset);
        queue.shift();
        setLocalUris((uris) => ({ ...uris, [key]: asset.uri }));
        kept = [...kept, key];
        onChange(kept);
      }
    },
  });

  async function pick() {
    const options = { allowsMultipleSelection: room > 1, selectionLimit: room };
    const { assets } = await launchImageLibraryAsync(options);
    if (assets) upload.mutate([...assets]);
  }

  const without = (key: string) => keys.filter((other) => other !== key);
  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <AppText strong>{label}</AppText>
      {keys.length > 0 && (
        <Row wrap>
          {keys.map((key, index) => (
            <Stack key={`${index} ${key}`} gap="none">
              <Image
                source={localUris[key] ?? mediaUrl(key, THUMBNAIL * 2)}
                accessibilityLabel=""
                contentFit={replaces ? 'contain' : 'cover'}
                style={styles.thumbnail}
              />
              <Row gap="none" spread>
                <IconButton
                  icon={Trash}
                  label={t('photos.remove', { position: index + 1 })}
                  disabled={upload.isPending}
                  onPress={() => onChange(without(key))}
                />
                {index > 0 && (
                  <IconButton
                    icon={Star}
                    label={t('photos.makeFirst', { position: index + 1 })}
                    disabled={upload.isPending}
                    onPress={() => onChange([key, ...without(key)])}
                  />
                )}
              </Row>
            </Stack>
          ))}
        </Row>
      )}
      <InlineError
        error={upload.error}
        onRetry={() => upload.variables && upload.mutate(upload.variables)}
      />
      <Button
        small
        variant="secondary"
        icon={ImagePlus}
        label={t(replaces && keys.length > 0 ? 'photos.replace' : 'photos.add')}
        disabled={room === 0}
        busy={upload.isPending}
        onPress={() => void pick()}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: radius.button,
    backgroundColor: colors.paper,
  },
});
