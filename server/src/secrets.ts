import { hash, randomBytes, randomInt } from 'node:crypto';

export function fingerprint(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts), 'base64url');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** No I or O, which read as 1 and 0. */
export const CLEAR_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

export function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
