import { useState } from 'react';

import { TrackedView } from '@/components/tracking/TrackedView';
import { TrackForm } from '@/components/tracking/TrackForm';
import type { ScreenProps } from '@/navigation/routes';
import type { Tracked } from '@/services/tracking';

export function TrackScreen({ route }: ScreenProps<'Track'>) {
  const [found, setFound] = useState<Tracked>();
  return found ? (
    <TrackedView found={found} onLeave={() => setFound(undefined)} />
  ) : (
    <TrackForm number={route.params?.number} onFound={setFound} />
  );
}
