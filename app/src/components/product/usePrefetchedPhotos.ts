import { Image } from 'expo-image';
import { useEffect } from 'react';
import { pictureUrl } from '@/components/catalogue/Picture';
import { useOnline } from '@/hooks/useOnline';

/** Lets the photo in view have the line to itself first. */
const DELAY_MS = 400;
const MOST_AHEAD = 24;

const fetched = new Set<string>();

/** Fetches photos one by one ahead of a tap. Returns whether a photo is on the device already. */
export function usePrefetchedPhotos(keys: string[], width: number) {
  const online = useOnline();
  const urls = [...new Set(keys)].slice(0, MOST_AHEAD).map((key) => pictureUrl(key, width));
  const queue = urls.join(' ');

  useEffect(() => {
    if (!online || !queue) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      for (const url of queue.split(' ')) {
        if (wanted && !fetched.has(url) && (await Image.prefetch(url))) fetched.add(url);
      }
    }, DELAY_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [queue, online]);

  return (key: string) => fetched.has(pictureUrl(key, width));
}
