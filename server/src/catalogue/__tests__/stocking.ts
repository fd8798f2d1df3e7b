import { HOUR } from '@showroom/domain/time';

let codesTaken = 0;

export const variantInput = (more = {}) => ({
  sku: `NEW-V${++codesTaken}`,
  colour: 'أحمر',
  sizeLabel: 'وسط',
  widthCm: 100,
  lengthCm: 200,
  priceCents: 10_000,
  stock: 5,
  ...more,
});

export const productInput = (more = {}) => ({
  code: `NEW-${++codesTaken}`,
  department: 'rugs',
  category: 'سجاد',
  nameAr: 'سجادة جديدة',
  ...more,
});

/** Adds a product as staff would, and gives it as staff see it. */
export async function addProduct({ staff }, fields = {}, variants = [{}]) {
  let product = await staff.post('/staff/products', productInput(fields));
  for (const variant of variants) {
    product = await staff.post(`/staff/products/${product.id}/variants`, variantInput(variant));
  }
  return product;
}

export const saleInput = (variantId, salePriceCents, from = Date.now(), to = from + HOUR) => ({
  variantId,
  salePriceCents,
  startsAt: new Date(from).toISOString(),
  endsAt: new Date(to).toISOString(),
});

export function listingOf({ anyone }, query = {}) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => [name, String(value)]),
  );
  return anyone.get(`/products?${new URLSearchParams(pairs)}`);
}

export const codesOf = ({ items }) => items.map(({ code }) => code);
