import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { guardFormula } from '../cells';
import { COLUMNS, FIELDS, isMoney, spelled, type Cells, type Field } from '../columns';

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINK_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`;

function links(targets: Record<string, string>): string {
  const items = Object.entries(targets).map(
    ([type, path]) => `<Relationship Id="${type}" Type="${LINK_TYPES}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

const contentType = (path: string, type: string) =>
  `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

// Styles by position: general, text (so that retyping a code keeps its zeros), two decimals.
const STYLE = { whole: 0, text: 1, money: 2 };
const cellStyles = [0, 49, 2].map((format) => `<xf numFmtId="${format}" applyNumberFormat="1"/>`);

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    ${contentType('workbook.xml', 'sheet.main')}${contentType('styles.xml', 'styles')}
    ${contentType('worksheets/sheet1.xml', 'worksheet')}</Types>`,
  '_rels/.rels': links({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': links({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINK_TYPES}"><sheets><sheet name="catalogue" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}><fonts><font><sz val="11"/><name val="Arial"/></font></fonts>
    <fills><fill><patternFill patternType="none"/></fill></fills><borders><border/></borders>
    <cellStyleXfs><xf/></cellStyleXfs><cellXfs>${cellStyles.join('')}</cellXfs></styleSheet>`,
};

// XML has no control characters, so XLSX spells them `_x0007_`, and must spell such text too.
const UNSPELLABLE = /[^\t\n\u0020-\ufffd]|_(?=x[\da-f]{4}_)/gi;

function textCell(reference: string, text: string): string {
  // A text cell is never run. Only what would read back as a guard needs one.
  const escaped = (text.startsWith("'") ? guardFormula(text) : text)
    .replace(UNSPELLABLE, (char) => `_x${char.charCodeAt(0).toString(16).padStart(4, '0')}_`)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  return `<c r="${reference}" s="${STYLE.text}" t="inlineStr"><is><t>${escaped}</t></is></c>`;
}

function rowXml(number: number, valueOf: (name: Field) => Cells[Field]): string {
  const cells = FIELDS.map((name, position) => {
    const reference = `${String.fromCharCode(65 + position)}${number}`;
    const value = valueOf(name);
    const text = spelled(name, value);
    if (typeof value !== 'number') return text && textCell(reference, text);
    return `<c r="${reference}" s="${isMoney(name) ? STYLE.money : STYLE.whole}"><v>${text}</v></c>`;
  });
  return `<row r="${number}">${cells.join('')}</row>`;
}

async function* sheetXml(batches: AsyncIterable<Cells[]>): AsyncGenerator<string> {
  yield `${XML}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" state="frozen"/></sheetView></sheetViews>
    <cols><col min="1" max="${FIELDS.length}" width="16" customWidth="1"/></cols><sheetData>`;
  let number = 1;
  yield rowXml(number, (name) => COLUMNS[name].header);
  for await (const rows of batches) {
    yield rows.map((row) => rowXml(++number, (name) => row[name])).join('');
  }
  yield '</sheetData></worksheet>';
}

export function writeXlsx(batches: AsyncIterable<Cells[]>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const [path, xml] of Object.entries(FIXED_PARTS))
    zip.addBuffer(Buffer.from(XML + xml), path);
  const sheet = Readable.from(sheetXml(batches), { objectMode: false });
  sheet.on('error', (error) => output.destroy(error));
  zip.addReadStream(sheet, 'xl/worksheets/sheet1.xml');
  zip.end();
  return output;
}
