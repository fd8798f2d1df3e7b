import { useIsRestoring } from '@tanstack/react-query';
import { type ComponentType, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenSkeleton } from '@/components/ui/Skeleton';
import { useOnline } from '@/hooks/useOnline';
import { keepAppOnDevice } from '@/services/offlineShell.web';
import { useSignInRequest } from '@/stores/signInRequest';

import { chunkOf } from './chunkOf';
import { buyerChunks, chunks } from './chunks.web';
import type { LaterName } from './later';

/** Lets the first screen's pictures start ahead of the download. */
const PREFETCH_DELAY_MS = 300;

function NotLoaded({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('frame');
  return (
    <Screen title={t('shopName')}>
      <ErrorState error="offline" onRetry={onRetry} />
    </Screen>
  );
}

export function later(name: LaterName): ComponentType {
  const { useChunk, load } = chunks[chunkOf(name)];
  const retry = () => void load({ awaited: true });
  return function LaterScreen(props) {
    const { module, failed } = useChunk();
    const online = useOnline();
    useEffect(() => retry(), [online]);

    const Loaded = (module as Record<string, ComponentType> | undefined)?.[name];
    if (Loaded) return <Loaded {...props} />;
    return failed ? <NotLoaded onRetry={retry} /> : <ScreenSkeleton />;
  };
}

async function fetchBuyerScreens() {
  // One at a time, so that the nearest need has the whole line.
  for (const { load } of Object.values(buyerChunks)) await load({ awaited: false });
  // By now the browser's cache holds all that the worker stores, so nothing is fetched twice.
  if (chunks.later.useChunk.getState().module) await keepAppOnDevice();
}

/** Fetches the buyer's screens once the first is drawn, and again on reconnecting if that failed. */
export function LaterOverlays() {
  const { module } = chunks.buying.useChunk();
  const online = useOnline();
  const awaited = useSignInRequest() !== null;
  // Deferred, so that Home's shelves are drawn first.
  const drawn = useDeferredValue(!useIsRestoring(), false);

  useEffect(() => {
    if (awaited) void chunks.buying.load({ awaited });
  }, [awaited, online]);

  useEffect(() => {
    if (!drawn) return;
    const timer = setTimeout(() => void fetchBuyerScreens(), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [drawn, online]);

  return module ? <module.Overlays /> : null;
}
