import type { Session, User } from '@showroom/domain/api/account';
import { LIMITS } from '@showroom/domain/limits';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from '@/services/secureStorage';

interface SessionState {
  token: string | null;
  user: User | null;
}

const signedOut: SessionState = { token: null, user: null };

export const useSession = create(
  persist(() => signedOut, { name: 'session', storage: createJSONStorage(() => secureStorage) }),
);

/** The tokens of orders placed as a guest. They outlive sign-in: naming a refund account needs one. */
export const useOrderTokens = create(
  persist<{ byOrderId: Record<string, string> }>(() => ({ byOrderId: {} }), {
    name: 'order-tokens',
    storage: createJSONStorage(() => secureStorage),
  }),
);

export const useUser = () => useSession((state) => state.user);

export const currentUser = () => useSession.getState().user;

export const useHasOrderToken = (orderId: string) =>
  useOrderTokens((state) => orderId in state.byOrderId);

export const startSession = (session: Session) => void useSession.setState(session);

export function updateUser(user: User): void {
  if (currentUser()?.id === user.id) useSession.setState({ user });
}

export function endSession(): void {
  useOrderTokens.setState({ byOrderId: {} });
  useSession.setState(signedOut);
}

/** Lets a store drop what it holds of the person who signed out. */
export const onSignOut = (forget: () => void) =>
  useSession.subscribe((now, before) => {
    if (before.user && before.user.id !== now.user?.id) forget();
  });

/** Resolves once the token is on disk. The oldest go first; signing in brings their orders back. */
export async function saveOrderToken(orderId: string, token: string): Promise<void> {
  const tokens = Object.entries({ ...useOrderTokens.getState().byOrderId, [orderId]: token });
  await useOrderTokens.setState({
    byOrderId: Object.fromEntries(tokens.slice(-LIMITS.orderTokens)),
  });
}
