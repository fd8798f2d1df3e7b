import { deviceStore } from './deviceStore';

interface Preferences {
  orderNotices: boolean;
  favouriteNotices: boolean;
  /** From an invite link; it waits here until the first sign-in. */
  inviteCode: string;
}

export const usePreferences = deviceStore<Preferences>(
  { orderNotices: true, favouriteNotices: true, inviteCode: '' },
  { name: 'preferences' },
);
