import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import ExcelJS from 'exceljs';
import { shippedPath } from '../../paths';

export const DEMO_CSV = readFileSync(shippedPath('demo/catalogue.csv'), 'utf8');
export const rowsOf = (csv) => parse(csv, { columns: true, bom: true });
export const csvOf = (rows, options = {}) => stringify(rows, { header: true, ...options });
export const demoRow = (sku) => rowsOf(DEMO_CSV).find((row) => row.sku === sku);

export const newRow = (sku, more = {}) => ({
  ...demoRow('SOF-01-01'),
  product_code: sku.replace(/-\d+$/, ''),
  sku,
  related: '',
  ...more,
});

/** A workbook from another writer than ours. `edit` gets the tab. */
export async function xlsxOf(rows, edit?) {
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Notes').addRow(['اقرأ قبل التعديل']);
  const tab = workbook.addWorksheet('Catalogue');
  tab.addRows([Object.keys(rows[0]), ...rows.map(Object.values)]);
  edit?.(tab);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export const placesOf = (problems) => problems.map(({ row, column, kind }) => [row, column, kind]);

/** The routes, as a staff member calls them. A file is bytes, or rows to send as CSV. */
export function importing(shop) {
  function post(action, file, options = {}, as = shop.staff) {
    const body = new FormData();
    body.set('options', JSON.stringify(options));
    body.set('file', new Blob([Array.isArray(file) ? csvOf(file) : file]), 'sheet');
    return fetch(`${shop.url}/api/staff/sheet/${action}`, {
      method: 'POST',
      body,
      headers: as.headers,
    });
  }

  async function send(action, file, options?) {
    const text = await (await post(action, file, options)).text();
    const lines = text
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    return { ...lines.pop(), progress: lines.map(({ progress }) => progress) };
  }

  const load = (file, options?) => send('import', file, options);
  const exported = (format = 'csv') => shop.staff.get(`/staff/sheet?format=${format}`);
  return { post, send, load, exported };
}

const NOTHING = { added: 0, changed: 0 };
export const UNCHANGED = { products: NOTHING, variants: NOTHING, changes: [] };
