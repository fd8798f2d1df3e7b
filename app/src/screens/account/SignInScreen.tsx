import Gift from 'lucide-react-native/icons/gift';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/AccountCard';
import { SignInForm } from '@/components/account/SignInForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StarBand } from '@/components/ui/StarBand';
import type { ScreenProps } from '@/navigation/routes';
import { usePreferences } from '@/stores/preferences';
import { useUser } from '@/stores/session';

/** Where an invite link leads. Inside the app, sign-in opens as a sheet. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['account', 'frame']);
  const user = useUser();
  const inviteCode = route.params?.inviteCode;
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  // Kept, so that it still counts for someone who looks around first.
  useEffect(() => {
    if (inviteCode && !user) usePreferences.setState({ inviteCode: String(inviteCode) });
  }, [inviteCode, user]);

  return (
    <Screen title={t('frame:titles.SignIn')}>
      {user ? (
        <>
          <AccountCard />
          {!!inviteCode && <Notice text={t('signIn.inviteUnused')} />}
        </>
      ) : (
        <>
          <StarBand />
          {!!inviteCode && <Notice tone="good" icon={Gift} text={t('signIn.invited')} />}
          <SignInForm onSignedIn={goHome} />
        </>
      )}
      <Button variant="link" label={t('signIn.browse')} onPress={goHome} />
    </Screen>
  );
}
