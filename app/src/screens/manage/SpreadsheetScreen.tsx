import { SPREADSHEET_FORMATS } from '@showroom/domain/api/spreadsheet';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { ImportDetails } from '@/components/manage/spreadsheet/ImportDetails';
import {
  ProblemList,
  SPREADSHEET_LIMIT_TEXTS,
  SummaryCard,
} from '@/components/manage/spreadsheet/ImportReport';
import { SideBySide } from '@/components/manage/SideBySide';
import { useImport } from '@/components/manage/spreadsheet/useImport';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { saveExport } from '@/services/manage/spreadsheet';
import { isolate } from '@/utils/ltr';

const NAMES_SHOWN = 10;
const PICTURE_WANTS = ['picturesMissing', 'picturesUnreadable'] as const;

function ExportSection() {
  const { t } = useTranslation('manage');
  const download = useMutation({ mutationFn: saveExport });
  return (
    <Section title={t('spreadsheet.export')}>
      <AppText color="quiet">{t('spreadsheet.exportHint')}</AppText>
      <SideBySide>
        {SPREADSHEET_FORMATS.map((format) => (
          <Button
            key={format}
            variant="secondary"
            icon={Download}
            label={format.toUpperCase()}
            busy={download.isPending && download.variables === format}
            onPress={() => download.mutate(format)}
          />
        ))}
      </SideBySide>
      <InlineError error={download.error} />
    </Section>
  );
}

export function SpreadsheetScreen() {
  const { t } = useTranslation('manage');
  const sheet = useImport();
  const { choice, outcome, busy, applied } = sheet;
  const wants = PICTURE_WANTS.filter((want) => sheet[want].length > 0);
  const summary = outcome && 'summary' in outcome ? outcome.summary : undefined;
  const doing = t(sheet.applying ? 'spreadsheet.importing' : 'spreadsheet.checking');

  const footer = busy ? (
    <>
      <AppText>{doing}</AppText>
      <ProgressBar value={sheet.progress} label={doing} />
    </>
  ) : (
    summary &&
    !applied && (
      <Button label={t('spreadsheet.apply')} disabled={wants.length > 0} onPress={sheet.apply} />
    )
  );

  return (
    <Screen title={t('spreadsheet.title')} footer={footer}>
      {!choice && <ExportSection />}
      <Section title={t('spreadsheet.import')}>
        <AppText color="quiet">
          {choice
            ? isolate(choice.file.name)
            : t('spreadsheet.importHint', SPREADSHEET_LIMIT_TEXTS)}
        </AppText>
        <Button
          variant={choice ? 'secondary' : 'primary'}
          icon={FileSpreadsheet}
          label={t(choice ? 'spreadsheet.chooseAnother' : 'spreadsheet.choose')}
          disabled={busy}
          onPress={() => void sheet.chooseFile()}
        />
        {choice && !applied && (
          <SwitchRow
            title={t('spreadsheet.setStock')}
            detail={t(choice.setStock ? 'spreadsheet.setStockOn' : 'spreadsheet.setStockOff')}
            value={choice.setStock}
            disabled={busy}
            onChange={sheet.countStock}
          />
        )}
        <InlineError error={sheet.error} onRetry={sheet.retry} />
        {outcome && 'problems' in outcome && <ProblemList {...outcome} />}
        {summary && (
          <>
            <Notice
              tone={applied ? 'good' : 'info'}
              text={t(applied ? 'spreadsheet.applied' : 'spreadsheet.preview')}
            />
            {wants.map((want) => (
              <Notice
                key={want}
                tone="warning"
                title={t(`spreadsheet.${want}`, { pictures: sheet[want].length })}
                text={sheet[want]
                  .slice(0, NAMES_SHOWN)
                  .map(({ name }) => isolate(name))
                  .join(' · ')}
                action={{
                  label: t('spreadsheet.choosePictures'),
                  onPress: () => void sheet.addPictures(),
                }}
              />
            ))}
            <SummaryCard summary={summary} />
            <ImportDetails summary={summary} />
          </>
        )}
      </Section>
      {choice && <ExportSection />}
    </Screen>
  );
}
