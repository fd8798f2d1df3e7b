import { sqlState, UNIQUE_VIOLATION } from '../../database';
import { invalid } from '../../refusal';

/** For a failed write whose only unique column is `field`. */
export const refuseIfTaken = (field: string) => (error: unknown) => {
  if (sqlState(error) !== UNIQUE_VIOLATION) throw error;
  throw invalid(field, 'alreadyUsed', `This ${field} is already in use`);
};

/** An update that sets nothing is an error in SQL, but a harmless request. */
export const setsAnything = (values: object) =>
  Object.values(values).some((value) => value !== undefined);
