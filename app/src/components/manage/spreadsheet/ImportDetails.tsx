import type { SpreadsheetSummary } from '@showroom/domain/api/spreadsheet';
import { foldText } from '@showroom/domain/spelling';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Row } from '@/components/ui/Stack';
import { useSettled } from '@/hooks/useSettled';
import { money } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

import { ProductSearchBox } from '../ProductSearchBox';

const FIRST_LINES = 20;

interface Props<Item> {
  title: string;
  items: Item[];
  search: string;
  lineOf: (item: Item) => { title: string; detail?: string };
}

function Lines<Item>({ title, items, search, lineOf }: Props<Item>) {
  // Searched as the sheet has them: wording every line would take seconds.
  const found = useMemo(() => {
    const textOf = (item: Item) =>
      (item instanceof Object ? Object.values(item) : [item]).join(' ');
    return search ? items.filter((item) => foldText(textOf(item)).includes(search)) : items;
  }, [items, search]);
  if (found.length === 0) return null;
  return (
    <Card role="group" aria-label={title}>
      <AppText strong>{`${title} (${found.length})`}</AppText>
      <FirstFew items={found} first={FIRST_LINES}>
        {(item, position) => (
          <Row key={position}>
            <Caption {...lineOf(item)} />
          </Row>
        )}
      </FirstFew>
    </Card>
  );
}

const cellText = (value: string) => isolate(value || '—');

/** Every change and new row of an import, and every row that does less than it seems to. */
export function ImportDetails({ summary }: { summary: SpreadsheetSummary }) {
  const { t } = useTranslation('manage');
  const { changes, newRows, newerKept, archived, headingRows } = summary;
  const [typed, setTyped] = useState('');
  const search = foldText(useSettled(typed));
  const cellLine =
    (wording: 'spreadsheet.change' | 'spreadsheet.kept') =>
    ({ code, column, from, to }: SpreadsheetSummary['changes'][number]) => ({
      title: t(wording, { from: cellText(from), to: cellText(to) }),
      detail: `${ltr(code)} · ${ltr(column)}`,
    });
  return (
    <>
      {changes.length + newRows.length > FIRST_LINES && (
        <ProductSearchBox value={typed} onChangeText={setTyped} />
      )}
      <Lines
        title={t('spreadsheet.archived')}
        items={archived}
        search={search}
        lineOf={(sku) => ({ title: ltr(sku) })}
      />
      <Lines
        title={t('spreadsheet.changes')}
        items={changes}
        search={search}
        lineOf={cellLine('spreadsheet.change')}
      />
      <Lines
        title={t('spreadsheet.newRows')}
        items={newRows}
        search={search}
        lineOf={({ sku, nameAr, options, priceCents, stock }) => ({
          title: `${isolate(nameAr)} · ${money(priceCents)}`,
          detail: [ltr(sku), options && isolate(options), t('variant.available', { stock })]
            .filter(Boolean)
            .join(' · '),
        })}
      />
      <Lines
        title={t('spreadsheet.newerKept')}
        items={newerKept}
        search={search}
        lineOf={cellLine('spreadsheet.kept')}
      />
      <Lines
        title={t('spreadsheet.headingRows')}
        items={headingRows}
        search={search}
        lineOf={({ tab, row, text }) => ({
          title: isolate(text),
          detail: [tab && isolate(tab), t('spreadsheet.row', { row })].filter(Boolean).join(' – '),
        })}
      />
    </>
  );
}
