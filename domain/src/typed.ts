const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SEPARATORS = /[\s#\-\u0640\u2010-\u2015\u2212]/g;

export function stripMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

/** Arabic-Indic and Persian digits become Western; direction marks and outer spaces go. */
export function cleanDigits(text: string): string {
  return stripMarks(text)
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** One spelling for references, order numbers and codes, however they were spaced or cased. */
export function compactCode(text: string): string {
  return cleanDigits(text).replace(SEPARATORS, '').toUpperCase();
}

export function parseReference(text: string): string | null {
  const reference = compactCode(text);
  return /^[A-Z0-9]{4,40}$/.test(reference) ? reference : null;
}

const WHOLE_REFERENCE = 8;

/** Joined into one, two references would match neither of their uses elsewhere. */
export function holdsTwoReferences(text: string): boolean {
  const groups = cleanDigits(text).split(/[\s/+&;؛]/);
  const whole = groups.filter((group) => compactCode(group).length >= WHOLE_REFERENCE);
  return whole.length > 1 || /[,،]/.test(text);
}

export function parseOrderNumber(text: string): string | null {
  const compact = compactCode(text);
  return /^[A-Z]\d{6}$/.test(compact) ? `${compact[0]}-${compact.slice(1)}` : null;
}
