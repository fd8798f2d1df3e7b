import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';

interface Props {
  needs: 'account' | 'staff';
  title: string;
  children: ReactNode;
}

/** Holds a screen back until the right person has signed in, so that its link still works. */
export function Gate({ needs, title, children }: Props) {
  const { t } = useTranslation('frame');
  const user = useUser();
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
