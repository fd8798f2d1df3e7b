/** Installs `service-worker.ts`. Browsers allow that only over https and on localhost. */
export async function keepAppOnDevice(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  await document.fonts.ready;
  // If this fails the app works as before, and the next visit tries again.
  await navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
