import type { Fulfilment } from '@showroom/domain/orderSteps';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { changeDraft } from '@/stores/checkoutDraft';
import { colors, radius, space } from '@/theme';

import type { Offered } from './choices';

const TILES = [
  { fulfilment: 'pickup', icon: Store, fee: 'free', needs: 'showrooms' },
  { fulfilment: 'delivery', icon: Truck, fee: 'byGovernorate', needs: 'governorates' },
] as const;

export function FulfilmentTiles({ offered, value }: { offered: Offered; value: Fulfilment }) {
  const { t } = useTranslation('checkout');
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('receive')} style={styles.track}>
      {TILES.filter(({ needs }) => offered[needs].length > 0).map(({ fulfilment, icon, fee }) => {
        const chosen = fulfilment === value;
        return (
          <Tappable
            key={fulfilment}
            role="radio"
            aria-checked={chosen}
            onPress={() => changeDraft({ fulfilment })}
            style={[styles.tile, chosen && styles.chosen]}
            testID={`choose-${fulfilment}`}
          >
            <Icon icon={icon} color={chosen ? 'onAction' : 'quiet'} />
            <Stack gap="none" grow>
              <AppText strong color={chosen ? 'onAction' : 'text'}>
                {t(fulfilment)}
              </AppText>
              <AppText variant="caption" color={chosen ? 'onAction' : 'quiet'}>
                {t(fee)}
              </AppText>
            </Stack>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'stretch',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: colors.text },
});
