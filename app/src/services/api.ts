import type { ErrorBody } from '@showroom/domain/errors';
import { nearestPictureWidth } from '@showroom/domain/pictures';
import { SECOND } from '@showroom/domain/time';
import { type AxiosError, type AxiosRequestConfig, create, isAxiosError, isCancel } from 'axios';
import { getRandomValues } from 'expo-crypto';

import { expireSession, useOrderTokens, useSession } from '@/stores/session';

import { ApiFailure } from './apiFailure';
import { noteReachability } from './connectivity';
import { setServerTime } from './serverClock';
import { shopUrl } from './shopUrl';

export { ApiFailure, failedWith, isTransient, refusedFields } from './apiFailure';

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  | 'params'
  | 'signal'
  | 'timeout'
  | 'headers'
  | 'responseType'
  | 'onUploadProgress'
  | 'onDownloadProgress'
  | 'transformResponse'
> {
  /** Sends the guest's token for this order, when the device holds one. */
  orderId?: string;
  idempotencyKey?: string;
}

const client = create({
  baseURL: `${shopUrl}/api`,
  timeout: 15 * SECOND,
  // `colour=a&colour=b`, with no brackets.
  paramsSerializer: { indexes: null },
});

/** The headers that say who is asking. */
function authHeaders(orderId?: string): Record<string, string> {
  const { token } = useSession.getState();
  const orderToken = orderId && useOrderTokens.getState().byOrderId[orderId];
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(orderToken && { 'X-Order-Token': orderToken }),
  };
}

/** For requests about no one order, and for an exchange order, which opens with its first order's. */
export function everyOrderToken() {
  const tokens = new Set(Object.values(useOrderTokens.getState().byOrderId));
  return tokens.size > 0 ? { 'X-Order-Token': [...tokens].join(',') } : undefined;
}

function noteAnswer({ headers }: { headers: Record<string, unknown> }) {
  const time = Number(headers['x-server-time']);
  if (time > 0) setServerTime(time);
  noteReachability(true);
}

function toFailure({ response, code }: AxiosError<Partial<ErrorBody> | null>): ApiFailure {
  if (!response) {
    noteReachability(false);
    return new ApiFailure(code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  }
  noteAnswer(response);
  const error = response.data?.error;
  // An answer without our error body comes from a proxy in front of the shop.
  if (!error?.code) return new ApiFailure(response.status === 413 ? 'too_large' : 'unavailable');
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return new ApiFailure(error.code, { retryAfterSeconds, ...error.details });
}

async function send<Answer>(
  method: string,
  url: string,
  data: unknown,
  { orderId, idempotencyKey, headers, ...options }: RequestOptions = {},
): Promise<Answer> {
  const sent = { ...authHeaders(orderId), 'Idempotency-Key': idempotencyKey, ...headers };
  try {
    const response = await client.request<Answer>({
      ...options,
      method,
      url,
      data,
      headers: sent,
    });
    // A Wi-Fi login page answers 200 too, and must not be kept as the shop's answer.
    if (!options.responseType && typeof response.data !== 'object') throw new ApiFailure('offline');
    // A picture may come from the device's cache, with the headers of long ago.
    if (!options.responseType) noteAnswer(response);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    const failure = toFailure(error);
    // A late refusal of an earlier token must not end the session that replaced it.
    const isCurrent = 'Authorization' in sent && sent.Authorization === authHeaders().Authorization;
    if (failure.code === 'unauthenticated' && isCurrent) expireSession();
    throw failure;
  }
}

const withoutBody =
  (method: string) =>
  <Answer>(path: string, options?: RequestOptions) =>
    send<Answer>(method, path, undefined, options);

const withBody =
  (method: string) =>
  <Answer>(path: string, body: unknown = {}, options?: RequestOptions) =>
    send<Answer>(method, path, body, options);

/** Paths start after `/api`. Each call resolves to the answer's body or throws an `ApiFailure`. */
export const api = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};

/** `randomUUID` would be shorter, but browsers withhold it from plain-http addresses. */
export const newIdempotencyKey = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** `width` is in device pixels. */
export const mediaUrl = (key: string, width: number, framed = false) =>
  `${shopUrl}/api/media/${key}?w=${nearestPictureWidth(width)}${framed ? '&framed=true' : ''}`;
