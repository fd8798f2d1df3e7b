import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { COLOURS, FABRICS, SCENES, type Shot, type Variant } from './variant';

type Row = Record<
  'product_code' | 'sku' | 'colour' | 'fabric' | 'width_cm' | 'length_cm' | 'height_cm',
  string
>;

function translate<Name>(names: Record<string, Name>, arabic: string, sku: string): Name {
  const name = names[arabic];
  if (!name) throw new Error(`${sku}: the renderer does not know "${arabic}"`);
  return name;
}

function toVariant(row: Row): Variant {
  return {
    productCode: row.product_code,
    sku: row.sku,
    colour: translate(COLOURS, row.colour, row.sku),
    fabric: row.fabric ? translate(FABRICS, row.fabric, row.sku) : 'linen',
    width: Number(row.width_cm) / 100,
    length: Number(row.length_cm) / 100,
    height: Number(row.height_cm) / 100,
  };
}

/** Lists every picture that the catalogue calls for. */
export async function readShots(cataloguePath: string): Promise<Shot[]> {
  const rows: Row[] = parse(await readFile(cataloguePath), { columns: true, bom: true });
  const variants = rows.map(toVariant);
  return variants.flatMap((variant) => {
    const largest = variants
      .filter((other) => other.productCode === variant.productCode)
      .reduce((widest, other) => (other.width > widest.width ? other : widest));
    return SCENES.map((scene) => ({ scene, variant, largest }));
  });
}
