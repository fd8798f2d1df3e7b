import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { StarBand } from '@/components/ui/StarBand';
import { useUser } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';
import { radius, space, tints } from '@/theme';
import { phoneText } from '@/utils/format';

/** Who is signed in, or the way to sign in. */
export function AccountCard() {
  const { t } = useTranslation(['account', 'frame']);
  const user = useUser();
  return (
    <Card testID="account-card">
      <StarBand height={space.md} />
      <Row gap="md">
        <View style={styles.avatar}>
          <Icon icon={UserRound} size={28} color="action" />
        </View>
        <Stack gap="none" grow>
          <AppText variant="heading" level={2}>
            {user?.name ?? t('welcome')}
          </AppText>
          <AppText color="quiet">{user ? phoneText(user.phone) : t('whySignIn')}</AppText>
        </Stack>
      </Row>
      {!user && <Button label={t('frame:titles.SignIn')} onPress={() => void requireSignIn()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { padding: space.md, borderRadius: radius.round, backgroundColor: tints.action },
});
