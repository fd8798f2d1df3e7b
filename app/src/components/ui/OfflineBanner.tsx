import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { space, tints } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.banner} testID="offline-banner">
      <Icon icon={WifiOff} size={16} color="warning" />
      <AppText variant="caption" color="warning" style={styles.text}>
        {t('offline')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: tints.warning,
  },
  text: { flexShrink: 1 },
});
