import { useEffect } from 'react';
import { chunks } from '@/navigation/chunks.web';

export function useGestures() {
  useEffect(() => void chunks.gestures.load({ awaited: false }), []);
  return chunks.gestures.useChunk().module;
}
