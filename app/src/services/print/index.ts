import { currentLanguage } from '@/i18n/language';

import { html, type Html } from '@/utils/html';
import { sendToPrinter } from './printer';

export interface PrintedPage {
  title: string;
  /** Plain headings, paragraphs and tables. The class `amount` aligns a cell to the row's end. */
  body: Html;
}

function documentOf({ title, body }: PrintedPage): Html {
  const language = currentLanguage();
  return html`<!doctype html>
    <html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <title>${title}</title>
      <style>
        @page {
          margin: 16mm;
        }
        body {
          font:
            11pt/1.6 system-ui,
            sans-serif;
          overflow-wrap: break-word;
        }
        h1,
        h2 {
          margin: 12pt 0 4pt;
          break-after: avoid;
        }
        p {
          margin: 2pt 0;
        }
        table {
          width: 100%;
          margin: 10pt 0;
          border-collapse: collapse;
        }
        tr {
          break-inside: avoid;
        }
        th,
        td {
          padding: 4pt;
          border-bottom: 0.5pt solid;
          text-align: start;
          vertical-align: top;
        }
        .amount {
          text-align: end;
          white-space: nowrap;
        }
      </style>
      ${body}
    </html>`;
}

/** A browser opens its print dialog, which also saves a PDF; a phone shares the page as a PDF. */
export const printPage = (page: PrintedPage): Promise<void> =>
  sendToPrinter(documentOf(page).markup, page.title);
