import type { Cell, Row } from '../cells';
import type { Archive } from './archive';

/** Far more than a catalogue has. Cells to the right of them are not read. */
export const MOST_COLUMNS = 256;

/** `A1` is 0, `AB7` is 27. */
export function positionOf(reference: string): number {
  let position = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) {
    position = position * 26 + (reference.charCodeAt(at) % 32);
  }
  return position - 1;
}

interface Merge {
  left: number;
  right: number;
  bottom: number;
  value?: Cell;
}

const MERGE = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+)(\d+):([A-Z]+)(\d+)/g;

/**
 * Gives each row the merged cells that reach down into it. A tab lists its merges after its rows,
 * so they are looked for first, in a pass that is much cheaper than parsing.
 */
export async function withMerges(archive: Archive, path: string, take: (row: Row) => void) {
  const byTop = new Map<number, Merge[]>();
  for await (const [, from = '', top, to = '', bottom] of archive.tagsMatching(path, MERGE)) {
    const right = Math.min(positionOf(to), MOST_COLUMNS - 1);
    const merges = byTop.get(Number(top)) ?? [];
    if (merges.length < MOST_COLUMNS)
      merges.push({ left: positionOf(from), right, bottom: Number(bottom) });
    byTop.set(Number(top), merges);
  }
  const open = new Map<number, Merge>();
  return (row: Row) => {
    for (const merge of byTop.get(row.number) ?? []) {
      if (merge.left <= merge.right)
        open.set(merge.left, { ...merge, value: row.cells[merge.left] });
    }
    if (row.cells.length === 0) return;
    for (const { left, right, bottom, value } of open.values()) {
      if (bottom < row.number) open.delete(left);
      else {
        row.cells[left] = value;
        if (right > left) (row.spans ??= []).push([left, right]);
      }
    }
    take(row);
  };
}
