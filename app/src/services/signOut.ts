import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { endSession, useEndedSessions, useSession } from '@/stores/session';

import { api, failedWith } from './api';

async function tellShop(token: string): Promise<void> {
  try {
    await api.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (!failedWith(error, 'unauthenticated')) return;
  }
  useEndedSessions.setState(({ tokens }) => ({ tokens: tokens.filter((one) => one !== token) }));
}

function tellShopOfAll(): void {
  for (const token of useEndedSessions.getState().tokens) void tellShop(token);
}

/** The device forgets the person at once. The shop is told as soon as it can be reached. */
export function signOut(): void {
  leaveSession();
  endSession();
}

/** Ends the current session at the shop, also when another person's is about to replace it. */
export function leaveSession(): void {
  const { token } = useSession.getState();
  if (!token) return;
  useEndedSessions.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  tellShopOfAll();
}

/** Mounted once. */
export function useSignOutReplay(): void {
  useEffect(() => {
    tellShopOfAll();
    const stops = [onlineManager.subscribe(tellShopOfAll), focusManager.subscribe(tellShopOfAll)];
    return () => stops.forEach((stop) => stop());
  }, []);
}
