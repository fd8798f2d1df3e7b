import { tidyName } from './spelling';
import { cleanDigits } from './typed';

/** A product code or SKU is one code whatever its case, or the script of its digits. */
export const comparableCode = (code: string) => cleanDigits(tidyName(code)).toUpperCase();

/** The next SKUs of a product, as `SOF-01-03`, after the highest that it has. */
export function suggestSkus(
  productCode: string,
  taken: readonly string[],
  count: number,
): string[] {
  const prefix = comparableCode(`${productCode}-`);
  const numbers = taken
    .map(comparableCode)
    .filter((sku) => sku.startsWith(prefix) && /^\d{1,4}$/.test(sku.slice(prefix.length)))
    .map((sku) => Number(sku.slice(prefix.length)));
  const last = Math.max(taken.length, ...numbers);
  return Array.from(
    { length: count },
    (_, at) => `${productCode}-${String(last + at + 1).padStart(2, '0')}`,
  );
}
