const MOST_HELD = 60;

// A browser shows a picture in the same frame only while something holds it; from disk it is later.
const held: HTMLImageElement[] = [];

export function prefetchPhoto(url: string): Promise<boolean> {
  const image = new Image();
  if (held.push(image) > MOST_HELD) held.shift();
  return new Promise((resolve) => {
    image.onload = () => resolve(true);
    image.onerror = () => resolve(false);
    image.src = url;
  });
}
