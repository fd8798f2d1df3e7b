import { useEffect } from 'react';

import { chunks } from '@/navigation/chunks.web';

export function useCountdownFormat() {
  useEffect(() => void chunks.dates.load({ awaited: false }), []);
  return chunks.dates.useChunk().module?.formatCountdown;
}
