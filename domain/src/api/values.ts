import * as z from 'zod';
import { MOST_SWATCH_COLOURS, VALUE_KINDS } from '../values';
import * as field from './fields';

/** The items of GET /values: the values to which staff have given more than a name. */
export const value = z.object({
  kind: z.enum(VALUE_KINDS),
  name: z.string(),
  formerNames: z.array(z.string()).describe('Before a rename or a merge; they still find it'),
  nameEn: z.string().nullable(),
  colours: z.array(z.string()).describe('Its swatch in hex, if staff set one'),
  imageKey: z.string().nullable().describe('A photo of its texture'),
});
export type Value = z.infer<typeof value>;

/** The items of GET /staff/values, in the order of their names. */
export const staffValue = value.extend({ id: field.id, productCount: z.int() });
export type StaffValue = z.infer<typeof staffValue>;

export const staffValuesQuery = z.object({ kind: z.enum(VALUE_KINDS).optional() });

/** PATCH /staff/values/:id answers StaffValue. Another value's name is `alreadyUsed`: merge them. */
export const valuePatch = z
  .object({
    name: field.name,
    nameEn: field.optionalName,
    colours: z
      .array(
        z
          .string()
          .regex(/^#[0-9a-f]{6}$/i)
          .toUpperCase(),
      )
      .max(MOST_SWATCH_COLOURS),
    imageKey: field.mediaKey.nullable(),
  })
  .partial();
export type ValuePatch = z.infer<typeof valuePatch>;

/** POST /staff/values/:id/merge answers the StaffValue that remains. */
export const valueMerge = z.object({ intoId: field.id });
