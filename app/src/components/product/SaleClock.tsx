import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Countdown } from '@/components/ui/Countdown';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { useHasPassed } from '@/hooks/useServerTime';
import { colors, radius, space } from '@/theme';

/** Offline the sale's price stays on screen after its end, so this then says that it is over. */
export function SaleClock({ endsAt }: { endsAt: string }) {
  const { t } = useTranslation('product');
  const ended = useHasPassed(endsAt);
  return (
    <Row gap="xs" style={styles.pill} testID="sale-clock">
      <Icon icon={Zap} size={14} color="action" filled />
      <AppText variant="caption">{t(ended ? 'saleEnded' : 'saleEndsIn')}</AppText>
      {!ended && <Countdown endsAt={endsAt} variant="caption" color="action" />}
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
