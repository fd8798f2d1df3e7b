import type { Label } from './productTerms';
import type { Query } from './query';

/** By label id, how well it answers one word of a query. */
type Wish = Float32Array;

export interface VariantChoice {
  /** The positions of the variants that fit best. */
  positions: number[];
  /** How much of the query the product has, but not on any one variant. */
  scattered: number;
}

/** Knows which colours, fabrics and sizes each term stands for. */
export class VariantChooser {
  private readonly labelsByTerm = new Map<string, number[]>();
  private readonly known = new Set<Label>();
  private labelCount = 0;

  learn(label: Label): number {
    if (!this.known.has(label)) {
      this.known.add(label);
      this.labelCount = Math.max(this.labelCount, label.id + 1);
      for (const term of label.terms.keys()) {
        const ids = this.labelsByTerm.get(term) ?? [];
        this.labelsByTerm.set(term, ids);
        ids.push(label.id);
      }
    }
    return label.id;
  }

  /** The words of a query that may tell one variant from another. */
  wishesOf({ clauses }: Query): Wish[] {
    return clauses.flatMap(({ meaning, trust }) => {
      if (meaning?.role === 'product') return [];
      let wish: Wish | undefined;
      for (const [{ term }, share] of trust) {
        for (const id of this.labelsByTerm.get(term) ?? []) {
          wish ??= new Float32Array(this.labelCount);
          wish[id] = Math.max(wish[id] ?? 0, share);
        }
      }
      return wish ? [wish] : [];
    });
  }
}

function fitOf(labels: number[], wish: Wish): number {
  let fit = 0;
  for (const id of labels) if ((wish[id] ?? 0) > fit) fit = wish[id] ?? 0;
  return fit;
}

/** `variants` holds each variant's label ids. Gives nothing when no wish is met. */
export function chooseVariants(variants: number[][], wishes: Wish[]): VariantChoice | undefined {
  let possible = 0;
  for (const wish of wishes) {
    let closest = 0;
    for (const labels of variants) closest = Math.max(closest, fitOf(labels, wish));
    possible += closest;
  }
  if (possible === 0) return undefined;

  let positions: number[] = [];
  let best = 0;
  for (let position = 0; position < variants.length; position++) {
    let total = 0;
    for (const wish of wishes) total += fitOf(variants[position] ?? [], wish);
    if (total === 0 || total < best) continue;
    if (total > best) positions = [position];
    else positions.push(position);
    best = total;
  }
  return { positions, scattered: possible - best };
}
