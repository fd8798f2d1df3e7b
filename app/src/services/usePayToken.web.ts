import { useEffect, useState } from 'react';

// A chat app may take the punctuation after a link as a part of it.
const tokenInAddress = () => /^#([\w-]+)/.exec(window.location.hash)?.[1];

/** The secret of the open pay link. A browser sends no server what follows the `#`. */
export function usePayToken(): string | undefined {
  const [token, setToken] = useState(tokenInAddress);
  useEffect(() => {
    const follow = () => setToken((before) => tokenInAddress() ?? before);
    window.addEventListener('hashchange', follow);
    return () => window.removeEventListener('hashchange', follow);
  }, []);
  return token;
}
