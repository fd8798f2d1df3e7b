import { create } from 'zustand';

import { currentUser } from './session';

interface SignInRequest {
  phone?: string;
  settle: (signedIn: boolean) => void;
}

export const useSignInRequest = create<SignInRequest | null>(() => null);

/**
 * Opens the sign-in sheet over the current screen, and resolves to whether the person signed in.
 * With `phone` (E.164), only that number's account will do.
 */
export function requireSignIn({ phone }: { phone?: string } = {}): Promise<boolean> {
  const user = currentUser();
  if (user && (!phone || phone === user.phone)) return Promise.resolve(true);
  useSignInRequest.getState()?.settle(false);
  return new Promise((resolve) => {
    const settle = (signedIn: boolean) => {
      useSignInRequest.setState(null, true);
      resolve(signedIn);
    };
    useSignInRequest.setState({ phone, settle }, true);
  });
}
