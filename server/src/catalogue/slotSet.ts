/** A set of slots or rows, one bit each, so that sets are met and counted 32 at a time. */
export type SlotSet = Int32Array;

export const wordsFor = (slots: number) => (slots + 31) >> 5;

export function addSlot(set: SlotSet, slot: number): void {
  set[slot >> 5] = (set[slot >> 5] ?? 0) | (1 << slot);
}

export function removeSlot(set: SlotSet, slot: number): void {
  set[slot >> 5] = (set[slot >> 5] ?? 0) & ~(1 << slot);
}

export const hasSlot = (set: SlotSet, slot: number) => ((set[slot >> 5] ?? 0) & (1 << slot)) !== 0;

export function addAll(set: SlotSet, other: SlotSet): void {
  for (let at = 0; at < set.length; at++) set[at] = (set[at] ?? 0) | (other[at] ?? 0);
}

export function keepShared(set: SlotSet, other: SlotSet): void {
  for (let at = 0; at < set.length; at++) set[at] = (set[at] ?? 0) & (other[at] ?? 0);
}

/** Keeps the places whose number in the column is within the range. */
export function keepWithin(set: SlotSet, column: number[], least: number, most: number): void {
  for (let word = 0, at = 0; word < set.length; word++) {
    let inside = 0;
    for (const end = Math.min(at + 32, column.length); at < end; at++) {
      const value = column[at] ?? 0;
      // The sign of a margin, not a branch: the processor would guess half of them wrong.
      inside |= (~((value - least) | (most - value)) >>> 31) << at;
    }
    set[word] = (set[word] ?? 0) & inside;
  }
}

export function countShared(set: SlotSet, other: SlotSet): number {
  let count = 0;
  for (let at = 0; at < set.length; at++) {
    // The bits of a word are summed in pairs, then in fours, then across its bytes.
    let bits = (set[at] ?? 0) & (other[at] ?? 0);
    bits = (bits - ((bits >>> 1) & 0x55555555)) | 0;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    count += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}

/** The highest slot of the set below the given one, or -1. */
export function slotBelow(set: SlotSet, slot: number): number {
  if (slot === 0) return -1;
  let at = (slot - 1) >> 5;
  let bits = (set[at] ?? 0) & (-1 >>> (31 - ((slot - 1) & 31)));
  while (bits === 0 && at > 0) bits = set[--at] ?? 0;
  return (at << 5) + 31 - Math.clz32(bits);
}

/** Lends empty sets for the length of one request: allocating one costs more than filling it. */
export class SlotSetPool {
  private sets: SlotSet[] = [];
  private lent = 0;
  private words = 0;

  /** Takes back every set. */
  reset(words: number): void {
    if (words !== this.words) this.sets = [];
    this.words = words;
    this.lent = 0;
  }

  empty(): SlotSet {
    return (this.sets[this.lent++] ??= new Int32Array(this.words)).fill(0);
  }
}
