import type { VariantSummary } from '@showroom/domain/api/catalogue';
import { LIMITS } from '@showroom/domain/limits';

export interface CartLine extends VariantSummary {
  qty: number;
}

export interface CartState {
  lines: CartLine[];
  /** The account whose cart this is; null for a guest. */
  ownerId: string | null;
  /** Quantities that the account's cart has yet to be told, by variant. Zero removes. */
  unsent: Record<string, number>;
  /** The guest's lines as they were at sign-in. Every retry sends this same key and body. */
  merge: { key: string; lines: { variantId: string; qty: number }[] } | null;
}

export type CartAction =
  | { type: 'add'; variant: VariantSummary; qty: number }
  | { type: 'setQty'; variantId: string; qty: number }
  | { type: 'ordered'; variantIds: string[] }
  | { type: 'described'; variantIds: string[]; variants: VariantSummary[] }
  | { type: 'repriced'; lines: CartLine[] }
  | { type: 'signedIn'; ownerId: string; mergeKey: string }
  | { type: 'merged' }
  | { type: 'sent'; variantId: string; qty: number }
  | { type: 'fetched'; lines: CartLine[] }
  | { type: 'signedOut' };

export const emptyCart: CartState = { lines: [], ownerId: null, unsent: {}, merge: null };

export const maxQty = ({ stock }: { stock: number }) => Math.min(stock, LIMITS.lineQty);

export const lineOf = <Line extends { variantId: string }>(lines: Line[], variantId: string) =>
  lines.find((line) => line.variantId === variantId);

function withLine(state: CartState, line: CartLine): CartState {
  const lines = lineOf(state.lines, line.variantId)
    ? state.lines.map((old) => (old.variantId === line.variantId ? line : old))
    : [...state.lines, line];
  return {
    ...state,
    lines: lines.filter(({ qty }) => qty > 0),
    unsent: state.ownerId ? { ...state.unsent, [line.variantId]: line.qty } : state.unsent,
  };
}

function add(state: CartState, variant: VariantSummary, more: number): CartState {
  const held = lineOf(state.lines, variant.variantId)?.qty ?? 0;
  const qty = Math.min(held + more, maxQty(variant));
  const isFull = held === 0 && state.lines.length >= LIMITS.orderLines;
  return qty <= held || isFull ? state : withLine(state, { ...variant, qty });
}

function setQty(state: CartState, variantId: string, wanted: number): CartState {
  const line = lineOf(state.lines, variantId);
  // A sold-out line can only be removed on purpose, never by a press of the stepper.
  if (!line || (wanted > 0 && line.stock === 0)) return state;
  return withLine(state, { ...line, qty: Math.max(0, Math.min(wanted, maxQty(line))) });
}

const without = (unsent: CartState['unsent'], variantIds: string[]) =>
  Object.fromEntries(Object.entries(unsent).filter(([id]) => !variantIds.includes(id)));

/** The account's cart, under the changes it has not been told yet. Lines keep their places. */
function overlay({ lines, unsent }: CartState, fetched: CartLine[]): CartLine[] {
  const known = lines.flatMap((line) => {
    const theirs = lineOf(fetched, line.variantId);
    if (line.variantId in unsent) return { ...line, ...theirs, qty: line.qty };
    return theirs ?? [];
  });
  const added = fetched.filter(({ variantId: id }) => !(id in unsent) && !lineOf(lines, id));
  return [...known, ...added];
}

export function cartReducer(state: CartState, action: CartAction): CartState {
  switch (action.type) {
    case 'add':
      return add(state, action.variant, action.qty);
    case 'setQty':
      return setQty(state, action.variantId, action.qty);
    case 'ordered':
      return {
        ...state,
        lines: state.lines.filter(({ variantId }) => !action.variantIds.includes(variantId)),
        unsent: without(state.unsent, action.variantIds),
      };
    case 'described': {
      const describe = (line: CartLine) =>
        action.variantIds.includes(line.variantId)
          ? { ...line, ...(lineOf(action.variants, line.variantId) ?? { stock: 0 }) }
          : line;
      return { ...state, lines: state.lines.map(describe) };
    }
    case 'repriced':
      return { ...state, lines: action.lines };
    case 'signedIn': {
      const { ownerId, mergeKey: key } = action;
      if (state.ownerId) return state.ownerId === ownerId ? state : { ...emptyCart, ownerId };
      const lines = state.lines.map(({ variantId, qty }) => ({ variantId, qty }));
      return { ...state, ownerId, merge: lines.length > 0 ? { key, lines } : null };
    }
    case 'merged':
      return { ...state, merge: null };
    case 'sent':
      return state.unsent[action.variantId] === action.qty
        ? { ...state, unsent: without(state.unsent, [action.variantId]) }
        : state;
    case 'fetched':
      return { ...state, lines: overlay(state, action.lines) };
    case 'signedOut':
      return emptyCart;
  }
}
