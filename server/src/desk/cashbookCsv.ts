import type { Cashbook } from '@showroom/domain/api/staff';
import { netOf } from '@showroom/domain/desk';
import { plainAmount } from '@showroom/domain/money';
import { damascusClock } from '@showroom/domain/time';
import { stringify } from 'csv-stringify/sync';
import { EXCEL_CSV } from '../spreadsheet';

/** What a spreadsheet would run as a formula, strip of its zeros, or round as a long number. */
const NOT_KEPT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^0\d+$|^\d{12,}$|^\d+E\d+$/i;

const asText = (text: string | null) => (text && NOT_KEPT.test(text) ? `'${text}` : text);

const clockOf = (at: string) => damascusClock(Date.parse(at)).toISOString();

const COLUMNS: Record<string, (entry: Cashbook['entries'][number]) => string | null> = {
  day: ({ at }) => clockOf(at).slice(0, 10),
  time: ({ at }) => clockOf(at).slice(11, 19),
  kind: ({ kind }) => kind,
  direction: ({ direction }) => direction,
  method: ({ method }) => method,
  amount_usd: ({ amountCents }) => plainAmount(amountCents),
  net_usd: (entry) => plainAmount(netOf(entry)),
  order: ({ orderNumber }) => orderNumber,
  reference: ({ reference }) => asText(reference),
  sender: ({ senderName }) => asText(senderName),
  cashier: ({ staffName }) => asText(staffName),
  reason: ({ reason }) => asText(reason),
};

/** Starts with a byte order mark, without which Excel garbles Arabic. */
export function cashbookCsv({ entries }: Cashbook): string {
  const rows = entries.map((entry) => Object.values(COLUMNS).map((cellOf) => cellOf(entry)));
  return stringify([Object.keys(COLUMNS), ...rows], { ...EXCEL_CSV, bom: true });
}
