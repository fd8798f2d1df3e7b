import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import type { Binding } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { mediaUrl } from '@/services/api';
import { colors, radius } from '@/theme';
import { isolate } from '@/utils/ltr';

import { type PhotoList, usePhotoQueue } from './usePhotoQueue';

const THUMBNAIL = 92;

/** A form's list of picture keys. The first is the one that a product's card shows. */
export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<Props, 'keys' | 'onChange'>) {
  const { value, onChange } = useController({ control, name }).field;
  return <PhotosInput {...props} keys={value} onChange={onChange} />;
}

type Props = PhotoList & { label: string };

export function PhotosInput({ label, ...list }: Props) {
  const { t } = useTranslation('manage');
  const { keys, onChange, most } = list;
  const photos = usePhotoQueue(list);
  const replaces = most === 1;
  const without = (key: string) => keys.filter((other) => other !== key);
  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <AppText strong>{label}</AppText>
      {keys.length > 0 && (
        <Row wrap>
          {keys.map((key, index) => (
            <Stack key={`${index} ${key}`} gap="none">
              <Image
                source={photos.localUris[key] ?? mediaUrl(key, THUMBNAIL * 2)}
                accessibilityLabel=""
                contentFit="contain"
                style={styles.thumbnail}
              />
              <Row gap="none" spread>
                <IconButton
                  icon={Trash}
                  label={t('photos.remove', { position: index + 1 })}
                  disabled={photos.busy}
                  onPress={() => onChange(without(key))}
                />
                {index > 0 && (
                  <IconButton
                    icon={Star}
                    label={t('photos.makeFirst', { position: index + 1 })}
                    disabled={photos.busy}
                    onPress={() => onChange([key, ...without(key)])}
                  />
                )}
              </Row>
            </Stack>
          ))}
        </Row>
      )}
      {(['unreadable', 'overLimit'] as const).map((why) => {
        const names = photos.leftOut[why].map(isolate).join(' · ');
        return (
          !!names && (
            <Notice key={why} tone="warning" title={t(`photos.${why}`, { most })} text={names} />
          )
        );
      })}
      {photos.choiceRefused && <Notice tone="warning" text={t('photos.choiceRefused')} />}
      <InlineError error={photos.error} onRetry={photos.retry} />
      <Button
        small
        variant="secondary"
        icon={ImagePlus}
        label={t(replaces && keys.length > 0 ? 'photos.replace' : 'photos.add')}
        disabled={photos.room === 0}
        busy={photos.busy}
        onPress={photos.pick}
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
