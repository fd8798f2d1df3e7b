import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';

/** The fields that differ, as `name`, and within a group of fields also as `name.part`. */
export function changedPaths(before: object | undefined, after: object): string[] {
  return Object.entries(after).flatMap(([name, value]) => {
    const earlier = before && Reflect.get(before, name);
    if (isEqual(earlier ?? '', value ?? '')) return [];
    const parts = isPlainObject(value) ? changedPaths(earlier, value) : [];
    return [name, ...parts.map((part) => `${name}.${part}`)];
  });
}

export const onlyEdited = <Values extends object>(
  values: Values,
  edited: ReadonlySet<string>,
  within = '',
) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => edited.has(within + name)),
  ) as Partial<Values>;
