import { SignInSheet } from '@/components/account/SignInSheet';
import { usePush } from '@/services/notifications/usePush';

/** What may appear over any screen. */
export function Overlays() {
  usePush();
  return <SignInSheet />;
}
