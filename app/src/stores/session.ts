import type { Session, User } from '@showroom/domain/api/account';
import { LIMITS } from '@showroom/domain/limits';

import { secureStorage } from '@/services/secureStorage';

import { deviceStore, wipeDevice } from './deviceStore';
import { useUnsavedSecrets } from './keychain';

interface SessionState {
  token: string | null;
  user: User | null;
  /** The shop ended the last session, not the person. */
  expired: boolean;
}

const signedOut: SessionState = { token: null, user: null, expired: false };

export const useSession = deviceStore(signedOut, {
  name: 'session',
  keptIn: secureStorage,
  outlastsSignOut: true,
});

const ORDER_TOKENS = 'order-tokens';

/** The tokens of orders placed as a guest. They outlive sign-in: naming a refund account needs one. */
export const useOrderTokens = deviceStore<{ byOrderId: Record<string, string> }>(
  { byOrderId: {} },
  { name: ORDER_TOKENS, keptIn: secureStorage, outlastsSignOut: true },
);

/** Sessions that were signed out of here, until the shop has heard so. Nothing else uses them. */
export const useEndedSessions = deviceStore<{ tokens: string[] }>(
  { tokens: [] },
  { name: 'ended-sessions', keptIn: secureStorage, outlastsSignOut: true },
);

export const useUser = () => useSession((state) => state.user);

export const currentUser = () => useSession.getState().user;

export const useHasOrderToken = (orderId: string) =>
  useOrderTokens((state) => orderId in state.byOrderId);

export const useOrderTokensUnsaved = () => useUnsavedSecrets((unsaved) => unsaved[ORDER_TOKENS]);

export const startSession = ({ token, user }: Pick<Session, 'token' | 'user'>) =>
  void useSession.setState({ token, user, expired: false });

export function updateUser(user: User): void {
  if (currentUser()?.id === user.id) useSession.setState({ user });
}

export function endSession(): void {
  useOrderTokens.setState({ byOrderId: {} });
  useSession.setState(signedOut);
}

/** The purchase under way, and the orders that this device placed as a guest, stay. */
export const expireSession = () => void useSession.setState({ ...signedOut, expired: true });

const signOutListeners = new Set<() => void>();

/** For what is held outside a `deviceStore`, such as files. Listeners run before those are wiped. */
export function onSignOut(forget: () => void): () => void {
  signOutListeners.add(forget);
  return () => void signOutListeners.delete(forget);
}

useSession.subscribe((now, before) => {
  if (!before.user || before.user.id === now.user?.id) return;
  signOutListeners.forEach((forget) => forget());
  void wipeDevice(now.expired);
});

/** Resolves once the token is on disk. The oldest go first; signing in brings their orders back. */
export async function saveOrderToken(orderId: string, token: string): Promise<void> {
  const tokens = Object.entries({ ...useOrderTokens.getState().byOrderId, [orderId]: token });
  await useOrderTokens.setState({
    byOrderId: Object.fromEntries(tokens.slice(-LIMITS.orderTokens)),
  });
}
