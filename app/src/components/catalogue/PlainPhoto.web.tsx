import type { PlainPhotoProps } from './PlainPhoto';

const fill = { width: '100%', height: '100%', objectFit: 'cover' } as const;

/** In a browser expo-image mounts a new source a render late, which blinks on every tap. */
export const PlainPhoto = ({ url, label }: PlainPhotoProps) => (
  <img src={url} alt={label} draggable={false} style={fill} />
);
