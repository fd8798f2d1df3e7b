import { useLinkingURL } from 'expo-linking';

/** The secret of the pay link that opened the app. */
export const usePayToken = () => useLinkingURL()?.split('#')[1];
