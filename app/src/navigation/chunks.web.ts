import { lazyChunk } from './lazyChunk.web';

/** In the order in which a buyer is likely to need them. */
export const buyerChunks = {
  listing: lazyChunk(() => import('./listingScreens')),
  product: lazyChunk(() => import('./productScreens')),
  dates: lazyChunk(() => import('@/utils/dates')),
  buying: lazyChunk(() => import('./buyingScreens')),
  gestures: lazyChunk(() => import('@/components/photos/gestures')),
  later: lazyChunk(() => import('./laterScreens')),
};

export const chunks = { ...buyerChunks, staff: lazyChunk(() => import('./staffScreens')) };
