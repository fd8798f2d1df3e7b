import type { Showroom } from '@showroom/domain/api/shop';
import { isOpenAt, type OpeningHours, type Weekday, WEEKDAYS } from '@showroom/domain/hours';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallShopButton } from '@/components/account/CallShopButton';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDates } from '@/hooks/useDates';
import { useServerTime } from '@/hooks/useServerTime';
import { useLocalName } from '@/i18n/language';
import { call, openDirections } from '@/services/deviceLinks';
import { useShowrooms } from '@/services/shop';
import { ltr } from '@/utils/ltr';
import { groupDays } from '@/utils/weekHours';

function Hours({ hours }: { hours: OpeningHours }) {
  const { t } = useTranslation('account');
  const dates = useDates();
  const named = (day: Weekday) => dates.weekday(WEEKDAYS.indexOf(day));
  return (
    <Stack gap="xs">
      {groupDays(hours).map(({ first, last, shifts }) => (
        <ValueRow
          key={first}
          label={first === last ? named(first) : `${named(first)} – ${named(last)}`}
          value={shifts.map(ltr).join('\n') || t('showrooms.closedDay')}
        />
      ))}
    </Stack>
  );
}

function ShowroomCard({ showroom }: { showroom: Showroom }) {
  const { t } = useTranslation('account');
  const localName = useLocalName();
  // Worked out here, because the answer's own `openNow` may come from an old cache.
  const open = useServerTime((now) => isOpenAt(showroom.hours, now));
  const name = localName(showroom);
  const address = localName({ nameAr: showroom.addressAr, nameEn: showroom.addressEn });
  const button = (action: 'directions' | 'call') => ({
    label: t(`showrooms.${action}`),
    'aria-label': `${t(`showrooms.${action}`)}: ${name}`,
    small: true,
    style: styles.button,
  });

  return (
    <Card testID="showroom">
      <Row>
        <Stack grow>
          <AppText variant="heading" level={2}>
            {name}
          </AppText>
        </Stack>
        <Badge
          tone={open ? 'good' : 'quiet'}
          label={t(open ? 'showrooms.open' : 'showrooms.closed')}
        />
      </Row>
      <AppText selectable>{address}</AppText>
      <Divider />
      <Hours hours={showroom.hours} />
      <Row wrap>
        <Button
          {...button('directions')}
          icon={Navigation}
          onPress={() => void openDirections({ ...showroom, address })}
        />
        <Button
          {...button('call')}
          variant="secondary"
          icon={Phone}
          onPress={() => void call(showroom.phone)}
        />
      </Row>
    </Card>
  );
}

export function ShowroomsScreen() {
  const { t } = useTranslation(['account', 'frame']);
  const query = useShowrooms();
  return (
    <Screen title={t('frame:titles.Showrooms')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(showrooms) =>
          showrooms.length === 0 ? (
            <EmptyState icon={Store} title={t('showrooms.none')} text={t('showrooms.noneText')} />
          ) : (
            <Stack>
              {showrooms.map((showroom) => (
                <ShowroomCard key={showroom.id} showroom={showroom} />
              ))}
              <Hint align="center">{t('showrooms.damascusTime')}</Hint>
            </Stack>
          )
        }
      </QueryView>
      <CallShopButton />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
