/**
 * A query's key starts with one of these, and is written in the service that owns the resource.
 * The root decides whether the answer is kept on the device, and what a change refreshes.
 */
export type QueryRoot =
  | 'orders'
  | 'shop'
  | 'account'
  | 'catalogue'
  | 'cart'
  | 'tracking'
  | 'staff'
  | 'private-picture'
  | 'notice-permission';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryRoot, ...unknown[]];
  }
}

/** Kept on the device, in this order of need. */
export const KEPT_ROOTS: QueryRoot[] = ['orders', 'shop', 'account', 'catalogue'];

/** The same for everyone, so they outlast a sign-out. */
const PUBLIC_ROOTS: QueryRoot[] = ['shop', 'catalogue'];

/** A search's words are the person's own, and so is a page as their account reads it. */
const isPersonal = (part: unknown) =>
  part === 'account' || (part instanceof Object && 'q' in part && !!part.q);

export const isPublic = ([root, ...parts]: readonly [QueryRoot, ...unknown[]]) =>
  PUBLIC_ROOTS.includes(root) && !parts.some(isPersonal);
