import { api, type RequestOptions } from '../api';

/** A stored picture as a data URI, however slow the line. `w` is a stored width. */
export async function fetchPicture(imageKey: string, w: number, options?: RequestOptions) {
  const blob = await api.get<Blob>(`/media/${imageKey}`, {
    ...options,
    params: { w },
    responseType: 'blob',
    timeout: 0,
  });
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
