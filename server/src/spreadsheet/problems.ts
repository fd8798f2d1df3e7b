import { SPREADSHEET_LIMITS, type SpreadsheetProblem } from '@showroom/domain/api/spreadsheet';

/** A sheet that cannot be loaded. Thrown inside a transaction, it undoes all of it. */
export class SpreadsheetRefusal extends Error {
  constructor(
    readonly problems: SpreadsheetProblem[],
    readonly count = problems.length,
  ) {
    super('The sheet has problems');
  }
}

export function refuse(problem: SpreadsheetProblem): never {
  throw new SpreadsheetRefusal([problem]);
}

export interface Place {
  /** Absent when the file has one tab. */
  tab?: string;
  row: number;
}

export const placeOf = ({ header, row }: { header: Place; row: number }): Place => ({
  tab: header.tab,
  row,
});

/** A row, as named from a tab that may be another. */
export const nameOfPlace = ({ tab, row }: Place, from: string | undefined) =>
  tab === from ? String(row) : `${row} (${tab})`;

const SHOWN_LENGTH = 80;

export function shortened(value: string): string {
  return value.length > SHOWN_LENGTH ? `${value.slice(0, SHOWN_LENGTH)}…` : value;
}

const LEAD = 20;

/** Two values, shortened around where they begin to differ. */
export function sideBySide(one: string, other: string): [string, string] {
  let same = 0;
  while (same < one.length && one[same] === other[same]) same++;
  const shown = (value: string) =>
    shortened(same < SHOWN_LENGTH - LEAD ? value : `…${value.slice(same - LEAD)}`);
  return [shown(one), shown(other)];
}

/** Counts every problem and keeps the first ones, so that one run shows what to mend. */
export class Problems {
  private readonly listed: SpreadsheetProblem[] = [];
  private count = 0;

  add(problem: SpreadsheetProblem): void {
    if (this.count++ >= SPREADSHEET_LIMITS.listedProblems) return;
    this.listed.push({ ...problem, value: problem.value && shortened(problem.value) });
  }

  refuseIfAny(): void {
    if (this.count === 0) return;
    const tabs = [...new Set(this.listed.map(({ tab }) => tab))];
    const inRowOrder = this.listed.toSorted(
      (a, b) => tabs.indexOf(a.tab) - tabs.indexOf(b.tab) || (a.row ?? 0) - (b.row ?? 0),
    );
    throw new SpreadsheetRefusal(inRowOrder, this.count);
  }
}
