import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useQueueCounts } from '@/services/staff';
import { space } from '@/theme';

const QUEUES = [
  { name: 'proofs', screen: 'Proofs', icon: Banknote },
  { name: 'returns', screen: 'Returns', icon: Undo2 },
  { name: 'refunds', screen: 'Refunds', icon: HandCoins },
] as const;

export function QueueTiles() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { data: counts, error, refetch } = useQueueCounts();
  return (
    <>
      <Row wrap style={styles.tiles}>
        {QUEUES.map(({ name, screen, icon }) => {
          const tone = counts?.[name] ? 'action' : undefined;
          return (
            <Tappable
              key={name}
              role="link"
              onPress={() => navigation.navigate(screen)}
              style={styles.share}
            >
              <Card gap="none" tone={tone} style={styles.tile}>
                <Icon icon={icon} color={tone ?? 'quiet'} />
                <AppText variant="amount" color={tone ?? 'quiet'} testID={`count-${name}`}>
                  {counts?.[name] ?? '–'}
                </AppText>
                <AppText align="center">{t(`queues.${name}`)}</AppText>
              </Card>
            </Tappable>
          );
        })}
      </Row>
      <InlineError error={error} onRetry={() => void refetch()} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  share: { flexGrow: 1, minWidth: '30%' },
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs },
});
