import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { useFailureText } from '@/i18n/errorText';

import { PhotoRow } from './PhotoRow';
import type { Photos } from './usePhotos';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface Props {
  photos: Photos;
  label: string;
  hint?: string;
}

export function PhotoField({ photos, label, hint }: Props) {
  const { t } = useTranslation('photos');
  const failureText = useFailureText();
  const { items, max, pickState, failure } = photos;
  const preparing = pickState === 'preparing';

  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Stack gap="none">
        <AppText strong>{label}</AppText>
        {!!hint && <Hint>{hint}</Hint>}
      </Stack>
      {items.map((photo, index) => (
        <PhotoRow
          key={photo.id}
          photo={photo}
          name={max === 1 ? label : t('numbered', { number: index + 1 })}
          onRemove={() => photos.remove(photo.id)}
        />
      ))}
      {preparing && (
        <Button small busy variant="secondary" label={t('preparing')} onPress={photos.retry} />
      )}
      {!preparing && items.length < max && (
        <Row>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              small
              variant="secondary"
              icon={icon}
              label={t(source)}
              onPress={() => photos.pick(source)}
              style={styles.source}
              testID={`photo-${source}`}
            />
          ))}
        </Row>
      )}
      {!!failure && (
        <Notice
          tone="error"
          text={failureText(failure)}
          action={{ label: t('uploadAgain'), onPress: photos.retry }}
          testID="photo-failure"
        />
      )}
      {pickState === 'denied' && (
        <Notice
          tone="warning"
          text={t('denied')}
          action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {pickState === 'unreadable' && <Notice tone="error" text={t('unreadable')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ source: { flex: 1 } });
