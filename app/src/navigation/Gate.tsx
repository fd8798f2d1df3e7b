import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useSession, useUser } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';

import type { Navigation } from './routes';

interface Props {
  needs: 'account' | 'staff';
  title: string;
  children: ReactNode;
}

/** Takes someone who is removed from the staff out of its screens. */
function useLeaveWhenRemoved(isStaffScreen: boolean) {
  const { t } = useTranslation('frame');
  const navigation = useNavigation<Navigation>();
  useEffect(() => {
    if (!isStaffScreen) return;
    return useSession.subscribe(({ user }, before) => {
      if (before.user?.role !== 'staff' || user?.role !== 'customer') return;
      navigation.popTo('Tabs', { screen: 'Account' });
      showToast(t('noLongerStaff'), { tone: 'info' });
    });
  }, [isStaffScreen, navigation, t]);
}

/** Holds a screen back until the right person has signed in, so that its link still works. */
export function Gate({ needs, title, children }: Props) {
  const { t } = useTranslation('frame');
  const user = useUser();
  useLeaveWhenRemoved(needs === 'staff');
  if (user && (needs === 'account' || user.role === 'staff')) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon={LockKeyhole}
        title={t(needs === 'staff' ? 'staffOnly' : 'signInFirst')}
        {...(!user && {
          text: t('signInHow'),
          action: { label: t('titles.SignIn'), onPress: () => void requireSignIn() },
        })}
      />
    </Screen>
  );
}
