import type { FetchedPhotoProps } from './FetchedPhoto';

const fill = { width: '100%', height: '100%', objectFit: 'cover' } as const;

/** In a browser expo-image mounts a new source a render late, which blinks on every tap. */
export const FetchedPhoto = ({ url, label }: FetchedPhotoProps) => (
  <img src={url} alt={label} draggable={false} style={fill} />
);
