import type { Upload } from '@showroom/domain/api/shop';

import { api, type RequestOptions } from '../api';
import { formPart } from './files';

/** Resolves to the key that the shop gives the picture. */
export async function postPhoto(uri: string, type: string, options: RequestOptions) {
  const form = new FormData();
  form.append('file', await formPart(uri, type), 'photo');
  const headers = { ...options.headers, 'Content-Type': 'multipart/form-data' };
  return (await api.post<Upload>('/media', form, { ...options, headers })).key;
}
