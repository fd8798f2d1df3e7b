import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useSignInRequest } from '@/stores/signInRequest';

import { SignInForm } from './SignInForm';

/** Answers `requireSignIn`. */
export function SignInSheet() {
  const { t } = useTranslation('frame');
  const request = useSignInRequest();
  if (!request) return null;
  return (
    <Sheet visible title={t('titles.SignIn')} onClose={() => request.settle(false)}>
      <SignInForm
        key={request.phone}
        fixedPhone={request.phone}
        onSignedIn={() => request.settle(true)}
      />
    </Sheet>
  );
}
