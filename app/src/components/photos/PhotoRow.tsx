import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { colors, radius, space } from '@/theme';

import type { Photos } from './usePhotos';

const THUMBNAIL = 64;
const STATE_COLORS = { uploaded: 'good', failed: 'error', uploading: 'quiet' } as const;

interface Props {
  photo: Photos['items'][number];
  name: string;
  onRemove: () => void;
}

export function PhotoRow({ photo: { key, uri, error, progress = 0 }, name, onRemove }: Props) {
  const { t } = useTranslation(['photos', 'common']);
  const state = key ? 'uploaded' : error ? 'failed' : 'uploading';
  return (
    <Row gap="ms" style={styles.row} testID={`photo-${state}`}>
      <Image source={uri} accessibilityLabel={name} style={styles.thumbnail} />
      <Stack gap="xs" grow>
        <AppText color={STATE_COLORS[state]} aria-live="polite">
          {t(state)}
        </AppText>
        {state === 'uploading' && <ProgressBar value={progress} label={t('uploading')} />}
      </Stack>
      <IconButton icon={X} label={t('common:removeNamed', { name })} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, borderRadius: radius.card, backgroundColor: colors.raised },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: radius.button,
    backgroundColor: colors.paper,
  },
});
