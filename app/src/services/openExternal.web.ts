const HANDOVER_MS = 1200;

export const isAppleDevice = /iPhone|iPad|Macintosh/.test(navigator.userAgent);

/** A browser never says whether an app took the link, but the page loses focus when one does. */
export function openExternal(url: string): Promise<boolean> {
  return new Promise((resolve) => {
    window.addEventListener('blur', () => resolve(true), { once: true });
    setTimeout(() => resolve(document.hidden), HANDOVER_MS);
    window.location.assign(url);
  });
}
