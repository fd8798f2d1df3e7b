/**
 * The cart on this device. An account's cart is shared with its other phones, so edits are kept as
 * differences until the shop has them. `seen` is the cart as the buyer last knew it: whatever
 * `lines` has that it lacks was somebody else's doing, and has to be said.
 */
import type { CartChanges } from '@showroom/domain/api/account';
import type { VariantSummary } from '@showroom/domain/api/catalogue';
import { LIMITS } from '@showroom/domain/limits';

import { type CartLine, lineOf, maxQty } from './cartLines';

type Quantity = Pick<CartLine, 'variantId' | 'qty'>;

export interface CartState {
  lines: CartLine[];
  seen: CartLine[];
  /** The account whose cart this is, also after its session has expired; null for a guest. */
  ownerId: string | null;
  /** What the account's cart has yet to be told, as units more or fewer, by variant. */
  unsent: Record<string, number>;
  /** Differences on their way. Every retry sends this same key and body. */
  sending: ({ key: string } & CartChanges) | null;
  /** The guest's lines as they were at sign-in, retried in the same way. */
  merge: { key: string; lines: Quantity[] } | null;
  /** Variants whose quantity here wins over the account's, since the difference is not known. */
  overruling: string[];
  /** The key of the last order to leave the cart, which a restart may report again. */
  orderKey: string | null;
}

export type CartAction =
  | { type: 'add'; variant: VariantSummary; qty: number }
  | { type: 'setQty'; variantId: string; qty: number }
  | { type: 'acknowledged'; lines: CartLine[] }
  | { type: 'ordered'; key: string; lines: Quantity[]; byAccount: boolean }
  | { type: 'described'; variantIds: string[]; variants: VariantSummary[] }
  | { type: 'repriced'; lines: CartLine[] }
  | { type: 'signedIn'; ownerId: string; mergeKey: string }
  | { type: 'merged' }
  | { type: 'sending'; key: string }
  | { type: 'sent' }
  | { type: 'fetched'; lines: CartLine[] };

export const emptyCart: CartState = {
  lines: [],
  seen: [],
  ownerId: null,
  unsent: {},
  sending: null,
  merge: null,
  overruling: [],
  orderKey: null,
};

/** Version 0 queued whole quantities in `unsent`, not differences. */
export function cartFromVersion0(stored: Partial<CartState>): CartState {
  const { lines = [], ownerId = null, merge = null, unsent = {} } = stored;
  return { ...emptyCart, lines, seen: lines, ownerId, merge, overruling: Object.keys(unsent) };
}

/** The shop has an account's lines. Edits that it has yet to hear wait, unseen, for its sign-in. */
export const withoutAccountLines = (cart: CartState): CartState =>
  cart.ownerId ? { ...cart, lines: [], seen: [], overruling: [] } : cart;

const qtyIn = (lines: Quantity[], variantId: string) => lineOf(lines, variantId)?.qty ?? 0;

/** In its old place if it had one. With no units it is left out. */
function putLine(lines: CartLine[], line: CartLine): CartLine[] {
  const all = lineOf(lines, line.variantId)
    ? lines.map((old) => (old.variantId === line.variantId ? line : old))
    : [...lines, line];
  return all.filter(({ qty }) => qty > 0);
}

function withUnsent(state: CartState, variantId: string, delta: number): CartState {
  const { [variantId]: _replaced, ...others } = state.unsent;
  return { ...state, unsent: delta === 0 ? others : { ...others, [variantId]: delta } };
}

/** The buyer's own edit. */
function edit(state: CartState, line: CartLine): CartState {
  const { variantId, qty } = line;
  const next = { ...state, lines: putLine(state.lines, line), seen: putLine(state.seen, line) };
  const delta = (state.unsent[variantId] ?? 0) + qty - qtyIn(state.lines, variantId);
  return state.ownerId ? withUnsent(next, variantId, delta) : next;
}

function add(state: CartState, variant: VariantSummary, more: number): CartState {
  const held = qtyIn(state.lines, variant.variantId);
  const qty = Math.min(held + more, maxQty(variant));
  const isFull = held === 0 && state.lines.length >= LIMITS.orderLines;
  if (qty <= held || isFull) return state;
  // A cart that was emptied elsewhere starts afresh, with no news of what it once held.
  return edit(state.lines.length > 0 ? state : { ...state, seen: [] }, { ...variant, qty });
}

function setQty(state: CartState, variantId: string, wanted: number): CartState {
  const line = lineOf(state.lines, variantId);
  // A sold-out line can only be removed on purpose, never by a press of the stepper.
  if (!line || (wanted > 0 && line.stock === 0)) return state;
  return edit(state, { ...line, qty: Math.max(0, Math.min(wanted, maxQty(line))) });
}

/** The shop takes an account's order out of its cart itself; a guest's is an edit like any other. */
function takeOrdered(state: CartState, { variantId, qty }: Quantity, byAccount: boolean) {
  const line = lineOf(state.lines, variantId);
  const held = line?.qty ?? 0;
  const left = Math.max(0, held - qty);
  const next = line ? edit(state, { ...line, qty: left }) : state;
  if (!byAccount) return next;
  const leftAtShop = Math.max(0, held - (state.unsent[variantId] ?? 0) - qty);
  return withUnsent(next, variantId, left - leftAtShop);
}

/** The account's cart, under the changes it has not been told yet. Lines keep their places. */
function overlay(state: CartState, fetched: CartLine[]): CartState {
  const added = fetched.filter(({ variantId }) => !lineOf(state.lines, variantId));
  let next: CartState = { ...state, lines: [], unsent: {}, overruling: [] };
  for (const line of [...state.lines, ...added]) {
    const { variantId } = line;
    const theirs = qtyIn(fetched, variantId);
    const qty = state.overruling.includes(variantId)
      ? qtyIn(state.lines, variantId)
      : Math.max(0, Math.min(theirs + (state.unsent[variantId] ?? 0), LIMITS.lineQty));
    next = withUnsent(next, variantId, qty - theirs);
    if (qty > 0) next.lines.push({ ...(lineOf(fetched, variantId) ?? line), qty });
  }
  return next;
}

export function cartReducer(state: CartState, action: CartAction): CartState {
  switch (action.type) {
    case 'add':
      return add(state, action.variant, action.qty);
    case 'setQty':
      return setQty(state, action.variantId, action.qty);
    case 'acknowledged':
      return { ...state, seen: action.lines };
    case 'ordered': {
      const { key, lines, byAccount } = action;
      if (state.orderKey === key) return state;
      const take = (cart: CartState, line: Quantity) => takeOrdered(cart, line, byAccount);
      return lines.reduce(take, { ...state, orderKey: key });
    }
    case 'described': {
      const describe = (line: CartLine) =>
        action.variantIds.includes(line.variantId)
          ? { ...(lineOf(action.variants, line.variantId) ?? { ...line, stock: 0 }), qty: line.qty }
          : line;
      return { ...state, lines: state.lines.map(describe) };
    }
    case 'repriced':
      return { ...state, lines: action.lines };
    case 'signedIn': {
      const { ownerId, mergeKey: key } = action;
      if (state.ownerId === ownerId) return state;
      const { lines, seen, orderKey } = state;
      const brought = lines
        .slice(0, LIMITS.orderLines)
        .map(({ variantId, qty }) => ({ variantId, qty }));
      const merge = brought.length > 0 ? { key, lines: brought } : null;
      return { ...emptyCart, lines, seen, orderKey, ownerId, merge };
    }
    case 'merged':
      return { ...state, merge: null };
    case 'sending': {
      const queue = Object.entries(state.unsent);
      if (state.sending || queue.length === 0) return state;
      const lines = queue
        .slice(0, LIMITS.orderLines)
        .map(([variantId, delta]) => ({ variantId, delta }));
      const unsent = Object.fromEntries(queue.slice(LIMITS.orderLines));
      return { ...state, unsent, sending: { key: action.key, lines } };
    }
    case 'sent':
      return { ...state, sending: null };
    case 'fetched':
      return overlay(state, action.lines);
  }
}
