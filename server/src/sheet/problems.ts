import { SHEET_LIMITS, type SheetProblem } from '@showroom/domain/api/sheet';

/** A sheet that cannot be loaded. Thrown inside a transaction, it undoes all of it. */
export class SheetRefusal extends Error {
  constructor(
    readonly problems: SheetProblem[],
    readonly count = problems.length,
  ) {
    super('The sheet has problems');
  }
}

export function refuse(problem: SheetProblem): never {
  throw new SheetRefusal([problem]);
}

const SHOWN_LENGTH = 80;

export function shortened(value: string): string {
  return value.length > SHOWN_LENGTH ? `${value.slice(0, SHOWN_LENGTH)}…` : value;
}

/** Counts every problem and keeps the first ones, so that one run shows what to mend. */
export class Problems {
  private readonly listed: SheetProblem[] = [];
  private count = 0;

  add(problem: SheetProblem): void {
    if (this.count++ >= SHEET_LIMITS.listedProblems) return;
    this.listed.push({ ...problem, value: problem.value && shortened(problem.value) });
  }

  refuseIfAny(): void {
    if (this.count === 0) return;
    const inRowOrder = this.listed.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0));
    throw new SheetRefusal(inRowOrder, this.count);
  }
}
