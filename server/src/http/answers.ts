import type * as z from 'zod';

/**
 * For an answer made from a whole row. Answers are not filtered as they leave, so this keeps only
 * the fields that the schema names: a new column reaches nobody by accident.
 */
export function answerOf<Schema extends z.ZodObject>(schema: Schema, fields: z.output<Schema>) {
  const named = Object.entries(fields).filter(([name]) => Object.hasOwn(schema.shape, name));
  return Object.fromEntries(named) as z.output<Schema>;
}
