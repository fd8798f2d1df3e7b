import {
  SPREADSHEET_LIMITS,
  type SpreadsheetProblem,
  type SpreadsheetSummary,
} from '@showroom/domain/api/spreadsheet';
import { LIMITS } from '@showroom/domain/limits';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { isolate, ltr } from '@/utils/ltr';

export const SPREADSHEET_LIMIT_TEXTS = {
  rows: ltr(SPREADSHEET_LIMITS.rows.toLocaleString('en')),
  megabytes: SPREADSHEET_LIMITS.fileBytes / 1024 / 1024,
  items: LIMITS.variantPhotos,
};

export function ProblemList({
  problems,
  problemCount,
}: {
  problems: SpreadsheetProblem[];
  problemCount: number;
}) {
  const { t } = useTranslation('manage');
  const placeOf = ({ tab, row, column, value }: SpreadsheetProblem) =>
    [
      tab && isolate(tab),
      row && t('spreadsheet.row', { row }),
      column && ltr(column),
      value && `«${isolate(value)}»`,
    ]
      .filter(Boolean)
      .join(' – ');
  return (
    <>
      <Notice
        tone="error"
        title={t('spreadsheet.problemCount', { count: problemCount })}
        text={t('spreadsheet.nothingChanged')}
      />
      <Card>
        {problems.map((problem, position) => (
          <Stack key={position} gap="none">
            {!!problem.row && <AppText strong>{placeOf(problem)}</AppText>}
            <AppText>
              {t(`spreadsheet.problems.${problem.kind}`, {
                ...SPREADSHEET_LIMIT_TEXTS,
                other: isolate(problem.other || '—'),
              })}
            </AppText>
          </Stack>
        ))}
      </Card>
    </>
  );
}

export function SummaryCard({ summary }: { summary: SpreadsheetSummary }) {
  const { t } = useTranslation('manage');
  const { stockKept, oversold, ignoredColumns, ignoredTabs } = summary;
  const warnings = [
    stockKept > 0 && t('spreadsheet.stockKept', { variants: stockKept }),
    oversold > 0 && t('spreadsheet.oversold', { variants: oversold }),
    ignoredColumns.length > 0 &&
      t('spreadsheet.ignoredColumns', { columns: ignoredColumns.map(isolate).join(' · ') }),
    ignoredTabs.length > 0 &&
      t('spreadsheet.ignoredTabs', { tabs: ignoredTabs.map(isolate).join(' · ') }),
  ];
  return (
    <>
      <Card testID="sheet-summary">
        {(['products', 'variants'] as const).map((kind) => (
          <Stack key={kind} gap="none">
            <AppText strong>{t(`spreadsheet.${kind}`)}</AppText>
            <AppText>{t('spreadsheet.tally', summary[kind])}</AppText>
          </Stack>
        ))}
      </Card>
      {warnings.map((text) => text && <Notice key={text} tone="warning" text={text} />)}
    </>
  );
}
