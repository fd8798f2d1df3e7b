import { create } from 'zustand';

import { api } from '@/services/api';

/** Code that is downloaded on demand. `awaited` says that the person is waiting for it. */
export function lazyChunk<Module>(download: () => Promise<Module>) {
  const useChunk = create<{ module?: Module; loading: boolean; failed: boolean }>(() => ({
    loading: false,
    failed: false,
  }));

  async function load({ awaited }: { awaited: boolean }): Promise<void> {
    const before = useChunk.getState();
    if (before.module || before.loading) return;
    useChunk.setState({ loading: true, failed: false });
    try {
      useChunk.setState({ module: await download(), loading: false });
    } catch {
      // Only a new page helps if the browser remembers the failure, or the shop has been updated.
      if (awaited && before.failed && (await shopAnswers())) return window.location.reload();
      useChunk.setState({ loading: false, failed: true });
    }
  }

  return { useChunk, load };
}

const shopAnswers = () =>
  api.get('/health').then(
    () => true,
    () => false,
  );
