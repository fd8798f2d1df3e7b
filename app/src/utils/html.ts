import escape from 'lodash/escape';

/** Markup that `html` made. Any other value that goes into a page is escaped. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

type Value = Html | string | number | false | null | undefined | readonly Value[];

function markupOf(value: Value): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(markupOf).join('');
  return value || value === 0 ? escape(String(value)) : '';
}

/** A template whose values stay text. Lists are joined; `false` and `null` write nothing. */
export const html = (parts: TemplateStringsArray, ...values: Value[]) =>
  new Html(parts.map((part, index) => part + markupOf(values[index])).join(''));
