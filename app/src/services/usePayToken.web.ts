import { useEffect, useState } from 'react';

import { payTokenInAddress } from '@/firstView/firstData';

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
