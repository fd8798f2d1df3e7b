import { useEffect, useState } from 'react';

const READING_MS = 1500;

/** True for a moment after `news` changes: a finger already on its way must not answer it. */
export function useTimeToRead(news: string): boolean {
  const [read, setRead] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setRead(news), news ? READING_MS : 0);
    return () => clearTimeout(timer);
  }, [news]);
  return news !== '' && news !== read;
}
