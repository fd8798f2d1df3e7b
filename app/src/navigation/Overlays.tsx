import { SignInSheet } from '@/components/account/SignInSheet';
import { usePush } from '@/services/notifications/usePush';

import { useResume } from './useResume';

/** What may appear over any screen. */
export function Overlays() {
  usePush();
  useResume();
  return <SignInSheet />;
}
