import { useIsRestoring } from '@tanstack/react-query';
import { type ComponentType, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenSkeleton } from '@/components/ui/Skeleton';
import { useOnline } from '@/hooks/useOnline';
import { keepAppOnDevice } from '@/services/offlineShell.web';
import { useSignInRequest } from '@/stores/signInRequest';

import { lazyChunk } from './lazyChunk.web';
import type { LaterName } from './later';
import { staffPaths } from './paths';

/** Lets Home's pictures start ahead of the download. */
const PREFETCH_DELAY_MS = 300;

const buyerChunk = lazyChunk(() => import('./laterScreens'));
const staffChunk = lazyChunk(() => import('./staffScreens'));

export function later(name: LaterName): ComponentType {
  const { useChunk, load } = name in staffPaths ? staffChunk : buyerChunk;
  return function LaterScreen(props) {
    const { t } = useTranslation('frame');
    const { module, failed } = useChunk();
    const online = useOnline();
    useEffect(() => void load({ awaited: true }), [online]);

    const Loaded = (module as Record<string, ComponentType> | undefined)?.[name];
    if (Loaded) return <Loaded {...props} />;
    if (!failed) return <ScreenSkeleton />;
    return (
      <Screen title={t('shopName')}>
        <ErrorState error="offline" onRetry={() => void load({ awaited: true })} />
      </Screen>
    );
  };
}

/** Fetches the buyer's screens once Home is drawn, and again on reconnecting if that failed. */
export function LaterOverlays() {
  const { module } = buyerChunk.useChunk();
  const online = useOnline();
  const awaited = useSignInRequest() !== null;
  // Deferred, so that Home's shelves are drawn first.
  const drawn = useDeferredValue(!useIsRestoring(), false);
  const due = !module && (awaited || drawn);

  useEffect(() => {
    if (!due) return;
    const delay = awaited ? 0 : PREFETCH_DELAY_MS;
    const timer = setTimeout(() => void buyerChunk.load({ awaited }), delay);
    return () => clearTimeout(timer);
  }, [due, awaited, online]);

  useEffect(() => {
    // By now the browser's cache holds all that the worker stores, so nothing is fetched twice.
    if (module) void keepAppOnDevice();
  }, [module]);

  return module ? <module.Overlays /> : null;
}
