import { create } from 'zustand';

import { api } from '@/services/api';

/** Code that is downloaded on demand. `awaited` says that the person is waiting for it. */
export function lazyChunk<Module>(download: () => Promise<Module>) {
  const useChunk = create<{ module?: Module; failed: boolean }>(() => ({ failed: false }));
  let loading: Promise<void> | undefined;

  async function attempt(awaited: boolean): Promise<void> {
    const before = useChunk.getState();
    if (before.module) return;
    try {
      useChunk.setState({ module: await download(), failed: false });
    } catch {
      // Only a new page helps if the browser remembers the failure, or the shop has been updated.
      if (awaited && before.failed && (await shopAnswers())) return window.location.reload();
      useChunk.setState({ failed: true });
    }
  }

  function load({ awaited }: { awaited: boolean }) {
    loading ??= attempt(awaited).finally(() => (loading = undefined));
    // A try in the background must not take the retry button from under the finger.
    if (awaited && useChunk.getState().failed) useChunk.setState({ failed: false });
    return loading;
  }

  return { useChunk, load };
}

const shopAnswers = () =>
  api.get('/health').then(
    () => true,
    () => false,
  );
