import { Image } from 'expo-image';

export const prefetchPhoto = (url: string): Promise<boolean> => Image.prefetch(url);
