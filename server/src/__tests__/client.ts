import { randomInt, randomUUID } from 'node:crypto';

export const OWNER_PHONE = '+963900000001';
export const POINTS_PHONE = '+963900000002';

let phonesTaken = randomInt(50_000_000);
export const newPhone = () => `+9639${10_000_000 + phonesTaken++}`;

/** An address from the range kept for benchmarks. It is only ever named in a header. */
export const newAddress = () => `198.18.${randomInt(256)}.${randomInt(256)}`;

export const withKey = (key = randomUUID()) => ({ 'idempotency-key': key });

/** Calls the API over HTTP as one person. `call` gives the whole answer; the verbs demand success. */
export function clientOf(url, headers = {}) {
  async function call(method, path, body?, more = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        'x-forwarded-for': newAddress(),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
        ...more,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answer = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes)
      : bytes;
    return {
      status: response.status,
      headers: response.headers,
      body: answer,
      code: answer.error?.code,
    };
  }

  const succeeding = (method) => async (path, body?, more?) => {
    const answer = await call(method, path, body, more);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    url,
    headers,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    /** The error code of a POST, or undefined if it succeeds. */
    refusal: async (path, body?, more?) => (await call('POST', path, body, more)).code,
    with: (more) => clientOf(url, { ...headers, ...more }),
    upload(bytes, path = '/media', name = 'photo.jpg') {
      const form = new FormData();
      form.set('file', new Blob([bytes]), name);
      return call('POST', path, form);
    },
  };
}

export async function signInAt(url, phone = newPhone(), more = {}, codeFor = () => '000000') {
  const anyone = clientOf(url);
  await anyone.post('/auth/otp', { phone });
  const { token, user } = await anyone.post('/auth/verify', {
    phone,
    code: await codeFor(phone),
    ...more,
  });
  return { ...anyone.with({ authorization: `Bearer ${token}` }), user, phone };
}
