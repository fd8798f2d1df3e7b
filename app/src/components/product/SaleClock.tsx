import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Countdown } from '@/components/ui/Countdown';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { colors, radius, space } from '@/theme';

export function SaleClock({ endsAt }: { endsAt: string }) {
  const { t } = useTranslation('product');
  return (
    <Row gap="xs" style={styles.pill} testID="sale-clock">
      <Icon icon={Zap} size={14} color="action" filled />
      <AppText variant="caption">{t('saleEndsIn')}</AppText>
      <Countdown endsAt={endsAt} variant="caption" color="action" />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
});
