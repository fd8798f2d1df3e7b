import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/catalogue/Picture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Hint } from '@/components/ui/Hint';
import { saveQr } from '@/services/photos/saveQr';
import { colors, radius, space } from '@/theme';

const SIDE = 184;

interface Props {
  imageKey: string;
  methodName: string;
  fileName: string;
}

export function QrCode({ imageKey, methodName, fileName }: Props) {
  const { t } = useTranslation('payment');
  const save = useMutation({ mutationFn: () => saveQr(imageKey, fileName) });
  return (
    <Card>
      <View style={styles.paper}>
        <Picture
          imageKey={imageKey}
          width={SIDE}
          height={SIDE}
          contentFit="contain"
          label={t('qr', { method: methodName })}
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
  code: { backgroundColor: colors.paper },
});
