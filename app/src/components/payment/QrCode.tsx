import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Hint } from '@/components/ui/Hint';
import { useOnline } from '@/hooks/useOnline';
import { mediaUrl } from '@/services/api';
import { QR_PIXELS, saveQr } from '@/services/photos/saveQr';
import { colors, radius, space } from '@/theme';

const SIDE = 208;

interface Props {
  imageKey: string;
  methodName: string;
  fileName: string;
}

export function QrCode({ imageKey, methodName, fileName }: Props) {
  const { t } = useTranslation('payment');
  const online = useOnline();
  const save = useMutation({ mutationFn: () => saveQr(imageKey, fileName) });
  return (
    <Card>
      <View style={styles.paper}>
        <Image
          // One that failed is asked for again when the line is back.
          key={String(online)}
          source={mediaUrl(imageKey, QR_PIXELS)}
          contentFit="contain"
          cachePolicy="memory-disk"
          accessibilityLabel={t('qr', { method: methodName })}
          style={styles.code}
          testID="payment-qr"
        />
      </View>
      <Hint align="center">{t('qrHint')}</Hint>
      <Button
        small
        variant="secondary"
        icon={Download}
        label={t('saveQr')}
        busy={save.isPending}
        onPress={() => save.mutate()}
        testID="save-qr"
      />
      <InlineError error={save.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.paper,
  },
  code: { width: SIDE, height: SIDE },
});
