import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  orderNotices: boolean;
  favouriteNotices: boolean;
  /** From an invite link; it waits here until the first sign-in. */
  inviteCode: string;
}

export const usePreferences = create(
  persist<Preferences>(() => ({ orderNotices: true, favouriteNotices: true, inviteCode: '' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
