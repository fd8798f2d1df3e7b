import { slotOf, weightOf } from './postings';
import { WEIGHT } from './textTerms';
import type { Clause, Query } from './query';

export interface Match {
  slot: number;
  score: number;
  /** How many of the query's words it satisfies. */
  satisfied: number;
  /** How strongly it holds the word that names the kind of product asked for. */
  headWeight: number;
}

const isOfKind = ({ headWeight }: Match) => headWeight >= WEIGHT.leastKind;

const sizeOf = ({ trust }: Clause) =>
  [...trust.keys()].reduce((size, { holders }) => size + holders.length, 0);

/** Scores products for a query. */
export class Ranker {
  // By slot, and left zeroed between queries: allocating them for each would cost more than it.
  private places = new Int32Array(0);
  private best = new Float32Array(0);

  makeRoomFor(slot: number): void {
    if (slot < this.places.length) return;
    this.places = new Int32Array(2 * slot + 1);
    this.best = new Float32Array(2 * slot + 1);
  }

  /**
   * The products that satisfy every word. When none of them is the kind of thing asked for, as with
   * a sofa in a colour that the shop lacks, those of that kind that satisfy the most words.
   */
  bestMatches(query: Query): Match[] {
    const { clauses, head } = query;
    const [rarest] = clauses.toSorted((a, b) => sizeOf(a) - sizeOf(b));
    if (!rarest) return [];
    const complete = this.matches(rarest, query).filter((m) => m.satisfied === clauses.length);
    if (!head || (head.guessed && complete.length > 0)) return complete;
    // Beside real lamps, a wardrobe whose description speaks of its light is noise.
    if (complete.some(isOfKind)) return complete.filter((m) => m.headWeight >= WEIGHT.group);

    const partial = this.matches(head, query).filter(isOfKind);
    const most = partial.reduce((best, { satisfied }) => Math.max(best, satisfied), 0);
    if (most > 0) return partial.filter(({ satisfied }) => satisfied === most);
    return complete.filter(({ headWeight }) => headWeight > WEIGHT.aside);
  }

  /** The products that satisfy one clause, scored by all of them. */
  private matches(source: Clause, { clauses, head }: Query): Match[] {
    const { places, best } = this;
    const matches: Match[] = [];
    for (const { holders } of source.trust.keys()) {
      for (const holder of holders) {
        const slot = slotOf(holder);
        places[slot] ||= matches.push({ slot, score: 0, satisfied: 0, headWeight: 0 });
      }
    }

    for (const clause of matches.length > 0 ? clauses : []) {
      for (const [{ holders }, trust] of clause.trust) {
        for (const holder of holders) {
          const slot = slotOf(holder);
          const place = places[slot];
          const match = place && matches[place - 1];
          if (!match) continue;
          best[slot] = Math.max(best[slot] ?? 0, weightOf(holder) * trust);
          if (clause === head) match.headWeight = Math.max(match.headWeight, weightOf(holder));
        }
      }
      for (const match of matches) {
        const score = best[match.slot] ?? 0;
        match.score += score;
        if (score > 0) match.satisfied++;
        best[match.slot] = 0;
      }
    }

    for (const { slot } of matches) places[slot] = 0;
    return matches;
  }
}
