import { useEffect, useState } from 'react';

import { payTokenIn } from '@/utils/payToken';

const payTokenInAddress = () => payTokenIn(window.location.hash);

/** The secret of the open pay link. A browser sends no server what follows the `#`. */
export function usePayToken(): string | undefined {
  const [token, setToken] = useState(payTokenInAddress);
  useEffect(() => {
    const follow = () => setToken((before) => payTokenInAddress() ?? before);
    window.addEventListener('hashchange', follow);
    return () => window.removeEventListener('hashchange', follow);
  }, []);
  return token;
}
