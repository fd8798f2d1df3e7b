import { create } from 'zustand';

/** The secure stores whose last write the keychain refused. They last until the app is closed. */
export const useUnsavedSecrets = create<Record<string, boolean>>(() => ({}));
