import { useNavigation } from '@react-navigation/native';
import type { Points } from '@showroom/domain/api/account';
import { BONUS_POINTS, POINTS_STEP } from '@showroom/domain/points';
import IdCard from 'lucide-react-native/icons/id-card';
import Share2 from 'lucide-react-native/icons/share-2';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { StarBand } from '@/components/ui/StarBand';
import { useDates } from '@/hooks/useDates';
import { inviteLink } from '@/navigation/linking';
import type { ScreenProps } from '@/navigation/routes';
import { usePoints } from '@/services/account';
import { shareText } from '@/services/deviceLinks';
import { allItems } from '@/services/paging';
import { useUser } from '@/stores/session';
import { space } from '@/theme';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

function Balance({ points }: { points: number }) {
  const { t } = useTranslation('account');
  return (
    <Card gap="xs">
      <StarBand height={space.md} />
      <AppText variant="amount" color="action" align="center" testID="points-balance">
        {ltr(points)}
      </AppText>
      <AppText variant="lead" strong align="center">
        {t('rewards.balance')}
      </AppText>
      <AppText color="quiet" align="center">
        {t('rewards.worth', {
          points: t('points', { count: POINTS_STEP }),
          amount: money(POINTS_STEP),
        })}
      </AppText>
    </Card>
  );
}

function Invite({ code }: { code: string }) {
  const { t } = useTranslation('account');
  const share = () =>
    shareText(t('rewards.inviteMessage', { code, link: inviteLink(code) }), 'invite');
  return (
    <Card>
      <AppText color="quiet">
        {t('rewards.inviteText', { points: t('points', { count: BONUS_POINTS.invite }) })}
      </AppText>
      <CopyRow label={t('signIn.invite')} value={code} testID="invite-code" />
      <Button icon={Share2} label={t('rewards.share')} onPress={() => void share()} />
    </Card>
  );
}

function History({ entries }: { entries: Points['items'] }) {
  const { t } = useTranslation(['account', 'orders']);
  const navigation = useNavigation();
  const dates = useDates();
  if (entries.length === 0) return <AppText color="quiet">{t('rewards.noHistory')}</AppText>;
  return (
    <Card gap="none">
      {entries.map(({ id, kind, delta, at, orderId, orderNumber }) => (
        <ListRow
          key={id}
          title={t(
            `rewards.kinds.${kind !== 'reversal' ? kind : delta > 0 ? 'restored' : 'reversed'}`,
          )}
          detail={[orderNumber && t('orders:number', { number: ltr(orderNumber) }), dates.date(at)]
            .filter(Boolean)
            .join(' · ')}
          onPress={orderId ? () => navigation.navigate('Order', { orderId }) : undefined}
          trailing={
            <AppText variant="lead" strong color={delta > 0 ? 'good' : 'quiet'}>
              {ltr(delta > 0 ? `+${delta}` : delta)}
            </AppText>
          }
          testID="points-entry"
        />
      ))}
    </Card>
  );
}

export function RewardsScreen({ navigation }: ScreenProps<'Rewards'>) {
  const { t } = useTranslation(['account', 'common', 'frame']);
  const user = useUser();
  const points = usePoints();
  if (!user) return null;

  return (
    <Screen title={t('frame:titles.Rewards')} onRefresh={points.refetch}>
      <Balance points={points.data?.pages[0]?.balance ?? user.pointsBalance} />
      <Section title={t('rewards.invite')}>
        <Invite code={user.inviteCode} />
      </Section>
      <Section title={t('rewards.earn')}>
        <Card gap="none">
          <ListRow icon={ShoppingBag} title={t('rewards.byBuying')} />
          <ListRow
            icon={Star}
            title={t('rewards.byReview', { points: t('points', { count: BONUS_POINTS.review }) })}
          />
          {user.profileBonusOpen && (
            <ListRow
              icon={IdCard}
              title={t('profile.bonus', { points: t('points', { count: BONUS_POINTS.profile }) })}
              onPress={() => navigation.navigate('Profile')}
            />
          )}
        </Card>
      </Section>
      <Section title={t('rewards.history')}>
        <QueryView query={points}>{(pages) => <History entries={allItems(pages)} />}</QueryView>
        <ShowMore query={points} />
      </Section>
    </Screen>
  );
}
