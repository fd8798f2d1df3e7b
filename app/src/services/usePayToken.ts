import { useLinkingURL } from 'expo-linking';

import { payTokenIn } from '@/utils/payToken';

/** The secret of the pay link that opened the app. */
export const usePayToken = () => payTokenIn(useLinkingURL() ?? '');
