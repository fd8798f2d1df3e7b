import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** For navigating from outside a screen, as a tapped notice does. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
