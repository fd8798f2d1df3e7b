import { useIsFetching, useIsRestoring } from '@tanstack/react-query';
import { type ComponentType, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenSkeleton } from '@/components/ui/Skeleton';
import { useOnline } from '@/hooks/useOnline';
import { useSignInRequest } from '@/stores/signInRequest';

import type { LaterName } from './later';

/** Lets Home's pictures start ahead of the download. */
const PREFETCH_DELAY_MS = 600;

const useChunk = create<{ screens?: typeof import('./laterScreens'); failed: boolean }>(() => ({
  failed: false,
}));

function load() {
  useChunk.setState({ failed: false });
  import('./laterScreens').then(
    (screens) => useChunk.setState({ screens }),
    () => useChunk.setState({ failed: true }),
  );
}

/** Loads the chunk while `wanted`, and again on reconnecting if that failed. */
function useLaterScreens(wanted: boolean, delayMs = 0) {
  const online = useOnline();
  const screens = useChunk((chunk) => chunk.screens);
  useEffect(() => {
    if (!wanted || screens) return;
    const timer = setTimeout(load, delayMs);
    return () => clearTimeout(timer);
  }, [wanted, screens, online, delayMs]);
  return screens;
}

function Waiting() {
  const { t } = useTranslation('frame');
  // If the shop answers, it may have been updated since this page loaded, under a new chunk name.
  const retry = useOnline() ? () => window.location.reload() : load;
  if (!useChunk((chunk) => chunk.failed)) return <ScreenSkeleton />;
  return (
    <Screen title={t('shopName')}>
      <ErrorState error="offline" onRetry={retry} />
    </Screen>
  );
}

export const later = (name: LaterName): ComponentType =>
  function LaterScreen(props) {
    const screens = useLaterScreens(true);
    const Loaded = screens?.[name] as ComponentType | undefined;
    return Loaded ? <Loaded {...props} /> : <Waiting />;
  };

export function LaterOverlays() {
  const fetching = useIsFetching() > 0;
  const restoring = useIsRestoring();
  const asked = useSignInRequest() !== null;
  const screens = useLaterScreens(asked || !(fetching || restoring), asked ? 0 : PREFETCH_DELAY_MS);
  return screens ? <screens.Overlays /> : null;
}
