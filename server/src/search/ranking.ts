import type { Posting } from './postings';
import { WEIGHT } from './productTerms';
import type { Clause, Query } from './query';

export interface Hit {
  productId: string;
  score: number;
  /** The variants that fit the query best, when it says anything that tells them apart. */
  variantIds?: string[];
}

export interface Entry {
  id: string;
  codes: string[];
  postings: Posting<Entry>[];
  variants: { id: string; code: string; terms: Map<string, number>[] }[];
}

interface Match {
  entry: Entry;
  score: number;
  /** How many of the query's words it satisfies. */
  satisfied: number;
  /** How strongly it holds the word that names the kind of product asked for. */
  headWeight: number;
}

const isOfKind = ({ headWeight }: Match) => headWeight >= WEIGHT.kind;

const sizeOf = ({ trust }: Clause<Entry>) =>
  [...trust.keys()].reduce((size, { weights }) => size + weights.size, 0);

/**
 * The products that satisfy every word. When none of them is the kind of thing asked for, as with
 * a sofa in a colour that the shop lacks, those of that kind that satisfy the most words.
 */
export function bestMatches({ clauses, head }: Query<Entry>): Match[] {
  const [rarest] = clauses.toSorted((a, b) => sizeOf(a) - sizeOf(b));
  if (!rarest) return [];
  const complete = matchesOf(rarest, clauses, head).filter((m) => m.satisfied === clauses.length);
  if (!head || (head.guessed && complete.length > 0)) return complete;
  // Beside real lamps, a wardrobe whose description speaks of its light is noise.
  if (complete.some(isOfKind))
    return complete.filter(({ headWeight }) => headWeight >= WEIGHT.group);

  const partial = matchesOf(head, clauses, head).filter(isOfKind);
  const most = partial.reduce((best, { satisfied }) => Math.max(best, satisfied), 0);
  return most > 0 ? partial.filter(({ satisfied }) => satisfied === most) : complete;
}

function matchesOf(source: Clause<Entry>, clauses: Clause<Entry>[], head?: Clause<Entry>): Match[] {
  const candidates = new Set<Entry>();
  for (const { weights } of source.trust.keys()) {
    for (const entry of weights.keys()) candidates.add(entry);
  }
  const readings = clauses.map((clause) =>
    Array.from(clause.trust, ([{ weights }, trust]) => ({ weights, trust, head: clause === head })),
  );
  return Array.from(candidates, (entry) => {
    const match: Match = { entry, score: 0, satisfied: 0, headWeight: 0 };
    for (const alternatives of readings) {
      let best = 0;
      for (const reading of alternatives) {
        const weight = reading.weights.get(entry) ?? 0;
        best = Math.max(best, weight * reading.trust);
        if (reading.head) match.headWeight = Math.max(match.headWeight, weight);
      }
      match.score += best;
      if (best > 0) match.satisfied++;
    }
    return match;
  });
}

/** Picks each match's variants, and ranks lower one whose colour and size are never found together. */
export function variantChooser({ clauses }: Query<Entry>): (match: Match) => Hit {
  const wishes = clauses
    .filter(({ meaning }) => meaning?.role !== 'product')
    .map(({ trust }) => Array.from(trust, ([{ term }, share]) => ({ term, share })));

  return ({ entry, score }) => {
    if (wishes.length === 0 || entry.variants.length < 2) return { productId: entry.id, score };
    const fits = entry.variants.map(() => 0);
    let possible = 0;
    for (const wish of wishes) {
      let closest = 0;
      entry.variants.forEach(({ terms }, at) => {
        let fit = 0;
        for (const { term, share } of wish) {
          if (share > fit && terms.some((label) => label.has(term))) fit = share;
        }
        fits[at] = (fits[at] ?? 0) + fit;
        closest = Math.max(closest, fit);
      });
      possible += closest;
    }
    const best = Math.max(...fits);
    if (best === 0) return { productId: entry.id, score };
    return {
      productId: entry.id,
      score: score - (possible - best) * WEIGHT.attribute,
      variantIds: entry.variants.filter((_, at) => fits[at] === best).map(({ id }) => id),
    };
  };
}
