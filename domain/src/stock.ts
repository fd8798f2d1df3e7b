/** A variant's units. */
export interface Units {
  /** For sale. */
  stock: number;
  /** Promised to open orders and exchanges. */
  held: number;
  /** Those of `held` that the last count did not find. */
  missing: number;
}

export const onShelf = ({ stock, held, missing }: Units) => stock + held - missing;

/** Open orders have the first claim on a shelf, and what they lack is remembered. */
export const shareShelf = (shelf: number, held: number): Units => ({
  stock: Math.max(shelf - held, 0),
  held,
  missing: Math.max(held - shelf, 0),
});
